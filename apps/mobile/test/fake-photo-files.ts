import type {
  ImageFile,
  ImageProcessor,
  ImageSize,
  JpegOptions,
  PhotoDirectory,
  PhotoFiles,
} from '../src/device/photos';

const CACHE_URI = 'file:///cache/';
const DOCUMENTS_URI = 'file:///documents/';

type FakeImage = ImageSize & { quality?: number };

/** A file system and image processor in which an image is only its size and quality. */
export class FakePhotoFiles implements PhotoFiles, ImageProcessor {
  private readonly images = new Map<string, FakeImage>();
  private temporaryFileCount = 0;

  createTemporaryImage(image: FakeImage = { width: 4032, height: 3024 }): string {
    const uri = `${CACHE_URI}${++this.temporaryFileCount}.jpg`;
    this.images.set(uri, image);
    return uri;
  }

  /** The files outside the cache. */
  listFiles(): (FakeImage & { uri: string })[] {
    return this.listUris(DOCUMENTS_URI).map((uri) => ({ uri, ...this.readImage(uri) }));
  }

  listUris(prefix = ''): string[] {
    return [...this.images.keys()].filter((uri) => uri.startsWith(prefix));
  }

  emptyCache(): void {
    for (const uri of this.listUris(CACHE_URI)) this.images.delete(uri);
  }

  async encodeJpeg(sourceUri: string, { quality, getResize }: JpegOptions): Promise<ImageFile> {
    const source = this.readImage(sourceUri);
    const resize = getResize(source) ?? source;
    const scale = 'width' in resize ? resize.width / source.width : resize.height / source.height;
    const size = {
      width: Math.round(source.width * scale),
      height: Math.round(source.height * scale),
    };
    return { ...size, uri: this.createTemporaryImage({ ...size, quality }) };
  }

  async deleteTemporaryFile(uri: string): Promise<void> {
    this.images.delete(uri);
  }

  openDirectory(directoryName: string): PhotoDirectory {
    const { images } = this;
    const prefix = `${DOCUMENTS_URI}${directoryName}/`;
    return {
      moveIn: async (temporaryUri, fileName) => {
        images.set(prefix + fileName, this.readImage(temporaryUri));
        images.delete(temporaryUri);
      },
      copy: async (sourceName, targetName) => {
        images.set(prefix + targetName, this.readImage(prefix + sourceName));
      },
      getUri: async (fileName) => (images.has(prefix + fileName) ? prefix + fileName : null),
      getUploadFile: async (name) =>
        images.has(prefix + name) ? { uri: prefix + name, name, type: 'image/jpeg' } : null,
      listFileNames: async () => this.listUris(prefix).map((uri) => uri.slice(prefix.length)),
      deleteFile: async (fileName) => {
        images.delete(prefix + fileName);
      },
      deleteDirectory: async () => {
        for (const uri of this.listUris(prefix)) images.delete(uri);
      },
    };
  }

  private readImage(uri: string): FakeImage {
    const image = this.images.get(uri);
    if (!image) throw new Error(`No file at uri ${uri}`);
    return image;
  }
}
