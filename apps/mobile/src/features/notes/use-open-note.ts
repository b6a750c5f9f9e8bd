import type { NoteParentType } from '@gaugewalk/domain';

import { type CommandError, openEditDraft, openNoteDraft } from '../../state';
import { useOpenEditor } from '../drafts/use-open-editor';

interface NoteOpener {
  error: CommandError | null;
  /** Resumes the unsaved note of this parent if there is one. */
  openNewNote(parentType: NoteParentType, parentId: string): void;
  /** `noteId` identifies an unsynced note or a note draft. */
  openExistingNote(noteId: string): void;
}

export function useOpenNote(): NoteOpener {
  const { openEditor, error } = useOpenEditor('/notes/edit');

  return {
    error,
    openNewNote: (parent_type, parent_id) => openEditor(openNoteDraft({ parent_type, parent_id })),
    openExistingNote: (id) => openEditor(openEditDraft({ type: 'note', id })),
  };
}
