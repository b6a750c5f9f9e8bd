import { formatRelativeTime } from '@gaugewalk/domain';
import { Banner, Card, IconButton, Text } from '@gaugewalk/ui';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector, useNow } from '../../../shell';
import { type Draft, isUnsynced, type NoteView, selectDrafts } from '../../../state';
import { PhotoStrip } from '../../photos/components/photo-strip';
import { formatUploadError } from '../../sync-status/queue-labels';
import { useOpenNote } from '../use-open-note';

const SYNC_LABELS = { pending: 'queued', failed: 'failed', synced: 'sent' };

interface NoteListProps {
  notes: readonly NoteView[];
  /** Also offers the unsaved note of this parent, such as one that a kill interrupted. */
  parentId?: string;
}

/** Renders nothing when there is no note. */
export function NoteList({ notes, parentId }: NoteListProps): ReactNode {
  const { openExistingNote, error } = useOpenNote();
  const drafts = useAppSelector((state) => selectDrafts(state, 'note'));
  const unsavedDrafts = drafts.filter(
    (draft) => draft.is_dirty && draft.fields.parent_id === parentId,
  );

  return (
    <>
      {error && <Banner tone="danger" title={error.message} />}
      {unsavedDrafts.map((draft) => (
        <UnsavedNoteBanner
          key={draft.id}
          draft={draft}
          onPress={() => openExistingNote(draft.id)}
        />
      ))}
      {notes.map((note) => (
        <NoteCard key={note.id} note={note} onEdit={() => openExistingNote(note.id)} />
      ))}
    </>
  );
}

function UnsavedNoteBanner({
  draft,
  onPress,
}: {
  draft: Draft<'note'>;
  onPress(): void;
}): ReactNode {
  const isEdit = useAppSelector((state) => draft.id in state.notes);
  const title = isEdit ? 'Finish editing your note' : 'Finish your unsaved note';
  const isFocused = useIsFocused();
  // A banner is announced, which must not happen while the editor covers this screen.
  if (!isFocused) return null;
  return <Banner tone="warning" icon="note-edit-outline" title={title} onPress={onPress} />;
}

function NoteCard({ note, onEdit }: { note: NoteView; onEdit(): void }): ReactNode {
  const now = useNow();
  const time = formatRelativeTime(new Date(note.created_at), now);

  return (
    <Card className="gap-2 py-3">
      <View className="flex-row items-start gap-1">
        <View accessible className="flex-1 gap-0.5 self-center">
          {note.text === '' ? null : <Text>{note.text}</Text>}
          <Text variant="caption">{`Note · ${time} · ${SYNC_LABELS[note.sync_state]}`}</Text>
        </View>
        {isUnsynced(note) && (
          <IconButton
            icon="pencil-outline"
            iconSize={22}
            label="Edit note"
            className="-mr-2"
            onPress={onEdit}
          />
        )}
      </View>
      {note.sync_state === 'failed' && note.sync_error !== null && (
        <Text variant="secondary" color="danger">
          {formatUploadError(note.sync_error)}
        </Text>
      )}
      <PhotoStrip photoIds={note.photo_ids} />
    </Card>
  );
}
