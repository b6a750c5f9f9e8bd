import type { Acknowledgement, LogUpload, RemoteLog } from '@gaugewalk/domain';
import { eq, getTableColumns } from 'drizzle-orm';

import { matchAnyId } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import { logs, users } from '../../database/schema';
import { assertSiteAsset } from '../assets/queries';
import { selectPhotoIds } from '../records/attachments';
import { storeRecord } from '../records/store-record';
import type { UploadContext } from '../records/upload-context';

export async function storeLog(
  transaction: Queryable,
  context: UploadContext,
  upload: LogUpload & { id: string },
): Promise<Acknowledgement> {
  if (upload.asset_id !== null) {
    await assertSiteAsset(transaction, context.author.site_id, upload.asset_id);
  }
  const { acknowledgement } = await storeRecord(transaction, context, {
    type: 'log',
    upload,
    deviceTime: upload.created_at,
  });
  return acknowledgement;
}

export function getRemoteLogs(database: Queryable, ids: string[]): Promise<RemoteLog[]> {
  return database
    .select({
      ...getTableColumns(logs),
      display_name: users.display_name,
      photo_ids: selectPhotoIds('log'),
    })
    .from(logs)
    .innerJoin(users, eq(users.id, logs.user_id))
    .where(matchAnyId(logs.id, ids));
}
