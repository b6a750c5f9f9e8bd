import { formatRelativeTime, type Task } from '@gaugewalk/domain';
import {
  Banner,
  EmptyState,
  ListCell,
  LoadingState,
  Screen,
  StackHeader,
  Text,
} from '@gaugewalk/ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NotFoundScreen } from '../../components/not-found-screen';
import { VirtualList } from '../../components/virtual-list';
import { goBack, useAppSelector, useIsConnected, useNow } from '../../shell';
import { selectSyncTimes } from '../../state';
import { HistoryRow } from './components/history-row';
import { TrendCard } from './components/trend-card';
import { selectHistoryTask } from './select-history-task';
import { useTaskHistory } from './use-task-history';

const ESTIMATED_ROW_HEIGHT = 72;
const MAX_LARGE_PROMPT_LENGTH = 56;

export function HistoryScreen(): ReactNode {
  const { taskId, runId } = useLocalSearchParams<{ taskId: string; runId?: string }>();
  const location = useAppSelector((state) => selectHistoryTask(state, taskId, runId));
  if (!location) return <NotFoundScreen subject="procedure" />;

  return (
    <Screen
      scroll={false}
      header={<StackHeader title="History" subtitle={location.node.title} onBack={goBack} />}
    >
      <HistoryList task={location.task} />
    </Screen>
  );
}

function HistoryList({ task }: { task: Task }): ReactNode {
  const { status, itemsByTaskId, retry } = useTaskHistory([task.id]);
  const items = itemsByTaskId.get(task.id) ?? [];
  const correctedIds = new Set(items.map((item) => item.corrected_result_id));
  const readFailure = {
    title: 'Earlier results could not be read',
    action: { label: 'Try again', onPress: retry },
  };

  if (status === 'loading') return <LoadingState label="Loading history…" />;
  if (items.length === 0) {
    return status === 'failed' ? (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        message="You can still record this task."
        {...readFailure}
      />
    ) : (
      <EmptyState
        icon="history"
        title="No results yet"
        message="Results for this task from everyone at your site appear here."
        action={{ label: 'Back to the task', onPress: goBack }}
      />
    );
  }

  return (
    <VirtualList
      tabIndex={0}
      data={items}
      extraData={items}
      keyExtractor={(item) => item.id}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems={false}
      ListHeaderComponent={
        <View className="pt-1">
          <Text
            role="heading"
            variant={task.prompt.length > MAX_LARGE_PROMPT_LENGTH ? 'heading' : 'value'}
            className="px-1 pb-3"
          >
            {task.prompt}
          </Text>
          {status === 'failed' && <Banner tone="danger" className="mb-3" {...readFailure} />}
          {task.input_type === 'number' && <TrendCard task={task} items={items} />}
        </View>
      }
      ListFooterComponent={status === 'loaded' ? <LastDownloadCaption /> : null}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
          <HistoryRow task={task} item={item} isCorrected={correctedIds.has(item.id)} />
        </ListCell>
      )}
    />
  );
}

function LastDownloadCaption(): ReactNode {
  const now = useNow();
  const isConnected = useIsConnected();
  const { last_download_at } = useAppSelector(selectSyncTimes);
  if (last_download_at === null) return null;

  const time = formatRelativeTime(new Date(last_download_at), now);
  return (
    <View className="pt-3 pb-2">
      <Text variant="caption" className="text-center">
        {`${isConnected ? '' : 'Offline. '}Results from other phones as of ${time}`}
      </Text>
    </View>
  );
}
