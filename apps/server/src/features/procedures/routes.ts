import { procedureSchema } from '@gaugewalk/domain';
import type { FastifyInstance } from 'fastify';

import { procedures } from '../../database/schema';
import { getChangesPage } from '../downloads/changes';
import { addDownloadRoute } from '../downloads/download-route';
import { getLatestProcedures } from './queries';

const PAGE_SIZE = 50;

export async function procedureRoutes(server: FastifyInstance): Promise<void> {
  addDownloadRoute(server, {
    path: '/procedures',
    summary: 'Download the latest version of each procedure',
    itemSchema: procedureSchema,
    getPage: (request) =>
      getChangesPage(request, {
        table: procedures,
        pageSize: PAGE_SIZE,
        loadItems: getLatestProcedures,
      }),
  });
}
