import { createHash, randomBytes } from 'node:crypto';

import type { Session, User } from '@gaugewalk/domain';
import { addHours } from 'date-fns';
import { and, eq, gt, isNull, lte, sql } from 'drizzle-orm';

import type { Queryable } from '../../database/database';
import { sessions, users } from '../../database/schema';
import { userColumns } from '../users/queries';

const SESSION_LIFETIME_HOURS = 14 * 24;
const TOKEN_BYTE_COUNT = 32;

export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export async function createSession(database: Queryable, user: User, now: Date): Promise<Session> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const expires_at = addHours(now, SESSION_LIFETIME_HOURS).toISOString();
  await database
    .delete(sessions)
    .where(and(eq(sessions.user_id, user.id), lte(sessions.expires_at, now.toISOString())));
  await database
    .insert(sessions)
    .values({ token_hash: computeSha256(token), user_id: user.id, expires_at });
  return { token, expires_at, user };
}

/** Returns undefined for an unknown or expired token, and for a deactivated user. */
export type FindSessionUser = (token: string, now: Date) => Promise<User | undefined>;

/** Every request runs this query, so it is built once and planned once per connection. */
export function prepareSessionLookup(database: Queryable): FindSessionUser {
  const query = database
    .select(userColumns)
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.user_id))
    .where(
      and(
        eq(sessions.token_hash, sql.placeholder('tokenHash')),
        gt(sessions.expires_at, sql.placeholder('now')),
        isNull(users.deactivated_at),
      ),
    )
    .prepare('find_session_user');
  return async (token, now) => {
    const [user] = await query.execute({ tokenHash: computeSha256(token), now: now.toISOString() });
    return user;
  };
}

export async function revokeSession(database: Queryable, token: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.token_hash, computeSha256(token)));
}

export async function revokeUserSessions(database: Queryable, userId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.user_id, userId));
}
