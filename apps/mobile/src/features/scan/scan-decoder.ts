import { endsWithScanTerminator, splitScannedCodes, type UnlockMethod } from '@gaugewalk/domain';

import type { Clock } from '../../device/services';

/** A scan without a suffix ends when no character has arrived for this long. */
export const SCAN_IDLE_TIMEOUT_MS = 500;
/** Scanners send characters at shorter intervals than this, and people type at longer ones. */
const MAX_SCANNER_KEY_INTERVAL_MS = 80;

export interface Scan {
  code: string;
  method: UnlockMethod;
}

interface ScanDecoderOptions {
  clock: Clock;
  clearField(): void;
  onScan(scan: Scan): void;
}

export interface ScanDecoder {
  /** Takes the whole text of the field after a change. */
  receiveText(fieldText: string): void;
  /** Takes the whole text of the field when Enter is pressed. */
  submitText(fieldText: string): void;
  /** Ends a scan whose Tab suffix moved the focus. Returns whether there was one. */
  flushScan(): boolean;
  /** Discards an unfinished scan. */
  reset(): void;
}

/** Turns the events of an uncontrolled text field into the scans of a keyboard-wedge scanner. */
export function createScanDecoder({ clock, clearField, onScan }: ScanDecoderOptions): ScanDecoder {
  // React Native drops `clear()` while newer keystrokes are queued, so the field can still start
  // with text that has been reported.
  let reportedText = '';
  let pendingText = '';
  let keyTimesMs: number[] = [];
  let cancelIdleTimer: (() => void) | undefined;

  function isAtScannerSpeed(): boolean {
    const intervalsMs = keyTimesMs
      .slice(1)
      .map((timeMs, index) => timeMs - (keyTimesMs[index] ?? 0));
    const shortCount = intervalsMs.filter((value) => value < MAX_SCANNER_KEY_INTERVAL_MS).length;
    return shortCount > 0 && shortCount >= intervalsMs.length / 2;
  }

  function restartIdleTimer(): void {
    cancelIdleTimer?.();
    cancelIdleTimer = clock.setTimeout(() => {
      if (pendingText === '') reset();
      else flushScan();
    }, SCAN_IDLE_TIMEOUT_MS);
  }

  function updatePendingText(fieldText: string): void {
    if (!fieldText.startsWith(reportedText)) reportedText = '';
    pendingText = fieldText.slice(reportedText.length);
    const nowMs = clock.now().getTime();
    keyTimesMs = Array.from(
      { length: pendingText.length },
      (_, index) => keyTimesMs[index] ?? nowMs,
    );
    restartIdleTimer();
  }

  function reportPendingText(): void {
    const method = isAtScannerSpeed() ? 'peripheral' : 'manual';
    const codes = splitScannedCodes(pendingText);
    reportedText += pendingText;
    pendingText = '';
    keyTimesMs = [];
    clearField();
    restartIdleTimer();
    for (const code of codes) onScan({ code, method });
  }

  function flushScan(): boolean {
    // A person pauses between keys, so typed text waits for Enter.
    if (!isAtScannerSpeed()) return false;
    reportPendingText();
    return true;
  }

  function reset(): void {
    cancelIdleTimer?.();
    reportedText = '';
    pendingText = '';
    keyTimesMs = [];
    clearField();
  }

  return {
    receiveText(fieldText) {
      updatePendingText(fieldText);
      if (endsWithScanTerminator(pendingText)) reportPendingText();
    },
    submitText(fieldText) {
      updatePendingText(fieldText);
      // Enter counts as a key, which gives a one-character code an interval.
      keyTimesMs.push(clock.now().getTime());
      reportPendingText();
    },
    flushScan,
    reset,
  };
}
