import { formatCount } from '@gaugewalk/domain';
import { ReasonSheet } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector, useCommand } from '../../../shell';
import { selectNodeProgress, selectUnsavedInputs, skipNode } from '../../../state';
import { describeDiscardedInputs } from '../run-labels';

const SKIP_REASONS = ['Out of service', 'Can’t reach it', 'No safe access', 'Locked out'];

interface SkipNodeSheetProps {
  runId: string;
  nodeId: string;
  onClose(): void;
  /** Called after `onClose`, once the skipped results are saved. */
  onSkipped(): void;
}

export function SkipNodeSheet({
  runId,
  nodeId,
  onClose,
  onSkipped,
}: SkipNodeSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const command = useCommand();
  const progress = useAppSelector((state) => selectNodeProgress(state, runId, nodeId));
  const unsavedInputs = useAppSelector((state) => selectUnsavedInputs(state, runId));
  if (!progress) return null;

  function submitReason(reason: string): void {
    void command.run(
      () => dispatch(skipNode({ runId, nodeId, reason })),
      () => {
        onClose();
        onSkipped();
      },
    );
  }

  const openTaskIds = progress.tasks
    .filter(({ status }) => status === 'open')
    .map(({ task }) => task.id);
  const discardedInputs = unsavedInputs.filter(({ task }) => openTaskIds.includes(task.id));
  return (
    <ReasonSheet
      visible
      title={`Skip ${progress.node.title}`}
      message={`${formatCount(openTaskIds.length, 'open task')} will be marked as skipped, with your reason as the note.`}
      warning={describeDiscardedInputs(discardedInputs)}
      reasons={SKIP_REASONS}
      submitLabel="Skip node"
      loading={command.isRunning}
      error={command.error?.message}
      onSubmit={submitReason}
      onClose={onClose}
    />
  );
}
