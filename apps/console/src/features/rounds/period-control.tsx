import type { Period } from '@gaugewalk/domain/console/rounds';
import type { ReactNode } from 'react';

import { SegmentedControl } from '../../components/segmented-control';
import { buildOptions } from '../../components/select-options';
import type { FilterProps } from '../../hooks/use-list-filters';

const PERIOD_OPTIONS = buildOptions<Period>({
  '12h': '12 hours',
  '24h': '24 hours',
  '7d': '7 days',
});

export function PeriodControl(props: FilterProps): ReactNode {
  return <SegmentedControl label="Period" options={PERIOD_OPTIONS} {...props} />;
}
