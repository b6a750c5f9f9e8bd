import { useEffect, useState } from 'react';

import { useAccount, useServices } from '../../shell';
import type { SyncOutcome } from '../../state';
import { type SyncPass, useSyncPass } from '../sync-status/use-sync-pass';

const OUTCOME_DISPLAY_MS = 8000;

/** A download whose outcome is cleared after `OUTCOME_DISPLAY_MS`. */
export function useDownload(): SyncPass {
  const { sync } = useAccount();
  const { clock } = useServices();
  const pass = useSyncPass(sync.downloadLatest);
  const [expiredOutcome, setExpiredOutcome] = useState<SyncOutcome | null>(null);
  const { outcome } = pass;

  useEffect(() => {
    if (outcome) return clock.setTimeout(() => setExpiredOutcome(outcome), OUTCOME_DISPLAY_MS);
  }, [clock, outcome]);

  return { ...pass, outcome: outcome === expiredOutcome ? null : outcome };
}
