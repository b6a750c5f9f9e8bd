import { formatCount, formatLimits, formatRelativeTime, joinDetails } from '@gaugewalk/domain';
import type { ReactNode } from 'react';

import { ExpandableGroup } from '../../../components/expandable-group';
import { useNow } from '../../../shell';
import { formatAssetName } from '../../assets/asset-labels';
import { formatHistoryValue } from '../../history/format-history-value';
import { LogRow } from '../../logs/components/log-row';
import { WorkOrderCard } from '../../work-orders/components/work-order-card';
import type { SiteHandover } from '../use-handover';
import { HandoverRow } from './handover-row';

export function HandoverSections({ handover }: { handover: SiteHandover }): ReactNode {
  const now = useNow();

  function formatByline(author: { display_name: string }, timestamp: string): string {
    return `${author.display_name} · ${formatRelativeTime(new Date(timestamp), now)}`;
  }

  return (
    <>
      <ExpandableGroup
        title="Out-of-limit readings"
        items={handover.outOfLimitReadings}
        renderRow={({ node, asset, task, result }) => (
          <HandoverRow
            key={result.id}
            icon="alert-outline"
            tone="danger"
            title={asset ? asset.name : node.title}
            value={formatHistoryValue(task, result)}
            details={[
              task.prompt,
              joinDetails(node.title, formatLimits(task)),
              formatByline(result, result.recorded_at),
            ]}
            comment={result.notes[0]?.text}
            href={`/tasks/${task.id}/history`}
          />
        )}
      />
      <ExpandableGroup
        title="Skipped nodes"
        items={handover.skippedNodes}
        renderRow={({ procedure, node, asset, result, skippedCount, taskCount, reason }) => (
          <HandoverRow
            key={result.id}
            icon="debug-step-over"
            tone="warning"
            title={node.title}
            details={[
              asset && formatAssetName(asset),
              `${procedure.title} · ${skippedCount} of ${formatCount(taskCount, 'task')} skipped`,
              formatByline(result, result.recorded_at),
            ]}
            comment={reason}
            href={`/procedures/${procedure.id}`}
          />
        )}
      />
      <ExpandableGroup
        title="Unfinished rounds"
        items={handover.unfinishedRuns}
        renderRow={({ procedure, run }) => (
          <HandoverRow
            key={run.id}
            icon={run.abandoned_at === null ? 'progress-clock' : 'stop-circle-outline'}
            tone="warning"
            title={procedure.title}
            details={[
              `${procedure.code} · ${run.abandoned_at === null ? 'In progress' : 'Abandoned'}`,
              formatByline(run, run.abandoned_at ?? run.started_at),
            ]}
            comment={run.abandon_reason}
            href={`/procedures/${procedure.id}`}
          />
        )}
      />
      <ExpandableGroup
        title="Missed rounds"
        items={handover.missedRounds}
        renderRow={({ procedure, dueAt }) => (
          <HandoverRow
            key={`${procedure.id}:${dueAt.getTime()}`}
            icon="clock-remove-outline"
            tone="danger"
            title={procedure.title}
            details={[`${procedure.code} · Was due ${formatRelativeTime(dueAt, now)}`]}
            href={`/procedures/${procedure.id}`}
          />
        )}
      />
      <ExpandableGroup
        title="Open high and urgent requests"
        items={handover.workOrders}
        renderRow={({ view }) => <WorkOrderCard key={view.id} workOrder={view} />}
      />
      <ExpandableGroup
        title="Shift and safety logs"
        items={handover.logs}
        renderRow={(log) => (
          <LogRow
            key={log.id}
            hidesSentBadge
            log={log}
            byline={formatByline(log, log.created_at)}
          />
        )}
      />
    </>
  );
}
