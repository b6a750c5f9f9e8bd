import { router } from 'expo-router';

import { useAppDispatch, useCommand } from '../../shell';
import type { Command, CommandError } from '../../state';

interface EditorOpener {
  error: CommandError | null;
  /** `command` resolves to the id of the draft. `params` are added to the editor's route. */
  openEditor(command: Command<string>, params?: Record<string, string>): void;
}

export function useOpenEditor(
  pathname: '/notes/edit' | '/logs/edit' | '/requests/edit',
): EditorOpener {
  const dispatch = useAppDispatch();
  const { run, error } = useCommand();

  function openEditor(command: Command<string>, params?: Record<string, string>): void {
    void run(
      () => dispatch(command),
      (draftId) => router.navigate({ pathname, params: { ...params, draftId } }),
    );
  }

  return { error, openEditor };
}
