import { Banner, SectionTitle, Text } from '@gaugewalk/ui';
import { type ReactNode, useState } from 'react';

import { useAppSelector } from '../../../shell';
import { selectAssetByTag } from '../../../state';
import { ScannerField } from '../../scan/components/scanner-field';
import type { Scan } from '../../scan/scan-decoder';

function ScanOutcome({ scan: { code, method } }: { scan: Scan }): ReactNode {
  const asset = useAppSelector((state) => selectAssetByTag(state, code));
  if (method === 'manual') {
    return (
      <Banner
        tone="warning"
        title={`Received ${code} at typing speed`}
        message="It would be recorded as typed by hand. If the scanner sent it, turn off its delay between characters."
      />
    );
  }
  const message = asset
    ? `That is the tag of ${asset.name}.`
    : 'If that differs from the label, give the scanner and the phone the same keyboard layout.';
  return <Banner tone="success" title={`The scanner works. It read ${code}`} message={message} />;
}

export function ScannerTest(): ReactNode {
  const [scan, setScan] = useState<Scan | null>(null);
  return (
    <>
      <SectionTitle title="Test the scanner" />
      <ScannerField onScan={setScan} />
      {scan ? (
        <ScanOutcome scan={scan} />
      ) : (
        <Text variant="secondary" className="px-1">
          Scan any barcode. Nothing is recorded.
        </Text>
      )}
    </>
  );
}
