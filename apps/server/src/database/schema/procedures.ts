import type { InputType, Procedure, Schedule, VisibilityCondition } from '@gaugewalk/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { sites, users } from './accounts';
import { assets } from './assets';
import { changeTrackingColumns, isoTimestamp } from './columns';

/** A summary of each procedure's latest version, so that lists need not read documents. */
export const procedures = pgTable(
  'procedures',
  {
    id: uuid().primaryKey(),
    site_id: uuid()
      .notNull()
      .references(() => sites.id),
    code: text().notNull(),
    title: text().notNull(),
    version: integer().notNull(),
    published_at: isoTimestamp().notNull(),
    retired: boolean().notNull(),
    schedule: jsonb().$type<Schedule>(),
    schedule_starts_at: isoTimestamp(),
    node_count: integer().notNull(),
    task_count: integer().notNull(),
    ...changeTrackingColumns,
  },
  (table) => [
    uniqueIndex('procedures_code').on(table.site_id, sql`lower(${table.code})`),
    index('procedures_changes').on(table.site_id, table.updated_at, table.id),
  ],
);

/** Rows never change. */
export const procedureVersions = pgTable(
  'procedure_versions',
  {
    procedure_id: uuid()
      .notNull()
      .references(() => procedures.id),
    version: integer().notNull(),
    site_id: uuid().notNull(),
    document: jsonb().$type<Procedure>().notNull(),
    published_at: isoTimestamp().notNull(),
    published_by: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [primaryKey({ columns: [table.procedure_id, table.version] })],
);

/** The tasks of each version's document, for joins from results. Rows never change. */
export const taskVersions = pgTable(
  'task_versions',
  {
    task_id: uuid().notNull(),
    procedure_version: integer().notNull(),
    procedure_id: uuid().notNull(),
    site_id: uuid().notNull(),
    node_id: uuid().notNull(),
    node_order: integer().notNull(),
    node_title: text().notNull(),
    node_has_conditions: boolean().notNull(),
    asset_id: uuid()
      .notNull()
      .references(() => assets.id),
    order: integer().notNull(),
    prompt: text().notNull(),
    input_type: text().$type<InputType>().notNull(),
    unit: text(),
    min: doublePrecision(),
    max: doublePrecision(),
    choices: jsonb().$type<string[]>(),
    required: boolean().notNull(),
    out_of_limit_instructions: text(),
    abnormal_values: jsonb().$type<string[]>().notNull(),
    visibility_condition: jsonb().$type<VisibilityCondition>(),
  },
  (table) => [
    primaryKey({ columns: [table.task_id, table.procedure_version] }),
    index('task_versions_site').on(table.site_id, table.task_id),
    index('task_versions_procedure').on(table.procedure_id, table.procedure_version),
    index('task_versions_asset').on(table.asset_id),
  ],
);
