import { idParamsSchema } from '@gaugewalk/domain/console/paging';
import { runDetailSchema, runListQuerySchema, runPageSchema } from '@gaugewalk/domain/console/runs';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getSite } from '../sites/queries';
import { getRunDetail } from './run-detail';
import { listRunHeaders } from './run-headers';
import { summarizeRuns } from './run-list';

export const consoleRunRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database } = server;

  server.get(
    '/runs',
    { schema: { querystring: runListQuerySchema, response: { 200: runPageSchema } } },
    async ({ supervisor, query }) => {
      const site = await getSite(database, supervisor.site_id);
      const page = await listRunHeaders(database, site, query);
      return { ...page, items: await summarizeRuns(database, page.items) };
    },
  );

  server.get(
    '/runs/:id',
    { schema: { params: idParamsSchema, response: { 200: runDetailSchema } } },
    ({ supervisor, params }) => getRunDetail(database, supervisor.site_id, params.id),
  );
};
