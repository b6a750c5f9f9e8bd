import type { AuditedRecordType } from '@gaugewalk/domain/console/audit-log';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { sites, users } from './accounts';
import { isoTimestamp, TRANSACTION_TIME } from './columns';

export type UploadedRecordType = 'task_result' | 'note' | 'photo' | 'log' | 'work_order' | 'run';

/** The run of an edited or deleted result, or the parent of such a note. */
export const AUDIT_PARENT_ID = sql`coalesce(old_content ->> 'run_id', old_content ->> 'parent_id')`;

export const auditLog = pgTable(
  'audit_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    site_id: uuid()
      .notNull()
      .references(() => sites.id),
    /** Null for a change made from the command line. */
    user_id: uuid().references(() => users.id),
    /** A past participle: `created`, `replaced`, `deleted`, `published`. */
    action: text().notNull(),
    record_type: text().$type<AuditedRecordType>().notNull(),
    record_id: uuid().notNull(),
    old_content: jsonb().$type<object>(),
    new_content: jsonb().$type<object>(),
    created_at: isoTimestamp().notNull().default(TRANSACTION_TIME),
  },
  (table) => [
    index('audit_log_site').on(table.site_id, table.created_at, table.id),
    index('audit_log_record_type').on(table.site_id, table.record_type, table.created_at, table.id),
    index('audit_log_user').on(table.user_id, table.created_at, table.id),
    index('audit_log_record').on(table.record_id),
    index('audit_log_parent').on(AUDIT_PARENT_ID),
  ],
);

/** A deleted record is removed from its own table, so no other query has to filter it out. */
export const tombstones = pgTable(
  'tombstones',
  {
    id: uuid().notNull(),
    record_type: text().$type<UploadedRecordType>().notNull(),
    user_id: uuid().notNull(),
    site_id: uuid().notNull(),
    /** False when the deletion arrived first. No phone has such a record in its cache. */
    was_stored: boolean().notNull(),
    deleted_at: isoTimestamp().notNull().default(TRANSACTION_TIME),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.record_type, table.user_id] }),
    index('tombstones_changes').on(table.site_id, table.record_type, table.deleted_at, table.id),
  ],
);
