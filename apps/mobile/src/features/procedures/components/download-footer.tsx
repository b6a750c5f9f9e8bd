import { formatCount } from '@gaugewalk/domain';
import { Badge, Banner, Button, ProgressBar, useAnnouncement } from '@gaugewalk/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../../shell';
import { selectSyncProgress, type SyncOutcome } from '../../../state';
import type { SyncPass } from '../../sync-status/use-sync-pass';

/** One line, so that it covers little of the list that has just arrived. */
function DownloadSuccess({ procedureCount }: { procedureCount: number }): ReactNode {
  const label =
    procedureCount === 0
      ? 'Procedures are up to date'
      : `${formatCount(procedureCount, 'procedure')} downloaded`;
  useAnnouncement(label);
  return (
    <View accessible role="status" className="items-center">
      <Badge tone="success" icon="check" label={label} />
    </View>
  );
}

function DownloadOutcome({ outcome }: { outcome: SyncOutcome }): ReactNode {
  const { status, message, updatedProcedureCount } = outcome;
  if (status === 'succeeded') return <DownloadSuccess procedureCount={updatedProcedureCount} />;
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
  if (status === 'no_connection') {
    return (
      <Banner
        tone="warning"
        icon="wifi-off"
        title="Can’t reach the server"
        message="What is on this phone still works. Try again when you have signal."
      />
    );
  }
  return <Banner tone="warning" title="Download didn’t finish" message={message ?? undefined} />;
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
