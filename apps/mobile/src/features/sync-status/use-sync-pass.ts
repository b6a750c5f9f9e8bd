import { useCallback, useState } from 'react';

import type { SyncOutcome } from '../../state';

export interface SyncPass {
  isRunning: boolean;
  /** The outcome of the last pass that `start` began. Automatic passes do not change it. */
  outcome: SyncOutcome | null;
  start(): void;
  clearOutcome(): void;
}

export function useSyncPass(runPass: () => Promise<SyncOutcome>): SyncPass {
  const [isRunning, setIsRunning] = useState(false);
  const [outcome, setOutcome] = useState<SyncOutcome | null>(null);

  async function trackPass(): Promise<void> {
    setIsRunning(true);
    setOutcome(null);
    setOutcome(await runPass());
    setIsRunning(false);
  }

  const clearOutcome = useCallback(() => setOutcome(null), []);

  return { isRunning, outcome, start: () => void trackPass(), clearOutcome };
}
