import cookie from '@fastify/cookie';
import type { FastifyInstance } from 'fastify';

import { consoleAssetRoutes } from './features/console-assets/routes';
import { consoleAuditLogRoutes } from './features/console-audit-log/routes';
import { rejectCrossSiteRequest } from './features/console-base/cross-site';
import { consolePhotoRoutes } from './features/console-base/photo-routes';
import { consoleExceptionRoutes } from './features/console-exceptions/routes';
import { consoleHandoverRoutes } from './features/console-handover/routes';
import { consoleLogRoutes } from './features/console-logs/routes';
import { consoleProcedureRoutes } from './features/console-procedures/routes';
import { consoleRoundRoutes } from './features/console-rounds/routes';
import { consoleRunRoutes } from './features/console-runs/routes';
import { requireSupervisor } from './features/console-session/authentication';
import { consoleSessionRoutes } from './features/console-session/routes';
import { consoleSettingsRoutes } from './features/console-settings/routes';
import { consoleTrendRoutes } from './features/console-trends/routes';
import { consoleUserRoutes } from './features/console-users/routes';
import { consoleWorkOrderRoutes } from './features/console-work-orders/routes';
import { exportRoutes } from './features/exports/routes';
import { importRoutes } from './features/import/routes';
import { labelRoutes } from './features/labels/routes';
import { disableCaching } from './http/disable-caching';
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
  await server.register(consoleExceptionRoutes);
  await server.register(consoleHandoverRoutes);
  await server.register(consoleLogRoutes);
  await server.register(consoleRoundRoutes);
  await server.register(consoleRunRoutes);
  await server.register(consoleTrendRoutes);
  await server.register(consoleWorkOrderRoutes);
  await server.register(exportRoutes);
}

export async function consoleApi(server: FastifyInstance): Promise<void> {
  await server.register(cookie);
  server.addHook('onRequest', rejectCrossSiteRequest);
  disableCaching(server);

  await server.register(consoleSessionRoutes);
  await server.register(supervisorRoutes);
  // Takes precedence over the wildcard route of the console's pages.
  server.get('/*', handleUnknownRoute);
}
