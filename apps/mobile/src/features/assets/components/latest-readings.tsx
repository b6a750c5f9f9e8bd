import { formatRelativeTime, getCountedResults, joinDetails } from '@gaugewalk/domain';
import { Banner, ListRow, Text } from '@gaugewalk/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ExpandableGroup } from '../../../components/expandable-group';
import { useNow } from '../../../shell';
import { formatHistoryValue } from '../../history/format-history-value';
import { useTaskHistory } from '../../history/use-task-history';
import type { LinkedNode } from '../linked-nodes';

export function LatestReadings({ linkedNodes }: { linkedNodes: LinkedNode[] }): ReactNode {
  const now = useNow();
  const tasks = linkedNodes.flatMap(({ node }) => node.tasks.map((task) => ({ node, task })));
  const { status, itemsByTaskId, retry } = useTaskHistory(tasks.map(({ task }) => task.id));
  if (status === 'failed') {
    return (
      <Banner
        tone="warning"
        title="Couldn’t load the latest readings"
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }

  const readings = tasks
    .flatMap(({ node, task }) => {
      const [item] = getCountedResults(itemsByTaskId.get(task.id) ?? []);
      const isReading = task.input_type === 'number' || item?.out_of_limit;
      return item && isReading ? [{ node, task, item }] : [];
    })
    .sort((left, right) => Number(right.item.out_of_limit) - Number(left.item.out_of_limit));

  return (
    <ExpandableGroup
      title="Latest readings"
      items={readings}
      renderRow={({ node, task, item }) => (
        <ListRow
          key={task.id}
          title={task.prompt}
          subtitle={joinDetails(node.title, formatRelativeTime(new Date(item.recorded_at), now))}
          trailing={
            <View className="shrink items-end">
              <Text
                variant="heading"
                color={item.out_of_limit ? 'danger' : undefined}
                className="max-w-full text-right"
              >
                {formatHistoryValue(task, item)}
              </Text>
              {item.out_of_limit && (
                <Text variant="caption" color="danger">
                  Out of limit
                </Text>
              )}
            </View>
          }
          onPress={() => router.navigate(`/tasks/${task.id}/history`)}
        />
      )}
    />
  );
}
