import { ReasonSheet } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector, useCommand } from '../../../shell';
import { abandonRun, selectUnsavedInputs } from '../../../state';
import { describeDiscardedInputs } from '../run-labels';

const ABANDON_REASONS = ['Called away', 'End of shift', 'Plant shut down', 'Started by mistake'];

interface AbandonRunSheetProps {
  runId: string;
  onClose(): void;
}

/** Keep it mounted until `onClose`: the run ends before the write is durable, which can fail. */
export function AbandonRunSheet({ runId, onClose }: AbandonRunSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const command = useCommand();
  const unsavedInputs = useAppSelector((state) => selectUnsavedInputs(state, runId));

  return (
    <ReasonSheet
      visible
      destructive
      title="Abandon this run?"
      message="The readings you saved are kept and uploaded. The run can’t be resumed."
      warning={describeDiscardedInputs(unsavedInputs)}
      reasons={ABANDON_REASONS}
      submitLabel="Abandon run"
      loading={command.isRunning}
      error={command.error?.message}
      onSubmit={(reason) =>
        void command.run(() => dispatch(abandonRun({ runId, reason })), onClose)
      }
      onClose={onClose}
    />
  );
}
