import type { Change } from '@gaugewalk/domain/console/procedure-diff';
import { useState, type ReactNode } from 'react';

import { Badge } from '../../../components/badge';
import { Button } from '../../../components/button';
import { FieldChangeLine } from '../../../components/field-change-line';

const INITIAL_CHANGE_COUNT = 20;

const BADGES_BY_KIND = {
  added: <Badge tone="success">Added</Badge>,
  changed: <Badge tone="primary">Changed</Badge>,
  removed: <Badge tone="warning">Removed</Badge>,
};

export function ChangeList({ changes }: { changes: readonly Change[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChanges = isExpanded ? changes : changes.slice(0, INITIAL_CHANGE_COUNT);

  return (
    <div>
      <ul className="divide-muted divide-y">
        {visibleChanges.map(({ id, kind, title, detail, fields }) => (
          <li key={id} className="flex items-start gap-3 py-2.5 first:pt-0 last:pb-0">
            <div className="w-20 shrink-0">{BADGES_BY_KIND[kind]}</div>
            <div className="min-w-0 pt-0.5 wrap-anywhere">
              <span className="mr-2 font-semibold">{title}</span>{' '}
              <span className="text-muted-foreground text-sm">{detail}</span>
              {fields.map((field) => (
                <FieldChangeLine key={field.label} {...field} />
              ))}
            </div>
          </li>
        ))}
      </ul>
      {visibleChanges.length < changes.length && (
        <Button variant="ghost" size="small" className="mt-3" onClick={() => setIsExpanded(true)}>
          Show {changes.length - visibleChanges.length} more
        </Button>
      )}
    </div>
  );
}
