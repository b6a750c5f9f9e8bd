import { MAX_PHOTOS_PER_PARENT } from '@gaugewalk/domain';
import { Banner, Button, cn, LoadingState, Screen, Spinner, StackHeader } from '@gaugewalk/ui';
import { type ReactNode, type RefObject, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { PhotoViewfinderHandle } from '../../../device/camera';
import { useServices } from '../../../shell';
import { CameraPermissionGate } from '../../scan/components/camera-permission-gate';
import { TorchButton } from '../../scan/components/torch-button';
import { useCameraAccess } from '../../scan/use-camera-access';
import type { PhotoCapture } from '../use-photo-capture';
import { PhotoThumbnail } from './photo-thumbnail';

interface CaptureViewProps {
  capture: PhotoCapture;
  viewfinderRef: RefObject<PhotoViewfinderHandle | null>;
  photoIds: readonly string[];
  isTorchOn: boolean;
  onToggleTorch(): void;
  onReview(): void;
  onClose(): void;
}

export function CaptureView({
  capture: { isCapturing, error, capturePhoto },
  viewfinderRef,
  photoIds,
  isTorchOn,
  onToggleTorch,
  onReview,
  onClose,
}: CaptureViewProps): ReactNode {
  const { PhotoViewfinder } = useServices().camera;
  const access = useCameraAccess();
  const [isReady, setIsReady] = useState(false);

  function handleCameraError(): void {
    setIsReady(false);
    access.reportFailure();
  }

  const hasCamera = access.status === 'granted';
  const isFull = photoIds.length >= MAX_PHOTOS_PER_PARENT;
  const lastPhotoId = photoIds.at(-1);
  const torchButton = <TorchButton isOn={isTorchOn} onToggle={onToggleTorch} />;
  const controls = (
    <View className="flex-row items-center py-1">
      <View className="flex-1 items-start">
        {lastPhotoId !== undefined && (
          <PhotoThumbnail
            isSmall
            photoId={lastPhotoId}
            className="h-14 w-14 border-2 border-foreground"
            action={{ label: 'Review photos', onPress: onReview }}
          />
        )}
      </View>
      <ShutterButton isBusy={isCapturing} isDisabled={!isReady || isFull} onPress={capturePhoto} />
      <View className="flex-1 items-end">
        <Button
          label="Done"
          variant={lastPhotoId === undefined ? 'muted' : 'primary'}
          disabled={isCapturing}
          onPress={onClose}
        />
      </View>
    </View>
  );

  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title="Camera"
          subtitle={`${photoIds.length} of ${MAX_PHOTOS_PER_PARENT} photos`}
          onClose={onClose}
          action={hasCamera && torchButton}
        />
      }
      footer={hasCamera && controls}
    >
      <View className={cn('flex-1 overflow-hidden', hasCamera && 'mx-2 rounded-3xl bg-card')}>
        <CameraPermissionGate access={access} purpose="photo">
          <PhotoViewfinder
            ref={viewfinderRef}
            isTorchOn={isTorchOn}
            onReady={() => setIsReady(true)}
            onError={handleCameraError}
          />
          {!isReady && (
            <LoadingState label="Starting the camera…" className="absolute inset-0 bg-card" />
          )}
        </CameraPermissionGate>
        <View className="pointer-events-none absolute inset-x-3 bottom-3 gap-2">
          {error && <Banner tone="danger" title={error.message} />}
          {isFull && (
            <Banner
              title={`That’s all ${MAX_PHOTOS_PER_PARENT} photos`}
              message="Tap the small photo to retake one."
            />
          )}
        </View>
      </View>
    </Screen>
  );
}

interface ShutterButtonProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress(): void;
}

function ShutterButton({ isBusy, isDisabled, onPress }: ShutterButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label="Shutter"
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={cn(
        'h-20 w-20 rounded-full border-4 border-foreground p-1 active:opacity-70',
        isDisabled && 'opacity-40',
      )}
    >
      <View className="flex-1 items-center justify-center rounded-full bg-foreground">
        {isBusy && <Spinner color="background" />}
      </View>
    </Pressable>
  );
}
