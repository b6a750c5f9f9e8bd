export { LogEditorScreen as default } from '../../../src/features/logs/log-editor-screen';
