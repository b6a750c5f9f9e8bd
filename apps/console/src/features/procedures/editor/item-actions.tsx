import { mdiArrowDown, mdiArrowUp, mdiContentCopy, mdiTrashCanOutline } from '@mdi/js';
import type { ReactNode } from 'react';

import { IconButton } from '../../../components/button';

interface ItemActionsProps {
  kind: 'node' | 'task';
  index: number;
  isLast: boolean;
  canDuplicate: boolean;
  onMove: (index: number) => void;
  onDuplicate: () => void;
  onDelete: () => void;
}

export function ItemActions({
  kind,
  index,
  isLast,
  canDuplicate,
  onMove,
  onDuplicate,
  onDelete,
}: ItemActionsProps): ReactNode {
  return (
    <div className="flex shrink-0">
      <IconButton
        icon={mdiArrowUp}
        label={`Move ${kind} up`}
        disabled={index === 0}
        onClick={() => onMove(index - 1)}
      />
      <IconButton
        icon={mdiArrowDown}
        label={`Move ${kind} down`}
        disabled={isLast}
        onClick={() => onMove(index + 1)}
      />
      <IconButton
        icon={mdiContentCopy}
        label={`Duplicate ${kind}`}
        disabled={!canDuplicate}
        onClick={onDuplicate}
      />
      <IconButton icon={mdiTrashCanOutline} label={`Delete ${kind}`} onClick={onDelete} />
    </div>
  );
}
