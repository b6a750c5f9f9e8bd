import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildPumpRound } from '../builders';
import {
  fillRequest,
  NOTE_FIELD_LABEL,
  renderNoteEditor,
  selectPriority,
  takePhotos,
} from '../form-actions';
import { renderSignedInApp, runAndSettle } from '../render-app';

test('acceptance 8: a note with 2 photos shows both thumbnails and stores files of at most 1600 px', async () => {
  const app = await renderNoteEditor();

  await app.fill(NOTE_FIELD_LABEL, 'Small drip at the flange.');
  await takePhotos(app, 2);
  await app.tap('Save note');

  expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^View photo \d$/ })).toHaveLength(2);
  const expectedFile = { width: 1600, height: 1200, quality: 0.7 };
  expect(app.services.photoFiles.listFiles()).toMatchObject([expectedFile, expectedFile]);
});

test('acceptance 9: a high-priority request is queued offline, and submitted after Sync now', async () => {
  const app = await renderSignedInApp({ procedures: [buildPumpRound()], url: '/requests' });
  await runAndSettle(() => app.services.setOnline(false));

  await fillRequest(app);
  await selectPriority(app, 'High');
  await app.tap('Submit request');
  expect(screen.getByText('Queued')).toBeOnTheScreen();

  // Unlike `setOnline`, this starts no automatic pass.
  app.services.server.isReachable = true;
  await runAndSettle(() => router.navigate('/sync'));
  await app.tap('Sync now');
  await runAndSettle(() => router.navigate('/requests'));

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  expect(app.services.server.getRecords('work_order')).toMatchObject([{ priority: 'high' }]);
});
