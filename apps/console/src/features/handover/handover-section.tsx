import type { HandoverSection as Section } from '@gaugewalk/domain/console/handover';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { Badge } from '../../components/badge';
import { Card } from '../../components/card';
import { EmptyRow, RowList } from '../../components/row-list';
import type { Tone } from '../../components/tone';

interface HandoverSectionProps<Item> {
  title: string;
  section: Section<Item>;
  tone?: Tone;
  emptyText: string;
  /** The page that lists the entries beyond those of `section`. */
  listPath: string;
  children: (item: Item) => ReactNode;
}

export function HandoverSection<Item>({
  title,
  section: { items, total_count },
  tone,
  emptyText,
  listPath,
  children,
}: HandoverSectionProps<Item>): ReactNode {
  return (
    <Card
      title={title}
      className="break-inside-avoid"
      actions={total_count > 0 && <Badge tone={tone}>{total_count}</Badge>}
    >
      {items.length === 0 ? (
        <EmptyRow>{emptyText}</EmptyRow>
      ) : (
        <RowList>
          {items.map((item) => children(item))}
          {total_count > items.length && (
            <li className="px-4 py-3">
              <Link to={listPath} className="link">
                {total_count - items.length} more
              </Link>
            </li>
          )}
        </RowList>
      )}
    </Card>
  );
}
