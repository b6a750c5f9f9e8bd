import { Screen, TabHeader } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { ActivitySection } from './components/activity-section';
import {
  DownloadErrorsSection,
  MissingPhotosSection,
  QuarantineNotice,
  UnsentUrgentNotice,
} from './components/problem-sections';
import { FailedSection, QueuedSection } from './components/queue-sections';
import { StatusCard } from './components/status-card';

export function SyncScreen(): ReactNode {
  return (
    <Screen hasTabBar header={<TabHeader title="Sync" />}>
      <UnsentUrgentNotice />
      <StatusCard />
      <QuarantineNotice />
      <FailedSection />
      <MissingPhotosSection />
      <DownloadErrorsSection />
      <QueuedSection />
      <ActivitySection />
    </Screen>
  );
}
