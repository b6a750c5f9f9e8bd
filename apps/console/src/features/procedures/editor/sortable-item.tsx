import { mdiDragVertical } from '@mdi/js';
import { clsx } from 'clsx';
import { useState, type DragEvent, type ReactNode } from 'react';

import { Icon } from '../../../components/icon';

interface SortableItemProps {
  /** Items can only be dropped on items of the same kind. */
  kind: 'node' | 'task';
  id: string;
  /** Called when the item `draggedId` is dropped, to move it to this item's index. */
  onDropItem: (draggedId: string) => void;
  className?: string;
  children: ReactNode;
}

/** A row that reorders by dragging. Callers offer buttons that do the same from the keyboard. */
export function SortableItem({
  kind,
  id,
  onDropItem,
  className,
  children,
}: SortableItemProps): ReactNode {
  const [isDropTarget, setIsDropTarget] = useState(false);
  const dataType = `application/x-gaugewalk-${kind}`;

  function handleDragOver(event: DragEvent): void {
    if (!event.dataTransfer.types.includes(dataType)) return;
    event.preventDefault();
    setIsDropTarget(true);
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    setIsDropTarget(false);
    onDropItem(event.dataTransfer.getData(dataType));
  }

  return (
    <div
      draggable
      onDragStart={(event) => event.dataTransfer.setData(dataType, id)}
      onDragOver={handleDragOver}
      onDragLeave={() => setIsDropTarget(false)}
      onDrop={handleDrop}
      className={clsx(
        'group flex items-center',
        isDropTarget && 'outline-2 -outline-offset-2 outline-dashed',
        className,
      )}
    >
      <Icon path={mdiDragVertical} className="text-muted-foreground/60 mx-1 cursor-grab" />
      {children}
    </div>
  );
}
