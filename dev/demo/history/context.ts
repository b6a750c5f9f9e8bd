import { convertToWallClockMs, type Procedure, type Site, type User } from '@gaugewalk/domain';
import type {
  logs,
  notes,
  photos,
  results,
  runs,
  workOrders,
} from '@gaugewalk/server/database/schema/index';

export const HISTORY_DAYS = 30;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DAY_SHIFT_HOURS = { start: 6, end: 18 };

export interface HistoryContext {
  site: Site;
  now: Date;
  dayOperator: User;
  nightOperator: User;
  supervisor: User;
  /** Every published version, oldest first. */
  procedureVersions: Procedure[];
}

export type PhotoSubject = 'high_gauge' | 'dripping_flange';
type PhotoRow = Omit<typeof photos.$inferInsert, 'width' | 'height' | 'content' | 'thumbnail'> & {
  subject: PhotoSubject;
};
export type ResultRow = typeof results.$inferInsert & { skipped: boolean };

export interface HistoryRows {
  runs: (typeof runs.$inferInsert)[];
  results: ResultRow[];
  notes: (typeof notes.$inferInsert)[];
  workOrders: Omit<typeof workOrders.$inferInsert, 'work_order_number'>[];
  logs: (typeof logs.$inferInsert)[];
  photos: PhotoRow[];
}

export function getOperatorOnShift(context: HistoryContext, timeMs: number): User {
  const hour = new Date(convertToWallClockMs(context.site, timeMs)).getUTCHours();
  const isDayShift = hour >= DAY_SHIFT_HOURS.start && hour < DAY_SHIFT_HOURS.end;
  return isDayShift ? context.dayOperator : context.nightOperator;
}

/** The columns that the server sets on every uploaded record. */
export function buildUploadColumns(
  author: User,
  receivedMs: number,
): { site_id: string; user_id: string; received_at: string } {
  return { site_id: author.site_id, user_id: author.id, received_at: formatTimestamp(receivedMs) };
}

export function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}
