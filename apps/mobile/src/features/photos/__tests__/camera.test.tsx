import { fireEvent, screen, within } from '@testing-library/react-native';

import { renderNoteEditor, takePhotos } from '../../../../test/form-actions';
import { runAndSettle } from '../../../../test/render-app';
import { CAPTURE_TIMEOUT_MS } from '../use-photo-capture';

test('the torch button turns the torch of the viewfinder on', async () => {
  const app = await renderNoteEditor();
  await app.tap('Take photo');

  await app.tap('Turn torch on');

  expect(screen.getByTestId('photo-viewfinder')).toHaveProp('isTorchOn', true);
});

test('after the fifth shot the shutter is disabled and says why', async () => {
  const app = await renderNoteEditor();
  await app.tap('Take photo');

  for (let index = 0; index < 5; index += 1) await app.tap('Shutter');

  expect(screen.getByRole('button', { name: 'Shutter' })).toBeDisabled();
  expect(screen.getByText('That’s all 5 photos')).toBeOnTheScreen();
});

test('Retake deletes the reviewed file and returns to the viewfinder', async () => {
  const app = await renderNoteEditor();
  await app.tap('Take photo');
  await app.tap('Shutter');

  await app.tap('Review photos');
  await app.tap('Retake');

  expect(screen.getByTestId('photo-viewfinder')).toBeOnTheScreen();
  expect(app.services.photoFiles.listFiles()).toEqual([]);
});

test('while a shot is being stored, Close leaves the camera open', async () => {
  const app = await renderNoteEditor();
  await app.tap('Take photo');
  jest
    .spyOn(app.services.imageProcessor, 'encodeJpeg')
    .mockReturnValue(new Promise(() => undefined));
  await app.tap('Shutter');

  const closeButton = within(screen.getByLabelText('Camera')).getByRole('button', {
    name: 'Close',
  });
  await runAndSettle(() => fireEvent.press(closeButton));

  expect(screen.getByTestId('photo-viewfinder')).toBeOnTheScreen();
});

test('after a camera failure, the shutter stays disabled until the restart has finished', async () => {
  const app = await renderNoteEditor();
  await app.tap('Take photo');
  app.services.camera.fault = 'slow_start';
  await runAndSettle(() => fireEvent(screen.getByTestId('photo-viewfinder'), 'error'));

  await app.tap('Try again');

  expect(screen.getByRole('button', { name: 'Shutter' })).toBeDisabled();
});

test('a failed capture is reported', async () => {
  const app = await renderNoteEditor();
  await app.tap('Take photo');
  app.services.camera.fault = 'capture';

  await app.tap('Shutter');

  expect(screen.getByText('The photo was not taken. Try again.')).toBeOnTheScreen();
});

test('a capture that times out is reported', async () => {
  const app = await renderNoteEditor();
  await app.tap('Take photo');
  app.services.camera.fault = 'timeout';
  await app.tap('Shutter');

  await runAndSettle(() => app.services.clock.advance(CAPTURE_TIMEOUT_MS));

  expect(screen.getByText('The photo was not taken. Try again.')).toBeOnTheScreen();
});

test('after a failed capture, the next shot is stored', async () => {
  const app = await renderNoteEditor();
  await app.tap('Take photo');
  app.services.camera.fault = 'capture';
  await app.tap('Shutter');
  app.services.camera.fault = 'none';

  await app.tap('Shutter');

  expect(screen.getByText('1 of 5 photos')).toBeOnTheScreen();
});

test('on a full disk a shot is reported as not saved and leaves no file', async () => {
  const app = await renderNoteEditor();
  await app.tap('Take photo');
  app.services.databaseFiles.isDiskFull = true;

  await app.tap('Shutter');

  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  expect(app.services.photoFiles.listFiles()).toEqual([]);
});

test('without permission the viewfinder does not start', async () => {
  const app = await renderNoteEditor();
  app.services.camera.permission = 'undetermined';

  await app.tap('Take photo');

  expect(screen.queryByTestId('photo-viewfinder')).toBeNull();
});

test('granting the permission starts the viewfinder', async () => {
  const app = await renderNoteEditor();
  app.services.camera.permission = 'undetermined';
  await app.tap('Take photo');

  await app.tap('Allow camera');

  expect(screen.getByTestId('photo-viewfinder')).toBeOnTheScreen();
});

test('a blocked permission links to the system settings', async () => {
  const app = await renderNoteEditor();
  app.services.camera.permission = 'blocked';
  await app.tap('Take photo');

  await app.tap('Open system settings');

  expect(app.services.camera.openedSettingsCount).toBe(1);
});

test('a confirmed removal deletes only that file', async () => {
  const app = await renderNoteEditor();
  await takePhotos(app, 2);
  const [, secondFile] = app.services.photoFiles.listFiles();

  await app.tap('Remove photo 1');
  await app.tap('Remove photo');

  expect(app.services.photoFiles.listFiles()).toEqual([secondFile]);
});
