import { Banner } from '@gaugewalk/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppSelector } from '../../../shell';
import {
  type Run,
  selectFailedItems,
  selectIsConnected,
  selectIsSessionExpired,
  selectRunUnsyncedCount,
} from '../../../state';

function openSync(): void {
  router.dismissTo('/sync');
}

/** Says how a finished run ended, and whether all of it has reached the server. */
export function UploadState({ run }: { run: Run }): ReactNode {
  const isUploaded = useAppSelector((state) => selectRunUnsyncedCount(state, run.id) === 0);
  const hasFailedItems = useAppSelector((state) =>
    selectFailedItems(state).some(
      ({ target }) => target !== null && 'runId' in target && target.runId === run.id,
    ),
  );
  const isConnected = useAppSelector(selectIsConnected);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const isAbandoned = run.abandoned_at !== null;
  const outcomeLabel = isAbandoned ? 'Run abandoned' : 'Run completed';

  if (isUploaded) {
    return (
      <Banner
        tone={isAbandoned ? 'info' : 'success'}
        icon="cloud-check-outline"
        title={`${outcomeLabel} and uploaded`}
        message="Everything has reached the server."
      />
    );
  }
  if (hasFailedItems) {
    return (
      <Banner
        tone="danger"
        title={`${outcomeLabel}, but part of it was not sent`}
        message="It is safe on this phone. Open Sync to see why."
        onPress={openSync}
      />
    );
  }
  const nextStep = isConnected ? 'It is queued for upload.' : 'It uploads when you reconnect.';
  return (
    <Banner
      tone={isSessionExpired ? 'warning' : 'info'}
      icon="cloud-upload-outline"
      title={`${outcomeLabel} and saved on this phone`}
      message={isSessionExpired ? 'Sign in again to upload it.' : nextStep}
      onPress={openSync}
    />
  );
}
