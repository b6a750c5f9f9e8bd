import type { NodeProgress } from '@gaugewalk/domain';
import { ActionSheet } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { useAppDispatch } from '../../../shell';
import { skipTask, type TaskResult } from '../../../state';
import { SkipNodeSheet } from '../../runs/components/skip-node-sheet';
import { hasOpenTasks } from '../../runs/run-route';
import { CodeScanner } from '../../scan/components/code-scanner';
import type { EntryTarget } from '../entry-selectors';
import type { NodeNavigation } from '../use-node-navigation';
import type { TaskEntry } from '../use-task-entry';
import { CorrectionReasonSheet } from './correction-reason-sheet';
import { DeleteResultDialog } from './delete-result-dialog';
import { SkipTaskSheet } from './skip-task-sheet';
import { UnusualReadingDialog } from './unusual-reading-dialog';

interface TaskOverlaysProps {
  target: EntryTarget;
  progress: NodeProgress<TaskResult>;
  navigation: NodeNavigation;
  entry: TaskEntry;
}

/** Renders the one sheet or dialog that `entry.overlay` names. */
export function TaskOverlays({
  target,
  progress,
  navigation,
  entry,
}: TaskOverlaysProps): ReactNode {
  const dispatch = useAppDispatch();
  const { runId, task } = target;
  const result = navigation.current?.result;
  const closeOverlay = (): void => entry.setOverlay(null);

  function skipOptionalTask(): void {
    void navigation.nextCommand.run(
      () => dispatch(skipTask({ runId, taskId: task.id, reason: '' })),
      navigation.openNextTask,
    );
  }

  switch (entry.overlay) {
    case null:
      return null;
    case 'skip_menu':
      return (
        <ActionSheet
          visible
          title="What do you want to skip?"
          actions={[
            {
              label: 'This task',
              description: task.required ? 'Needs a reason' : 'Optional, so it needs no reason',
              icon: 'debug-step-over',
              onPress: task.required ? () => entry.setOverlay('skip_task') : skipOptionalTask,
            },
            ...(hasOpenTasks(progress)
              ? [
                  {
                    label: `The rest of ${progress.node.title}`,
                    description: 'One reason for every open task',
                    icon: 'skip-forward-outline' as const,
                    onPress: () => entry.setOverlay('skip_node'),
                  },
                ]
              : []),
          ]}
          onClose={closeOverlay}
        />
      );
    case 'skip_task':
      return (
        <SkipTaskSheet target={target} onClose={closeOverlay} onSkipped={navigation.openNextTask} />
      );
    case 'skip_node':
      return (
        <SkipNodeSheet
          runId={runId}
          nodeId={progress.node.id}
          onClose={closeOverlay}
          onSkipped={navigation.openNextNode}
        />
      );
    case 'unusual_reading':
      return <UnusualReadingDialog target={target} entry={entry} />;
    case 'correction_reason':
      return <CorrectionReasonSheet target={target} onClose={closeOverlay} />;
    case 'delete_result':
      return (
        result && <DeleteResultDialog target={target} result={result} onClose={closeOverlay} />
      );
    case 'code_scanner':
      return (
        <CodeScanner
          title={task.prompt}
          subtitle={progress.node.title}
          onScan={({ code }) => entry.input.receiveScan(code)}
          onClose={closeOverlay}
        />
      );
  }
}
