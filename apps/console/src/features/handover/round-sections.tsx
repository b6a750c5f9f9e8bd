import { formatCount, formatLimits, joinDetails } from '@gaugewalk/domain';
import type { HandoverReport } from '@gaugewalk/domain/console/handover';
import type { ReactNode } from 'react';

import { appendQuery } from '../../api/client';
import { Badge } from '../../components/badge';
import { LinkRow } from '../../components/row-list';
import { CellText, RowLink } from '../../components/table';
import { useSiteTime } from '../../hooks/use-site-time';
import { ResultValue } from '../review/result-value';
import { ShortTime } from '../review/short-time';
import { RunStatusBadge } from '../runs/run-status-badge';
import { HandoverSection } from './handover-section';

function CommentText({ text }: { text: string | null }): ReactNode {
  return text && <p className="wrap-anywhere whitespace-pre-line">{text}</p>;
}

export function RoundSections({ report }: { report: HandoverReport }): ReactNode {
  const { formatTime } = useSiteTime();
  return (
    <>
      <HandoverSection
        title="Out-of-limit readings"
        section={report.out_of_limit_readings}
        tone="danger"
        emptyText="No reading was out of limit."
        listPath="/exceptions?status=all&kind=out_of_limit"
      >
        {(result) => (
          <LinkRow key={result.id}>
            <div className="min-w-0">
              <CellText
                title={
                  <RowLink to={`/exceptions?status=all&id=${result.id}`}>
                    {result.task.prompt}
                  </RowLink>
                }
                detail={joinDetails(
                  result.asset.name,
                  formatLimits(result.task),
                  result.display_name,
                  result.acknowledged_at && 'acknowledged',
                )}
              />
              <CommentText text={result.notes.map((note) => note.text).join('\n')} />
            </div>
            <ResultValue task={result.task} result={result} className="max-w-32 text-right" />
            <ShortTime timestamp={result.recorded_at} />
          </LinkRow>
        )}
      </HandoverSection>
      <HandoverSection
        title="Skipped nodes"
        section={report.skipped_nodes}
        tone="warning"
        emptyText="No node was skipped."
        listPath="/exceptions?status=all&kind=skipped"
      >
        {({ result, skipped_count, task_count, reason }) => (
          <LinkRow key={result.id}>
            <div className="min-w-0">
              <CellText
                title={<RowLink to={`/runs/${result.run_id}`}>{result.node.title}</RowLink>}
                detail={joinDetails(
                  result.procedure.title,
                  `${skipped_count} of ${formatCount(task_count, 'task')}`,
                  result.display_name,
                )}
              />
              <CommentText text={reason} />
            </div>
            <ShortTime timestamp={result.recorded_at} />
          </LinkRow>
        )}
      </HandoverSection>
      <HandoverSection
        title="Unfinished rounds"
        section={report.unfinished_runs}
        emptyText="Every round that was started is finished."
        listPath="/runs?status=in_progress"
      >
        {({ procedure, run }) => (
          <LinkRow key={run.id}>
            <div className="min-w-0">
              <CellText
                title={<RowLink to={`/runs/${run.id}`}>{procedure.title}</RowLink>}
                detail={joinDetails(run.display_name, `started ${formatTime(run.started_at)}`)}
              />
              <CommentText text={run.abandon_reason} />
            </div>
            <RunStatusBadge status={run.abandoned_at ? 'abandoned' : 'in_progress'} />
          </LinkRow>
        )}
      </HandoverSection>
      <HandoverSection
        title="Missed rounds"
        section={report.missed_rounds}
        tone="danger"
        emptyText="No round was missed."
        listPath="/rounds?period=12h&status=missed"
      >
        {({ procedure, due_at }) => (
          <LinkRow key={procedure.id + due_at}>
            <CellText
              title={
                <RowLink to={appendQuery('/runs', { search: procedure.code })}>
                  {procedure.title}
                </RowLink>
              }
              detail={joinDetails(procedure.code, `was due ${formatTime(due_at)}`)}
            />
            <Badge tone="danger">Missed</Badge>
          </LinkRow>
        )}
      </HandoverSection>
    </>
  );
}
