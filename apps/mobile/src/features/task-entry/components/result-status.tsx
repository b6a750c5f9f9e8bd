import { formatRelativeTime, formatResultValue } from '@gaugewalk/domain';
import { Button, Card, IconButton, Text } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector, useNow } from '../../../shell';
import { isUnsynced, selectIsNodeUnlocked, selectIsRunOpen, type TaskResult } from '../../../state';
import { SyncStateBadge } from '../../sync-status/components/sync-state-badge';
import type { EntryTarget } from '../entry-selectors';
import type { TaskEntry } from '../use-task-entry';

interface ResultStatusProps {
  target: EntryTarget;
  result: TaskResult;
  entry: TaskEntry;
}

/** Names the saved value, which differs from the input while the operator changes it. */
export function PendingResultRow({ target, result, entry }: ResultStatusProps): ReactNode {
  return (
    <Card className="min-h-12 flex-row items-center gap-2 py-0 pr-1">
      <Text variant="secondary" numberOfLines={1} className="flex-1">
        {'Saved '}
        <Text variant="label">{formatResultValue(target.task, result)}</Text>
      </Text>
      <SyncStateBadge syncState={result.sync_state} />
      {isUnsynced(result) && <DeleteButton entry={entry} />}
    </Card>
  );
}

/** Replaces the input control, and says how the result can still be changed. */
export function ReadOnlyPanel({
  result,
  entry,
  target: { runId, task },
}: ResultStatusProps): ReactNode {
  const now = useNow();
  const isRunOpen = useAppSelector((state) => selectIsRunOpen(state, runId));
  const isNodeUnlocked = useAppSelector((state) =>
    selectIsNodeUnlocked(state, runId, task.node_id),
  );
  const isCorrection = result.corrected_result_id !== null;
  const isDeletable = isRunOpen && isUnsynced(result);
  const isPendingSkip = isDeletable && result.skipped;
  const time = formatRelativeTime(new Date(result.recorded_at), now);

  return (
    <Card className="gap-2 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label">{`${isCorrection ? 'Corrected' : 'Recorded'} ${time}`}</Text>
        <SyncStateBadge syncState={result.sync_state} />
      </View>
      {!isUnsynced(result) && isNodeUnlocked && (
        <Text variant="secondary">Read-only. A correction adds a new entry.</Text>
      )}
      {!isNodeUnlocked && (
        <Text variant="secondary">The tag was not scanned in this run, so it takes no value.</Text>
      )}
      {isPendingSkip && (
        <Button
          variant="soft"
          size="sm"
          icon="undo"
          label="Undo skip"
          onPress={() => entry.setOverlay('delete_result')}
        />
      )}
      {!isPendingSkip && isNodeUnlocked && (
        <View className="flex-row gap-2">
          <Button
            variant="soft"
            size="sm"
            icon="pencil-outline"
            label="Correct"
            className="flex-1"
            onPress={entry.openCorrection}
          />
          {isDeletable && <DeleteButton entry={entry} />}
        </View>
      )}
    </Card>
  );
}

function DeleteButton({ entry }: { entry: TaskEntry }): ReactNode {
  return (
    <IconButton
      iconSize={22}
      icon="trash-can-outline"
      label="Delete"
      onPress={() => entry.setOverlay('delete_result')}
    />
  );
}
