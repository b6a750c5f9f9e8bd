import { formatResultValue, isOutOfLimit, parseReading } from '@gaugewalk/domain';
import { ReasonSheet } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector, useCommand } from '../../../shell';
import { correctResult, skipTask } from '../../../state';
import { type EntryTarget, selectEntryText } from '../entry-selectors';

const SKIP_REASONS = ['Not running', 'Out of service', 'Gauge unreadable', 'No safe access'];
const CORRECTION_REASONS = ['Typing mistake', 'Misread', 'Wrong equipment', 'Checked again'];

interface TaskSheetProps {
  target: EntryTarget;
  onClose(): void;
}

export function SkipTaskSheet({
  target: { runId, task },
  onClose,
  onSkipped,
}: TaskSheetProps & { onSkipped(): void }): ReactNode {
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

export function CorrectionReasonSheet({ target, onClose }: TaskSheetProps): ReactNode {
  const { runId, task } = target;
  const dispatch = useAppDispatch();
  const { run, isRunning, error } = useCommand();
  const text = useAppSelector((state) => selectEntryText(state, target));
  const reading = parseReading(text);
  const value = task.input_type === 'number' && reading.isValid ? reading.value : text;

  const displayValue = formatResultValue(task, { value, skipped: false });
  const limitWarning = `${displayValue} is out of limit. ${task.out_of_limit_instructions ?? ''}`;

  return (
    <ReasonSheet
      visible
      title="Why the correction?"
      message={
        isOutOfLimit(task, value)
          ? limitWarning.trim()
          : 'History keeps the first entry beside your correction and its reason.'
      }
      reasons={CORRECTION_REASONS}
      submitLabel="Confirm correction"
      loading={isRunning}
      error={error?.message}
      onSubmit={(reason) =>
        void run(() => dispatch(correctResult({ runId, taskId: task.id, value, reason })), onClose)
      }
      onClose={onClose}
    />
  );
}
