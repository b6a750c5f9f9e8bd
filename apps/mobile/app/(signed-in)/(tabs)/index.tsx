import { TabHeader } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

export default function ProceduresRoute(): ReactNode {
  return <TabHeader title="Procedures" />;
}
