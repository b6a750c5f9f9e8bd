import type { RefObject } from 'react';

import type { PhotoViewfinderHandle } from '../../device/camera';
import { useAppDispatch, useCommand, useServices } from '../../shell';
import { addDraftPhoto, CommandError, type CommandResult } from '../../state';

/** The camera cannot be closed during a capture, so a capture must not last forever. */
export const CAPTURE_TIMEOUT_MS = 15_000;

export interface PhotoCapture {
  isCapturing: boolean;
  error: CommandError | null;
  capturePhoto(): void;
}

/** Each shot is stored in the draft at once, so a kill while the camera is open loses none. */
export function usePhotoCapture(
  draftId: string,
  viewfinderRef: RefObject<PhotoViewfinderHandle | null>,
): PhotoCapture {
  const dispatch = useAppDispatch();
  const { clock, haptics } = useServices();
  const { run, isRunning, error } = useCommand();

  /** Resolves to undefined when the capture fails or times out. */
  function takePhoto(): Promise<string | undefined> {
    return new Promise((resolve) => {
      const cancelTimer = clock.setTimeout(() => resolve(undefined), CAPTURE_TIMEOUT_MS);
      void Promise.resolve(viewfinderRef.current?.takePhoto())
        .then(resolve, () => resolve(undefined))
        .finally(cancelTimer);
    });
  }

  async function takeAndStorePhoto(): Promise<CommandResult<string>> {
    const uri = await takePhoto();
    if (uri !== undefined) return dispatch(addDraftPhoto(draftId, uri));
    const message = 'The photo was not taken. Try again.';
    return { isOk: false, error: new CommandError('photo_failed', message) };
  }

  return {
    isCapturing: isRunning,
    error,
    capturePhoto: () => void run(takeAndStorePhoto, () => haptics.play('success')),
  };
}
