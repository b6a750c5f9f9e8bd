import type { Role } from '@gaugewalk/domain';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp, TRANSACTION_TIME } from './columns';

/** One row. Phones key their storage by this id, so it survives a change of host name. */
export const serverIdentity = pgTable('server_identity', {
  id: uuid().primaryKey().defaultRandom(),
});

export const sites = pgTable('sites', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  time_zone: text().notNull(),
  last_work_order_number: integer().notNull().default(0),
  created_at: isoTimestamp().notNull().default(TRANSACTION_TIME),
});

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    site_id: uuid()
      .notNull()
      .references(() => sites.id),
    /** Lower case. */
    email: text().notNull().unique(),
    display_name: text().notNull(),
    role: text().$type<Role>().notNull(),
    password_hash: text().notNull(),
    deactivated_at: isoTimestamp(),
    last_sync_at: isoTimestamp(),
    created_at: isoTimestamp().notNull().default(TRANSACTION_TIME),
  },
  (table) => [index('users_site').on(table.site_id)],
);

export const sessions = pgTable(
  'sessions',
  {
    token_hash: text().primaryKey(),
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    expires_at: isoTimestamp().notNull(),
  },
  (table) => [index('sessions_user').on(table.user_id)],
);

/** Keyed by the submitted email, whether or not an account has it. */
export const loginAttempts = pgTable(
  'login_attempts',
  {
    email_hash: text().primaryKey(),
    attempt_count: integer().notNull(),
    expires_at: isoTimestamp().notNull(),
  },
  (table) => [index('login_attempts_expiry').on(table.expires_at)],
);
