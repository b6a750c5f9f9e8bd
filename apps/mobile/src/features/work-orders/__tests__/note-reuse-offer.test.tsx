import { screen } from '@testing-library/react-native';

import { NOTE_FIELD_LABEL, renderNoteEditor, takePhotos } from '../../../../test/form-actions';
import type { RenderedApp } from '../../../../test/render-app';

test('accepting the offer copies the text and photos of the note', async () => {
  const app = await renderNoteEditor('62');
  await app.fill(NOTE_FIELD_LABEL, 'Bypass is closed.');
  await takePhotos(app, 2);
  await app.tap('Save note');
  await app.tap('Request');

  await app.tap('Use your note and 2 photos');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue(
    'Reads 62 psi (limits 10–50 psi). Bypass is closed.',
  );
  expect(app.services.photoFiles.listFiles()).toHaveLength(4);
  expect(screen.queryByRole('button', { name: /^Use your/ })).toBeNull();
});

test('after the photos could not be copied, Try again copies them', async () => {
  const app = await renderNoteEditor('62');
  await takePhotos(app, 2);
  await app.tap('Save note');
  await app.tap('Request');
  app.services.databaseFiles.failNextWrite();
  await app.tap('Use your 2 photos');

  await app.tap('Try again');

  expect(screen.getByText('2 of 5')).toBeOnTheScreen();
});

describe('a draft that has the photos of a note without text', () => {
  async function renderTaskWithDraft(): Promise<RenderedApp> {
    const app = await renderNoteEditor('62');
    await takePhotos(app, 2);
    await app.tap('Save note');
    await app.tap('Request');
    await app.tap('Use your 2 photos');
    await app.tap('Close');
    return app;
  }

  test('when it is reopened, those photos are not offered again', async () => {
    const app = await renderTaskWithDraft();

    await app.tap('Request');

    expect(screen.getByText('2 of 5')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Use your/ })).toBeNull();
  });

  test('when it is reopened after another note, only the new photo is offered', async () => {
    const app = await renderTaskWithDraft();
    await app.tap('Add note');
    await takePhotos(app, 1);
    await app.tap('Save note');

    await app.tap('Request');

    expect(screen.getByRole('button', { name: 'Use your 1 photo' })).toBeOnTheScreen();
  });
});
