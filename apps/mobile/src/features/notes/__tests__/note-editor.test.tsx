import { screen } from '@testing-library/react-native';

import { NOTE_FIELD_LABEL, renderNoteEditor, takePhotos } from '../../../../test/form-actions';
import { runAndSettle } from '../../../../test/render-app';
import type { TaskEntryApp } from '../../../../test/render-task-entry';
import { selectDrafts } from '../../../state';

async function renderSavedNote(value?: string): Promise<TaskEntryApp> {
  const app = await renderNoteEditor(value);
  await app.fill(NOTE_FIELD_LABEL, 'Gauge is steady.');
  await app.tap('Save note');
  return app;
}

async function syncNow(app: TaskEntryApp): Promise<void> {
  await runAndSettle(() => app.session.getSnapshot().account?.sync.syncNow());
}

test('the counter shows the length against 2,000', async () => {
  const app = await renderNoteEditor();

  await app.fill(NOTE_FIELD_LABEL, 'Drip.');

  expect(screen.getByText('5 / 2,000')).toBeOnTheScreen();
});

test('a quick phrase that is tapped twice is appended once', async () => {
  const app = await renderNoteEditor();
  await app.fill(NOTE_FIELD_LABEL, 'Drip');

  await app.tap('Rechecked');
  await app.tap('Rechecked');

  expect(screen.getByLabelText(NOTE_FIELD_LABEL)).toHaveDisplayValue('Drip. Rechecked.');
});

test('an empty note is refused beside its field', async () => {
  const app = await renderNoteEditor();

  await app.tap('Save note');

  expect(screen.getByText('Write a note or add a photo.')).toBeOnTheScreen();
});

test('closing an untouched editor needs no confirmation', async () => {
  const app = await renderNoteEditor();

  await app.tap('Close');

  expect(screen.queryByLabelText(NOTE_FIELD_LABEL)).toBeNull();
});

test('closing an untouched editor leaves no draft', async () => {
  const app = await renderNoteEditor();

  await app.tap('Close');

  expect(selectDrafts(app.store.getState(), 'note')).toEqual([]);
});

test('closing with text asks first, and Keep editing keeps the text', async () => {
  const app = await renderNoteEditor();
  await app.fill(NOTE_FIELD_LABEL, 'Drip.');

  await app.tap('Close');
  await app.tap('Keep editing');

  expect(screen.getByLabelText(NOTE_FIELD_LABEL)).toHaveDisplayValue('Drip.');
});

test('discarding a note deletes its photo files', async () => {
  const app = await renderNoteEditor();
  await takePhotos(app, 1);

  await app.tap('Close');
  await app.tap('Discard');

  expect(screen.queryByLabelText(NOTE_FIELD_LABEL)).toBeNull();
  expect(app.services.photoFiles.listFiles()).toEqual([]);
});

test('after a kill the task offers the unsaved note with its text and photos', async () => {
  const app = await renderNoteEditor();
  await app.fill(NOTE_FIELD_LABEL, 'Drip.');
  await takePhotos(app, 2);

  await app.restart();
  await app.tap('Resume Pump round');
  await app.tap(/Finish your unsaved note/);

  expect(screen.getByLabelText(NOTE_FIELD_LABEL)).toHaveDisplayValue('Drip.');
  expect(screen.getByText('2 of 5')).toBeOnTheScreen();
});

test('a failed write says "Not saved" and keeps the text', async () => {
  const app = await renderNoteEditor();
  await app.fill(NOTE_FIELD_LABEL, 'Drip.');
  app.services.databaseFiles.isDiskFull = true;

  await app.tap('Save note');

  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_FIELD_LABEL)).toHaveDisplayValue('Drip.');
});

test('a pending note can be edited', async () => {
  const app = await renderSavedNote();

  await app.tap('Edit note');
  await app.fill(NOTE_FIELD_LABEL, 'Gauge flutters.');
  await app.tap('Save note');

  expect(screen.getByText('Gauge flutters.')).toBeOnTheScreen();
  expect(screen.queryByText('Gauge is steady.')).toBeNull();
});

test('a pending note can be deleted', async () => {
  const app = await renderSavedNote();

  await app.tap('Edit note');
  await app.tap('Delete note');
  await app.tap('Delete');

  expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
  expect(screen.queryByText('Gauge is steady.')).toBeNull();
});

test('deleting the only note of an out-of-limit reading is refused', async () => {
  const app = await renderSavedNote('62');

  await app.tap('Edit note');
  await app.tap('Delete note');
  await app.tap('Delete');

  expect(screen.getByText(/^This result needs a note/)).toBeOnTheScreen();
});

test('a synced note is read-only', async () => {
  const app = await renderSavedNote();

  await syncNow(app);

  expect(screen.getByText('Gauge is steady.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit note' })).toBeNull();
});

test('a synced result takes a second note', async () => {
  const app = await renderSavedNote();
  await syncNow(app);

  await app.tap('Add note');
  await app.tap('Rechecked');
  await app.tap('Save note');

  expect(screen.getByText('Gauge is steady.')).toBeOnTheScreen();
  expect(screen.getByText('Rechecked.')).toBeOnTheScreen();
});
