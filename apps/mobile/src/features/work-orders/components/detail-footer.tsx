import { Banner, Button } from '@gaugewalk/ui';
import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount, useAppSelector } from '../../../shell';
import { selectDraft, selectIsSessionExpired, type SyncOutcome } from '../../../state';
import type { SyncControls } from '../../../sync/sync-engine';
import { useOpenNote } from '../../notes/use-open-note';
import { useManualSync } from '../use-manual-sync';
import { useOpenWorkOrderForm } from '../use-open-work-order-form';
import type { WorkOrderItem } from '../work-order-items';

/** The actions on one of the user's own requests. */
export function DetailFooter({ item }: { item: WorkOrderItem }): ReactNode {
  const { id, status } = item;
  const formOpener = useOpenWorkOrderForm();
  const noteOpener = useOpenNote();
  const hasUnsavedEdit = useAppSelector(
    (state) => status !== 'draft' && selectDraft(state, 'work_order', id)?.is_dirty === true,
  );
  const isFocused = useIsFocused();
  const error = formOpener.error ?? noteOpener.error;

  function openForm(): void {
    formOpener.openExistingRequest(id);
  }

  return (
    <>
      {error && <Banner tone="danger" title={error.message} />}
      {hasUnsavedEdit && isFocused && (
        <Banner
          tone="warning"
          icon="pencil-outline"
          title="Finish your changes"
          onPress={openForm}
        />
      )}
      {status === 'draft' && (
        <Button icon="pencil-outline" label="Finish request" onPress={openForm} />
      )}
      {(status === 'queued' || status === 'failed') && (
        <UploadActions item={item} onEdit={openForm} />
      )}
      {status === 'submitted' && (
        <Button
          icon="note-plus-outline"
          label="Add follow-up note"
          onPress={() => noteOpener.openNewNote('work_order', id)}
        />
      )}
    </>
  );
}

/** Sends the request before its photos, ahead of the rest of the queue. */
async function uploadWorkOrder(sync: SyncControls, item: WorkOrderItem): Promise<SyncOutcome> {
  let outcome = await sync.retryItem('work_order', item.id);
  for (const photoId of item.photo_ids) {
    if (outcome.status !== 'succeeded') break;
    outcome = await sync.retryItem('photo', photoId);
  }
  return outcome;
}

function UploadActions({ item, onEdit }: { item: WorkOrderItem; onEdit(): void }): ReactNode {
  const { sync } = useAccount();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const { isSyncing, failureMessage, startSync } = useManualSync(() => uploadWorkOrder(sync, item));
  const sendAction = isSessionExpired
    ? { label: 'Sign in to send', onPress: () => router.navigate('/sign-in-again') }
    : { label: item.status === 'failed' ? 'Retry' : 'Send now', onPress: startSync };

  return (
    <>
      {failureMessage !== null && (
        <Banner
          tone="warning"
          icon="sync-alert"
          // The progress card shows `sync_error`, which is more specific than the pass's message.
          title={item.sync_error === null ? failureMessage : 'Still not sent. Try again later.'}
        />
      )}
      <View className="flex-row gap-3">
        <Button variant="secondary" icon="pencil-outline" label="Edit" onPress={onEdit} />
        <Button
          icon="cloud-upload-outline"
          className="flex-1"
          loading={isSyncing}
          {...sendAction}
        />
      </View>
    </>
  );
}
