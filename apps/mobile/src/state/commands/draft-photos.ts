import {
  MAX_PHOTO_EDGE_PIXELS,
  MAX_PHOTOS_PER_PARENT,
  PHOTO_JPEG_QUALITY,
} from '@gaugewalk/domain';

import type { ImageSize, JpegOptions } from '../../device/photos';
import { CommandError, requireFound, toCommandResult } from '../command-result';
import { deleteUnreferencedPhotoFiles } from '../photo-files';
import { getPhotoFileName, type Draft, type DraftPhoto } from '../records';
import type { RootState } from '../reducer';
import { createCommand, type Command, type StoreContext } from '../store';
import { changeDraft } from './drafts';

const JPEG_OPTIONS: JpegOptions = {
  quality: PHOTO_JPEG_QUALITY,
  getResize({ width, height }: ImageSize) {
    if (Math.max(width, height) <= MAX_PHOTO_EDGE_PIXELS) return null;
    return width >= height ? { width: MAX_PHOTO_EDGE_PIXELS } : { height: MAX_PHOTO_EDGE_PIXELS };
  },
};

function requireDraftWithCapacity(state: RootState, draftId: string, photoCount: number): Draft {
  const draft = requireFound(state.drafts[draftId], 'draft');
  if (draft.photos.length + photoCount > MAX_PHOTOS_PER_PARENT) {
    throw new CommandError('photo_limit', `You can add up to ${MAX_PHOTOS_PER_PARENT} photos.`);
  }
  return draft;
}

/** The files of `photos` exist. They are deleted again when the draft cannot take them. */
async function attachPhotos(
  context: StoreContext,
  getState: () => RootState,
  draftId: string,
  photos: DraftPhoto[],
  sourcePhotoIds: readonly string[] = [],
): Promise<void> {
  try {
    await context.transact((transaction) => {
      const draft = requireDraftWithCapacity(transaction.state, draftId, photos.length);
      changeDraft(transaction, draft, {
        photos: [...draft.photos, ...photos],
        copied_photo_ids: [...(draft.copied_photo_ids ?? []), ...sourcePhotoIds],
      });
    });
  } catch (error) {
    const photoIds = photos.map((photo) => photo.id);
    await deleteUnreferencedPhotoFiles(context.photoDirectory, getState(), photoIds);
    throw error;
  }
}

/** Resolves to the photo's id. `temporaryUri` is deleted on success, and kept for a retry. */
export function addDraftPhoto(draftId: string, temporaryUri: string): Command<string> {
  return (_dispatch, getState, context) =>
    toCommandResult(async () => {
      const { services, photoDirectory } = context;
      requireDraftWithCapacity(getState(), draftId, 1);
      const { uri, width, height } = await services.imageProcessor
        .encodeJpeg(temporaryUri, JPEG_OPTIONS)
        .catch(() => {
          throw new CommandError('photo_failed', 'The photo could not be saved. Take it again.');
        });

      const id = services.generateId();
      await photoDirectory.moveIn(uri, getPhotoFileName(id));
      await attachPhotos(context, getState, draftId, [{ id, width, height }]);
      // The system empties the cache directory, so a failed deletion needs no handling.
      await services.photoFiles.deleteTemporaryFile(temporaryUri).catch(() => undefined);
      return id;
    });
}

/** A photo has one parent, so each copy gets its own id and file. */
export function copyPhotosToDraft(draftId: string, photoIds: readonly string[]): Command {
  return (_dispatch, getState, context) =>
    toCommandResult(async () => {
      const { services, photoDirectory } = context;
      requireDraftWithCapacity(getState(), draftId, photoIds.length);

      const copies: DraftPhoto[] = [];
      for (const photoId of photoIds) {
        const { width, height } = requireFound(getState().photos[photoId], 'photo');
        const sourceFileName = getPhotoFileName(photoId);
        requireFound((await photoDirectory.getUri(sourceFileName)) ?? undefined, 'photo');

        const id = services.generateId();
        await photoDirectory.copy(sourceFileName, getPhotoFileName(id));
        copies.push({ id, width, height });
      }
      await attachPhotos(context, getState, draftId, copies, photoIds);
    });
}

/** A saved photo keeps its file until the draft is saved, so the edit can still be discarded. */
export function removeDraftPhoto(draftId: string, photoId: string): Command {
  return createCommand((transaction) => {
    const draft = requireFound(transaction.state.drafts[draftId], 'draft');
    changeDraft(transaction, draft, { photos: draft.photos.filter(({ id }) => id !== photoId) });
  });
}
