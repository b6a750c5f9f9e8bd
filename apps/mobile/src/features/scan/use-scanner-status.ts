import { useState } from 'react';
import type { TextInputProps } from 'react-native';

interface ScannerStatus {
  isFocused: boolean;
  statusLabel: string;
  /** Pass these to the field after `scannerProps`. */
  focusProps: Pick<TextInputProps, 'onFocus' | 'onBlur'>;
}

/** Tracks whether the field that has `scannerProps` is focused, and so receives a scanner. */
export function useScannerStatus(scannerProps: TextInputProps): ScannerStatus {
  const [isFocused, setIsFocused] = useState(false);
  return {
    isFocused,
    statusLabel: isFocused ? 'Ready for handheld scanner' : 'Tap for handheld scanner',
    focusProps: {
      onFocus: () => setIsFocused(true),
      onBlur(event) {
        setIsFocused(false);
        scannerProps.onBlur?.(event);
      },
    },
  };
}
