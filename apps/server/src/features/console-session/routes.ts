import { credentialsSchema } from '@gaugewalk/domain';
import { consoleSessionSchema } from '@gaugewalk/domain/console/session';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { createApiError } from '../../errors';
import {
  createVerifiedSession,
  MAX_LOGINS_PER_MINUTE,
  verifyCredentials,
} from '../sessions/credentials';
import { revokeSession } from '../sessions/queries';
import { getSite } from '../sites/queries';
import {
  clearSessionCookie,
  findCookieUser,
  SESSION_COOKIE_NAME,
  setSessionCookie,
} from './authentication';

/** The only console routes that need no session. */
export const consoleSessionRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database, clock } = server;

  server.get(
    '/session',
    { schema: { response: { 200: consoleSessionSchema.nullable() } } },
    async (request) => {
      const user = await findCookieUser(request);
      if (user?.role !== 'supervisor') return null;
      return { user, site: await getSite(database, user.site_id) };
    },
  );

  server.post(
    '/session',
    { config: { rateLimit: { max: MAX_LOGINS_PER_MINUTE } }, schema: { body: credentialsSchema } },
    async (request, reply) => {
      const account = await verifyCredentials(database, request.body, clock.now());
      const { role } = account.user;
      if (role !== 'supervisor') {
        throw createApiError('supervisor_required', `Expected role supervisor, received ${role}`);
      }
      setSessionCookie(reply, await createVerifiedSession(database, account, clock.now()));
      return reply.status(204).send();
    },
  );

  server.delete('/session', async (request, reply) => {
    const token = request.cookies[SESSION_COOKIE_NAME];
    if (token !== undefined) await revokeSession(database, token);
    clearSessionCookie(reply);
    return reply.status(204).send();
  });
};
