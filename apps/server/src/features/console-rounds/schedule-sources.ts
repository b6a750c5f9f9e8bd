import type { RemoteRun, SiteTimeZone } from '@gaugewalk/domain';
import { addDays, subDays, subMinutes } from 'date-fns';
import { and, eq, gte, isNull, or } from 'drizzle-orm';

import type { Queryable } from '../../database/database';
import { procedures, runs, users } from '../../database/schema';
import { getSite } from '../sites/queries';
import { getUtcOffsetPeriods } from '../sites/utc-offsets';

/** Covers the longest window of a round, and the longest gap between two rounds. */
const UTC_OFFSET_MARGIN_DAYS = 31;

export interface ScheduleSources {
  site: SiteTimeZone;
  procedures: (typeof procedures.$inferSelect)[];
  runs: RemoteRun[];
}

/** Loads what decides each round whose window overlaps `since` to `now`, and every open run. */
export async function loadScheduleSources(
  database: Queryable,
  siteId: string,
  { since, now }: { since: Date; now: Date },
): Promise<ScheduleSources> {
  const [{ time_zone }, procedureRows] = await Promise.all([
    getSite(database, siteId),
    database.select().from(procedures).where(eq(procedures.site_id, siteId)),
  ]);
  const longestWindowMinutes = procedureRows.reduce(
    (longest, { schedule }) =>
      Math.max(longest, schedule ? schedule.minutes_before + schedule.minutes_after : 0),
    0,
  );
  const runRows = await database
    .select({
      id: runs.id,
      user_id: runs.user_id,
      display_name: users.display_name,
      procedure_id: runs.procedure_id,
      procedure_version: runs.procedure_version,
      started_at: runs.started_at,
      completed_at: runs.completed_at,
      abandoned_at: runs.abandoned_at,
      abandon_reason: runs.abandon_reason,
      result_count: runs.result_count,
    })
    .from(runs)
    .innerJoin(users, eq(users.id, runs.user_id))
    .where(
      and(
        eq(runs.site_id, siteId),
        or(
          gte(runs.completed_at, subMinutes(since, longestWindowMinutes).toISOString()),
          and(
            isNull(runs.completed_at),
            or(isNull(runs.abandoned_at), gte(runs.abandoned_at, since.toISOString())),
          ),
        ),
      ),
    );
  const utc_offset_periods = getUtcOffsetPeriods(
    time_zone,
    subDays(since, UTC_OFFSET_MARGIN_DAYS),
    addDays(now, UTC_OFFSET_MARGIN_DAYS),
  );
  return { site: { utc_offset_periods }, procedures: procedureRows, runs: runRows };
}
