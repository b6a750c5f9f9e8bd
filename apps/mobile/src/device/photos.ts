export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageFile extends ImageSize {
  uri: string;
}

export interface JpegOptions {
  quality: number;
  /** Receives the upright size. Returns the one edge to resize to, or null to keep the size. */
  getResize(size: ImageSize): { width: number } | { height: number } | null;
}

export interface ImageProcessor {
  /** Writes an upright JPEG to a new temporary file. */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<ImageFile>;
}

/** A multipart file: React Native reads it from `uri`, other runtimes take a `Blob`. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

/** A directory outside the cache. Files are addressed by name, as absolute paths can change. */
export interface PhotoDirectory {
  /** Moves a temporary file into the directory. */
  moveIn(temporaryUri: string, fileName: string): Promise<void>;
  copy(sourceFileName: string, targetFileName: string): Promise<void>;
  /** Resolves to null when the file is missing. */
  getUri(fileName: string): Promise<string | null>;
  /** Resolves to null when the file is missing. */
  getUploadFile(fileName: string): Promise<UploadFile | null>;
  listFileNames(): Promise<string[]>;
  /** Does nothing when the file is missing. */
  deleteFile(fileName: string): Promise<void>;
  deleteDirectory(): Promise<void>;
}

export interface PhotoFiles {
  openDirectory(directoryName: string): PhotoDirectory;
  /** Does nothing when the file is missing. */
  deleteTemporaryFile(uri: string): Promise<void>;
}
