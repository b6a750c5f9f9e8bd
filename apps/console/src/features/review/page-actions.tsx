import { mdiPrinterOutline, mdiTrayArrowDown } from '@mdi/js';
import type { ReactNode } from 'react';

import { buildApiUrl, type QueryParameters } from '../../api/client';
import { Button, DownloadLink } from '../../components/button';

interface ExportLinkProps {
  /** Relative to `/exports`. */
  path: string;
  filters?: QueryParameters;
  label?: string;
}

export function ExportLink({ path, filters, label = 'Export CSV' }: ExportLinkProps): ReactNode {
  return (
    <DownloadLink href={buildApiUrl(`/exports${path}`, filters)} icon={mdiTrayArrowDown}>
      {label}
    </DownloadLink>
  );
}

export function PrintButton(): ReactNode {
  return (
    <Button variant="primary" icon={mdiPrinterOutline} onClick={() => window.print()}>
      Print
    </Button>
  );
}
