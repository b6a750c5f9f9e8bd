import { formatResultValue, isOutOfLimit, parseReading } from '@gaugewalk/domain';
import { ReasonSheet } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector, useCommand } from '../../../shell';
import { correctResult } from '../../../state';
import { type EntryTarget, selectEntryText } from '../entry-selectors';

const CORRECTION_REASONS = ['Typing mistake', 'Misread', 'Wrong equipment', 'Checked again'];

interface CorrectionReasonSheetProps {
  target: EntryTarget;
  onClose(): void;
}

export function CorrectionReasonSheet({ target, onClose }: CorrectionReasonSheetProps): ReactNode {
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
