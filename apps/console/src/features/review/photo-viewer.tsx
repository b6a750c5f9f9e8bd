import { mdiChevronLeft, mdiChevronRight, mdiImageBrokenVariant, mdiTrayArrowDown } from '@mdi/js';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { buildApiUrl } from '../../api/client';
import { Button, DownloadLink } from '../../components/button';
import { Dialog } from '../../components/dialog';
import { EmptyState } from '../../components/states';

const INDEX_OFFSETS_BY_KEY: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

interface PhotoViewerProps {
  photoIds: readonly string[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ photoIds, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const [index, setIndex] = useState(initialIndex);
  const [failedUrl, setFailedUrl] = useState<string>();
  const url = buildApiUrl(`/photos/${photoIds[index]}`);
  const title = `Photo ${index + 1} of ${photoIds.length}`;
  const advanceIndex = (offset: number): void =>
    setIndex((current) => (current + offset + photoIds.length) % photoIds.length);

  const handleKeyDown = useEffectEvent(({ key }: KeyboardEvent) =>
    advanceIndex(INDEX_OFFSETS_BY_KEY[key] ?? 0),
  );
  useEffect(() => {
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, []);

  return (
    <Dialog
      title={title}
      size="large"
      onClose={onClose}
      footer={
        <>
          <DownloadLink href={url} variant="ghost" icon={mdiTrayArrowDown} className="mr-auto">
            Download
          </DownloadLink>
          {photoIds.length > 1 && (
            <>
              <Button icon={mdiChevronLeft} onClick={() => advanceIndex(-1)}>
                Previous
              </Button>
              <Button icon={mdiChevronRight} onClick={() => advanceIndex(1)}>
                Next
              </Button>
            </>
          )}
        </>
      }
    >
      {failedUrl === url ? (
        <EmptyState
          icon={mdiImageBrokenVariant}
          title="This photo could not be loaded"
          action={<Button onClick={() => setFailedUrl(undefined)}>Try again</Button>}
        />
      ) : (
        <img
          key={url}
          src={url}
          alt={title}
          onError={() => setFailedUrl(url)}
          className="h-[min(40rem,100dvh-15rem)] self-center rounded-xl object-contain"
        />
      )}
    </Dialog>
  );
}
