import type { ScheduledProcedureStatus } from '@gaugewalk/domain/console/rounds';
import type { ReactNode } from 'react';

import { Badge } from '../../components/badge';
import { useSiteTime } from '../../hooks/use-site-time';

const DUE_TONES = { overdue: 'warning', due: 'primary', upcoming: 'neutral' } as const;

export function DueBadge({ due }: Pick<ScheduledProcedureStatus, 'due'>): ReactNode {
  return <Badge tone={DUE_TONES[due.status]}>{due.label}</Badge>;
}

export function LatestActivity({ procedure }: { procedure: ScheduledProcedureStatus }): ReactNode {
  const { formatTime } = useSiteTime();
  const { active_operator_name, last_completed_at } = procedure;
  if (active_operator_name !== null) return `${active_operator_name} has this in progress`;
  return last_completed_at ? `Last completed ${formatTime(last_completed_at)}` : 'Never completed';
}
