import {
  logUploadSchema,
  noteUploadSchema,
  photoUploadSchema,
  resultBatchItemSchema,
  resultUploadSchema,
  runUploadSchema,
  workOrderUploadSchema,
  type ResultBatchItem,
} from '@gaugewalk/domain';
import type { z } from 'zod';

import { SyncApiError, type RecordType } from '../api/sync-api';
import { getPhotoFileName } from '../state/records';
import type { LocalRecord } from '../state/tables';
import type { PassContext } from './pass-context';
import type { ServerFields } from './upload-outcomes';

/** Picks the fields of `schema` without validating them: that is for the server to answer. */
function pickFields<Schema extends z.ZodObject>(schema: Schema, record: object): z.infer<Schema> {
  const fields: Record<string, unknown> = {};
  for (const name in schema.shape) fields[name] = (record as Record<string, unknown>)[name];
  return fields as z.infer<Schema>;
}

export function toBatchItem(result: LocalRecord): ResultBatchItem {
  return pickFields(resultBatchItemSchema, result);
}

/** Resolves to the fields that the server assigned, or to `missing_file` for a lost photo. */
export async function sendRecord(
  { api, photoDirectory }: PassContext,
  type: RecordType,
  record: LocalRecord,
): Promise<ServerFields | 'missing_file'> {
  const { id } = record;
  switch (type) {
    case 'photo': {
      const file = await photoDirectory.getUploadFile(getPhotoFileName(id)).catch(() => {
        throw new SyncApiError('rejected', {
          message: 'This photo could not be read from the phone.',
        });
      });
      if (file === null) return 'missing_file';
      const { remote_key } = await api.putPhoto(id, pickFields(photoUploadSchema, record), file);
      return { remote_key };
    }
    case 'note':
      await api.putNote(id, pickFields(noteUploadSchema, record));
      return {};
    case 'result':
      await api.putResult(id, pickFields(resultUploadSchema, record));
      return {};
    case 'log':
      await api.putLog(id, pickFields(logUploadSchema, record));
      return {};
    case 'work_order': {
      const workOrder = pickFields(workOrderUploadSchema, record);
      const { work_order_number } = await api.putWorkOrder(id, workOrder);
      return { work_order_number };
    }
    case 'run':
      await api.putRun(id, pickFields(runUploadSchema, record));
      return {};
  }
}
