import { TabHeader } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

export default function LogsRoute(): ReactNode {
  return <TabHeader title="Logs" />;
}
