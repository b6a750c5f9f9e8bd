import {
  acknowledgementSchema,
  MAX_NODES_PER_PROCEDURE,
  remoteRunSchema,
  runUploadSchema,
} from '@gaugewalk/domain';
import { subDays } from 'date-fns';
import type { FastifyInstance } from 'fastify';

import { runs } from '../../database/schema';
import { limitArrayLength } from '../../http/array-limit';
import { getChangesPage } from '../downloads/changes';
import { addDownloadRoute } from '../downloads/download-route';
import { addUploadRoute } from '../records/upload-route';
import { getRemoteRuns, matchRecentRuns, storeRun } from './queries';

const FIRST_DOWNLOAD_DAYS = 7;

export async function runRoutes(server: FastifyInstance): Promise<void> {
  server.addHook('preValidation', limitArrayLength('node_unlocks', MAX_NODES_PER_PROCEDURE));

  addUploadRoute(server, {
    path: '/runs/:id',
    summary: 'Upload a run',
    bodySchema: runUploadSchema,
    responseSchema: acknowledgementSchema,
    store: storeRun,
  });

  addDownloadRoute(server, {
    path: '/runs',
    summary: 'Download runs',
    itemSchema: remoteRunSchema,
    getPage: (request) =>
      getChangesPage(request, {
        table: runs,
        tombstoneType: 'run',
        firstDownloadFilter: matchRecentRuns(
          request.siteId,
          subDays(request.now, FIRST_DOWNLOAD_DAYS).toISOString(),
        ),
        loadItems: getRemoteRuns,
      }),
  });
}
