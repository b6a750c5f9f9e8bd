import { formatCount, joinDetails } from '@gaugewalk/domain';
import { runDetailSchema, type RunDetail } from '@gaugewalk/domain/console/runs';
import { mdiCloudClockOutline } from '@mdi/js';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';

import { useApiQuery } from '../../api/use-api-query';
import { Banner } from '../../components/banner';
import { Page } from '../../components/page';
import { RecordPage } from '../../components/record-page';
import { StaleDataBanner } from '../../components/stale-data-banner';
import { useSiteTime } from '../../hooks/use-site-time';
import { ExportLink, PrintButton } from '../review/page-actions';
import { PrintFooter } from '../review/print-footer';
import { AUTO_REFRESH } from '../review/refresh';
import { StatCard, StatGrid } from '../review/stat-card';
import { WrongClockBanner } from '../review/wrong-clock';
import { NodeCard } from './node-card';
import { formatRunDuration } from './run-labels';
import { buildRunReport, type RunReport } from './run-report';
import { RunStatusBadge } from './run-status-badge';
import { useRunTime } from './use-run-time';

const PARENT = { to: '/runs', label: 'Runs' };

export function RunPage(): ReactNode {
  const { runId } = useParams();
  const query = useApiQuery(runDetailSchema, `/runs/${runId}`, undefined, AUTO_REFRESH);
  return (
    <RecordPage title="Run" parent={PARENT} query={query}>
      {(run) => <RunContent run={run} query={query} />}
    </RecordPage>
  );
}

function RunContent({ run, query }: { run: RunDetail; query: UseQueryResult }): ReactNode {
  const { formatDateTime } = useSiteTime();
  const formatRunTime = useRunTime(run);
  const report = buildRunReport(run);
  const endedAt = run.completed_at ?? run.abandoned_at;

  return (
    <Page
      title={run.procedure.title}
      badge={<RunStatusBadge status={run.status} />}
      subtitle={joinDetails(
        `${run.procedure.code} v${run.procedure_version}`,
        run.display_name,
        `${formatDateTime(run.started_at)}${endedAt ? ` to ${formatRunTime(endedAt)}` : ''}`,
        formatRunDuration(run),
      )}
      parent={PARENT}
      actions={
        <>
          <ExportLink path={`/runs/${run.id}`} />
          <PrintButton />
        </>
      }
    >
      <StaleDataBanner query={query} />
      {run.status === 'abandoned' && (
        <Banner tone="warning" title={`${run.display_name} abandoned this run`}>
          {run.abandon_reason}
        </Banner>
      )}
      <AwaitedRecordsBanner run={run} awaited={report.awaited} />
      {run.clock_wrong && <WrongClockBanner receivedAt={run.received_at} />}
      <RunStats run={run} counts={report.counts} />
      {report.nodes.map((nodeReport) => (
        <NodeCard key={nodeReport.node.id} run={run} report={nodeReport} />
      ))}
      <PrintFooter loadedAtMs={query.dataUpdatedAt} />
    </Page>
  );
}

function RunStats({ run, counts }: { run: RunDetail; counts: RunReport['counts'] }): ReactNode {
  const unlockCount = run.node_unlocks.length;
  const manualCount = run.node_unlocks.filter(({ method }) => method === 'manual').length;
  const openCount = counts.taskCount - counts.doneCount - counts.skippedCount;

  return (
    <StatGrid>
      <StatCard
        label="Tasks done"
        value={`${counts.doneCount} of ${counts.taskCount}`}
        detail={openCount > 0 ? `${openCount} not recorded` : undefined}
      />
      <StatCard
        label="Out of limit"
        value={counts.outOfLimitCount}
        isDanger={counts.outOfLimitCount > 0}
      />
      <StatCard label="Skipped" value={counts.skippedCount} />
      <StatCard
        label="Nodes unlocked"
        value={run.status === 'awaited' ? '–' : `${unlockCount} of ${run.procedure.nodes.length}`}
        detail={manualCount > 0 ? `${manualCount} typed by hand` : undefined}
      />
    </StatGrid>
  );
}

interface AwaitedRecordsBannerProps {
  run: RunDetail;
  awaited: RunReport['awaited'];
}

function AwaitedRecordsBanner({ run, awaited }: AwaitedRecordsBannerProps): ReactNode {
  const descriptions = [
    run.status === 'awaited' && 'the run’s start, end and unlocks',
    awaited.resultCount > 0 && formatCount(awaited.resultCount, 'result'),
    awaited.noteCount > 0 && formatCount(awaited.noteCount, 'note'),
    awaited.photoCount > 0 && formatCount(awaited.photoCount, 'photo'),
  ].filter(Boolean);
  if (descriptions.length === 0) return null;

  return (
    <Banner icon={mdiCloudClockOutline} title={`Still to arrive: ${descriptions.join(', ')}`}>
      This report fills in when {run.display_name}’s phone syncs again.
    </Banner>
  );
}
