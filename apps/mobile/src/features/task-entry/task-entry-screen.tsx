import type { NodeProgress } from '@gaugewalk/domain';
import { EmptyState, Screen, StackHeader } from '@gaugewalk/ui';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '../../components/not-found-screen';
import { goBack, useAppSelector } from '../../shell';
import {
  selectIsNodeUnlocked,
  selectIsRunOpen,
  selectNodeProgress,
  selectRun,
  type TaskResult,
} from '../../state';
import { TaskView } from './components/task-view';
import { useNodeNavigation } from './use-node-navigation';

export function TaskEntryScreen(): ReactNode {
  const { runId, nodeId, taskId } = useLocalSearchParams<{
    runId: string;
    nodeId: string;
    taskId?: string;
  }>();
  const progress = useAppSelector((state) => selectNodeProgress(state, runId, nodeId));
  const isRunStored = useAppSelector((state) => selectRun(state, runId) !== undefined);
  const needsUnlock = useAppSelector(
    (state) => selectIsRunOpen(state, runId) && !selectIsNodeUnlocked(state, runId, nodeId),
  );

  if (!progress) return <NotFoundScreen subject={isRunStored ? 'node' : 'run'} />;
  if (needsUnlock) {
    return <Redirect href={{ pathname: '/runs/[runId]/scan', params: { runId, nodeId } }} />;
  }
  return (
    <NodeTasks
      key={`${runId}:${nodeId}:${taskId}`}
      runId={runId}
      progress={progress}
      requestedTaskId={taskId}
    />
  );
}

interface NodeTasksProps {
  runId: string;
  progress: NodeProgress<TaskResult>;
  requestedTaskId: string | undefined;
}

function NodeTasks({ runId, progress, requestedTaskId }: NodeTasksProps): ReactNode {
  const navigation = useNodeNavigation(runId, progress, requestedTaskId);
  const task = navigation.current?.task;

  if (!task) {
    return (
      <Screen header={<StackHeader title={progress.node.title} onBack={goBack} />}>
        <EmptyState
          icon="clipboard-check-outline"
          title="Nothing to record here"
          action={{ label: 'Next', onPress: navigation.openNextNode }}
        />
      </Screen>
    );
  }
  return (
    <TaskView key={task.id} target={{ runId, task }} progress={progress} navigation={navigation} />
  );
}
