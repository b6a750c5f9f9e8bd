import type { ReactNode } from 'react';

import { FullScreenModal } from '../../../components/full-screen-modal';
import { useServices } from '../../../shell';
import type { Scan } from '../scan-decoder';
import { ScanView } from './scan-view';

interface CodeScannerProps {
  title: string;
  subtitle?: string;
  onScan(scan: Scan): void;
  onClose(): void;
}

/** Reads any one code over the current screen. It calls `onClose` and then `onScan`. */
export function CodeScanner({ title, subtitle, onScan, onClose }: CodeScannerProps): ReactNode {
  const { haptics } = useServices();

  function acceptScan(scan: Scan): void {
    haptics.play('success');
    onClose();
    onScan(scan);
  }

  return (
    <FullScreenModal label={title} onClose={onClose}>
      <ScanView
        title={title}
        subtitle={subtitle}
        instruction="Point the camera at the code"
        manualSubmitLabel="Use code"
        onScan={acceptScan}
        onClose={onClose}
      />
    </FullScreenModal>
  );
}
