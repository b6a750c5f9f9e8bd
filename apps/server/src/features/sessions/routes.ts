import { credentialsSchema, sessionSchema } from '@gaugewalk/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { ignoreRequestBodies } from '../../http/ignore-bodies';
import { ERROR_RESPONSES, NO_CONTENT_RESPONSE } from '../../http/schemas';
import { getBearerToken } from './authentication';
import { createVerifiedSession, MAX_LOGINS_PER_MINUTE, verifyCredentials } from './credentials';
import { revokeSession } from './queries';

export const loginRoutes: FastifyPluginAsyncZod = async (server) => {
  server.post(
    '/auth/login',
    {
      config: { rateLimit: { max: MAX_LOGINS_PER_MINUTE } },
      schema: {
        summary: 'Sign in',
        security: [],
        body: credentialsSchema,
        response: { 200: sessionSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      const now = server.clock.now();
      const account = await verifyCredentials(server.database, request.body, now);
      return createVerifiedSession(server.database, account, now);
    },
  );
};

export const logoutRoutes: FastifyPluginAsyncZod = async (server) => {
  ignoreRequestBodies(server);
  server.post(
    '/auth/logout',
    {
      schema: {
        summary: 'Revoke the token',
        response: { ...NO_CONTENT_RESPONSE, ...ERROR_RESPONSES },
      },
    },
    async (request, reply) => {
      await revokeSession(server.database, getBearerToken(request));
      return reply.status(204).send(null);
    },
  );
};
