import {
  formatWorkOrderNumber,
  HANDOVER_HOURS,
  joinDetails,
  REVIEW_STATUS_LABELS,
} from '@gaugewalk/domain';
import { handoverReportSchema, type HandoverReport } from '@gaugewalk/domain/console/handover';
import type { ReactNode } from 'react';

import { useApiQuery } from '../../api/use-api-query';
import { Page } from '../../components/page';
import { CardQueryState } from '../../components/query-state';
import { LinkRow } from '../../components/row-list';
import { StaleDataBanner } from '../../components/stale-data-banner';
import { CellText, RowLink } from '../../components/table';
import { useSiteTime } from '../../hooks/use-site-time';
import { LogEntry } from '../logs/log-entry';
import { PriorityBadge } from '../requests/request-badges';
import { formatLastSync } from '../review/format';
import { PrintButton } from '../review/page-actions';
import { PrintFooter } from '../review/print-footer';
import { AUTO_REFRESH } from '../review/refresh';
import { HandoverSection } from './handover-section';
import { RoundSections } from './round-sections';

export function HandoverPage(): ReactNode {
  const { formatTime } = useSiteTime();
  const query = useApiQuery(handoverReportSchema, '/handover', undefined, AUTO_REFRESH);

  return (
    <Page
      title="Shift handover"
      subtitle={joinDetails(
        `The last ${HANDOVER_HOURS} hours`,
        query.data && `${formatTime(query.data.since)} to ${formatTime(query.data.generated_at)}`,
        query.data && formatLastSync(query.data.last_sync_at, query.dataUpdatedAt),
      )}
      actions={query.data && <PrintButton />}
    >
      <StaleDataBanner query={query} />
      <CardQueryState query={query}>
        {(report) => (
          <>
            <div className="grid items-start gap-4 lg:grid-cols-2 print:grid-cols-1">
              <div className="flex min-w-0 flex-col gap-4">
                <RoundSections report={report} />
              </div>
              <div className="flex min-w-0 flex-col gap-4">
                <RequestAndLogSections report={report} />
              </div>
            </div>
            <PrintFooter loadedAtMs={query.dataUpdatedAt} />
          </>
        )}
      </CardQueryState>
    </Page>
  );
}

function RequestAndLogSections({ report }: { report: HandoverReport }): ReactNode {
  const { formatTime } = useSiteTime();
  return (
    <>
      <HandoverSection
        title="Open high and urgent requests"
        section={report.work_orders}
        tone="warning"
        emptyText="No high or urgent request is open."
        listPath="/requests"
      >
        {(request) => (
          <LinkRow key={request.id}>
            <CellText
              title={<RowLink to={`/requests?id=${request.id}`}>{request.title}</RowLink>}
              detail={joinDetails(
                formatWorkOrderNumber(request.work_order_number),
                request.asset.name,
                formatTime(request.created_at),
                REVIEW_STATUS_LABELS[request.review_status],
              )}
            />
            <PriorityBadge priority={request.priority} />
          </LinkRow>
        )}
      </HandoverSection>
      <HandoverSection
        title="Shift and safety logs"
        section={report.logs}
        emptyText="Nobody wrote a shift or safety log."
        listPath="/logs"
      >
        {(log) => <LogEntry key={log.id} log={log} />}
      </HandoverSection>
    </>
  );
}
