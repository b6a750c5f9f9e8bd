import type { Period } from '@gaugewalk/domain/console/rounds';
import type { ReactNode } from 'react';

import type { SelectOption } from '../../components/fields';
import { SegmentedControl } from '../../components/segmented-control';

const PERIOD_OPTIONS: SelectOption<Period>[] = [
  { value: '12h', label: '12 hours' },
  { value: '24h', label: '24 hours' },
  { value: '7d', label: '7 days' },
];

interface PeriodControlProps {
  value: string;
  onChange: (period: string) => void;
}

export function PeriodControl(props: PeriodControlProps): ReactNode {
  return <SegmentedControl label="Period" options={PERIOD_OPTIONS} {...props} />;
}
