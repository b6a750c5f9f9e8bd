import { router } from 'expo-router';

import { useAppDispatch, useCommand } from '../../shell';
import {
  type Command,
  type CommandError,
  type LogView,
  openEditDraft,
  openLogDraft,
} from '../../state';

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
  const dispatch = useAppDispatch();
  const { run, error } = useCommand();

  function openEditor(command: Command<string>): void {
    void run(
      () => dispatch(command),
      (draftId) => router.navigate({ pathname: '/logs/edit', params: { draftId } }),
    );
  }

  return {
    error,
    openNewLog: (asset_id) => openEditor(openLogDraft({ asset_id })),
    openExistingLog: (id) => openEditor(openEditDraft({ type: 'log', id })),
    openCorrection: ({ id, category, text, asset_id }) =>
      openEditor(openLogDraft({ corrected_log_id: id, category, text, asset_id })),
  };
}
