import { Button, Card, IconTile, ProgressBar, Text, useAnnouncement } from '@gaugewalk/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount, useFocusedSelector, useNow } from '../../../shell';
import { selectIsSessionExpired, selectSyncProgress, selectSyncTimes } from '../../../state';
import { formatLastSync, formatProgress } from '../queue-labels';
import { selectQueueSummary } from '../sync-summary';
import { useSyncPass } from '../use-sync-pass';
import { ConnectionNotice } from './connection-notice';

export function StatusCard(): ReactNode {
  const { sync } = useAccount();
  const pass = useSyncPass(sync.syncNow);
  const now = useNow();
  const summary = useFocusedSelector(selectQueueSummary);
  const progress = useFocusedSelector(selectSyncProgress);
  const isSessionExpired = useFocusedSelector(selectIsSessionExpired);
  const { last_sync_at } = useFocusedSelector(selectSyncTimes);
  const isSyncing = pass.isRunning || progress !== null;
  useAnnouncement(pass.outcome?.status === 'succeeded' ? 'Sync finished' : '');

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile
          icon={isSyncing ? 'sync' : summary.icon}
          tone={isSyncing ? 'primary' : summary.tone}
        />
        <View className="flex-1">
          <Text variant="heading">{isSyncing ? 'Syncing…' : summary.label}</Text>
          <Text variant="secondary">
            {progress ? formatProgress(progress) : formatLastSync(last_sync_at, now)}
          </Text>
        </View>
      </View>
      {isSyncing ? (
        <ProgressBar
          label="Sync progress"
          value={progress?.completedCount ?? 0}
          max={progress?.totalCount || 1}
        />
      ) : (
        <ConnectionNotice />
      )}
      {isSessionExpired ? (
        <Button
          icon="login"
          label="Sign in again"
          onPress={() => router.navigate('/sign-in-again')}
        />
      ) : (
        <Button icon="sync" label="Sync now" loading={pass.isRunning} onPress={pass.start} />
      )}
    </Card>
  );
}
