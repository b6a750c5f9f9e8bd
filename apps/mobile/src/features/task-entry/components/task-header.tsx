import type { NodeProgress, TaskStatus } from '@gaugewalk/domain';
import { Button, cn, ProgressBar, StackHeader } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { goBack, useAppSelector } from '../../../shell';
import type { TaskResult } from '../../../state';
import { countRecordedTasks } from '../../runs/run-labels';
import { type EntryTarget, selectIsEntryOutOfLimit } from '../entry-selectors';

/** A node with more tasks than this gets one continuous bar. */
const MAX_SEGMENT_COUNT = 20;

const SEGMENT_CLASSES: Record<TaskStatus, string> = {
  open: 'bg-border',
  done: 'bg-success',
  skipped: 'bg-warning',
  out_of_limit: 'bg-danger',
  needs_note: 'bg-danger',
};

interface TaskHeaderProps {
  target: EntryTarget;
  progress: NodeProgress<TaskResult>;
  currentIndex: number;
  /** Absent when the task cannot be skipped. */
  onSkip?(): void;
}

export function TaskHeader({ target, progress, currentIndex, onSkip }: TaskHeaderProps): ReactNode {
  const { node, tasks, taskCount } = progress;
  const position = `Task ${currentIndex + 1} of ${taskCount}`;
  const recordedCount = countRecordedTasks(progress);

  return (
    <>
      <StackHeader
        title={node.title}
        subtitle={target.task.required ? position : `${position} · Optional`}
        onBack={goBack}
        action={onSkip && <Button variant="text" size="sm" label="Skip" onPress={onSkip} />}
      />
      <View className="px-4 pb-2">
        {taskCount > MAX_SEGMENT_COUNT ? (
          <ProgressBar label="Tasks recorded" value={recordedCount} max={taskCount} />
        ) : (
          <View
            accessible
            role="progressbar"
            aria-label="Tasks recorded"
            aria-valuemin={0}
            aria-valuemax={taskCount}
            aria-valuenow={recordedCount}
            className="flex-row gap-1"
          >
            {tasks.map(({ task, status }, index) =>
              index === currentIndex ? (
                <CurrentSegment key={task.id} target={target} />
              ) : (
                <Segment key={task.id} className={SEGMENT_CLASSES[status]} />
              ),
            )}
          </View>
        )}
      </View>
    </>
  );
}

function CurrentSegment({ target }: { target: EntryTarget }): ReactNode {
  const isOutOfLimit = useAppSelector((state) => selectIsEntryOutOfLimit(state, target));
  return <Segment className={isOutOfLimit ? 'bg-danger' : 'bg-primary'} />;
}

function Segment({ className }: { className: string }): ReactNode {
  return <View className={cn('h-1.5 flex-1 rounded-full', className)} />;
}
