import { MAX_CONTROL_FONT_SCALE, TextField } from '@gaugewalk/ui';
import { type ReactNode, useState } from 'react';

import { type ScannerInputOptions, useScannerInput } from '../use-scanner-input';

interface ScannerFieldProps extends ScannerInputOptions {
  error?: string | null;
}

export function ScannerField({ error, ...options }: ScannerFieldProps): ReactNode {
  const { onBlur, ...inputProps } = useScannerInput(options);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <TextField
      {...inputProps}
      hideLabel
      label="Handheld scanner"
      icon="barcode"
      placeholder={isFocused ? 'Ready for handheld scanner' : 'Tap for handheld scanner'}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      error={error}
      onFocus={() => setIsFocused(true)}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
    />
  );
}
