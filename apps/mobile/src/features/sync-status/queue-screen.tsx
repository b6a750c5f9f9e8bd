import { EmptyState, ListCell, Screen, StackHeader } from '@gaugewalk/ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { VirtualList } from '../../components/virtual-list';
import { goBack, useFocusedSelector } from '../../shell';
import { RECORD_TYPES, selectQueueItems } from '../../state';
import { FailedItemCard } from './components/failed-item-card';
import { QueuedItemRow } from './components/queued-item-row';
import { RECORD_TYPE_LABELS } from './queue-labels';

/** Lists the pending items of the record type that `filter` names, or else every failed item. */
export function QueueScreen(): ReactNode {
  const { filter } = useLocalSearchParams<{ filter: string }>();
  const type = RECORD_TYPES.find((recordType) => recordType === filter);
  const items = useFocusedSelector(selectQueueItems).filter((item) =>
    type ? item.type === type && item.sync_state === 'pending' : item.sync_state === 'failed',
  );

  return (
    <Screen
      scroll={false}
      contentClassName="pt-1"
      header={
        <StackHeader
          title={type ? RECORD_TYPE_LABELS[type].plural : 'Failed items'}
          subtitle={items.length > 0 ? `${items.length} only on this phone` : undefined}
          onBack={goBack}
        />
      }
    >
      {items.length === 0 ? (
        <EmptyState
          icon="check-circle-outline"
          tone="neutral"
          title="Nothing left in this list"

          action={{ label: 'Back to Sync', onPress: goBack }}
        />
      ) : (
        <VirtualList
          data={items}
          extraData={items.length}
          estimatedItemSize={type ? 72 : 190}
          keyExtractor={(item) => item.id}
          renderItem={({ item, index }) =>
            type ? (
              <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
                <QueuedItemRow item={item} />
              </ListCell>
            ) : (
              <View className="pb-3">
                <FailedItemCard key={item.id} item={item} />
              </View>
            )
          }
        />
      )}
    </Screen>
  );
}
