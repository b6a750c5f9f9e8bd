import { TabHeader } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

export default function SettingsRoute(): ReactNode {
  return <TabHeader title="Settings" />;
}
