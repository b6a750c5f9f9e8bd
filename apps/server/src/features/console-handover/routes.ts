import { handoverReportSchema } from '@gaugewalk/domain/console/handover';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { logs, results, runs, workOrders } from '../../database/schema';
import { createSiteCache } from '../console-base/site-cache';
import { getLastSyncTime } from '../console-rounds/queries';
import { computeHandover, type HandoverContent } from './queries';

export const consoleHandoverRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database, clock } = server;
  const getCachedHandover = createSiteCache<HandoverContent>(database, [
    results,
    runs,
    workOrders,
    logs,
  ]);

  server.get(
    '/handover',
    { schema: { response: { 200: handoverReportSchema } } },
    async (request) => {
      const siteId = request.supervisor.site_id;
      const now = clock.now();
      const content = await getCachedHandover({ siteId, now }, () =>
        computeHandover(database, siteId, now),
      );
      return { ...content, last_sync_at: await getLastSyncTime(database, siteId) };
    },
  );
};
