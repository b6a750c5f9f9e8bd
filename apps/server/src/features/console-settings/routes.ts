import { passwordChangeSchema, siteUpdateSchema } from '@gaugewalk/domain/console/settings';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { runTransaction } from '../../database/database';
import { setSessionCookie } from '../console-session/authentication';
import { setUserPassword } from '../console-users/queries';
import { verifyCredentials } from '../sessions/credentials';
import { createSession } from '../sessions/queries';
import { updateSite } from './queries';

export const consoleSettingsRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database, clock } = server;

  server.put(
    '/site',
    { schema: { body: siteUpdateSchema } },
    async ({ supervisor, body }, reply) => {
      await runTransaction(database, (transaction) => updateSite(transaction, supervisor, body));
      return reply.status(204).send();
    },
  );

  server.put(
    '/password',
    { schema: { body: passwordChangeSchema } },
    async ({ supervisor, body }, reply) => {
      const credentials = { email: supervisor.email, password: body.current_password };
      await verifyCredentials(database, credentials, clock.now());

      const session = await runTransaction(database, async (transaction) => {
        await setUserPassword(transaction, supervisor, supervisor.id, body.new_password);
        return createSession(transaction, supervisor, clock.now());
      });
      setSessionCookie(reply, session);
      return reply.status(204).send();
    },
  );
};
