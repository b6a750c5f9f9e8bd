import { useIsFocused } from 'expo-router';

import type { SyncOutcome } from '../../state';
import { useSyncPass } from '../sync-status/use-sync-pass';

interface ManualSync {
  isSyncing: boolean;
  /** Why the last pass did not succeed. It is cleared when the screen loses the focus. */
  failureMessage: string | null;
  startSync(): void;
}

export function useManualSync(runPass: () => Promise<SyncOutcome>): ManualSync {
  const isFocused = useIsFocused();
  const { isRunning, outcome, start, clearOutcome } = useSyncPass(runPass);
  if (!isFocused && outcome) clearOutcome();

  return { isSyncing: isRunning, failureMessage: outcome?.message ?? null, startSync: start };
}
