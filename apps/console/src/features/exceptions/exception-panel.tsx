import {
  formatLimits,
  formatTimeOfDay,
  formatWorkOrderNumber,
  joinDetails,
} from '@gaugewalk/domain';
import { exceptionDetailSchema, type ExceptionDetail } from '@gaugewalk/domain/console/exceptions';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';

import { useApiQuery } from '../../api/use-api-query';
import { Button, ButtonLink } from '../../components/button';
import { QueryState } from '../../components/query-state';
import { useSiteTime } from '../../hooks/use-site-time';
import { NoteList } from '../review/annotation';
import { DetailPanel } from '../review/detail-panel';
import { isOpenException } from '../review/open-exception';
import { AUTO_REFRESH } from '../review/refresh';
import { ResultValue } from '../review/result-value';
import type { Selection } from '../review/use-selection';
import { WrongClockBanner } from '../review/wrong-clock';
import { UNLOCK_PHRASES } from '../runs/run-labels';
import { TrendChart } from '../trends/trend-chart';
import { AcknowledgeDialog } from './acknowledge-dialog';
import { ExceptionStatus } from './exception-status';

const RECENT_ANSWER_COUNT = 6;

export function ExceptionPanel({ selection }: { selection: Selection }): ReactNode {
  const path = `/exceptions/${selection.selectedId}`;
  const query = useApiQuery(exceptionDetailSchema, path, undefined, AUTO_REFRESH);
  return (
    <QueryState query={query}>
      {(exception) => (
        <ExceptionContent
          key={exception.id}
          exception={exception}
          onAcknowledged={selection.selectNext}
        />
      )}
    </QueryState>
  );
}

interface ExceptionContentProps {
  exception: ExceptionDetail;
  onAcknowledged: Selection['selectNext'];
}

function ExceptionContent({ exception, onAcknowledged }: ExceptionContentProps): ReactNode {
  const { toSiteDate, formatTime } = useSiteTime();
  const [isAcknowledging, setIsAcknowledging] = useState(false);
  const { task, asset, unlock, notes } = exception;
  const limits = formatLimits(task);

  return (
    <DetailPanel
      title={
        <>
          {task.prompt} <ResultValue task={task} result={exception} className="inline-block" />
        </>
      }
      subtitle={
        <>
          <Link to={`/assets/${asset.id}`} className="link">
            {asset.name}
          </Link>
          {' · '}
          {joinDetails(
            limits && `limits ${limits}`,
            unlock &&
              `${UNLOCK_PHRASES[unlock.method]} ${formatTimeOfDay(toSiteDate(unlock.unlocked_at))}`,
          ) || exception.node.title}
        </>
      }
      actions={
        <>
          <ButtonLink to={`/runs/${exception.run_id}`} variant="ghost" className="mr-auto -ml-2">
            Open run
          </ButtonLink>
          {exception.work_orders.map(({ id, work_order_number }) => (
            <ButtonLink key={id} to={`/requests?status=all&id=${id}`}>
              Open request {formatWorkOrderNumber(work_order_number)}
            </ButtonLink>
          ))}
          {isOpenException(exception) && (
            <Button variant="primary" onClick={() => setIsAcknowledging(true)}>
              Acknowledge
            </Button>
          )}
        </>
      }
    >
      {exception.clock_wrong && <WrongClockBanner receivedAt={exception.received_at} />}
      <TaskHistory exception={exception} />
      <NoteList notes={notes} heading={`Note from ${exception.display_name}`} />
      {notes.length === 0 && (
        <p className="text-muted-foreground">
          {exception.display_name} recorded this {formatTime(exception.recorded_at)}.{' '}
          {exception.out_of_limit ? 'No note has arrived yet.' : 'No reason came with it.'}
        </p>
      )}
      <ExceptionStatus exception={exception} />
      {isAcknowledging && (
        <AcknowledgeDialog
          exception={exception}
          onAcknowledged={onAcknowledged}
          onClose={() => setIsAcknowledging(false)}
        />
      )}
    </DetailPanel>
  );
}

/** A chart for a reading, and the latest answers for any other task. */
function TaskHistory({ exception }: { exception: ExceptionDetail }): ReactNode {
  const { formatTime } = useSiteTime();
  const { task, points, id } = exception;
  if (points.length === 0) return null;
  if (task.input_type === 'number') {
    return <TrendChart task={task} points={points} highlightedId={id} height={200} />;
  }

  return (
    <div>
      <h3 className="text-muted-foreground mb-1.5 text-sm font-semibold">Recent answers</h3>
      <ul className="grid grid-cols-2 gap-2 sm:grid-cols-3">
        {points.slice(-RECENT_ANSWER_COUNT).map((point) => (
          <li
            key={point.id}
            className={clsx(
              'rounded-xl px-3 py-2',
              point.out_of_limit ? 'bg-danger-soft' : 'bg-background',
            )}
          >
            <ResultValue task={task} result={point} className="line-clamp-2" />
            <div className="text-muted-foreground text-sm">{formatTime(point.recorded_at)}</div>
          </li>
        ))}
      </ul>
    </div>
  );
}
