import { historyItemSchema } from '@gaugewalk/domain';
import type { FastifyInstance } from 'fastify';

import { results } from '../../database/schema';
import { getChangesPage } from '../downloads/changes';
import { addDownloadRoute } from '../downloads/download-route';
import { getHistoryItems, getLatestHistoryPage } from './queries';

export async function historyRoutes(server: FastifyInstance): Promise<void> {
  addDownloadRoute(server, {
    path: '/history',
    summary: 'Download results with their notes',
    itemSchema: historyItemSchema,
    getPage: (request) =>
      request.since === undefined
        ? getLatestHistoryPage(request)
        : getChangesPage(request, {
            table: results,
            tombstoneType: 'task_result',
            loadItems: getHistoryItems,
          }),
  });
}
