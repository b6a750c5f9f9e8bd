import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

import type { PhotoDirectory } from '../../photos';
import { photoFiles } from '../photo-files';

function createTemporaryFile(): File {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.create();
  file.write('JPEG bytes');
  return file;
}

async function createDirectoryWithPhoto(fileName: string): Promise<PhotoDirectory> {
  const directory = photoFiles.openDirectory(randomUUID());
  await directory.moveIn(createTemporaryFile().uri, fileName);
  return directory;
}

test('moveIn stores the photo under the document directory', async () => {
  const directory = await createDirectoryWithPhoto('a.jpg');

  expect(await directory.getUri('a.jpg')).toContain(Paths.document.uri);
});

test('moveIn leaves no file in the cache', async () => {
  const temporaryFile = createTemporaryFile();

  await photoFiles.openDirectory(randomUUID()).moveIn(temporaryFile.uri, 'a.jpg');

  expect(temporaryFile.exists).toBe(false);
});

test('a copy remains after its source is deleted', async () => {
  const directory = await createDirectoryWithPhoto('a.jpg');

  await directory.copy('a.jpg', 'b.jpg');
  await directory.deleteFile('a.jpg');

  expect(await directory.listFileNames()).toEqual(['b.jpg']);
});

test('getUploadFile returns the multipart part that React Native reads', async () => {
  const directory = await createDirectoryWithPhoto('a.jpg');

  expect(await directory.getUploadFile('a.jpg')).toEqual({
    uri: await directory.getUri('a.jpg'),
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test('getUploadFile returns null for a missing file', async () => {
  const directory = await createDirectoryWithPhoto('a.jpg');

  expect(await directory.getUploadFile('missing.jpg')).toBeNull();
});

test('deleteFile accepts a missing file', async () => {
  const directory = await createDirectoryWithPhoto('a.jpg');

  await expect(directory.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

test('a deleted directory lists no files', async () => {
  const directory = await createDirectoryWithPhoto('a.jpg');

  await directory.deleteDirectory();

  expect(await directory.listFileNames()).toEqual([]);
});
