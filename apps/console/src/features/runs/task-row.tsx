import {
  formatLimits,
  formatResultValue,
  formatWorkOrderNumber,
  joinDetails,
  type Task,
} from '@gaugewalk/domain';
import type { RunChange, RunDetail, RunResult } from '@gaugewalk/domain/console/runs';
import { clsx } from 'clsx';
import { Fragment, type ReactNode } from 'react';
import { Link } from 'react-router';

import { Badge } from '../../components/badge';
import { Annotation } from '../review/annotation';
import { isOpenException } from '../review/open-exception';
import { ResultValue } from '../review/result-value';
import { WrongClockBadge } from '../review/wrong-clock';
import type { TaskReport } from './run-report';
import { useRunTime } from './use-run-time';

interface TaskRowProps {
  run: RunDetail;
  report: TaskReport;
}

export function TaskRow({ run, report }: TaskRowProps): ReactNode {
  const formatRunTime = useRunTime(run);
  const { task, status, result } = report;
  const isNotApplicable = status === 'not_applicable';
  const missingLabel = isNotApplicable ? 'No value' : 'Not recorded';

  return (
    <li className="break-inside-avoid px-4 py-2.5 print:py-1.5">
      <div className="grid grid-cols-[minmax(0,3fr)_minmax(0,2fr)_auto] items-baseline gap-x-4">
        <div className="wrap-anywhere">
          {task.prompt}
          <span className="text-muted-foreground ml-2 inline-block text-sm">
            {formatLimits(task)}
          </span>
        </div>
        <div className="flex flex-wrap items-baseline gap-x-2 gap-y-1">
          {result ? (
            <ResultValue
              task={task}
              result={isNotApplicable ? { ...result, out_of_limit: false } : result}
              className={clsx('min-w-0', isNotApplicable && 'text-muted-foreground!')}
            />
          ) : (
            <span className="text-muted-foreground">
              {joinDetails(missingLabel, !task.required && !isNotApplicable && 'optional')}
            </span>
          )}
          {isNotApplicable && <Badge>Not applicable</Badge>}
          {result?.out_of_limit && !isNotApplicable && <Badge tone="danger">Out of limit</Badge>}
          {result?.corrected_result_id && <Badge tone="primary">Correction</Badge>}
          {result?.clock_wrong && !run.clock_wrong && <WrongClockBadge />}
        </div>
        <div className="text-muted-foreground min-w-10 text-right text-sm tabular-nums">
          {result && formatRunTime(result.recorded_at)}
        </div>
      </div>
      <TaskAnnotations run={run} report={report} />
    </li>
  );
}

/** The task’s notes, earlier values, edits and review. */
function TaskAnnotations({ run, report }: TaskRowProps): ReactNode {
  const formatRunTime = useRunTime(run);
  const { task, status, result, earlierResults, changes } = report;

  return (
    <div className="mt-2 flex flex-col gap-2 border-l-2 pl-3 empty:hidden">
      {result && <ResultAttachments run={run} result={result} />}
      {status === 'needs_note' && <Annotation heading="Its note is still to arrive" text={null} />}
      {earlierResults.map((earlier) => (
        <Fragment key={earlier.id}>
          <Annotation
            heading={joinDetails('Earlier value, corrected', formatRunTime(earlier.recorded_at))}
            text={joinDetails(
              formatResultValue(task, earlier),
              earlier.out_of_limit && 'out of limit',
            )}
          />
          <ResultAttachments run={run} result={earlier} />
        </Fragment>
      ))}
      {changes.map((change) => (
        <Annotation
          key={change.id}
          heading={joinDetails(describeChange(change), formatRunTime(change.changed_at))}
          text={`Was: ${formatOldContent(task, change)}`}
        />
      ))}
      {result && isOpenException(result) && (
        <p className="text-muted-foreground text-sm font-semibold">
          Not yet acknowledged
          <Link to={`/exceptions?id=${result.id}`} className="link ml-2 underline print:hidden">
            Review
          </Link>
        </p>
      )}
    </div>
  );
}

function ResultAttachments({ run, result }: { run: RunDetail; result: RunResult }): ReactNode {
  const formatRunTime = useRunTime(run);
  return (
    <>
      {result.notes.map((note) => (
        <Annotation
          key={note.id}
          heading={joinDetails('Note', formatRunTime(note.created_at))}
          text={note.text}
          photos={note}
          isCompact
        />
      ))}
      {run.work_orders
        .filter((request) => request.result_id === result.id)
        .map(({ id, work_order_number }) => (
          <Link key={id} to={`/requests?status=all&id=${id}`} className="link w-fit text-sm">
            Request {formatWorkOrderNumber(work_order_number)}
          </Link>
        ))}
      {result.acknowledged_at && (
        <Annotation
          heading={joinDetails(
            `Acknowledged by ${result.acknowledger_name}`,
            formatRunTime(result.acknowledged_at),
          )}
          text={result.acknowledgement_comment}
        />
      )}
    </>
  );
}

function describeChange({ record_type, action }: RunChange): string {
  const subject = record_type === 'note' ? 'Note' : 'Value';
  return `${subject} ${action === 'deleted' ? 'deleted' : 'edited'} on the phone`;
}

function formatOldContent(task: Task, change: RunChange): string {
  return change.record_type === 'note'
    ? change.old_content.text || 'photos only'
    : formatResultValue(task, change.old_content);
}
