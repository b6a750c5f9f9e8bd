import { formatDuration, formatRelativeTime } from '@gaugewalk/domain';
import { Banner, Icon, Text } from '@gaugewalk/ui';
import { millisecondsInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../../shell';

const STALE_AGE_MS = millisecondsInHour;

/** Says how old the downloaded data is. */
export function FreshnessNotice({ downloadedAt }: { downloadedAt: string | null }): ReactNode {
  const now = useNow();

  if (downloadedAt === null) {
    const message = 'Other people’s readings and rounds are missing. Tap Update to get them.';
    return <Banner tone="warning" title="Not fully downloaded yet" message={message} />;
  }

  const ageMs = now.getTime() - Date.parse(downloadedAt);
  const title = `Updated ${formatRelativeTime(new Date(downloadedAt), now)}`;
  if (ageMs >= STALE_AGE_MS) {
    // Whole hours, because a banner is announced again whenever its text changes.
    const age = formatDuration(ageMs - (ageMs % millisecondsInHour));
    const message = `That is over ${age} ago. Other people’s work since then is missing.`;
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
