import { TabHeader } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

export default function RequestsRoute(): ReactNode {
  return <TabHeader title="Requests" />;
}
