import { idParamsSchema } from '@gaugewalk/domain/console/paging';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { sendPhoto } from '../photos/routes';

const photoQuerySchema = z.object({ size: z.literal('thumbnail').optional() });

export const consolePhotoRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/photos/:id',
    { schema: { params: idParamsSchema, querystring: photoQuerySchema } },
    ({ supervisor, params, query }, reply) =>
      sendPhoto(server.database, reply, supervisor.site_id, params.id, query.size),
  );
};
