import { idParamsSchema } from '@gaugewalk/domain/console/paging';
import {
  reviewInputSchema,
  workOrderDetailSchema,
  workOrderListQuerySchema,
  workOrderPageSchema,
} from '@gaugewalk/domain/console/work-orders';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { runTransaction } from '../../database/database';
import { getSite } from '../sites/queries';
import { getWorkOrderDetail, listWorkOrders } from './queries';
import { reviewWorkOrder } from './review';

export const consoleWorkOrderRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database, clock } = server;

  server.get(
    '/work-orders',
    { schema: { querystring: workOrderListQuerySchema, response: { 200: workOrderPageSchema } } },
    async ({ supervisor, query }) =>
      listWorkOrders(database, await getSite(database, supervisor.site_id), query),
  );

  server.get(
    '/work-orders/:id',
    { schema: { params: idParamsSchema, response: { 200: workOrderDetailSchema } } },
    ({ supervisor, params }) => getWorkOrderDetail(database, supervisor.site_id, params.id),
  );

  server.put(
    '/work-orders/:id/review',
    { schema: { params: idParamsSchema, body: reviewInputSchema } },
    async ({ supervisor, params, body }, reply) => {
      await runTransaction(database, (transaction) =>
        reviewWorkOrder(transaction, supervisor, { ...body, id: params.id }, clock.now()),
      );
      return reply.status(204).send();
    },
  );
};
