import { formatCount } from '@gaugewalk/domain';
import { Banner, ConfirmDialog } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { useAppSelector, useCommand, useSessionController } from '../../../shell';
import { selectUnsyncedCount } from '../../../state';
import { UnsentUrgentNotice } from '../../sync-status/components/unsent-urgent-notice';

export function SwitchUserDialog({ onCancel }: { onCancel(): void }): ReactNode {
  const sessionController = useSessionController();
  const { run, isRunning, error } = useCommand();
  const unsyncedCount = useAppSelector(selectUnsyncedCount);

  return (
    <ConfirmDialog
      visible
      title="Switch user?"
      message="Your work stays on this phone, hidden from the next person. Signing in needs a connection."
      confirmLabel="Go to sign-in"
      loading={isRunning}
      onConfirm={() => void run(() => sessionController.switchUser())}
      onCancel={onCancel}
    >
      <UnsentUrgentNotice />
      {unsyncedCount > 0 && (
        <Banner
          icon="cloud-upload-outline"
          title={`${formatCount(unsyncedCount, 'item')} will wait`}
          message="Unsent work is sent when you next sign in on this phone."
        />
      )}
      {error && <Banner tone="danger" title={error.message} />}
    </ConfirmDialog>
  );
}
