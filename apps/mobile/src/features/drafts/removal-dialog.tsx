import { Banner, ConfirmDialog } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { useAppDispatch, useCommand } from '../../shell';
import type { Command } from '../../state';

interface RemovalDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  command: Command;
  onRemoved(): void;
  onCancel(): void;
}

/** Asks before `command` runs, and stays open with the reason if it fails. */
export function RemovalDialog({ command, onRemoved, ...props }: RemovalDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const { run, isRunning, error } = useCommand();
  return (
    <ConfirmDialog
      visible
      destructive
      loading={isRunning}
      onConfirm={() => void run(() => dispatch(command), onRemoved)}
      {...props}
    >
      {error && <Banner tone="danger" title={error.message} />}
    </ConfirmDialog>
  );
}
