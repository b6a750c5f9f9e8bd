import cookie from '@fastify/cookie';
import type { FastifyInstance } from 'fastify';

import { rejectCrossSiteRequest } from './features/console-base/cross-site';
import { requireSupervisor } from './features/console-session/authentication';
import { consoleSessionRoutes } from './features/console-session/routes';
import { handleUnknownRoute } from './http/error-handler';

/** Every route here has `request.supervisor` and must scope its queries to that user's site. */
async function supervisorRoutes(server: FastifyInstance): Promise<void> {
  server.decorateRequest('supervisor');
  server.addHook('onRequest', requireSupervisor);
}

export async function consoleApi(server: FastifyInstance): Promise<void> {
  await server.register(cookie);
  server.addHook('onRequest', rejectCrossSiteRequest);
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  await server.register(consoleSessionRoutes);
  await server.register(supervisorRoutes);
  // Takes precedence over the wildcard route of the console's pages.
  server.get('/*', handleUnknownRoute);
}
