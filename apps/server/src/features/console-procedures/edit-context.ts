import type { User } from '@gaugewalk/domain';
import type { FastifyRequest } from 'fastify';

import { type Queryable, runTransaction } from '../../database/database';

/** One supervisor's change, within its transaction. */
export interface EditContext {
  transaction: Queryable;
  author: Pick<User, 'id' | 'site_id'>;
  now: Date;
}

export function runEdit<Result>(
  { server, supervisor }: FastifyRequest,
  edit: (context: EditContext) => Promise<Result>,
): Promise<Result> {
  return runTransaction(server.database, (transaction) =>
    edit({ transaction, author: supervisor, now: server.clock.now() }),
  );
}
