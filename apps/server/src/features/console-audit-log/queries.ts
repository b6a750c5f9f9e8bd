import { timestampSchema } from '@gaugewalk/domain';
import type { AuditEntry, AuditLogQuery } from '@gaugewalk/domain/console/audit-log';
import type { Page } from '@gaugewalk/domain/console/paging';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Queryable } from '../../database/database';
import { auditLog, users } from '../../database/schema';
import { matchDateRange } from '../console-base/date-range';
import { fetchPage } from '../console-base/paging';
import type { SiteSettings } from '../sites/queries';

const AUDIT_KEYSET = {
  direction: 'desc',
  keys: [
    { column: auditLog.created_at, field: 'created_at', schema: timestampSchema },
    { column: auditLog.id, field: 'id', schema: z.int() },
  ],
} as const;

const IS_AUDITED_RECORD = sql`id = ${auditLog.record_id} and site_id = ${auditLog.site_id}`;

/** A deleted result has no row, so its name comes from the `task_id` in `old_content`. */
const RECORD_NAME = sql<string | null>`case ${auditLog.record_type}
  when 'user' then (select display_name from users where ${IS_AUDITED_RECORD})
  when 'asset' then (select name from assets where ${IS_AUDITED_RECORD})
  when 'procedure' then (select code || ' ' || title from procedures where ${IS_AUDITED_RECORD})
  when 'work_order' then (select title from work_orders where ${IS_AUDITED_RECORD})
  when 'run' then (
    select title from procedures
    where id = (select procedure_id from runs where ${IS_AUDITED_RECORD}))
  when 'task_result' then (
    select prompt || ' at ' || node_title from task_versions
    where site_id = ${auditLog.site_id} and task_id = coalesce(
      (select task_id from results where ${IS_AUDITED_RECORD}),
      (${auditLog.old_content} ->> 'task_id')::uuid)
    order by procedure_version desc limit 1)
  end`;

export function listAuditEntries(
  database: Queryable,
  site: SiteSettings,
  { cursor, record_type, record_id, user_id, ...dateRange }: AuditLogQuery,
): Promise<Page<AuditEntry>> {
  const filter = and(
    eq(auditLog.site_id, site.id),
    record_type ? eq(auditLog.record_type, record_type) : undefined,
    record_id ? eq(auditLog.record_id, record_id) : undefined,
    user_id ? eq(auditLog.user_id, user_id) : undefined,
    matchDateRange(auditLog.created_at, dateRange, site.time_zone),
  );
  return fetchPage(AUDIT_KEYSET, cursor, ({ afterCursor, orderBy, limit }) =>
    database
      .select({
        id: auditLog.id,
        created_at: auditLog.created_at,
        display_name: users.display_name,
        action: auditLog.action,
        record_type: auditLog.record_type,
        record_id: auditLog.record_id,
        record_name: RECORD_NAME,
        old_content: sql<AuditEntry['old_content']>`${auditLog.old_content}`,
        new_content: sql<AuditEntry['new_content']>`${auditLog.new_content}`,
      })
      .from(auditLog)
      .leftJoin(users, eq(users.id, auditLog.user_id))
      .where(and(filter, afterCursor))
      .orderBy(...orderBy)
      .limit(limit),
  );
}
