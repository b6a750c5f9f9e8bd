import { MAX_PHOTOS_PER_PARENT, type PhotoUpload } from '@gaugewalk/domain';
import { and, eq } from 'drizzle-orm';

import type { Queryable } from '../../database/database';
import { photos } from '../../database/schema';
import { createApiError } from '../../errors';
import { markParentChanged } from '../records/parents';
import { assertAuthorship } from '../records/revisions';
import { isDeleted } from '../records/tombstones';
import type { UploadContext } from '../records/upload-context';
import type { ProcessedJpeg } from './jpeg';

type Photo = PhotoUpload & ProcessedJpeg & { id: string };

/** The caller holds the author's exclusive lock, which keeps the count per parent exact. */
export async function storePhoto(
  transaction: Queryable,
  { author, receivedAt }: UploadContext,
  photo: Photo,
): Promise<void> {
  const [stored] = await transaction.select().from(photos).where(eq(photos.id, photo.id));
  if (stored !== undefined) {
    assertAuthorship(stored, author);
    if (isSamePhoto(stored, photo)) return;
    throw createApiError(
      'revision_conflict',
      `Photo ${photo.id} is stored with another parent or file`,
    );
  }

  if (await isDeleted(transaction, author, 'photo', photo.id)) return;
  if (await isDeleted(transaction, author, photo.parent_type, photo.parent_id)) return;

  // A replacement that arrives before the old photo's deletion is refused here. The refusal writes
  // nothing, so the phone's next attempt succeeds once the deletion has arrived.
  const siblingCount = await transaction.$count(
    photos,
    and(
      eq(photos.parent_id, photo.parent_id),
      eq(photos.parent_type, photo.parent_type),
      eq(photos.user_id, author.id),
    ),
  );
  if (siblingCount >= MAX_PHOTOS_PER_PARENT) {
    throw createApiError(
      'too_many_photos',
      `parent_id ${photo.parent_id} already has ${siblingCount} photos`,
    );
  }

  const { rowCount } = await transaction
    .insert(photos)
    .values({
      ...photo,
      site_id: author.site_id,
      user_id: author.id,
      received_at: receivedAt.toISOString(),
    })
    .onConflictDoNothing();
  if (rowCount === 0) {
    throw createApiError('not_author', `Another user stored id ${photo.id} first`);
  }
  await markParentChanged(transaction, author, photo);
}

function isSamePhoto(first: Photo, second: Photo): boolean {
  return (
    first.parent_type === second.parent_type &&
    first.parent_id === second.parent_id &&
    first.content.equals(second.content)
  );
}

export async function findPhotoContent(
  database: Queryable,
  siteId: string,
  id: string,
  size?: 'thumbnail',
): Promise<Buffer | undefined> {
  const [photo] = await database
    .select({ content: size === 'thumbnail' ? photos.thumbnail : photos.content })
    .from(photos)
    .where(and(eq(photos.id, id), eq(photos.site_id, siteId)));
  return photo?.content;
}
