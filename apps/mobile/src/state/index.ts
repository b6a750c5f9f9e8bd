export { CommandError, type CommandResult } from './command-result';
export { deleteLog, deleteNote, deleteWorkOrder, dismissMissingPhoto } from './commands/deletions';
export * from './commands/draft-photos';
export {
  discardDraft,
  openEditDraft,
  openLogDraft,
  openNoteDraft,
  openWorkOrderDraft,
  updateDraft,
} from './commands/drafts';
export * from './commands/runs';
export * from './commands/save-draft';
export type { TaskReference } from './commands/task-context';
export * from './commands/tasks';
export * from './records';
export type { RootState } from './reducer';
export * from './selectors/entries';
export * from './selectors/history';
export { indexTasksById } from './selectors/indexes';
export * from './selectors/procedures';
export * from './selectors/queue';
export * from './selectors/runs';
export * from './selectors/status';
export * from './selectors/unsaved-inputs';
export type { AppDispatch, AppStore, Command } from './store';
export type * from './sync-status';
export { getRecord, RECORD_TYPES } from './tables';
export type * from './views';
