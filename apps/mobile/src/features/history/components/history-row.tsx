import { formatRelativeTime, type Task } from '@gaugewalk/domain';
import { Badge, cn, Text } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount, useNow } from '../../../shell';
import { type HistoryView, isUnsynced } from '../../../state';
import { PhotoStrip } from '../../photos/components/photo-strip';
import { SyncStateBadge } from '../../sync-status/components/sync-state-badge';
import { formatHistoryValue } from '../format-history-value';

const MAX_LARGE_VALUE_LENGTH = 24;

interface HistoryRowProps {
  task: Task;
  item: HistoryView;
  /** True when a later result corrects this one. */
  isCorrected: boolean;
}

export function HistoryRow({ task, item, isCorrected }: HistoryRowProps): ReactNode {
  const { user } = useAccount();
  const now = useNow();
  const value = formatHistoryValue(task, item);
  const author = item.user_id === user.id ? 'You' : item.display_name;
  const isCounted = !isCorrected && !item.not_applicable;
  const isOutOfLimit = item.out_of_limit && isCounted;

  return (
    <View testID="history-row" className="gap-2 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
        <View accessible className="max-w-full">
          <Text
            testID="history-value"
            variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'strong' : 'value'}
            color={isOutOfLimit ? 'danger' : isCounted ? 'foreground' : 'muted-foreground'}
            className={cn(isCorrected && 'line-through')}
          >
            {value}
          </Text>
          <Text variant="secondary">
            {`${author} · ${formatRelativeTime(new Date(item.recorded_at), now)}`}
          </Text>
        </View>
        <View className="max-w-full flex-row flex-wrap gap-1.5">
          {isOutOfLimit && <Badge label="Out of limit" tone="danger" icon="alert-outline" />}
          {isCorrected && <Badge label="Corrected" icon="pencil-outline" />}
          {item.corrected_result_id !== null && !isCorrected && (
            <Badge label="Correction" tone="primary" icon="pencil-outline" />
          )}
          {item.not_applicable && <Badge label="Not applicable" icon="eye-off-outline" />}
          {isUnsynced(item) && <SyncStateBadge syncState={item.sync_state} />}
        </View>
      </View>
      {item.notes.map((note) => (
        <View key={note.id} className="gap-2">
          {note.text === '' ? null : <Text>{note.text}</Text>}
          <PhotoStrip photoIds={note.photo_ids} />
        </View>
      ))}
    </View>
  );
}
