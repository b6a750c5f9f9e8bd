import { useEffect, useState } from 'react';

import { useAccount, useServices } from '../../shell';
import type { SyncOutcome } from '../../state';

const OUTCOME_DISPLAY_MS = 8000;

export interface Download {
  /** What started the running download, or null when none runs. */
  source: 'button' | 'pull' | null;
  outcome: SyncOutcome | null;
  start(source: 'button' | 'pull'): void;
}

export function useDownload(): Download {
  const { sync } = useAccount();
  const { clock } = useServices();
  const [source, setSource] = useState<Download['source']>(null);
  const [outcome, setOutcome] = useState<SyncOutcome | null>(null);

  useEffect(() => {
    if (outcome) return clock.setTimeout(() => setOutcome(null), OUTCOME_DISPLAY_MS);
  }, [clock, outcome]);

  async function downloadLatest(startSource: Download['source']): Promise<void> {
    setSource(startSource);
    setOutcome(null);
    setOutcome(await sync.downloadLatest());
    setSource(null);
  }

  return { source, outcome, start: (startSource) => void downloadLatest(startSource) };
}
