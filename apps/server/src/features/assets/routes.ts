import { assetSchema } from '@gaugewalk/domain';
import type { FastifyInstance } from 'fastify';

import { assets } from '../../database/schema';
import { getChangesPage } from '../downloads/changes';
import { addDownloadRoute } from '../downloads/download-route';
import { getAssets } from './queries';

export async function assetRoutes(server: FastifyInstance): Promise<void> {
  addDownloadRoute(server, {
    path: '/assets',
    summary: 'Download assets',
    itemSchema: assetSchema,
    getPage: (request) => getChangesPage(request, { table: assets, loadItems: getAssets }),
  });
}
