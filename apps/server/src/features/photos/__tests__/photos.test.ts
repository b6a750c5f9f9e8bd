import { randomUUID } from 'node:crypto';

import { MAX_PHOTO_BYTES } from '@gaugewalk/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { buildLog, buildNote, buildResult } from '../../../../test/builders';
import { createJpeg, seedSite } from '../../../../test/seed';
import { setUpTestServer } from '../../../../test/test-server';

const testServer = await setUpTestServer();
const { operator, supervisor, task } = await seedSite(testServer);
const jpeg = await createJpeg();

function buildPhoto(parent_id: string = randomUUID(), parent_type = 'log') {
  return { id: randomUUID(), parent_type, parent_id };
}

async function uploadPhoto(photo = buildPhoto(), content = jpeg) {
  expect((await operator.uploadPhoto(photo, content)).json()).toEqual({
    id: photo.id,
    remote_key: `photos/${photo.id}`,
  });
  return photo;
}

async function getPhotoStatus({ id }: { id: string }) {
  return (await operator.get(`/photos/${id}`)).statusCode;
}

/** Rewrites the dimensions in the baseline frame header. */
function declareDimensions(content: Buffer, edgePixels: number): Buffer {
  const copy = Buffer.from(content);
  const frameOffset = copy.indexOf(Buffer.from([0xff, 0xc0]));
  copy.writeUInt16BE(edgePixels, frameOffset + 5);
  copy.writeUInt16BE(edgePixels, frameOffset + 7);
  return copy;
}

test('another user of the site downloads the uploaded bytes', async () => {
  const response = await supervisor.get(`/photos/${(await uploadPhoto()).id}`);
  expect([response.headers['content-type'], response.rawPayload]).toEqual(['image/jpeg', jpeg]);
});

test('the thumbnail of a rotated photo is small and upright', async () => {
  const rotatedJpeg = await sharp(jpeg).withMetadata({ orientation: 6 }).toBuffer();
  const { id } = await uploadPhoto(buildPhoto(), rotatedJpeg);
  const response = await operator.get(`/photos/${id}?size=thumbnail`);
  expect(await sharp(response.rawPayload).metadata()).toMatchObject({ width: 240, height: 320 });
});

test('another site’s photo answers 404', async () => {
  const { operator: otherSiteUser } = await seedSite(testServer);
  expect((await otherSiteUser.get(`/photos/${(await uploadPhoto()).id}`)).statusCode).toBe(404);
});

test.each([
  ['text', Buffer.from('not an image'), 'invalid_photo'],
  ['an empty file', Buffer.alloc(0), 'invalid_photo'],
  ['a PNG', await sharp(jpeg).png().toBuffer(), 'invalid_photo'],
  ['half a JPEG', jpeg.subarray(0, jpeg.length / 2), 'invalid_photo'],
  ['a JPEG without its last bytes', jpeg.subarray(0, -4), 'invalid_photo'],
  ['a JPEG that declares 3.6 billion pixels', declareDimensions(jpeg, 60_000), 'photo_too_large'],
  ['a file over 5 MB', Buffer.concat([jpeg, Buffer.alloc(MAX_PHOTO_BYTES)]), 'photo_too_large'],
])('%s is refused and not stored', async (_description, content, code) => {
  const photo = buildPhoto();
  expect((await operator.uploadPhoto(photo, content)).json()).toMatchObject({ code });
  expect(await getPhotoStatus(photo)).toBe(404);
});

test.each([
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut off',
  ],
  ['multipart/form-data; boundary=x', ''],
  ['application/json', '{}'],
])('a malformed %s body answers 400', async (contentType, body) => {
  const response = await operator.put(`/photos/${randomUUID()}`, Buffer.from(body), {
    'content-type': contentType,
  });
  expect(response.statusCode).toBe(400);
});

test('the same id with another file answers 409', async () => {
  const photo = await uploadPhoto();
  expect((await operator.uploadPhoto(photo, await createJpeg(10, 10))).statusCode).toBe(409);
});

test('another user of the site cannot delete the photo', async () => {
  const photo = await uploadPhoto();
  expect((await supervisor.delete(`/photos/${photo.id}`)).statusCode).toBe(403);
  expect(await getPhotoStatus(photo)).toBe(200);
});

test('of 8 concurrent photos for one parent, 5 are stored', async () => {
  const parentId = randomUUID();
  const responses = await Promise.all(
    Array.from({ length: 8 }, () => operator.uploadPhoto(buildPhoto(parentId), jpeg)),
  );
  expect(responses.map((response) => response.statusCode).sort()).toEqual([
    200, 200, 200, 200, 200, 409, 409, 409,
  ]);
});

async function uploadMaxPhotos() {
  const firstPhoto = await uploadPhoto();
  await Promise.all([2, 3, 4, 5].map(() => uploadPhoto(buildPhoto(firstPhoto.parent_id))));
  return firstPhoto;
}

test('after a lost response, one of 5 photos is acknowledged again', async () => {
  expect((await operator.uploadPhoto(await uploadMaxPhotos(), jpeg)).statusCode).toBe(200);
});

test('a replacement that arrives before the old photo’s deletion is stored on the next attempt', async () => {
  const oldPhoto = await uploadMaxPhotos();
  const replacement = buildPhoto(oldPhoto.parent_id);
  await operator.uploadPhoto(replacement, jpeg);
  await operator.delete(`/photos/${oldPhoto.id}`);
  await uploadPhoto(replacement);
  expect(await getPhotoStatus(replacement)).toBe(200);
});

test('a late upload does not restore a deleted photo', async () => {
  const photo = await uploadPhoto();
  await operator.delete(`/photos/${photo.id}`);
  expect(await getPhotoStatus(await uploadPhoto(photo))).toBe(404);
});

test('a photo that arrives after its parent’s deletion is acknowledged and not stored', async () => {
  const log = buildLog();
  await operator.delete(`/logs/${log.id}`);
  expect(await getPhotoStatus(await uploadPhoto(buildPhoto(log.id)))).toBe(404);
});

test('deleting a result deletes the photos of its notes', async () => {
  const note = buildNote(buildResult(task));
  const photo = await uploadPhoto(buildPhoto(note.id, 'note'));
  await operator.upload('notes', note);
  await operator.delete(`/results/${note.parent_id}`);
  expect(await getPhotoStatus(photo)).toBe(404);
});

test('a note that arrives after its result’s deletion has its photos deleted too', async () => {
  const note = buildNote(buildResult(task));
  const photo = await uploadPhoto(buildPhoto(note.id, 'note'));
  await operator.delete(`/results/${note.parent_id}`);
  await operator.upload('notes', note);
  expect(await getPhotoStatus(photo)).toBe(404);
});
