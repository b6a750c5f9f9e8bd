import {
  formatLimits,
  formatWorkOrderNumber,
  joinDetails,
  PRIORITY_DESCRIPTIONS,
  REVIEW_STATUS_LABELS,
  type ReviewStatus,
} from '@gaugewalk/domain';
import type { DescribedResult } from '@gaugewalk/domain/console/review';
import {
  workOrderDetailSchema,
  type ReviewDecision,
  type WorkOrderDetail,
} from '@gaugewalk/domain/console/work-orders';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';

import { useApiQuery } from '../../api/use-api-query';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { QueryState } from '../../components/query-state';
import { CellText } from '../../components/table';
import { useSiteTime } from '../../hooks/use-site-time';
import { NoteList } from '../review/annotation';
import { DetailPanel } from '../review/detail-panel';
import { PhotoStrip } from '../review/photo-strip';
import { AUTO_REFRESH } from '../review/refresh';
import { ResultValue } from '../review/result-value';
import { WrongClockBanner } from '../review/wrong-clock';
import { PriorityBadge, ReviewStatusBadge, STATUS_STYLES } from './request-badges';
import { DECISION_LABELS, ReviewDialog } from './review-dialog';

const DECISIONS: Record<ReviewStatus, { primary?: ReviewDecision; others: ReviewDecision[] }> = {
  new: { primary: 'accepted', others: ['rejected', 'done'] },
  accepted: { primary: 'done', others: ['rejected'] },
  rejected: { others: ['accepted'] },
  done: { others: ['accepted'] },
};

export function RequestPanel({ id }: { id: string }): ReactNode {
  const query = useApiQuery(workOrderDetailSchema, `/work-orders/${id}`, undefined, AUTO_REFRESH);
  return (
    <QueryState query={query}>
      {(request) => <RequestContent key={request.id} request={request} />}
    </QueryState>
  );
}

function RequestContent({ request }: { request: WorkOrderDetail }): ReactNode {
  const { formatTime } = useSiteTime();
  const [decision, setDecision] = useState<ReviewDecision | null>(null);
  const { asset, priority, review_status, reviewed_at } = request;
  const { primary, others } = DECISIONS[review_status];

  return (
    <DetailPanel
      title={request.title}
      subtitle={
        <>
          {formatWorkOrderNumber(request.work_order_number)}
          {' · '}
          <Link to={`/assets/${asset.id}`} className="link">
            {asset.name}
          </Link>
          {' · '}
          {joinDetails(request.display_name, formatTime(request.created_at))}
        </>
      }
      actions={
        <>
          {others.map((other) => (
            <Button key={other} onClick={() => setDecision(other)}>
              {primary ? DECISION_LABELS[other].action : 'Reopen and accept'}
            </Button>
          ))}
          {primary && (
            <Button variant="primary" onClick={() => setDecision(primary)}>
              {DECISION_LABELS[primary].action}
            </Button>
          )}
        </>
      }
    >
      <div className="text-muted-foreground flex flex-wrap items-center gap-2 text-sm">
        <ReviewStatusBadge status={review_status} />
        <PriorityBadge priority={priority} />
        {PRIORITY_DESCRIPTIONS[priority]}
      </div>
      {request.clock_wrong && <WrongClockBanner receivedAt={request.received_at} />}
      {request.description && (
        <p className="wrap-anywhere whitespace-pre-line">{request.description}</p>
      )}
      <PhotoStrip photos={request} />
      {request.result && <SourceResult result={request.result} />}
      <NoteList notes={request.notes} heading={`Follow-up from ${request.display_name}`} />
      {reviewed_at && (
        <Banner
          {...STATUS_STYLES[review_status]}
          title={joinDetails(
            `${review_status === 'done' ? 'Marked done' : REVIEW_STATUS_LABELS[review_status]} by ${request.reviewer_name}`,
            formatTime(reviewed_at),
          )}
        >
          <span className="whitespace-pre-line">{request.review_comment}</span>
        </Banner>
      )}
      {decision && (
        <ReviewDialog request={request} decision={decision} onClose={() => setDecision(null)} />
      )}
    </DetailPanel>
  );
}

function SourceResult({ result }: { result: DescribedResult }): ReactNode {
  const limits = formatLimits(result.task);
  return (
    <Link
      to={`/runs/${result.run_id}`}
      className="bg-background hover:bg-primary-soft flex items-center justify-between gap-4 rounded-xl px-3.5 py-2.5 transition-colors"
    >
      <CellText
        title={result.task.prompt}
        detail={joinDetails(
          `Raised during ${result.procedure.title}`,
          limits && `limits ${limits}`,
          result.corrected && 'corrected since',
        )}
      />
      <ResultValue task={result.task} result={result} className="text-right" />
    </Link>
  );
}
