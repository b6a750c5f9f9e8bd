import { ImageManipulator } from 'expo-image-manipulator';

import { imageProcessor } from '../image-processor';

const SOURCE_URI = 'file:///cache/source.jpg';

function createImage(width: number, height: number) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/out.jpg', width, height });
  return { width, height, saveAsync, release: jest.fn() };
}

function mockManipulator() {
  const uprightImage = createImage(3024, 4032);
  const resizedImage = createImage(1200, 1600);
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(uprightImage).mockResolvedValueOnce(resizedImage),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue(context as never);
  return { context, uprightImage, resizedImage };
}

test('getResize receives the size of the rendered image', async () => {
  mockManipulator();
  const getResize = jest.fn().mockReturnValue(null);

  await imageProcessor.encodeJpeg(SOURCE_URI, { quality: 0.7, getResize });

  expect(getResize).toHaveBeenCalledWith({ width: 3024, height: 4032 });
});

test('with an edge from getResize, the resized image is saved as a JPEG of the given quality', async () => {
  const { resizedImage } = mockManipulator();

  await imageProcessor.encodeJpeg(SOURCE_URI, {
    quality: 0.7,
    getResize: () => ({ height: 1600 }),
  });

  expect(resizedImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

test('with null from getResize, the image keeps its size', async () => {
  mockManipulator();

  const file = await imageProcessor.encodeJpeg(SOURCE_URI, { quality: 0.7, getResize: () => null });

  expect(file).toMatchObject({ width: 3024, height: 4032 });
});

test('when saving fails, the native objects are released', async () => {
  const { context, uprightImage } = mockManipulator();
  uprightImage.saveAsync.mockRejectedValue(new Error('Disk full'));

  const encoding = imageProcessor.encodeJpeg(SOURCE_URI, { quality: 0.7, getResize: () => null });

  await expect(encoding).rejects.toThrow('Disk full');
  expect(context.release).toHaveBeenCalled();
  expect(uprightImage.release).toHaveBeenCalled();
});
