import { cn, EmptyState, IconButton, LoadingState, Screen, StackHeader } from '@gaugewalk/ui';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { usePhotoSource } from '../use-photo-source';
import { PhotoImage } from './photo-image';
import { ZoomableView } from './zoomable-view';

export interface PhotoGalleryProps {
  photoIds: readonly string[];
  initialIndex: number;
  onClose(): void;
  /** Renders the controls for the photo in view. */
  renderActions?(photoId: string): ReactNode;
}

export function PhotoGallery({
  photoIds,
  initialIndex,
  onClose,
  renderActions,
}: PhotoGalleryProps): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const lastIndex = photoIds.length - 1;
  const index = Math.min(selectedIndex, lastIndex);
  const photoId = photoIds[index];
  const title = photoIds.length > 1 ? `Photo ${index + 1} of ${photoIds.length}` : 'Photo';

  function moveIndex(step: number): void {
    setSelectedIndex(Math.min(Math.max(index + step, 0), lastIndex));
  }

  return (
    <Screen
      scroll={false}
      header={<StackHeader title={title} onClose={onClose} />}
      footer={
        <>
          {photoIds.length > 1 && (
            <View className="flex-row items-center justify-between">
              <IconButton
                variant="soft"
                icon="chevron-left"
                label="Previous photo"
                disabled={index === 0}
                onPress={() => moveIndex(-1)}
              />
              <PageDots count={photoIds.length} index={index} />
              <IconButton
                variant="soft"
                icon="chevron-right"
                label="Next photo"
                disabled={index === lastIndex}
                onPress={() => moveIndex(1)}
              />
            </View>
          )}
          {photoId ? renderActions?.(photoId) : null}
        </>
      }
    >
      {photoId ? <FullPhoto key={photoId} photoId={photoId} onSwipe={moveIndex} /> : null}
    </Screen>
  );
}

function PageDots({ count, index }: { count: number; index: number }): ReactNode {
  return (
    <View className="flex-row gap-2">
      {Array.from({ length: count }, (_, dotIndex) => (
        <View
          key={dotIndex}
          className={cn(
            'h-2 rounded-full',
            dotIndex === index ? 'w-5 bg-primary' : 'w-2 bg-border',
          )}
        />
      ))}
    </View>
  );
}

function FullPhoto({
  photoId,
  onSwipe,
}: {
  photoId: string;
  onSwipe(step: number): void;
}): ReactNode {
  const { status, source, reportFailure, retry } = usePhotoSource(photoId, 'full');
  const [isLoaded, setIsLoaded] = useState(false);
  const isLoading = status === 'loading' || (status === 'ready' && !isLoaded);

  return (
    <ZoomableView onSwipe={onSwipe} hasZoomButton={status === 'ready' && isLoaded}>
      {status === 'offline' && (
        <EmptyState
          icon="cloud-off-outline"
          tone="neutral"
          title="This photo needs a connection"
          message="It is on the server, not on this phone. It appears when you reconnect."
        />
      )}
      {status === 'failed' && (
        <EmptyState
          icon="image-off-outline"
          tone="neutral"
          title="This photo didn’t load"
          message="Check your connection, and that you are still signed in."
          action={{ label: 'Try again', variant: 'soft', onPress: retry }}
        />
      )}
      {isLoading && <LoadingState label="Loading the photo…" />}
      {source && (
        <PhotoImage
          source={source}
          contentFit="contain"
          onLoad={() => setIsLoaded(true)}
          onError={reportFailure}
        />
      )}
    </ZoomableView>
  );
}
