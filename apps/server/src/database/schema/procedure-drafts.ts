import type { ProcedureDraft } from '@gaugewalk/domain/console/procedure-draft';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { sites, users } from './accounts';
import { isoTimestamp } from './columns';

/** At most one per procedure. A procedure that was never published exists only here. */
export const procedureDrafts = pgTable(
  'procedure_drafts',
  {
    procedure_id: uuid().primaryKey(),
    site_id: uuid()
      .notNull()
      .references(() => sites.id),
    /** Random, so that a draft that is discarded and begun again never repeats a revision. */
    revision: uuid().notNull(),
    content: jsonb().$type<ProcedureDraft>().notNull(),
    code: text().notNull(),
    title: text().notNull(),
    node_count: integer().notNull(),
    task_count: integer().notNull(),
    updated_by: uuid()
      .notNull()
      .references(() => users.id),
    updated_at: isoTimestamp().notNull(),
  },
  (table) => [index('procedure_drafts_site').on(table.site_id)],
);
