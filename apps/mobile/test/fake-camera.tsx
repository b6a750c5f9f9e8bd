import { type ReactNode, useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type {
  Camera,
  CameraPermission,
  PhotoViewfinderProps,
  ScanViewfinderProps,
} from '../src/device/camera';
import type { ImageSize } from '../src/device/photos';

export interface FakeCamera extends Camera {
  permission: CameraPermission;
  /** What the user answers when the app requests permission. */
  promptAnswer: CameraPermission;
  fault: 'none' | 'start' | 'slow_start' | 'capture' | 'timeout';
  /** The size of the photos that it takes. */
  photoSize: ImageSize;
  openedSettingsCount: number;
}

/** The viewfinders have the test ids `scan-viewfinder` and `photo-viewfinder`, and their props. */
export function createFakeCamera(createTemporaryImage: (size: ImageSize) => string): FakeCamera {
  function ScanViewfinder(props: ScanViewfinderProps): ReactNode {
    const { onError } = props;
    useEffect(() => {
      if (camera.fault === 'start') onError();
    }, [onError]);
    return <View testID="scan-viewfinder" {...props} />;
  }

  function PhotoViewfinder({ ref, ...props }: PhotoViewfinderProps): ReactNode {
    const { onError, onReady } = props;
    useEffect(() => {
      if (camera.fault === 'start') onError();
      else if (camera.fault !== 'slow_start') onReady();
    }, [onError, onReady]);
    useImperativeHandle(ref, () => ({
      async takePhoto() {
        if (camera.fault === 'capture') throw new Error('FakeCamera.fault is "capture".');
        if (camera.fault === 'timeout') await new Promise(() => undefined);
        return createTemporaryImage(camera.photoSize);
      },
    }));
    return <View testID="photo-viewfinder" {...props} />;
  }

  const camera: FakeCamera = {
    permission: 'granted',
    promptAnswer: 'granted',
    fault: 'none',
    photoSize: { width: 4032, height: 3024 },
    openedSettingsCount: 0,
    ScanViewfinder,
    PhotoViewfinder,
    getPermission: async () => camera.permission,
    async requestPermission() {
      if (camera.permission === 'undetermined' || camera.permission === 'denied') {
        camera.permission = camera.promptAnswer;
      }
      return camera.permission;
    },
    async openSystemSettings() {
      camera.openedSettingsCount += 1;
    },
  };
  return camera;
}
