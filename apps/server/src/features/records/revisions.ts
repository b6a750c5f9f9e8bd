import { isDeepStrictEqual } from 'node:util';

import type { Acknowledgement } from '@gaugewalk/domain';

import { createApiError } from '../../errors';
import type { Author } from './upload-context';

interface OwnedRecord {
  id: string;
  site_id: string;
  user_id: string;
}

export function assertAuthorship(stored: OwnedRecord, author: Author): void {
  if (stored.site_id !== author.site_id) {
    throw createApiError('not_found', `No record with id ${stored.id}`);
  }
  if (stored.user_id !== author.id) {
    throw createApiError('not_author', `Record ${stored.id} belongs to another user`);
  }
}

/**
 * Whether `upload` replaces `stored`. Throws if the record is another user's, or if the same
 * revision has other content.
 */
export function isNewerRevision(
  upload: Acknowledgement,
  stored: OwnedRecord & Acknowledgement,
  author: Author,
): boolean {
  assertAuthorship(stored, author);
  if (upload.revision !== stored.revision) return upload.revision > stored.revision;

  const changedFields = Object.entries(upload)
    .filter(([field, value]) => !isDeepStrictEqual(value, Reflect.get(stored, field)))
    .map(([field]) => field);
  if (changedFields.length > 0) {
    throw createApiError(
      'revision_conflict',
      `revision ${upload.revision} is stored with a different ${changedFields.join(', ')}`,
    );
  }
  return false;
}
