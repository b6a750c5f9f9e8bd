import type { PhotoSet } from '@gaugewalk/domain/console/review';

export function countAwaitedPhotos({ photo_count, photo_ids }: PhotoSet): number {
  return Math.max(0, photo_count - photo_ids.length);
}
