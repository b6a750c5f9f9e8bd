import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { SyncOutcome } from '../../state';

interface ManualSync {
  isSyncing: boolean;
  /** Why the last pass did not succeed. It is cleared when the screen loses the focus. */
  failureMessage: string | null;
  startSync(): void;
}

export function useManualSync(runPass: () => Promise<SyncOutcome>): ManualSync {
  const isFocused = useIsFocused();
  const [isSyncing, setIsSyncing] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  if (!isFocused && failureMessage !== null) setFailureMessage(null);

  async function startSync(): Promise<void> {
    setIsSyncing(true);
    setFailureMessage(null);
    const outcome = await runPass();
    setFailureMessage(outcome.message);
    setIsSyncing(false);
  }

  return { isSyncing, failureMessage, startSync: () => void startSync() };
}
