import { Button, ListGroup } from '@gaugewalk/ui';
import { type ReactNode, useState } from 'react';

const PAGE_SIZE = 20;

interface ExpandableGroupProps<Item> {
  title: string;
  items: readonly Item[];
  initialCount?: number;
  className?: string;
  /** Returns one row with a `key`. */
  renderRow(item: Item): ReactNode;
}

/** A group that shows its first rows, and more on request. Without items it renders nothing. */
export function ExpandableGroup<Item>({
  title,
  items,
  initialCount = 5,
  className,
  renderRow,
}: ExpandableGroupProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  if (items.length === 0) return null;

  const label = `Show ${Math.min(items.length - visibleCount, PAGE_SIZE)} more`;
  return (
    <ListGroup title={title} className={className}>
      {items.slice(0, visibleCount).map(renderRow)}
      {items.length > visibleCount && (
        <Button
          variant="text"
          size="sm"
          label={label}
          aria-label={`${title}: ${label}`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
