import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageProcessor } from '../photos';

export const imageProcessor: ImageProcessor = {
  async encodeJpeg(sourceUri, { quality, getResize }) {
    const context = ImageManipulator.manipulate(sourceUri);
    const nativeObjects: { release(): void }[] = [context];
    try {
      // Only the rendered image has the upright size: the file's size ignores EXIF orientation.
      let image = await context.renderAsync();
      nativeObjects.push(image);

      const resize = getResize({ width: image.width, height: image.height });
      if (resize) {
        image = await context.resize(resize).renderAsync();
        nativeObjects.push(image);
      }

      const { uri, width, height } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
      });
      return { uri, width, height };
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};
