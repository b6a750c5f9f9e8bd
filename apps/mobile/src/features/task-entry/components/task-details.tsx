import { formatResultValue, type NodeProgress } from '@gaugewalk/domain';
import { Banner } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../../shell';
import type { TaskResult } from '../../../state';
import { DriftWarning } from '../../history/components/drift-warning';
import { NoteList } from '../../notes/components/note-list';
import { UploadFailureBanner } from '../../sync-status/components/upload-failure-banner';
import { TaskWorkOrders } from '../../work-orders/components/task-work-orders';
import { type EntryTarget, selectEntryNotes, selectEntryResultId } from '../entry-selectors';
import type { TaskEntry } from '../use-task-entry';
import type { TaskLinks } from '../use-task-links';
import { PreviousValue } from './previous-value';
import { PendingResultRow } from './result-status';
import { TaskActions } from './task-actions';

interface TaskDetailsProps {
  target: EntryTarget;
  progress: NodeProgress<TaskResult>;
  result: TaskResult | undefined;
  entry: TaskEntry;
  links: TaskLinks;
  isCompact: boolean;
  /** False when the reading card shows the previous value. */
  showPreviousValue: boolean;
}

/** Everything between the value and the input control, most important first. */
export function TaskDetails({
  target,
  progress,
  result,
  entry,
  links,
  isCompact,
  showPreviousValue,
}: TaskDetailsProps): ReactNode {
  const { task } = target;
  const { mode, pastValues } = entry;
  const previousValue = <PreviousValue task={task} pastValues={pastValues} isCompact={isCompact} />;
  const actions = (
    <TaskActions
      links={links}
      canAddNote={mode !== 'read_only' || result !== undefined}
      isCompact={isCompact}
    />
  );

  return (
    <>
      {isCompact ? (
        <View className="flex-row items-start gap-2">
          <View className="min-h-12 flex-1 justify-center">{previousValue}</View>
          {actions}
        </View>
      ) : (
        <>
          {showPreviousValue && previousValue}
          {actions}
        </>
      )}
      {mode === 'correcting' && result && (
        <Banner icon="pencil-outline" title={`Correcting ${formatResultValue(task, result)}`} />
      )}
      {result && <UploadFailureBanner type="result" record={result} />}
      {pastValues.drift && (
        <DriftWarning task={task} drift={pastValues.drift} isCompact={isCompact} />
      )}
      <TaskWorkOrders runId={target.runId} taskId={task.id} />
      <EntryNotes target={target} />
      <NotApplicableValues taskId={task.id} progress={progress} />
      {mode === 'editing' && result && (
        <PendingResultRow target={target} result={result} entry={entry} />
      )}
    </>
  );
}

function EntryNotes({ target }: { target: EntryTarget }): ReactNode {
  const notes = useAppSelector((state) => selectEntryNotes(state, target));
  const resultId = useAppSelector((state) => selectEntryResultId(state, target));
  return <NoteList notes={notes} parentId={resultId} />;
}

interface NotApplicableValuesProps {
  taskId: string;
  progress: NodeProgress<TaskResult>;
}

/** Lists the values that were recorded for tasks that this task's answer now hides. */
function NotApplicableValues({ taskId, progress }: NotApplicableValuesProps): ReactNode {
  const lines = progress.notApplicableResults.flatMap((result) => {
    const task = progress.node.tasks.find(({ id }) => id === result.task_id);
    if (task?.visibility_condition?.task_id !== taskId) return [];
    return `${task.prompt}: ${formatResultValue(task, result)}`;
  });
  if (lines.length === 0) return null;
  return (
    <Banner icon="eye-off-outline" title="Kept as not applicable" message={lines.join('\n')} />
  );
}
