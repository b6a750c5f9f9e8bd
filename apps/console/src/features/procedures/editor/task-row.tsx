import type { DraftTask } from '@gaugewalk/domain/console/procedure-draft';
import { mdiAlertCircleOutline } from '@mdi/js';
import { clsx } from 'clsx';
import { memo, useEffect, useRef, type ReactNode } from 'react';

import { Badge } from '../../../components/badge';
import { Icon } from '../../../components/icon';
import { describeTask, INPUT_TYPE_ICONS } from '../describe-task';
import { ItemActions } from './item-actions';
import { createId, moveItem, type EditList } from './list-edits';
import { SortableItem } from './sortable-item';

interface TaskRowProps {
  task: DraftTask;
  index: number;
  isLast: boolean;
  canDuplicate: boolean;
  condition: string;
  isInvalid: boolean;
  editTasks: EditList<DraftTask>;
  onOpen: (taskId?: string) => void;
  onDelete: (task: DraftTask) => void;
  /** The task's form while it is open. */
  children: ReactNode;
}

/** Memoized, so that a keystroke renders one row however many there are. */
export const TaskRow = memo(function TaskRow({
  task,
  index,
  isLast,
  canDuplicate,
  condition,
  isInvalid,
  editTasks,
  onOpen,
  onDelete,
  children,
}: TaskRowProps): ReactNode {
  const isOpen = Boolean(children);
  const rowRef = useRef<HTMLLIElement>(null);
  useEffect(() => {
    if (isOpen) rowRef.current?.scrollIntoView({ block: 'nearest' });
  }, [isOpen]);

  function moveTask(taskId: string, newIndex: number): void {
    editTasks((tasks) => moveItem(tasks, taskId, newIndex));
  }

  function insertDuplicate(): void {
    const duplicate = { ...task, id: createId() };
    editTasks((tasks) => tasks.toSpliced(index + 1, 0, duplicate));
    onOpen(duplicate.id);
  }

  return (
    <li
      ref={rowRef}
      className={clsx(
        'border-muted scroll-mb-20 border-b',
        !isOpen && '[contain-intrinsic-size:auto_3.875rem] [content-visibility:auto]',
      )}
    >
      <SortableItem
        kind="task"
        id={task.id}
        onDropItem={(draggedId) => moveTask(draggedId, index)}
        className={clsx('pr-4', isOpen ? 'bg-primary-soft' : 'hover:bg-primary-soft/50')}
      >
        <button
          type="button"
          aria-expanded={isOpen}
          onClick={() => onOpen(isOpen ? undefined : task.id)}
          className="flex min-w-0 flex-1 items-center gap-3 rounded-lg py-2.5 pr-2 text-left -outline-offset-2"
        >
          <Icon path={INPUT_TYPE_ICONS[task.input_type]} className="text-muted-foreground" />
          <span className="min-w-0 flex-1">
            <span className="block truncate font-semibold">{task.prompt || 'New task'}</span>
            <span className="text-muted-foreground block truncate text-sm">
              {describeTask(task, condition)}
            </span>
          </span>
          {isInvalid && (
            <Badge tone="danger" icon={mdiAlertCircleOutline}>
              Check
            </Badge>
          )}
        </button>
        <div
          className={clsx(
            !isOpen && 'pointer-fine:not-group-focus-within:not-group-hover:opacity-0',
          )}
        >
          <ItemActions
            kind="task"
            index={index}
            isLast={isLast}
            canDuplicate={canDuplicate}
            onMove={(newIndex) => moveTask(task.id, newIndex)}
            onDuplicate={insertDuplicate}
            onDelete={() => onDelete(task)}
          />
        </div>
      </SortableItem>
      {children}
    </li>
  );
});
