import { Banner, Button } from '@gaugewalk/ui';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import type { PhotoViewfinderHandle } from '../../../device/camera';
import { useAppDispatch, useCommand } from '../../../shell';
import { removeDraftPhoto } from '../../../state';
import { usePhotoCapture } from '../use-photo-capture';
import { CaptureView } from './capture-view';
import { PhotoGallery } from './photo-gallery';
import { PhotoModal } from './photo-modal';

interface PhotoCameraProps {
  draftId: string;
  photoIds: readonly string[];
  onClose(): void;
}

export function PhotoCamera({ draftId, photoIds, onClose }: PhotoCameraProps): ReactNode {
  const dispatch = useAppDispatch();
  const removal = useCommand();
  const viewfinderRef = useRef<PhotoViewfinderHandle>(null);
  const capture = usePhotoCapture(draftId, viewfinderRef);
  const [isReviewing, setIsReviewing] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  function closeCamera(): void {
    // The editor could otherwise save its draft before the photo has been added to it.
    if (!capture.isCapturing) onClose();
  }

  function startReview(): void {
    // The review unmounts the viewfinder, which would abort the capture.
    if (!capture.isCapturing) setIsReviewing(true);
  }

  function endReview(): void {
    setIsReviewing(false);
  }

  function retakePhoto(photoId: string): void {
    void removal.run(() => dispatch(removeDraftPhoto(draftId, photoId)), endReview);
  }

  return (
    <PhotoModal label="Camera" onClose={isReviewing ? endReview : closeCamera}>
      {isReviewing ? (
        <PhotoGallery
          photoIds={photoIds}
          initialIndex={photoIds.length - 1}
          onClose={endReview}
          renderActions={(photoId) => (
            <>
              {removal.error && <Banner tone="danger" title={removal.error.message} />}
              <View className="flex-row gap-3">
                <Button
                  variant="muted"
                  icon="camera-retake-outline"
                  label="Retake"
                  className="flex-1"
                  onPress={() => retakePhoto(photoId)}
                />
                <Button icon="check" label="Keep" className="flex-1" onPress={endReview} />
              </View>
            </>
          )}
        />
      ) : (
        <CaptureView
          capture={capture}
          viewfinderRef={viewfinderRef}
          photoIds={photoIds}
          isTorchOn={isTorchOn}
          onToggleTorch={() => setIsTorchOn(!isTorchOn)}
          onReview={startReview}
          onClose={closeCamera}
        />
      )}
    </PhotoModal>
  );
}
