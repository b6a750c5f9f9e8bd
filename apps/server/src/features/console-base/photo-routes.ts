import { idParamsSchema } from '@gaugewalk/domain/console/paging';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { photoQuerySchema, sendPhoto } from '../photos/routes';

export const consolePhotoRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/photos/:id',
    { schema: { params: idParamsSchema, querystring: photoQuerySchema } },
    ({ supervisor, params, query }, reply) =>
      sendPhoto(server.database, reply, supervisor.site_id, params.id, query.size),
  );
};
