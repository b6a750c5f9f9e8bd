import { MAX_TEXT_LENGTH } from '@gaugewalk/domain';
import { Banner, Button, IconButton, Screen, StackHeader, TextField } from '@gaugewalk/ui';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { MissingEntryScreen } from '../../components/missing-entry-screen';
import { goBack } from '../../shell';
import { deleteNote, type Draft } from '../../state';
import { DiscardDialog } from '../drafts/discard-dialog';
import { RemovalDialog } from '../drafts/removal-dialog';
import { useDraft, useDraftEditor } from '../drafts/use-draft-editor';
import { PhotoField } from '../photos/components/photo-field';
import { NoteSubject } from './components/note-subject';
import { QuickPhrases } from './components/quick-phrases';

export function NoteEditorScreen(): ReactNode {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const draft = useDraft('note', draftId);
  if (draft) return <NoteEditor key={draft.id} draft={draft} />;
  return (
    <MissingEntryScreen title="This note is closed" message="It has been saved or discarded." />
  );
}

function NoteEditor({ draft }: { draft: Draft<'note'> }): ReactNode {
  const [isDeleting, setIsDeleting] = useState(false);
  const { text, parent_type: parentType } = draft.fields;
  const hasPhotos = draft.photos.length > 0;
  const editor = useDraftEditor(draft, { text });
  const { isEdit } = editor;
  const isFollowUp = parentType === 'work_order';

  const deleteButton = (
    <IconButton icon="trash-can-outline" label="Delete note" onPress={() => setIsDeleting(true)} />
  );

  return (
    <Screen
      contentClassName="gap-4"
      header={
        <StackHeader
          title={isFollowUp ? 'Follow-up note' : 'Note'}
          onClose={goBack}
          action={isEdit && deleteButton}
        />
      }
      footer={
        <>
          {editor.errorMessage !== null && <Banner tone="danger" title={editor.errorMessage} />}
          <Button label="Save note" loading={editor.isSaving} onPress={editor.saveAndLeave} />
        </>
      }
    >
      <NoteSubject fields={draft.fields} />
      <TextField
        multiline
        showCounter
        label={isFollowUp ? 'What has changed?' : 'What did you find?'}
        maxLength={MAX_TEXT_LENGTH}
        value={text}
        error={hasPhotos ? null : editor.fieldErrors.text}
        onChangeText={(nextText) => editor.updateFields({ text: nextText })}
      />
      <QuickPhrases
        parentType={parentType}
        text={text}
        onChange={(nextText) => editor.updateFields({ text: nextText })}
      />
      <PhotoField draft={draft} />
      <DiscardDialog
        editor={editor}
        title={isEdit ? 'Discard your changes?' : 'Discard this note?'}
        message={isEdit ? 'The note stays as it was.' : 'Its text and photos have not been saved.'}
      />
      {isDeleting && (
        <RemovalDialog
          title="Delete this note?"
          message="Its text and photos will be deleted from this phone."
          confirmLabel="Delete"
          command={deleteNote(draft.id)}
          onCancel={() => setIsDeleting(false)}
          onRemoved={() => {
            setIsDeleting(false);
            editor.leaveEditor();
          }}
        />
      )}
    </Screen>
  );
}
