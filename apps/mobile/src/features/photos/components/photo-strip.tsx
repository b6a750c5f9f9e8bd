import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PhotoThumbnail } from './photo-thumbnail';
import { PhotoViewer } from './photo-viewer';

/** Read-only thumbnails, local or remote, that open the viewer. Renders nothing without photos. */
export function PhotoStrip({ photoIds }: { photoIds: readonly string[] }): ReactNode {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  if (photoIds.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {photoIds.map((photoId, index) => (
        <PhotoThumbnail
          key={photoId}
          photoId={photoId}
          className="h-20 w-20"
          action={{ label: `View photo ${index + 1}`, onPress: () => setViewedIndex(index) }}
        />
      ))}
      {viewedIndex !== null && (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}
