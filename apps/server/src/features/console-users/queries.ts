import { idSchema, nameSchema, type User } from '@gaugewalk/domain';
import type { Page } from '@gaugewalk/domain/console/paging';
import type { UserListItem, UserListQuery, UserUpdate } from '@gaugewalk/domain/console/users';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';

import type { Queryable } from '../../database/database';
import { isUniqueViolation } from '../../database/database-errors';
import { users } from '../../database/schema';
import { createApiError } from '../../errors';
import { writeAuditEntry } from '../audit/queries';
import { fetchPage } from '../console-base/paging';
import { matchSearch } from '../console-base/search';
import { clearLoginAttempts } from '../sessions/credentials';
import { revokeUserSessions } from '../sessions/queries';
import { lockSite } from '../sites/queries';
import { hashPassword } from '../users/passwords';
import { userColumns } from '../users/queries';

const listItemColumns = {
  ...userColumns,
  deactivated_at: users.deactivated_at,
  last_sync_at: users.last_sync_at,
};

const USER_KEYSET = {
  direction: 'asc',
  keys: [
    { column: users.display_name, field: 'display_name', schema: nameSchema },
    { column: users.id, field: 'id', schema: idSchema },
  ],
} as const;

const STATUS_CONDITIONS = {
  active: isNull(users.deactivated_at),
  deactivated: isNotNull(users.deactivated_at),
  all: undefined,
};

export function listUsers(
  database: Queryable,
  siteId: string,
  { cursor, search, status }: UserListQuery,
): Promise<Page<UserListItem>> {
  const filter = and(
    eq(users.site_id, siteId),
    STATUS_CONDITIONS[status],
    matchSearch(search, [users.display_name, users.email]),
  );
  return fetchPage(USER_KEYSET, cursor, ({ afterCursor, orderBy, limit }) =>
    database
      .select(listItemColumns)
      .from(users)
      .where(and(filter, afterCursor))
      .orderBy(...orderBy)
      .limit(limit),
  );
}

export async function updateUserProfile(
  transaction: Queryable,
  actor: User,
  userId: string,
  changes: UserUpdate,
): Promise<void> {
  const { display_name, email, role } = await lockSiteUser(transaction, actor.site_id, userId);
  try {
    await transaction.update(users).set(changes).where(eq(users.id, userId));
  } catch (error) {
    if (!isUniqueViolation(error, 'users_email_unique')) throw error;
    throw createApiError('email_taken', `email ${changes.email} is already in use`);
  }
  await assertSiteHasSupervisor(transaction, actor.site_id);
  await writeAuditEntry(transaction, actor, {
    action: 'updated',
    record_type: 'user',
    record_id: userId,
    old_content: { display_name, email, role },
    new_content: { display_name, email, role, ...changes },
  });
}

/** Deactivates the user at `deactivatedAt` and revokes their sessions, or reactivates for null. */
export async function setUserDeactivation(
  transaction: Queryable,
  actor: User,
  userId: string,
  deactivatedAt: string | null,
): Promise<void> {
  const user = await lockSiteUser(transaction, actor.site_id, userId);
  if ((user.deactivated_at === null) === (deactivatedAt === null)) return;

  await transaction
    .update(users)
    .set({ deactivated_at: deactivatedAt })
    .where(eq(users.id, userId));
  await assertSiteHasSupervisor(transaction, actor.site_id);
  await revokeUserSessions(transaction, userId);
  await writeAuditEntry(transaction, actor, {
    action: deactivatedAt === null ? 'reactivated' : 'deactivated',
    record_type: 'user',
    record_id: userId,
  });
}

/** Also revokes the user's sessions and clears their login attempts. */
export async function setUserPassword(
  transaction: Queryable,
  actor: User,
  userId: string,
  password: string,
): Promise<void> {
  const password_hash = await hashPassword(password);
  const user = await lockSiteUser(transaction, actor.site_id, userId);
  await transaction.update(users).set({ password_hash }).where(eq(users.id, userId));
  await revokeUserSessions(transaction, userId);
  await clearLoginAttempts(transaction, user.email);
  await writeAuditEntry(transaction, actor, {
    action: actor.id === userId ? 'password_changed' : 'password_reset',
    record_type: 'user',
    record_id: userId,
  });
}

/** Locks the site's row, so that two supervisors cannot remove each other concurrently. */
async function lockSiteUser(
  transaction: Queryable,
  siteId: string,
  userId: string,
): Promise<UserListItem> {
  await lockSite(transaction, siteId);
  const [user] = await transaction
    .select(listItemColumns)
    .from(users)
    .where(and(eq(users.id, userId), eq(users.site_id, siteId)));
  if (user === undefined) throw createApiError('not_found', `No user with id ${userId}`);
  return user;
}

async function assertSiteHasSupervisor(transaction: Queryable, siteId: string): Promise<void> {
  const supervisorCount = await transaction.$count(
    users,
    and(eq(users.site_id, siteId), eq(users.role, 'supervisor'), STATUS_CONDITIONS.active),
  );
  if (supervisorCount === 0) {
    throw createApiError('last_supervisor', 'The change would leave 0 active supervisors');
  }
}
