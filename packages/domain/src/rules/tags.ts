const CONTROL_CHARACTERS = /[\u0000-\u001F\u007F]/g;

/** Carriage return, line feed, tab and ETX: the suffixes that scanners send. */
const SCAN_TERMINATORS = /[\r\n\t\u0003]/;

/** Removes a scanner's framing characters and surrounding white space, keeping the case. */
export function cleanScannedCode(code: string): string {
  return code.replace(CONTROL_CHARACTERS, '').trim();
}

/** Splits the input of a keyboard-wedge scanner into its non-empty codes. */
export function splitScannedCodes(input: string): string[] {
  return input
    .split(SCAN_TERMINATORS)
    .map(cleanScannedCode)
    .filter((code) => code !== '');
}

export function normalizeTagCode(code: string): string {
  return cleanScannedCode(code).toLowerCase();
}

export function matchesTagCode(scannedCode: string, tagCode: string): boolean {
  return normalizeTagCode(scannedCode) === normalizeTagCode(tagCode);
}

export function endsWithScanTerminator(input: string): boolean {
  return SCAN_TERMINATORS.test(input.slice(-1));
}
