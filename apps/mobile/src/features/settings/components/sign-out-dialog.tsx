import { formatCount } from '@gaugewalk/domain';
import { Banner, ConfirmDialog } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { useAccount, useAppSelector, useCommand, useSessionController } from '../../../shell';
import {
  type RootState,
  selectDeletionCount,
  selectOpenRunsByProcedureId,
  selectQuarantinedCount,
  selectUnsyncedCount,
} from '../../../state';
import { useSyncPass } from '../../sync-status/use-sync-pass';

/** Lists the work that signing out deletes and that a sync cannot save. */
function selectLocalOnlyWork(state: RootState): string {
  const draftCount = Object.values(state.drafts).filter((draft) => draft.is_dirty).length;
  const inputCount = Object.values(state.taskInputs).filter((input) => input.text !== '').length;
  const counts: [count: number, singular: string][] = [
    [selectOpenRunsByProcedureId(state).size, 'unfinished run'],
    [draftCount + inputCount, 'draft'],
    [selectQuarantinedCount(state), 'unreadable item'],
  ];
  return counts
    .filter(([count]) => count > 0)
    .map(([count, singular]) => formatCount(count, singular))
    .join(', ');
}

export function SignOutDialog({ onCancel }: { onCancel(): void }): ReactNode {
  const { sync } = useAccount();
  const sessionController = useSessionController();
  const signOut = useCommand();
  const pass = useSyncPass(sync.syncNow);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const deletionCount = useAppSelector(selectDeletionCount);
  const localOnlyWork = useAppSelector(selectLocalOnlyWork);
  const hasQueue = unsyncedCount + deletionCount > 0;
  const losesWork = unsyncedCount > 0 || localOnlyWork !== '';
  const syncFailure = hasQueue ? pass.outcome?.message : null;

  return (
    <ConfirmDialog
      visible
      destructive
      title="Sign out?"
      message="This clears your data from this phone. Sent work stays on the server."
      confirmLabel={losesWork ? 'Delete and sign out' : 'Sign out and clear'}
      loading={signOut.isRunning}
      alternative={
        hasQueue
          ? { label: 'Sync first', icon: 'sync', loading: pass.isRunning, onPress: pass.start }
          : undefined
      }
      onConfirm={() => void signOut.run(() => sessionController.signOut())}
      onCancel={onCancel}
    >
      {unsyncedCount > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(unsyncedCount, 'item has', 'items have')} not been sent`}
          message="Signing out deletes unsent work for good."
        />
      )}
      {unsyncedCount === 0 && deletionCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(deletionCount, 'deletion has', 'deletions have')} not been sent`}
          message="If you sign out now, what you deleted may stay on the server."
        />
      )}
      {localOnlyWork !== '' && (
        <Banner
          tone="warning"
          title={`You will lose ${localOnlyWork}`}
          message="To keep your work on this phone, use Switch user."
        />
      )}
      {syncFailure ? (
        <Banner tone="warning" title="Sync didn’t finish" message={syncFailure} />
      ) : null}
      {!hasQueue && pass.outcome && <Banner tone="success" title="Everything is sent" />}
      {signOut.error && <Banner tone="danger" title={signOut.error.message} />}
    </ConfirmDialog>
  );
}
