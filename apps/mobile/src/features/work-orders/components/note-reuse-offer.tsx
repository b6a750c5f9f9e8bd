import { formatCount, MAX_PHOTOS_PER_PARENT } from '@gaugewalk/domain';
import { Banner, Icon, Spinner, Text } from '@gaugewalk/ui';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { useAppDispatch, useAppSelector, useCommand } from '../../../shell';
import { copyPhotosToDraft, type Draft, selectNotes } from '../../../state';
import { appendText } from '../../drafts/append-text';

interface NoteReuseOfferProps {
  draft: Draft<'work_order'>;
  /** The result whose notes are offered. */
  noteParentId: string;
  onChangeDescription(description: string): void;
}

/** Offers the text and photos of the task's notes, as far as they fit into the request. */
export function NoteReuseOffer({
  draft,
  noteParentId,
  onChangeDescription,
}: NoteReuseOfferProps): ReactNode {
  const dispatch = useAppDispatch();
  const { run, isRunning, error } = useCommand();
  const [isAccepted, setIsAccepted] = useState(false);
  const notes = useAppSelector((state) => selectNotes(state, noteParentId));

  const { description } = draft.fields;
  const noteText = notes.flatMap(({ text }) => text || []).join('\n');
  const photoIds = notes
    .flatMap((note) => note.photo_ids)
    .filter((photoId) => !draft.copied_photo_ids?.includes(photoId))
    .slice(0, MAX_PHOTOS_PER_PARENT - draft.photos.length);
  const hasUnusedText = noteText !== '' && !description.includes(noteText);
  const extendedDescription = hasUnusedText ? appendText(description, noteText) : null;
  const canAppendText = extendedDescription !== null;

  function reuseNotes(): void {
    if (canAppendText) onChangeDescription(extendedDescription);
    void run(
      () => dispatch(copyPhotosToDraft(draft.id, photoIds)),
      () => setIsAccepted(true),
    );
  }

  if (error) {
    return (
      <Banner
        tone="danger"
        title="The photos weren’t added"
        message={error.message}
        action={{ label: 'Try again', onPress: reuseNotes }}
      />
    );
  }
  if (isAccepted || (!canAppendText && photoIds.length === 0)) return null;

  const labelParts = [
    canAppendText && (notes.length === 1 ? 'note' : 'notes'),
    photoIds.length > 0 && formatCount(photoIds.length, 'photo'),
  ];
  const label = `Use your ${labelParts.filter(Boolean).join(' and ')}`;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isRunning}
      onPress={reuseNotes}
      className="min-h-12 flex-row items-center gap-3 rounded-xl bg-primary-soft px-3.5 py-2.5 active:opacity-70"
    >
      {isRunning ? <Spinner /> : <Icon name="note-text-outline" size={22} color="primary" />}
      <View className="flex-1">
        <Text variant="strong" color="primary">
          {label}
        </Text>
        {canAppendText && (
          <Text variant="secondary" color="primary" numberOfLines={1}>
            {noteText}
          </Text>
        )}
      </View>
      <Icon name="plus" color="primary" />
    </Pressable>
  );
}
