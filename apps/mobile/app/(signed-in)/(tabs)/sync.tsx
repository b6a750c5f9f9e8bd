import { TabHeader } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

export default function SyncRoute(): ReactNode {
  return <TabHeader title="Sync" />;
}
