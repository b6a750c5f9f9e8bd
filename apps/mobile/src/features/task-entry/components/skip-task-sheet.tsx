import { ReasonSheet } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { useAppDispatch, useCommand } from '../../../shell';
import { skipTask } from '../../../state';
import type { EntryTarget } from '../entry-selectors';

const SKIP_REASONS = ['Not running', 'Out of service', 'Gauge unreadable', 'No safe access'];

interface SkipTaskSheetProps {
  target: EntryTarget;
  onClose(): void;
  onSkipped(): void;
}

export function SkipTaskSheet({
  target: { runId, task },
  onClose,
  onSkipped,
}: SkipTaskSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { run, isRunning, error } = useCommand();

  function submitReason(reason: string): void {
    void run(
      () => dispatch(skipTask({ runId, taskId: task.id, reason })),
      () => {
        onClose();
        onSkipped();
      },
    );
  }

  return (
    <ReasonSheet
      visible
      title="Skip this task"
      message="It is recorded as skipped, with your reason as the note."
      reasons={SKIP_REASONS}
      submitLabel="Skip task"
      loading={isRunning}
      error={error?.message}
      onSubmit={submitReason}
      onClose={onClose}
    />
  );
}
