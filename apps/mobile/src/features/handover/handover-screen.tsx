import { formatRelativeTime, HANDOVER_HOURS } from '@gaugewalk/domain';
import { Banner, Button, EmptyState, LoadingState, Screen, StackHeader } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { goBack, useAccount, useNow } from '../../shell';
import { useSyncPass } from '../sync-status/use-sync-pass';
import { FreshnessNotice } from './components/freshness-notice';
import { HandoverCounts } from './components/handover-counts';
import { HandoverSections } from './components/handover-sections';
import { type SiteHandover, useHandover } from './use-handover';

function hasEntries({ since: _since, ...sections }: SiteHandover): boolean {
  return Object.values(sections).some((entries) => entries.length > 0);
}

export function HandoverScreen(): ReactNode {
  const { sync } = useAccount();
  const now = useNow();
  const download = useSyncPass(sync.downloadLatest);
  const { status, handover, downloadedAt, retryRead } = useHandover();
  const downloadError = download.outcome?.message;

  return (
    <Screen
      header={
        <StackHeader
          title="Shift handover"
          subtitle={handover ? `Since ${formatRelativeTime(handover.since, now)}` : undefined}
          onBack={goBack}
        />
      }
      footer={
        <>
          {downloadError ? (
            <Banner tone="warning" title="Not updated" message={downloadError} />
          ) : null}
          <Button
            variant={downloadedAt === null ? 'primary' : 'soft'}
            icon="tray-arrow-down"
            label="Update"
            loading={download.isRunning}
            onPress={download.start}
          />
        </>
      }
    >
      {handover && <FreshnessNotice downloadedAt={downloadedAt} />}
      {status === 'failed' && (
        <Banner
          tone="danger"
          title="Couldn’t read the saved readings"
          message="Other people’s readings and skipped nodes are missing below."
          action={{ label: 'Try again', onPress: retryRead }}
        />
      )}
      {status === 'loading' ? (
        <LoadingState label="Loading the handover" />
      ) : (
        <HandoverContent
          handover={handover}
          isComplete={status === 'loaded' && downloadedAt !== null}
        />
      )}
    </Screen>
  );
}

interface HandoverContentProps {
  handover: SiteHandover | null;
  /** False when history has not been downloaded or could not be read. */
  isComplete: boolean;
}

function HandoverContent({ handover, isComplete }: HandoverContentProps): ReactNode {
  if (!handover) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        title="No handover on this phone yet"
        message="Connect to the server, then tap Update."
      />
    );
  }
  if (isComplete && !hasEntries(handover)) {
    return (
      <EmptyState
        icon="check-circle-outline"
        tone="success"
        title="Nothing to hand over"
        message={`No problems and no shift or safety logs were reported in the last ${HANDOVER_HOURS} hours.`}
      />
    );
  }
  return (
    <>
      <HandoverCounts handover={handover} isComplete={isComplete} />
      <HandoverSections handover={handover} />
    </>
  );
}
