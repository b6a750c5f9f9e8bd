import { idParamsSchema, pageQuerySchema } from '@gaugewalk/domain/console/paging';
import { trendPageSchema } from '@gaugewalk/domain/console/trends';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { assertSiteAsset } from '../assets/queries';
import { listAssetTrends, listDriftWarnings } from './queries';

const listSchema = { querystring: pageQuerySchema, response: { 200: trendPageSchema } };

export const consoleTrendRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database, clock } = server;

  server.get(
    '/assets/:id/trends',
    { schema: { ...listSchema, params: idParamsSchema } },
    async ({ supervisor, params, query }) => {
      await assertSiteAsset(database, supervisor.site_id, params.id);
      return listAssetTrends(database, params.id, query.cursor);
    },
  );

  server.get('/drift-warnings', { schema: listSchema }, ({ supervisor, query }) =>
    listDriftWarnings(database, supervisor.site_id, query.cursor, clock.now()),
  );
};
