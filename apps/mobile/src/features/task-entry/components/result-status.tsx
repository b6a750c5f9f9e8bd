import { formatRelativeTime } from '@gaugewalk/domain';
import { Banner, Button, Card, Text } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector, useNow } from '../../../shell';
import { isUnsynced, selectIsNodeUnlocked, type TaskResult } from '../../../state';
import { SyncStateBadge } from '../../sync-status/components/sync-state-badge';
import { type EntryTarget, selectIsRunOpen } from '../entry-selectors';
import type { TaskEntry } from '../use-task-entry';

interface ResultStatusProps {
  result: TaskResult;
  entry: TaskEntry;
}

/** The state of a result that is changed in place. */
export function PendingResultRow({ result, entry }: ResultStatusProps): ReactNode {
  return (
    <View className="flex-row items-center justify-between gap-2">
      <SyncStateBadge syncState={result.sync_state} />
      {isUnsynced(result) && <DeleteButton entry={entry} />}
    </View>
  );
}

interface ReadOnlyPanelProps extends ResultStatusProps {
  target: EntryTarget;
}

/** Takes the place of the input control, and says how the result can still be changed. */
export function ReadOnlyPanel({
  result,
  entry,
  target: { runId, task },
}: ReadOnlyPanelProps): ReactNode {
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

export function UploadFailure({ result }: { result: TaskResult }): ReactNode {
  if (result.sync_state !== 'failed') return null;
  return (
    <Banner
      tone="danger"
      title="The server refused this result"
      message={result.sync_error ?? undefined}
    />
  );
}

function DeleteButton({ entry }: { entry: TaskEntry }): ReactNode {
  return (
    <Button
      variant="text"
      size="sm"
      icon="trash-can-outline"
      label="Delete"
      onPress={() => entry.setOverlay('delete_result')}
    />
  );
}
