import { formatCount, MAX_TASKS_PER_NODE } from '@gaugewalk/domain';
import { describeCondition } from '@gaugewalk/domain/console/procedure-descriptions';
import type { DraftNode, DraftTask } from '@gaugewalk/domain/console/procedure-draft';
import { createTask } from '@gaugewalk/domain/console/procedure-edits';
import type { DraftIssue } from '@gaugewalk/domain/console/procedure-validation';
import { mdiPlus } from '@mdi/js';
import { useCallback, useState, type ReactNode } from 'react';

import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { ConfirmDialog } from '../../../components/confirm-dialog';
import { FieldMessage } from '../../../components/fields';
import { createId, updateItem, type EditList } from './list-edits';
import { getFieldErrors, type Selection } from './selection';
import { TaskForm } from './task-form';
import { TaskRow } from './task-row';

interface TaskListProps {
  node: DraftNode;
  /** The issues of `node` and its tasks. */
  issues: readonly DraftIssue[];
  openTaskId: string | undefined;
  editNodes: EditList<DraftNode>;
  onSelect: (selection: Selection) => void;
}

export function TaskList({
  node,
  issues,
  openTaskId,
  editNodes,
  onSelect,
}: TaskListProps): ReactNode {
  const { id: nodeId, tasks } = node;
  const [taskToDelete, setTaskToDelete] = useState<DraftTask | null>(null);
  const invalidTaskIds = new Set(issues.map((issue) => issue.taskId));
  const canAddTask = tasks.length < MAX_TASKS_PER_NODE;

  const editTasks = useCallback<EditList<DraftTask>>(
    (edit) =>
      editNodes((nodes) =>
        updateItem(nodes, nodeId, (item) => ({ ...item, tasks: edit(item.tasks) })),
      ),
    [editNodes, nodeId],
  );
  const openTask = useCallback(
    (taskId?: string) => onSelect({ nodeId, taskId }),
    [onSelect, nodeId],
  );

  function addTask(): void {
    const task = createTask(createId());
    editTasks((current) => [...current, task]);
    onSelect({ nodeId, taskId: task.id, isNew: true });
  }

  function deleteTask(task: DraftTask): void {
    editTasks((current) => current.filter(({ id }) => id !== task.id));
    setTaskToDelete(null);
  }

  return (
    <Card title="Tasks">
      <ol aria-label="Tasks">
        {tasks.map((task, index) => (
          <TaskRow
            key={task.id}
            task={task}
            index={index}
            isLast={index === tasks.length - 1}
            canDuplicate={canAddTask}
            condition={describeCondition(task, tasks)}
            isInvalid={invalidTaskIds.has(task.id)}
            editTasks={editTasks}
            onOpen={openTask}
            onDelete={setTaskToDelete}
          >
            {task.id === openTaskId && (
              <TaskForm
                task={task}
                tasks={tasks}
                errors={getFieldErrors(issues, { nodeId, taskId: task.id })}
                editTasks={editTasks}
              />
            )}
          </TaskRow>
        ))}
      </ol>
      <div className="flex flex-wrap items-center gap-x-4 gap-y-2 p-3">
        <Button icon={mdiPlus} disabled={!canAddTask} onClick={addTask}>
          Add task
        </Button>
        <FieldMessage
          error={getFieldErrors(issues, { nodeId }).tasks}
          hint={getHint(tasks.length)}
        />
      </div>
      {taskToDelete && (
        <ConfirmDialog
          title="Delete this task?"
          confirmLabel="Delete task"
          isDestructive
          onConfirm={() => deleteTask(taskToDelete)}
          onClose={() => setTaskToDelete(null)}
        >
          {describeDeletion(taskToDelete, tasks)}
        </ConfirmDialog>
      )}
    </Card>
  );
}

function getHint(taskCount: number): string | undefined {
  if (taskCount === 0) return 'A task is one reading or check.';
  return taskCount < MAX_TASKS_PER_NODE ? undefined : `A node holds ${MAX_TASKS_PER_NODE} tasks.`;
}

function describeDeletion(task: DraftTask, tasks: readonly DraftTask[]): string {
  const dependents = tasks.filter((other) => other.visibility_condition?.task_id === task.id);
  const text = `“${task.prompt || 'New task'}” leaves the draft. Results already recorded are kept.`;
  if (dependents.length === 0) return text;
  return `${text} ${formatCount(dependents.length, 'task depends', 'tasks depend')} on it and will need another condition.`;
}
