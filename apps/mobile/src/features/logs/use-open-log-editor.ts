import { type CommandError, type LogView, openEditDraft, openLogDraft } from '../../state';
import { useOpenEditor } from '../drafts/use-open-editor';

interface LogEditorOpener {
  error: CommandError | null;
  /** Resumes the unsaved log, if there is one. */
  openNewLog(assetId?: string): void;
  /** `logId` identifies an unsynced log or a log draft. */
  openExistingLog(logId: string): void;
  /** Opens a new log that starts as a copy of `log` and refers to it. */
  openCorrection(log: LogView): void;
}

export function useOpenLogEditor(): LogEditorOpener {
  const { openEditor, error } = useOpenEditor('/logs/edit');

  return {
    error,
    openNewLog: (asset_id) => openEditor(openLogDraft({ asset_id })),
    openExistingLog: (id) => openEditor(openEditDraft({ type: 'log', id })),
    openCorrection: ({ id, category, text, asset_id }) =>
      openEditor(openLogDraft({ corrected_log_id: id, category, text, asset_id })),
  };
}
