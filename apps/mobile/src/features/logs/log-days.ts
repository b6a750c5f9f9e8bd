import { formatRelativeDay, groupByKey } from '@gaugewalk/domain';
import { format } from 'date-fns/format';

import type { Section } from '../../components/section-list';
import type { LogView } from '../../state';

export interface LogRowData {
  key: string;
  log: LogView;
  isCorrected: boolean;
}

function formatDayTitle(date: Date, now: Date): string {
  const relativeDay = formatRelativeDay(date, now);
  if (relativeDay === 'today') return 'Today';
  if (relativeDay === 'yesterday') return 'Yesterday';
  return format(date, date.getFullYear() === now.getFullYear() ? 'EEEE d MMMM' : 'd MMMM yyyy');
}

/** Groups by the phone's calendar day and keeps the order of `logs`. */
export function groupLogsByDay(logs: readonly LogView[], now: Date): Section<LogRowData>[] {
  const correctedIds = new Set(logs.map((log) => log.corrected_log_id));
  const logsByTitle = groupByKey(logs, (log) => formatDayTitle(new Date(log.created_at), now));
  return [...logsByTitle].map(([title, dayLogs]) => ({
    title,
    rows: dayLogs.map((log) => ({ key: log.id, log, isCorrected: correctedIds.has(log.id) })),
  }));
}
