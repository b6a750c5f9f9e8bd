import { mdiCheckAll } from '@mdi/js';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/states';

export function NoExceptionsState(): ReactNode {
  return (
    <EmptyState
      icon={mdiCheckAll}
      tone="success"
      title="Nothing to review"
      description="Out-of-limit readings and skipped tasks appear here as phones sync."
    />
  );
}
