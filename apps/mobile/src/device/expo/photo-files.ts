import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoDirectory, PhotoFiles } from '../photos';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function openDirectory(directoryName: string): PhotoDirectory {
  const directory = new Directory(Paths.document, directoryName);

  async function getUri(fileName: string): Promise<string | null> {
    const file = new File(directory, fileName);
    return file.exists ? file.uri : null;
  }

  return {
    getUri,
    async moveIn(temporaryUri, fileName) {
      directory.create({ intermediates: true, idempotent: true });
      await new File(temporaryUri).move(new File(directory, fileName));
    },
    async copy(sourceFileName, targetFileName) {
      await new File(directory, sourceFileName).copy(new File(directory, targetFileName));
    },
    async getUploadFile(fileName) {
      const uri = await getUri(fileName);
      return uri === null ? null : { uri, name: fileName, type: 'image/jpeg' };
    },
    async listFileNames() {
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async deleteFile(fileName) {
      deleteIfPresent(new File(directory, fileName));
    },
    async deleteDirectory() {
      deleteIfPresent(directory);
    },
  };
}

export const photoFiles: PhotoFiles = {
  openDirectory,
  async deleteTemporaryFile(uri) {
    deleteIfPresent(new File(uri));
  },
};
