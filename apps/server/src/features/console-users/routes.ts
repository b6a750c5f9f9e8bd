import { userSchema } from '@gaugewalk/domain';
import { idParamsSchema } from '@gaugewalk/domain/console/paging';
import {
  passwordResetSchema,
  userInputSchema,
  userListQuerySchema,
  userPageSchema,
  userUpdateSchema,
} from '@gaugewalk/domain/console/users';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { runTransaction } from '../../database/database';
import { createApiError } from '../../errors';
import { createUser } from '../users/queries';
import { listUsers, setUserDeactivation, setUserPassword, updateUserProfile } from './queries';

export const consoleUserRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database, clock } = server;

  server.get(
    '/users',
    { schema: { querystring: userListQuerySchema, response: { 200: userPageSchema } } },
    ({ supervisor, query }) => listUsers(database, supervisor.site_id, query),
  );

  server.post(
    '/users',
    { schema: { body: userInputSchema, response: { 200: userSchema } } },
    ({ supervisor, body }) =>
      runTransaction(database, (transaction) => createUser(transaction, supervisor, body)),
  );

  server.put(
    '/users/:id',
    { schema: { params: idParamsSchema, body: userUpdateSchema } },
    async ({ supervisor, params, body }, reply) => {
      await runTransaction(database, (transaction) =>
        updateUserProfile(transaction, supervisor, params.id, body),
      );
      return reply.status(204).send();
    },
  );

  server.put(
    '/users/:id/password',
    { schema: { params: idParamsSchema, body: passwordResetSchema } },
    async ({ supervisor, params, body }, reply) => {
      if (params.id === supervisor.id) {
        throw createApiError('own_password_reset', 'Use PUT /password, with current_password');
      }
      await runTransaction(database, (transaction) =>
        setUserPassword(transaction, supervisor, params.id, body.password),
      );
      return reply.status(204).send();
    },
  );

  for (const action of ['deactivate', 'reactivate']) {
    server.post(
      `/users/:id/${action}`,
      { schema: { params: idParamsSchema } },
      async ({ supervisor, params }, reply) => {
        const deactivatedAt = action === 'deactivate' ? clock.now().toISOString() : null;
        await runTransaction(database, (transaction) =>
          setUserDeactivation(transaction, supervisor, params.id, deactivatedAt),
        );
        return reply.status(204).send();
      },
    );
  }
};
