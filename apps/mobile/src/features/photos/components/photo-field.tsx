import { MAX_PHOTOS_PER_PARENT } from '@gaugewalk/domain';
import { Button, DarkTheme, Icon, MAX_CONTROL_FONT_SCALE, Text } from '@gaugewalk/ui';
import { type ReactNode, useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { type Draft, removeDraftPhoto } from '../../../state';
import { RemovalDialog } from '../../drafts/removal-dialog';
import { PhotoCamera } from './photo-camera';
import { PhotoThumbnail } from './photo-thumbnail';
import { PhotoViewer } from './photo-viewer';

type PhotoOverlay =
  { type: 'camera' } | { type: 'viewer'; index: number } | { type: 'removal'; photoId: string };

/** Takes, shows and removes the photos of a note, log or request draft. */
export function PhotoField({ draft }: { draft: Pick<Draft, 'id' | 'photos'> }): ReactNode {
  const [overlay, setOverlay] = useState<PhotoOverlay | null>(null);
  const photoIds = draft.photos.map((photo) => photo.id);

  function openOverlay(nextOverlay: PhotoOverlay): void {
    Keyboard.dismiss();
    setOverlay(nextOverlay);
  }

  function closeOverlay(): void {
    setOverlay(null);
  }

  return (
    <View className="gap-1.5">
      <View accessible className="flex-row justify-between">
        <Text variant="label">Photos</Text>
        <Text variant="secondary">{`${photoIds.length} of ${MAX_PHOTOS_PER_PARENT}`}</Text>
      </View>
      <View className="-m-1 flex-row flex-wrap">
        {photoIds.map((photoId, index) => (
          <View key={photoId} className="w-[33.3%] p-1">
            <PhotoThumbnail
              photoId={photoId}
              className="h-26"
              action={{
                label: `View photo ${index + 1}`,
                onPress: () => openOverlay({ type: 'viewer', index }),
              }}
            />
            <RemoveButton
              label={`Remove photo ${index + 1}`}
              onPress={() => openOverlay({ type: 'removal', photoId })}
            />
          </View>
        ))}
        {photoIds.length < MAX_PHOTOS_PER_PARENT && (
          <View className="w-[33.3%] p-1">
            <Pressable
              role="button"
              aria-label="Take photo"
              onPress={() => openOverlay({ type: 'camera' })}
              className="min-h-26 items-center justify-center gap-1 rounded-xl bg-primary-soft p-1 active:opacity-70"
            >
              <Icon name="camera-plus-outline" size={28} color="primary" />
              <Text
                variant="label"
                color="primary"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                className="text-center"
              >
                Take photo
              </Text>
            </Pressable>
          </View>
        )}
      </View>
      {overlay?.type === 'camera' && (
        <PhotoCamera draftId={draft.id} photoIds={photoIds} onClose={closeOverlay} />
      )}
      {overlay?.type === 'viewer' && (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={overlay.index}
          onClose={closeOverlay}
          renderActions={(photoId) => (
            <Button
              variant="muted"
              icon="trash-can-outline"
              label="Remove this photo"
              onPress={() => setOverlay({ type: 'removal', photoId })}
            />
          )}
        />
      )}
      {overlay?.type === 'removal' && (
        <RemovalDialog
          title="Remove this photo?"
          message="It will be deleted from this phone."
          confirmLabel="Remove photo"
          command={removeDraftPhoto(draft.id, overlay.photoId)}
          onRemoved={closeOverlay}
          onCancel={closeOverlay}
        />
      )}
    </View>
  );
}

function RemoveButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return (
    <DarkTheme>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        className="absolute top-0 right-0 h-12 w-12 items-center justify-center active:opacity-70"
      >
        <View className="h-7 w-7 items-center justify-center rounded-full bg-background">
          <Icon name="close" size={18} color="foreground" />
        </View>
      </Pressable>
    </DarkTheme>
  );
}
