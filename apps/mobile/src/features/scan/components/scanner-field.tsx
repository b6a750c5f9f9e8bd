import { MAX_CONTROL_FONT_SCALE, TextField } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { type ScannerInputOptions, useScannerInput } from '../use-scanner-input';
import { useScannerStatus } from '../use-scanner-status';

export function ScannerField(options: ScannerInputOptions): ReactNode {
  const scannerProps = useScannerInput(options);
  const { statusLabel, focusProps } = useScannerStatus(scannerProps);

  return (
    <TextField
      {...scannerProps}
      {...focusProps}
      hideLabel
      label="Handheld scanner"
      icon="barcode"
      placeholder={statusLabel}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
    />
  );
}
