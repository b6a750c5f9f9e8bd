import { expect, test } from 'vitest';

import { buildAsset } from '../../../test/builders';
import { addLog, addPhoto, editRecord } from '../../../test/scenarios';
import { createSignedInApp, killAndRelaunch } from '../../../test/signed-in-app';
import {
  addDraftPhoto,
  copyPhotosToDraft,
  deleteLog,
  discardDraft,
  openEditDraft,
  openLogDraft,
  openWorkOrderDraft,
  removeDraftPhoto,
  saveDraft,
  selectDraft,
  selectLog,
  selectLogs,
  selectUnsyncedCount,
  selectWorkOrders,
  updateDraft,
} from '..';

test('after a kill, opening the editor resumes its text and photos', async () => {
  const app = await createSignedInApp();
  const id = await app.execute(openLogDraft());
  await app.execute(updateDraft(id, { text: 'Steam leak' }));
  const photoId = await addPhoto(app, id);

  const relaunched = await killAndRelaunch(app);
  const resumedId = await relaunched.execute(openLogDraft());

  expect(selectDraft(relaunched.getState(), 'log', resumedId)).toMatchObject({
    fields: { text: 'Steam leak' },
    photos: [{ id: photoId }],
  });
});

test('an invalid request names each field that is wrong', async () => {
  const app = await createSignedInApp();
  const id = await app.execute(openWorkOrderDraft({ title: 'ab' }));
  expect(await app.dispatch(saveDraft(id))).toMatchObject({
    error: {
      fieldErrors: {
        asset_id: 'Choose an asset.',
        title: 'Enter a title of at least 3 characters.',
      },
    },
  });
});

test('three quick taps on Submit create one request', async () => {
  const app = await createSignedInApp();
  const id = await app.execute(openWorkOrderDraft({ asset_id: buildAsset().id, title: 'Leak' }));
  await Promise.all([1, 2, 3].map(() => app.execute(saveDraft(id))));
  expect(selectWorkOrders(app.getState())).toMatchObject([{ id, revision: 1 }]);
});

test('a log is saved without the characters that the server cannot store', async () => {
  const app = await createSignedInApp();
  const id = await addLog(app, { text: 'Wet\0 floor\uDE00' });
  expect(selectLog(app.getState(), id)?.text).toBe('Wet floor');
});

test('a log that is edited and then deleted leaves nothing to sync', async () => {
  const app = await createSignedInApp();
  const id = await addLog(app, {}, 1);
  await editRecord(app, 'log', id, { text: 'Edited' });

  await app.execute(deleteLog(id));

  expect(selectLogs(app.getState())).toEqual([]);
  expect(selectUnsyncedCount(app.getState())).toBe(0);
});

test('a synced log cannot be opened for editing', async () => {
  const app = await createSignedInApp();
  const id = await addLog(app);
  await app.account.sync.syncNow();
  const result = await app.dispatch(openEditDraft({ type: 'log', id }));
  expect(result).toMatchObject({ error: { code: 'read_only' } });
});

test('discarding an edit keeps the saved photo and deletes the added one', async () => {
  const app = await createSignedInApp();
  const id = await addLog(app, {}, 1);
  const savedFiles = app.services.photoFiles.listFiles();
  const [savedPhotoId = ''] = selectLog(app.getState(), id)?.photo_ids ?? [];
  await app.execute(openEditDraft({ type: 'log', id }));
  await app.execute(removeDraftPhoto(id, savedPhotoId));
  await addPhoto(app, id);

  await app.execute(discardDraft(id));

  expect(app.services.photoFiles.listFiles()).toEqual(savedFiles);
});

test.each([
  [
    { width: 4032, height: 3024 },
    { width: 1600, height: 1200 },
  ],
  [
    { width: 3024, height: 4032 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('a photo of %j is stored as %j at quality 0.7', async (sourceSize, expectedSize) => {
  const app = await createSignedInApp();
  const { photoFiles } = app.services;
  const id = await app.execute(openLogDraft());
  await app.execute(addDraftPhoto(id, photoFiles.createTemporaryImage(sourceSize)));
  expect(photoFiles.listFiles()).toMatchObject([{ ...expectedSize, quality: 0.7 }]);
});

test('of six photos added at once, five are kept', async () => {
  const app = await createSignedInApp();
  const id = await app.execute(openLogDraft());
  await Promise.allSettled(Array.from({ length: 6 }, () => addPhoto(app, id)));
  expect(selectDraft(app.getState(), 'log', id)?.photos).toHaveLength(5);
  expect(app.services.photoFiles.listFiles()).toHaveLength(5);
});

test('removing a photo from a draft leaves no file, in the cache either', async () => {
  const app = await createSignedInApp();
  const id = await app.execute(openLogDraft());
  await app.execute(removeDraftPhoto(id, await addPhoto(app, id)));
  expect(app.services.photoFiles.listUris()).toEqual([]);
});

test('a reused photo outlives its original', async () => {
  const app = await createSignedInApp();
  const logId = await addLog(app, {}, 1);
  const id = await app.execute(openWorkOrderDraft());
  await app.execute(copyPhotosToDraft(id, selectLog(app.getState(), logId)?.photo_ids ?? []));

  await app.execute(deleteLog(logId));

  const [copy] = selectDraft(app.getState(), 'work_order', id)?.photos ?? [];
  expect(app.services.photoFiles.listUris()).toEqual([expect.stringContaining(`${copy?.id}`)]);
});
