import { mdiMagnify } from '@mdi/js';
import type { ReactNode } from 'react';

import { Button } from './button';
import { EmptyState } from './states';

/** The empty state of a list whose filters exclude everything. */
export function NoMatchesState({
  title,
  onClear,
}: {
  title: string;
  onClear: () => void;
}): ReactNode {
  return (
    <EmptyState
      icon={mdiMagnify}
      title={title}
      description="Change the filters, or clear them."
      action={<Button onClick={onClear}>Clear filters</Button>}
    />
  );
}
