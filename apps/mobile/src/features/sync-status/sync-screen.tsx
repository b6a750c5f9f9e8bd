import { Screen, TabHeader } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { ActivitySection } from './components/activity-section';
import { DownloadErrorsSection } from './components/download-errors-section';
import { MissingPhotosSection } from './components/missing-photos-section';
import { QuarantineNotice } from './components/quarantine-notice';
import { FailedSection, QueuedSection } from './components/queue-sections';
import { StatusCard } from './components/status-card';
import { UnsentUrgentNotice } from './components/unsent-urgent-notice';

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
