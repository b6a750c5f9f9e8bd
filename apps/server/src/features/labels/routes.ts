import { Readable } from 'node:stream';

import { labelQuerySchema } from '@gaugewalk/domain/console/labels';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { createApiError } from '../../errors';
import { generateLabelSheet } from './label-sheet';
import { getLabels } from './queries';

export const labelRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/labels',
    { schema: { querystring: labelQuerySchema } },
    async ({ supervisor, query }, reply) => {
      const labels = await getLabels(server.database, supervisor.site_id, query);
      if (labels.length === 0) throw createApiError('not_found', 'The query selects no asset');
      return reply
        .type('application/pdf')
        .header('content-disposition', 'attachment; filename="labels.pdf"')
        .send(Readable.from(generateLabelSheet(labels)));
    },
  );
};
