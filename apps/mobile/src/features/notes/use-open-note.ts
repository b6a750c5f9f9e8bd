import type { NoteParentType } from '@gaugewalk/domain';
import { router } from 'expo-router';

import { useAppDispatch, useCommand } from '../../shell';
import { type Command, type CommandError, openEditDraft, openNoteDraft } from '../../state';

interface NoteOpener {
  error: CommandError | null;
  /** Resumes the unsaved note of this parent if there is one. */
  openNewNote(parentType: NoteParentType, parentId: string): void;
  /** `noteId` identifies an unsynced note or a note draft. */
  openExistingNote(noteId: string): void;
}

export function useOpenNote(): NoteOpener {
  const dispatch = useAppDispatch();
  const { run, error } = useCommand();

  function openEditor(command: Command<string>): void {
    void run(
      () => dispatch(command),
      (draftId) => router.navigate({ pathname: '/notes/edit', params: { draftId } }),
    );
  }

  return {
    error,
    openNewNote: (parent_type, parent_id) => openEditor(openNoteDraft({ parent_type, parent_id })),
    openExistingNote: (id) => openEditor(openEditDraft({ type: 'note', id })),
  };
}
