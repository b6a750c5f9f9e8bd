import type { OpenCounts } from '@gaugewalk/domain/console/rounds';
import type { ReactNode } from 'react';

import { NavigationCount } from '../../layout/navigation-count';
import { useOpenCounts } from './use-open-counts';

export function OpenCount({ name, label }: { name: keyof OpenCounts; label: string }): ReactNode {
  const { data } = useOpenCounts();
  return <NavigationCount count={data?.[name] ?? 0} label={label} />;
}
