import cookie from '@fastify/cookie';
import type { FastifyInstance } from 'fastify';

import { consoleAssetRoutes } from './features/console-assets/routes';
import { consoleAuditLogRoutes } from './features/console-audit-log/routes';
import { rejectCrossSiteRequest } from './features/console-base/cross-site';
import { consolePhotoRoutes } from './features/console-base/photo-routes';
import { consoleProcedureRoutes } from './features/console-procedures/routes';
import { requireSupervisor } from './features/console-session/authentication';
import { consoleSessionRoutes } from './features/console-session/routes';
import { consoleSettingsRoutes } from './features/console-settings/routes';
import { consoleUserRoutes } from './features/console-users/routes';
import { importRoutes } from './features/import/routes';
import { labelRoutes } from './features/labels/routes';
import { handleUnknownRoute } from './http/error-handler';

/** Every route here has `request.supervisor` and must scope its queries to that user's site. */
async function supervisorRoutes(server: FastifyInstance): Promise<void> {
  server.decorateRequest('supervisor');
  server.addHook('onRequest', requireSupervisor);

  await server.register(consolePhotoRoutes);
  await server.register(consoleAssetRoutes);
  await server.register(labelRoutes);
  await server.register(consoleUserRoutes);
  await server.register(consoleSettingsRoutes);
  await server.register(consoleAuditLogRoutes);
  await server.register(consoleProcedureRoutes);
  await server.register(importRoutes);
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
