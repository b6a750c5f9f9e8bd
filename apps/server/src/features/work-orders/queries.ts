import type { RemoteWorkOrder, WorkOrderAcknowledgement, WorkOrderUpload } from '@gaugewalk/domain';
import { eq, getTableColumns, sql } from 'drizzle-orm';

import { matchAnyId } from '../../database/conditions';
import { getOnlyRow, type Queryable } from '../../database/database';
import { sites, users, workOrders } from '../../database/schema';
import { assertSiteAsset } from '../assets/queries';
import { assertSiteTask } from '../procedures/queries';
import { selectNotes, selectPhotoIds } from '../records/attachments';
import { storeRecord } from '../records/store-record';
import type { UploadContext } from '../records/upload-context';

const CLEARED_REVIEW = {
  review_status: 'new',
  review_comment: null,
  reviewed_at: null,
  reviewed_by: null,
} as const;

export async function storeWorkOrder(
  transaction: Queryable,
  context: UploadContext,
  upload: WorkOrderUpload & { id: string },
): Promise<WorkOrderAcknowledgement> {
  const siteId = context.author.site_id;
  await assertSiteAsset(transaction, siteId, upload.asset_id);
  if (upload.task_id !== null) await assertSiteTask(transaction, siteId, upload.task_id);

  const { acknowledgement, row } = await storeRecord(transaction, context, {
    type: 'work_order',
    upload,
    deviceTime: upload.created_at,
    prepareWrite: async (stored) =>
      stored === undefined
        ? { work_order_number: await allocateWorkOrderNumber(transaction, siteId) }
        : CLEARED_REVIEW,
  });
  return { ...acknowledgement, work_order_number: row?.work_order_number ?? null };
}

/** Unlike a sequence, the counter rolls back with the transaction, so numbers have no gaps. */
async function allocateWorkOrderNumber(transaction: Queryable, siteId: string): Promise<number> {
  const rows = await transaction
    .update(sites)
    .set({ last_work_order_number: sql`${sites.last_work_order_number} + 1` })
    .where(eq(sites.id, siteId))
    .returning();
  return getOnlyRow(rows).last_work_order_number;
}

export function getRemoteWorkOrders(
  database: Queryable,
  ids: string[],
): Promise<RemoteWorkOrder[]> {
  return database
    .select({
      ...getTableColumns(workOrders),
      display_name: users.display_name,
      photo_ids: selectPhotoIds('work_order'),
      notes: selectNotes('work_order'),
    })
    .from(workOrders)
    .innerJoin(users, eq(users.id, workOrders.user_id))
    .where(matchAnyId(workOrders.id, ids));
}
