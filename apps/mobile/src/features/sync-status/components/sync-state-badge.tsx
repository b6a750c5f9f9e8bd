import { Badge, type BadgeProps } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import type { SyncState } from '../../../state';

const BADGES: Record<SyncState, BadgeProps> = {
  pending: { label: 'Queued', icon: 'cloud-upload-outline', tone: 'neutral' },
  synced: { label: 'Sent', icon: 'check', tone: 'success' },
  failed: { label: 'Failed', icon: 'alert-circle-outline', tone: 'danger' },
};

interface SyncStateBadgeProps {
  syncState: SyncState;
  className?: string;
}

export function SyncStateBadge({ syncState, className }: SyncStateBadgeProps): ReactNode {
  return <Badge {...BADGES[syncState]} className={className} />;
}
