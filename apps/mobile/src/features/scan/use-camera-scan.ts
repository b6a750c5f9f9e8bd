import { cleanScannedCode } from '@gaugewalk/domain';
import { useRef } from 'react';

import { useServices } from '../../shell';
import type { Scan } from './scan-decoder';

/** A code must be out of view for this long before it is reported again. */
const RESCAN_DELAY_MS = 1500;

/** Debounces `onScan` per code, because a viewfinder reports a code on every frame. */
export function useCameraScan(onScan: (scan: Scan) => void): (rawCode: string) => void {
  const { clock } = useServices();
  const lastSeenTimesRef = useRef(new Map<string, number>());

  return (rawCode) => {
    const code = cleanScannedCode(rawCode);
    const nowMs = clock.now().getTime();
    const elapsedMs = Math.abs(nowMs - (lastSeenTimesRef.current.get(code) ?? -Infinity));
    lastSeenTimesRef.current.set(code, nowMs);
    if (code !== '' && elapsedMs >= RESCAN_DELAY_MS) onScan({ code, method: 'camera' });
  };
}
