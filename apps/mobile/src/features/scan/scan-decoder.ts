import { endsWithScanTerminator, splitScannedCodes, type UnlockMethod } from '@gaugewalk/domain';

import type { Clock } from '../../device/services';

/** A scan without a suffix ends when no character has arrived for this long. */
export const SCAN_IDLE_TIMEOUT_MS = 500;

/** Scanners send characters at shorter intervals than this, and people type at longer ones. */
const MAX_SCANNER_KEY_INTERVAL_MS = 50;

/** The remainder allows for delays of the Bluetooth link. */
const MIN_SHORT_INTERVAL_RATIO = 2 / 3;

/** A person can press two keys almost together, so one short interval proves nothing. */
const MIN_PERIPHERAL_KEY_COUNT = 3;

export interface Scan {
  code: string;
  method: UnlockMethod;
}

interface ScanDecoderOptions {
  clock: Clock;
  clearField(): void;
  onScan(scan: Scan): void;
}

/**
 * `timeMs` is the timestamp of the native event. The time of the call would not do: a busy
 * JavaScript thread receives slowly typed keys all at once.
 */
export interface ScanDecoder {
  /** Takes the whole text of the field after a change. */
  receiveText(fieldText: string, timeMs: number): void;
  /** Takes the whole text of the field when Enter is pressed. */
  submitText(fieldText: string, timeMs: number): void;
  /** Ends a scan whose Tab suffix moved the focus. Returns whether there was one. */
  flushScan(): boolean;
  /** Discards an unfinished scan. */
  reset(): void;
}

function getIntervals(keyTimesMs: number[]): number[] {
  return keyTimesMs.slice(1).map((timeMs, index) => timeMs - (keyTimesMs[index] ?? 0));
}

function isAtScannerSpeed(keyTimesMs: number[]): boolean {
  const intervalsMs = getIntervals(keyTimesMs);
  const shortCount = intervalsMs.filter((value) => value < MAX_SCANNER_KEY_INTERVAL_MS).length;
  return shortCount > 0 && shortCount / intervalsMs.length >= MIN_SHORT_INTERVAL_RATIO;
}

/** Returns the index at which a peripheral's keys start, or null when the last keys were typed. */
function findPeripheralStartIndex(keyTimesMs: number[]): number | null {
  // Text before the last pause was left in the field by a stray key, and is no part of a scan.
  const startIndex =
    getIntervals(keyTimesMs).findLastIndex((value) => value >= SCAN_IDLE_TIMEOUT_MS) + 1;
  const scanTimesMs = keyTimesMs.slice(startIndex);
  const isScan = scanTimesMs.length >= MIN_PERIPHERAL_KEY_COUNT && isAtScannerSpeed(scanTimesMs);
  return isScan ? startIndex : null;
}

/** Turns the events of an uncontrolled text field into the scans of a keyboard-wedge scanner. */
export function createScanDecoder({ clock, clearField, onScan }: ScanDecoderOptions): ScanDecoder {
  // React Native drops `clear()` while newer keystrokes are queued, so the field can still start
  // with text that has been reported.
  let reportedText = '';
  let pendingText = '';
  let keyTimesMs: number[] = [];
  let cancelIdleTimer: (() => void) | undefined;

  function restartIdleTimer(): void {
    cancelIdleTimer?.();
    cancelIdleTimer = clock.setTimeout(() => {
      if (pendingText === '') reset();
      else flushScan();
    }, SCAN_IDLE_TIMEOUT_MS);
  }

  function updatePendingText(fieldText: string, timeMs: number): void {
    if (!fieldText.startsWith(reportedText)) reportedText = '';
    pendingText = fieldText.slice(reportedText.length);
    keyTimesMs = Array.from(
      { length: pendingText.length },
      (_, index) => keyTimesMs[index] ?? timeMs,
    );
    restartIdleTimer();
  }

  function reportPendingText(): void {
    const startIndex = findPeripheralStartIndex(keyTimesMs);
    const method = startIndex === null ? 'manual' : 'peripheral';
    const codes = splitScannedCodes(pendingText.slice(startIndex ?? 0));
    reportedText += pendingText;
    pendingText = '';
    keyTimesMs = [];
    clearField();
    restartIdleTimer();
    for (const code of codes) onScan({ code, method });
  }

  function flushScan(): boolean {
    // A person pauses between keys, so typed text waits for Enter.
    const isScan = isAtScannerSpeed(keyTimesMs) || findPeripheralStartIndex(keyTimesMs) !== null;
    if (!isScan) return false;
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
    receiveText(fieldText, timeMs) {
      // A change that leads to exactly the reported text starts from a cleared field.
      if (pendingText === '' && fieldText === reportedText) reportedText = '';
      updatePendingText(fieldText, timeMs);
      if (endsWithScanTerminator(pendingText)) reportPendingText();
    },
    submitText(fieldText, timeMs) {
      updatePendingText(fieldText, timeMs);
      // Enter counts as a key.
      keyTimesMs.push(timeMs);
      reportPendingText();
    },
    flushScan,
    reset,
  };
}
