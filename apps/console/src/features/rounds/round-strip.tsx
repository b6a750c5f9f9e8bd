import { ROUND_STATUS_LABELS, type RoundStatus } from '@gaugewalk/domain';
import type { Round } from '@gaugewalk/domain/console/rounds';
import { mdiAlarm, mdiCheck, mdiClockOutline, mdiClose } from '@mdi/js';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { Icon } from '../../components/icon';
import { TONE_CLASSES, type Tone } from '../../components/tone';
import { useSiteTime } from '../../hooks/use-site-time';

const MARK_STYLES: Record<RoundStatus, { tone: Tone; icon: string }> = {
  completed: { tone: 'success', icon: mdiCheck },
  missed: { tone: 'danger', icon: mdiClose },
  overdue: { tone: 'warning', icon: mdiAlarm },
  due: { tone: 'primary', icon: mdiClockOutline },
  upcoming: { tone: 'neutral', icon: mdiClockOutline },
};

const LEGEND_STATUSES = ['completed', 'missed', 'overdue', 'due'] as const;

function RoundMark({ status }: { status: RoundStatus }): ReactNode {
  const { tone, icon } = MARK_STYLES[status];
  return (
    <span className={clsx('grid size-6 place-items-center rounded-md', TONE_CLASSES[tone])}>
      <Icon path={icon} className="size-4" />
    </span>
  );
}

/** One mark per round. A completed one opens its run. */
export function RoundStrip({ rounds }: { rounds: readonly Round[] }): ReactNode {
  const { formatTime } = useSiteTime();
  if (rounds.length === 0)
    return <span className="text-muted-foreground">None in this period</span>;

  return (
    <ul className="flex flex-wrap gap-0.75">
      {rounds.map(({ due_at, status, run_id }) => {
        const label = `${ROUND_STATUS_LABELS[status]}: round due ${formatTime(due_at)}`;
        const content = (
          <>
            <RoundMark status={status} />
            <span className="sr-only">{label}</span>
          </>
        );
        return (
          <li key={due_at} title={label}>
            {run_id === null ? (
              content
            ) : (
              <Link to={`/runs/${run_id}`} className="block rounded-md hover:ring-2">
                {content}
              </Link>
            )}
          </li>
        );
      })}
    </ul>
  );
}

export function RoundLegend(): ReactNode {
  return (
    <div aria-hidden className="text-muted-foreground ml-auto flex flex-wrap gap-4 text-sm">
      {LEGEND_STATUSES.map((status) => (
        <span key={status} className="flex items-center gap-1.5">
          <RoundMark status={status} />
          {ROUND_STATUS_LABELS[status]}
        </span>
      ))}
    </div>
  );
}
