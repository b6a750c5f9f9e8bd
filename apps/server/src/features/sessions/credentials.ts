import type { Credentials, Session, User } from '@gaugewalk/domain';
import { addMinutes } from 'date-fns';
import { and, eq, lte, sql } from 'drizzle-orm';

import { type Database, getOnlyRow, type Queryable, runTransaction } from '../../database/database';
import { loginAttempts, users } from '../../database/schema';
import { createApiError } from '../../errors';
import { hashPassword, verifyPassword } from '../users/passwords';
import { userColumns } from '../users/queries';
import { computeSha256, createSession } from './queries';

export const MAX_LOGIN_ATTEMPT_COUNT = 10;
export const LOGIN_WINDOW_MINUTES = 15;
/** Bounds the hashing work for one IP address, and admits a whole shift signing in at once. */
export const MAX_LOGINS_PER_MINUTE = 600;

interface VerifiedAccount {
  user: User;
  passwordHash: string;
}

/**
 * Returns the account that `credentials` identify, or throws. An unknown email takes the same time,
 * answer and throttling as a wrong password. It takes no transaction, because a rollback would
 * undo the count of attempts.
 */
export async function verifyCredentials(
  database: Database,
  { email, password }: Credentials,
  now: Date,
): Promise<VerifiedAccount> {
  if ((await countLoginAttempt(database, email, now)) > MAX_LOGIN_ATTEMPT_COUNT) {
    throw createApiError(
      'too_many_logins',
      `More than ${MAX_LOGIN_ATTEMPT_COUNT} attempts in ${LOGIN_WINDOW_MINUTES} minutes`,
    );
  }

  const [account] = await database
    .select({
      user: userColumns,
      passwordHash: users.password_hash,
      deactivatedAt: users.deactivated_at,
    })
    .from(users)
    .where(eq(users.email, email));
  if (account === undefined) await hashPassword(password);
  if (account === undefined || !(await verifyPassword(account.passwordHash, password))) {
    throw createApiError('invalid_credentials', 'email and password match no account');
  }

  await clearLoginAttempts(database, email);
  if (account.deactivatedAt !== null) {
    throw createApiError('account_deactivated', `Account deactivated at ${account.deactivatedAt}`);
  }
  return account;
}

/**
 * A password change revokes the sessions that exist. The row lock orders it against this insert,
 * so a sign-in that verified the old password meanwhile gets no session either.
 */
export function createVerifiedSession(
  database: Database,
  { user, passwordHash }: VerifiedAccount,
  now: Date,
): Promise<Session> {
  return runTransaction(database, async (transaction) => {
    const unchangedUsers = await transaction
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, user.id), eq(users.password_hash, passwordHash)))
      .for('share');
    if (unchangedUsers.length === 0) {
      throw createApiError('invalid_credentials', 'password changed during the request');
    }
    return createSession(transaction, user, now);
  });
}

export async function clearLoginAttempts(database: Queryable, email: string): Promise<void> {
  await database.delete(loginAttempts).where(eq(loginAttempts.email_hash, computeSha256(email)));
}

/** Counts before the password is checked, so that parallel attempts cannot exceed the limit. */
async function countLoginAttempt(database: Database, email: string, now: Date): Promise<number> {
  await database.delete(loginAttempts).where(lte(loginAttempts.expires_at, now.toISOString()));
  const rows = await database
    .insert(loginAttempts)
    .values({
      email_hash: computeSha256(email),
      attempt_count: 1,
      expires_at: addMinutes(now, LOGIN_WINDOW_MINUTES).toISOString(),
    })
    .onConflictDoUpdate({
      target: loginAttempts.email_hash,
      set: { attempt_count: sql`${loginAttempts.attempt_count} + 1` },
    })
    .returning();
  return getOnlyRow(rows).attempt_count;
}
