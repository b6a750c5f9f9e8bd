import { acknowledgementSchema, logUploadSchema, remoteLogSchema } from '@gaugewalk/domain';
import { subDays } from 'date-fns';
import { gte } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { logs } from '../../database/schema';
import { getChangesPage } from '../downloads/changes';
import { addDownloadRoute } from '../downloads/download-route';
import { addUploadRoute } from '../records/upload-route';
import { getRemoteLogs, storeLog } from './queries';

const FIRST_DOWNLOAD_DAYS = 30;

export async function logRoutes(server: FastifyInstance): Promise<void> {
  addUploadRoute(server, {
    path: '/logs/:id',
    summary: 'Upload a log entry',
    bodySchema: logUploadSchema,
    responseSchema: acknowledgementSchema,
    store: storeLog,
  });

  addDownloadRoute(server, {
    path: '/logs',
    summary: 'Download log entries',
    itemSchema: remoteLogSchema,
    getPage: (request) =>
      getChangesPage(request, {
        table: logs,
        tombstoneType: 'log',
        firstDownloadFilter: gte(
          logs.created_at,
          subDays(request.now, FIRST_DOWNLOAD_DAYS).toISOString(),
        ),
        loadItems: getRemoteLogs,
      }),
  });
}
