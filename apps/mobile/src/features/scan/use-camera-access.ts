import { useEffect, useState } from 'react';

import type { CameraPermission } from '../../device/camera';
import { useServices } from '../../shell';

export interface CameraAccess {
  status: CameraPermission | 'checking' | 'failed';
  requestPermission(): void;
  /** Pass it to the viewfinder as `onError`. */
  reportFailure(): void;
  restartCamera(): void;
}

/** Tracks the camera permission, which the user can change while the app is in the background. */
export function useCameraAccess(): CameraAccess {
  const { appLifecycle, camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    function checkPermission(): void {
      camera.getPermission().then(setPermission, () => setHasFailed(true));
    }
    checkPermission();
    return appLifecycle.subscribe((isInForeground) => {
      if (isInForeground) checkPermission();
    });
  }, [appLifecycle, camera]);

  function requestPermission(): void {
    camera.requestPermission().then(setPermission, () => setHasFailed(true));
  }

  return {
    status: hasFailed ? 'failed' : (permission ?? 'checking'),
    requestPermission,
    reportFailure: () => setHasFailed(true),
    restartCamera() {
      setHasFailed(false);
      requestPermission();
    },
  };
}
