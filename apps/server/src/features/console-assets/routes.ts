import { assetSchema } from '@gaugewalk/domain';
import {
  assetDetailSchema,
  assetInputSchema,
  assetListQuerySchema,
  assetPageSchema,
  assetUpdateSchema,
} from '@gaugewalk/domain/console/assets';
import { idParamsSchema } from '@gaugewalk/domain/console/paging';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { runTransaction } from '../../database/database';
import { createAsset } from '../assets/queries';
import { setAssetRetired, updateAsset } from './edits';
import { getLinkedNodes } from './linked-nodes';
import { getAsset, listAssets } from './queries';

export const consoleAssetRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database, clock } = server;

  server.get(
    '/assets',
    { schema: { querystring: assetListQuerySchema, response: { 200: assetPageSchema } } },
    ({ supervisor, query }) => listAssets(database, supervisor.site_id, query),
  );

  server.post(
    '/assets',
    { schema: { body: assetInputSchema, response: { 200: assetSchema } } },
    ({ supervisor, body }) =>
      runTransaction(database, (transaction) => createAsset(transaction, supervisor, body)),
  );

  server.get(
    '/assets/:id',
    { schema: { params: idParamsSchema, response: { 200: assetDetailSchema } } },
    async ({ supervisor, params }) => ({
      ...(await getAsset(database, supervisor.site_id, params.id)),
      nodes: await getLinkedNodes(database, supervisor.site_id, params.id),
    }),
  );

  server.put(
    '/assets/:id',
    { schema: { params: idParamsSchema, body: assetUpdateSchema } },
    async ({ supervisor, params, body }, reply) => {
      await runTransaction(database, (transaction) =>
        updateAsset(transaction, supervisor, params.id, body, clock.now()),
      );
      return reply.status(204).send();
    },
  );

  for (const action of ['retire', 'restore']) {
    server.post(
      `/assets/:id/${action}`,
      { schema: { params: idParamsSchema } },
      async ({ supervisor, params }, reply) => {
        await runTransaction(database, (transaction) =>
          setAssetRetired(transaction, supervisor, params.id, action === 'retire'),
        );
        return reply.status(204).send();
      },
    );
  }
};
