import { MAX_TEXT_LENGTH } from '@gaugewalk/domain';
import { useIsFocused } from 'expo-router';
import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { useServices } from '../../shell';
import { createScanDecoder, type Scan, type ScanDecoder } from './scan-decoder';

export interface ScannerInputOptions {
  /** Pass false while a sheet or another field needs the focus. */
  isEnabled?: boolean;
  onScan(scan: Scan): void;
}

/** Returns the props of an uncontrolled `TextInput` that receives a keyboard-wedge scanner. */
export function useScannerInput({
  isEnabled = true,
  onScan,
}: ScannerInputOptions): TextInputProps & { ref: RefObject<TextInput | null> } {
  const { clock } = useServices();
  const isListening = useIsFocused() && isEnabled;
  const inputRef = useRef<TextInput>(null);
  const decoderRef = useRef<ScanDecoder>(null);
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    if (!isListening) return;
    const input = inputRef.current;
    const decoder = createScanDecoder({
      clock,
      clearField: () => input?.clear(),
      onScan: (scan) => reportScan(scan),
    });
    decoderRef.current = decoder;
    input?.focus();
    return () => {
      decoderRef.current = null;
      decoder.reset();
      input?.blur();
    };
  }, [clock, isListening]);

  return {
    ref: inputRef,
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    autoFocus: isListening,
    blurOnSubmit: false,
    // Pasted text arrives at scanner speed and would be recorded as a scan.
    contextMenuHidden: true,
    maxLength: MAX_TEXT_LENGTH,
    showSoftInputOnFocus: false,
    spellCheck: false,
    submitBehavior: 'submit',
    onChange: (event) => decoderRef.current?.receiveText(event.nativeEvent.text, event.timeStamp),
    onSubmitEditing: (event) =>
      decoderRef.current?.submitText(event.nativeEvent.text, event.timeStamp),
    onBlur() {
      if (decoderRef.current?.flushScan()) inputRef.current?.focus();
    },
  };
}
