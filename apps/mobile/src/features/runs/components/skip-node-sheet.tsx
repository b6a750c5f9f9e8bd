import { formatCount } from '@gaugewalk/domain';
import { ReasonSheet } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector, useCommand } from '../../../shell';
import { selectRunProgress, skipNode } from '../../../state';

const SKIP_REASONS = ['Out of service', 'Can’t reach it', 'Not safe to enter', 'Locked out'];

interface SkipNodeSheetProps {
  visible: boolean;
  runId: string;
  nodeId: string;
  onClose(): void;
  /** Called after `onClose`, once the skipped results are saved. */
  onSkipped?(): void;
}

export function SkipNodeSheet(props: SkipNodeSheetProps): ReactNode {
  return props.visible ? <OpenSkipNodeSheet {...props} /> : null;
}

function OpenSkipNodeSheet({ runId, nodeId, onClose, onSkipped }: SkipNodeSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const command = useCommand();
  const progress = useAppSelector((state) =>
    selectRunProgress(state, runId)?.nodes.find(({ node }) => node.id === nodeId),
  );
  if (!progress) return null;

  function submitReason(reason: string): void {
    void command.run(
      () => dispatch(skipNode({ runId, nodeId, reason })),
      () => {
        onClose();
        onSkipped?.();
      },
    );
  }

  const openCount = progress.tasks.filter(({ status }) => status === 'open').length;
  return (
    <ReasonSheet
      visible
      title={`Skip ${progress.node.title}`}
      message={`${formatCount(openCount, 'open task')} will be marked as skipped, with your reason as the note.`}
      reasons={SKIP_REASONS}
      submitLabel="Skip node"
      loading={command.isRunning}
      error={command.error?.message}
      onSubmit={submitReason}
      onClose={onClose}
    />
  );
}
