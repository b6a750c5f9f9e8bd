import {
  OPEN_REVIEW_STATUSES,
  remoteWorkOrderSchema,
  workOrderAcknowledgementSchema,
  workOrderUploadSchema,
} from '@gaugewalk/domain';
import { subDays } from 'date-fns';
import { gte, inArray, or } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { workOrders } from '../../database/schema';
import { getChangesPage } from '../downloads/changes';
import { addDownloadRoute } from '../downloads/download-route';
import { addUploadRoute } from '../records/upload-route';
import { getRemoteWorkOrders, storeWorkOrder } from './queries';

const FIRST_DOWNLOAD_DAYS = 30;

export async function workOrderRoutes(server: FastifyInstance): Promise<void> {
  addUploadRoute(server, {
    path: '/work-orders/:id',
    summary: 'Upload a work order request',
    bodySchema: workOrderUploadSchema,
    responseSchema: workOrderAcknowledgementSchema,
    store: storeWorkOrder,
  });

  addDownloadRoute(server, {
    path: '/work-orders',
    summary: 'Download work order requests with their review status',
    itemSchema: remoteWorkOrderSchema,
    getPage: (request) =>
      getChangesPage(request, {
        table: workOrders,
        tombstoneType: 'work_order',
        firstDownloadFilter: or(
          inArray(workOrders.review_status, OPEN_REVIEW_STATUSES),
          gte(workOrders.created_at, subDays(request.now, FIRST_DOWNLOAD_DAYS).toISOString()),
        ),
        loadItems: getRemoteWorkOrders,
      }),
  });
}
