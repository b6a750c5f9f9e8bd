import sharp from 'sharp';

import { createApiError } from '../../errors';

/** Phones send at most 1600 x 1600. The limit still admits an unscaled 12-megapixel photo. */
const MAX_PIXEL_COUNT = 16_000_000;
const THUMBNAIL_EDGE_PIXELS = 320;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// Each image is decoded once, so libvips' cache would only hold memory.
sharp.cache(false);

export interface ProcessedJpeg {
  width: number;
  height: number;
  content: Buffer;
  thumbnail: Buffer;
}

function rethrowDecodingError(error: Error): never {
  throw createApiError('invalid_photo', `file is not a complete, valid JPEG: ${error.message}`);
}

/** Validates `content` by decoding all of it, which also yields the thumbnail. */
export async function processJpeg(content: Buffer): Promise<ProcessedJpeg> {
  // Checked first, so that the decoders of other formats never see an upload.
  if (!content.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw createApiError('invalid_photo', 'file does not start with the JPEG signature');
  }

  // Reading metadata decodes no pixels, so the limit can be checked with a clear error.
  const metadata = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(rethrowDecodingError);
  const { width, height } = metadata.autoOrient;
  if (width * height > MAX_PIXEL_COUNT) {
    throw createApiError(
      'photo_too_large',
      `file is ${width} x ${height}; the maximum is ${MAX_PIXEL_COUNT} pixels`,
    );
  }

  const thumbnail = await sharp(content, { failOn: 'warning', autoOrient: true })
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg()
    .toBuffer()
    .catch(rethrowDecodingError);
  return { width, height, content, thumbnail };
}
