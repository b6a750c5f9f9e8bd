export { NoteEditorScreen as default } from '../../../src/features/notes/note-editor-screen';
