import { healthSchema } from '@gaugewalk/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getOnlyRow } from '../../database/database';
import { unwrapQueryError } from '../../database/database-errors';
import { serverIdentity } from '../../database/schema';
import { createApiError } from '../../errors';
import { ERROR_RESPONSES } from '../../http/schemas';

export const healthRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/health',
    {
      schema: {
        summary: 'Identify the server',
        security: [],
        response: { 200: healthSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      try {
        const identity = getOnlyRow(await server.database.select().from(serverIdentity));
        return { service: 'gaugewalk' as const, server_id: identity.id };
      } catch (error) {
        request.log.error({ err: unwrapQueryError(error) }, 'Health query failed');
        throw createApiError('unavailable', 'The database is unreachable');
      }
    },
  );
};
