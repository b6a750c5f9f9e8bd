import { cn, Icon, Text } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { usePhotoSource } from '../use-photo-source';
import { PhotoImage } from './photo-image';

const PLACEHOLDERS = {
  loading: { icon: 'image-outline', text: null },
  ready: { icon: 'image-outline', text: null },
  offline: { icon: 'cloud-off-outline', text: 'Needs a connection' },
  failed: { icon: 'image-off-outline', text: 'Not available' },
} as const;

interface PhotoThumbnailProps {
  photoId: string;
  /** Sets the size. */
  className: string;
  /** Makes the thumbnail a button. Without it, the thumbnail is decorative. */
  action?: { label: string; onPress(): void };
  /** Leaves out the text of the placeholder, which needs 80 points. */
  isSmall?: boolean;
}

export function PhotoThumbnail(props: PhotoThumbnailProps): ReactNode {
  return <KeyedThumbnail key={props.photoId} {...props} />;
}

function KeyedThumbnail({ photoId, className, action, isSmall }: PhotoThumbnailProps): ReactNode {
  const { status, source, reportFailure } = usePhotoSource(photoId, 'thumbnail');
  const { icon, text } = PLACEHOLDERS[status];
  const classes = cn('items-center justify-center overflow-hidden rounded-xl bg-muted', className);
  const content = (
    <>
      <Icon name={icon} size={22} />
      {text !== null && !isSmall && (
        <Text variant="caption" maxFontSizeMultiplier={1} className="px-1 text-center leading-4">
          {text}
        </Text>
      )}
      {source && <PhotoImage source={source} contentFit="cover" onError={reportFailure} />}
    </>
  );

  if (!action) return <View className={classes}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={text === null ? action.label : `${action.label}. ${text}`}
      onPress={() => action.onPress()}
      className={cn(classes, 'active:opacity-70')}
    >
      {content}
    </Pressable>
  );
}
