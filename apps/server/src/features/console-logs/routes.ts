import { logListQuerySchema, logPageSchema } from '@gaugewalk/domain/console/logs';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getSite } from '../sites/queries';
import { listLogs } from './queries';

export const consoleLogRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database } = server;

  server.get(
    '/logs',
    { schema: { querystring: logListQuerySchema, response: { 200: logPageSchema } } },
    async ({ supervisor, query }) =>
      listLogs(database, await getSite(database, supervisor.site_id), query),
  );
};
