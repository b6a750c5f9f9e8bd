import { formatCount } from '@gaugewalk/domain';
import type { PhotoSet } from '@gaugewalk/domain/console/review';
import { mdiCloudClockOutline } from '@mdi/js';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';

import { buildApiUrl } from '../../api/client';
import { Icon } from '../../components/icon';
import { countAwaitedPhotos } from './awaited-photos';
import { PhotoViewer } from './photo-viewer';

/** Thumbnails that open a viewer, and the number of photos that are still on the phone. */
export function PhotoStrip({
  photos,
  isCompact,
}: {
  photos: PhotoSet;
  isCompact?: boolean;
}): ReactNode {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const awaitedCount = countAwaitedPhotos(photos);
  const heightClass = isCompact ? 'h-16' : 'h-24';
  if (photos.photo_ids.length + awaitedCount === 0) return null;

  return (
    <div className="flex flex-wrap gap-2">
      {photos.photo_ids.map((photoId, index) => (
        <button
          key={photoId}
          type="button"
          onClick={() => setOpenIndex(index)}
          className={clsx(
            'bg-muted relative aspect-square overflow-clip rounded-xl transition hover:opacity-85 print:h-28',
            heightClass,
          )}
        >
          <img
            src={buildApiUrl(`/photos/${photoId}`, { size: 'thumbnail' })}
            alt={`Photo ${index + 1}`}
            className="absolute inset-0 size-full object-cover"
          />
        </button>
      ))}
      {awaitedCount > 0 && (
        <div
          className={clsx(
            'text-muted-foreground flex w-28 flex-col items-center justify-center rounded-xl border border-dashed px-2 text-center text-[0.8125rem]/4',
            heightClass,
          )}
        >
          <Icon path={mdiCloudClockOutline} />
          {formatCount(awaitedCount, 'photo')} still to arrive
        </div>
      )}
      {openIndex !== null && (
        <PhotoViewer
          photoIds={photos.photo_ids}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </div>
  );
}
