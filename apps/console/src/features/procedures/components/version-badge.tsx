import type { ReactNode } from 'react';

import { Badge } from '../../../components/badge';

export function VersionBadge({
  version,
  retired,
}: {
  version: number;
  retired: boolean;
}): ReactNode {
  return retired ? <Badge>Retired</Badge> : <Badge tone="success">Version {version}</Badge>;
}
