import { formatDuration, formatRelativeTime } from '@gaugewalk/domain';
import { Banner, Icon, Text } from '@gaugewalk/ui';
import { millisecondsInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector, useNow } from '../../../shell';
import { selectSyncTimes, type SyncOutcome } from '../../../state';

const STALE_AGE_MS = millisecondsInHour;

/** Says how old the downloaded data is, and why the last update failed. */
export function FreshnessNotice({ outcome }: { outcome: SyncOutcome | null }): ReactNode {
  const now = useNow();
  const { last_download_at: lastDownloadAt } = useAppSelector(selectSyncTimes);
  const failureMessage = outcome?.message;

  if (lastDownloadAt === null) {
    const message = failureMessage ?? 'Other people’s work may be missing. Update to get it.';
    return <Banner tone="warning" title="Not fully downloaded yet" message={message} />;
  }

  const ageMs = now.getTime() - Date.parse(lastDownloadAt);
  const title = `Updated ${formatRelativeTime(new Date(lastDownloadAt), now)}`;
  if (failureMessage || ageMs >= STALE_AGE_MS) {
    const message =
      failureMessage ?? `Other people’s work of the last ${formatDuration(ageMs)} is missing.`;
    return <Banner tone="warning" icon="clock-alert-outline" title={title} message={message} />;
  }
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon name="clock-check-outline" size={18} color="success" />
      <Text variant="secondary" className="shrink">
        {title}
      </Text>
    </View>
  );
}
