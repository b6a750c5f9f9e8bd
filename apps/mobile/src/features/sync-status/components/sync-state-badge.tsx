import { Badge, type BadgeProps } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import type { SyncState } from '../../../state';

const BADGES: Record<SyncState, BadgeProps> = {
  pending: { label: 'Queued', icon: 'cloud-upload-outline', tone: 'neutral' },
  synced: { label: 'Sent', icon: 'check', tone: 'success' },
  failed: { label: 'Failed', icon: 'alert-circle-outline', tone: 'danger' },
};

export function SyncStateBadge({ syncState }: { syncState: SyncState }): ReactNode {
  return <Badge {...BADGES[syncState]} />;
}
