import type { RefObject } from 'react';

import type { PhotoViewfinderHandle } from '../../device/camera';
import { useAppDispatch, useCommand, useServices } from '../../shell';
import { addDraftPhoto, CommandError, type CommandResult } from '../../state';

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
  const { haptics } = useServices();
  const { run, isRunning, error } = useCommand();

  async function takeAndStorePhoto(): Promise<CommandResult<string>> {
    const uri = await viewfinderRef.current?.takePhoto().catch(() => undefined);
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
