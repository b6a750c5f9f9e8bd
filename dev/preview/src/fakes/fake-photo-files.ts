import type { PhotoDirectory, PhotoFiles } from '@gaugewalk/mobile/src/device/photos';

/** Stores the bytes in the browser's Cache Storage, as a `blob:` URL ends with the page. */
function openDirectory(directoryName: string): PhotoDirectory {
  const objectUrlsByFileName = new Map<string, string>();

  async function readFile(fileName: string): Promise<Blob | null> {
    const cache = await caches.open(directoryName);
    const response = await cache.match(`/${fileName}`);
    return response ? response.blob() : null;
  }

  async function writeFile(fileName: string, content: Blob): Promise<void> {
    const cache = await caches.open(directoryName);
    await cache.put(`/${fileName}`, new Response(content));
  }

  return {
    getUploadFile: readFile,
    async moveIn(temporaryUri, fileName) {
      const response = await fetch(temporaryUri);
      await writeFile(fileName, await response.blob());
      URL.revokeObjectURL(temporaryUri);
    },
    async copy(sourceFileName, targetFileName) {
      const content = await readFile(sourceFileName);
      if (!content) throw new Error(`sourceFileName "${sourceFileName}" does not exist.`);
      await writeFile(targetFileName, content);
    },
    async getUri(fileName) {
      const content = await readFile(fileName);
      if (!content) return null;
      const objectUrl = objectUrlsByFileName.get(fileName) ?? URL.createObjectURL(content);
      objectUrlsByFileName.set(fileName, objectUrl);
      return objectUrl;
    },
    async listFileNames() {
      const cache = await caches.open(directoryName);
      const requests = await cache.keys();
      return requests.map((request) => new URL(request.url).pathname.slice(1));
    },
    async deleteFile(fileName) {
      const cache = await caches.open(directoryName);
      await cache.delete(`/${fileName}`);
    },
    async deleteDirectory() {
      await caches.delete(directoryName);
    },
  };
}

export const fakePhotoFiles: PhotoFiles = {
  openDirectory,
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
};
