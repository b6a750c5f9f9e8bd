import { emailSchema, type User } from '@gaugewalk/domain';

import type { Queryable } from '../../database/database';
import { users } from '../../database/schema';
import { createApiError } from '../../errors';
import { type Actor, writeAuditEntry } from '../audit/queries';
import { hashPassword } from './passwords';

export const userColumns = {
  id: users.id,
  email: users.email,
  display_name: users.display_name,
  site_id: users.site_id,
  role: users.role,
};

type NewUser = Pick<User, 'email' | 'display_name' | 'role'> & {
  id?: string;
  password: string;
};

/** Creates the user at the actor's site. */
export async function createUser(
  transaction: Queryable,
  actor: Actor,
  { password, ...input }: NewUser,
): Promise<User> {
  const email = emailSchema.parse(input.email);
  const [user] = await transaction
    .insert(users)
    .values({
      ...input,
      email,
      site_id: actor.site_id,
      password_hash: await hashPassword(password),
    })
    .onConflictDoNothing({ target: users.email })
    .returning(userColumns);
  if (user === undefined) throw createApiError('email_taken', `email ${email} is already in use`);

  await writeAuditEntry(transaction, actor, {
    action: 'created',
    record_type: 'user',
    record_id: user.id,
    new_content: user,
  });
  return user;
}
