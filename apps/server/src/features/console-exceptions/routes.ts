import {
  acknowledgementInputSchema,
  exceptionDetailSchema,
  exceptionListQuerySchema,
  exceptionPageSchema,
} from '@gaugewalk/domain/console/exceptions';
import { idParamsSchema } from '@gaugewalk/domain/console/paging';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { runTransaction } from '../../database/database';
import { getSite } from '../sites/queries';
import { acknowledgeExceptions } from './acknowledge';
import { getExceptionDetail, listExceptions } from './queries';

export const consoleExceptionRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database, clock } = server;

  server.get(
    '/exceptions',
    { schema: { querystring: exceptionListQuerySchema, response: { 200: exceptionPageSchema } } },
    async ({ supervisor, query }) =>
      listExceptions(database, await getSite(database, supervisor.site_id), query),
  );

  server.get(
    '/exceptions/:id',
    { schema: { params: idParamsSchema, response: { 200: exceptionDetailSchema } } },
    ({ supervisor, params }) => getExceptionDetail(database, supervisor.site_id, params.id),
  );

  server.post(
    '/acknowledgements',
    { schema: { body: acknowledgementInputSchema } },
    async ({ supervisor, body }, reply) => {
      await runTransaction(database, (transaction) =>
        acknowledgeExceptions(transaction, supervisor, body, clock.now()),
      );
      return reply.status(204).send();
    },
  );
};
