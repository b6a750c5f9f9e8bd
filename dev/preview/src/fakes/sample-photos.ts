import type { ImageSize } from '@gaugewalk/mobile/src/device/photos';

import { drawDrippingFlange, drawGauge } from '../../../demo/drawings';

/** `width` and `height` are the upright size. */
export interface SamplePhoto extends ImageSize {
  imageUrl: string;
  /** Stored a quarter turn anticlockwise with EXIF orientation 6, as a phone held upright does. */
  isStoredRotated: boolean;
}

function toImageUrl(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

const SAMPLE_PHOTOS = [
  { imageUrl: toImageUrl(drawGauge(0.85)), width: 2000, height: 1500, isStoredRotated: false },
  { imageUrl: toImageUrl(drawDrippingFlange()), width: 3024, height: 4032, isStoredRotated: true },
  { imageUrl: toImageUrl(drawGauge(0.4)), width: 1800, height: 1800, isStoredRotated: false },
] as const satisfies SamplePhoto[];

const JPEG_START_MARKER_LENGTH = 2;

// prettier-ignore
const EXIF_ORIENTATION_6_SEGMENT = new Uint8Array([
  0xff, 0xe1, 0, 34, // APP1 marker and length
  0x45, 0x78, 0x69, 0x66, 0, 0, // "Exif"
  0x4d, 0x4d, 0, 42, 0, 0, 0, 8, // Big-endian TIFF header
  0, 1, // Entry count
  0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, 6, 0, 0, // Orientation: one SHORT with the value 6
  0, 0, 0, 0, // No next directory
]);

export function getSamplePhoto(captureIndex: number): SamplePhoto {
  return SAMPLE_PHOTOS[captureIndex % SAMPLE_PHOTOS.length] ?? SAMPLE_PHOTOS[0];
}

export async function renderSampleJpeg(photo: SamplePhoto): Promise<Blob> {
  const image = new Image();
  image.src = photo.imageUrl;
  await image.decode();

  const canvas = photo.isStoredRotated
    ? new OffscreenCanvas(photo.height, photo.width)
    : new OffscreenCanvas(photo.width, photo.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context.');
  if (photo.isStoredRotated) {
    context.translate(0, photo.width);
    context.rotate(-Math.PI / 2);
  }
  const scaledWidth = (image.width * photo.height) / image.height;
  context.drawImage(image, (photo.width - scaledWidth) / 2, 0, scaledWidth, photo.height);

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 });
  if (!photo.isStoredRotated) return jpeg;
  return new Blob(
    [
      jpeg.slice(0, JPEG_START_MARKER_LENGTH),
      EXIF_ORIENTATION_6_SEGMENT,
      jpeg.slice(JPEG_START_MARKER_LENGTH),
    ],
    { type: jpeg.type },
  );
}
