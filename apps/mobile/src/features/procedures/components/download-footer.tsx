import { formatCount } from '@gaugewalk/domain';
import { Banner, Button, ProgressBar } from '@gaugewalk/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppSelector } from '../../../shell';
import { selectSyncProgress, type SyncOutcome } from '../../../state';
import type { SyncPass } from '../../sync-status/use-sync-pass';

function DownloadOutcome({ outcome }: { outcome: SyncOutcome }): ReactNode {
  const { status, message, updatedProcedureCount } = outcome;
  if (status === 'succeeded') {
    const title =
      updatedProcedureCount === 0
        ? 'Procedures are up to date'
        : `${formatCount(updatedProcedureCount, 'procedure')} downloaded`;
    return <Banner tone="success" title={title} />;
  }
  if (status === 'session_expired') {
    return (
      <Banner
        tone="warning"
        icon="account-clock-outline"
        title="Sign in again to download"
        onPress={() => router.navigate('/sign-in-again')}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon={status === 'no_connection' ? 'wifi-off' : undefined}
      title={status === 'no_connection' ? 'Can’t reach the server' : 'Download didn’t finish'}
      message={
        status === 'no_connection'
          ? 'What is on this phone still works. Try again when you have signal.'
          : (message ?? undefined)
      }
    />
  );
}

function DownloadProgress(): ReactNode {
  const progress = useAppSelector(selectSyncProgress);
  const isDownloading = progress?.phase === 'download';
  return (
    <ProgressBar
      label="Download progress"
      value={isDownloading ? progress.completedCount : 0}
      max={isDownloading ? progress.totalCount : 1}
    />
  );
}

interface DownloadFooterProps {
  download: SyncPass;
  /** True while downloading is the only thing to do on the screen. */
  isPrimary: boolean;
}

export function DownloadFooter({ download, isPrimary }: DownloadFooterProps): ReactNode {
  const { isRunning } = download;
  return (
    <>
      {download.outcome && <DownloadOutcome outcome={download.outcome} />}
      {isRunning && <DownloadProgress />}
      <Button
        variant={isPrimary ? 'primary' : 'soft'}
        icon="tray-arrow-down"
        label={isRunning ? 'Downloading…' : 'Download latest'}
        loading={isRunning}
        onPress={download.start}
      />
    </>
  );
}
