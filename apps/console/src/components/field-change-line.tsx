import type { FieldChange } from '@gaugewalk/domain/console/procedure-diff';
import { mdiArrowRight } from '@mdi/js';
import type { ReactNode } from 'react';

import { Icon } from './icon';

export function FieldChangeLine({ label, before, after }: FieldChange): ReactNode {
  return (
    <p className="mt-0.5">
      <span className="text-muted-foreground">{label}: </span>
      {before && (
        <>
          <del className="text-muted-foreground">{before}</del>
          <Icon path={mdiArrowRight} className="text-muted-foreground mx-1.5 inline size-4" />
          <span className="sr-only"> changed to </span>
        </>
      )}
      <ins className="font-semibold no-underline">{after || 'None'}</ins>
    </p>
  );
}
