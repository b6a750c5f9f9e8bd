import { useEffect } from 'react';

import { useAccount, useServices } from '../../shell';
import { type SyncPass, useSyncPass } from '../sync-status/use-sync-pass';

const OUTCOME_DISPLAY_MS = 8000;

/** A download whose outcome is cleared after `OUTCOME_DISPLAY_MS`. */
export function useDownload(): SyncPass {
  const { sync } = useAccount();
  const { clock } = useServices();
  const pass = useSyncPass(sync.downloadLatest);
  const { outcome, clearOutcome } = pass;

  useEffect(() => {
    if (outcome) return clock.setTimeout(clearOutcome, OUTCOME_DISPLAY_MS);
  }, [clock, outcome, clearOutcome]);

  return pass;
}
