import type { PhotoDirectory } from '../device/photos';
import { getPhotoFileName } from './records';
import type { RowChange, Tables } from './tables';

function isPhotoReferenced(tables: Tables, photoId: string): boolean {
  return (
    photoId in tables.photos ||
    Object.values(tables.drafts).some((draft) => draft.photos.some(({ id }) => id === photoId))
  );
}

/** Returns the ids of the photos that the rows replaced by `changes` referred to. */
export function getReplacedPhotoIds(previous: Tables, changes: readonly RowChange[]): string[] {
  return changes.flatMap(({ table, key }) => {
    if (table === 'drafts') return previous.drafts[key]?.photos.map(({ id }) => id) ?? [];
    return table === 'photos' ? [key] : [];
  });
}

export async function deleteUnreferencedPhotoFiles(
  directory: PhotoDirectory,
  tables: Tables,
  photoIds: readonly string[],
): Promise<void> {
  const unreferencedIds = photoIds.filter((photoId) => !isPhotoReferenced(tables, photoId));
  // A file that cannot be deleted now is deleted as an orphan at the next launch.
  await Promise.allSettled(unreferencedIds.map((id) => directory.deleteFile(getPhotoFileName(id))));
}

/** Deletes files that a kill left without a record. Must not run while a photo is being added. */
export async function deleteOrphanPhotoFiles(
  directory: PhotoDirectory,
  tables: Tables,
): Promise<void> {
  const photoIds = (await directory.listFileNames()).map((name) => name.replace(/\.jpg$/, ''));
  await deleteUnreferencedPhotoFiles(directory, tables, photoIds);
}
