import { screen } from '@testing-library/react-native';

import { renderSignedInApp } from '../render-app';

test('acceptance 10: a log that is created, edited and deleted before syncing leaves the list empty', async () => {
  const app = await renderSignedInApp({ url: '/logs' });
  expect(screen.getByText('No logs yet')).toBeOnTheScreen();

  await app.tap('New log');
  await app.fill('What happened?', 'Floor is wet.');
  await app.tap('Save log');
  await app.tap(/Floor is wet/);
  await app.tap('Edit log');
  await app.fill('What happened?', 'Floor is dry.');
  await app.tap('Save log');
  expect(screen.getByText('Floor is dry.')).toBeOnTheScreen();
  await app.tap('Delete log');
  await app.tap('Delete');

  expect(screen.getByText('No logs yet')).toBeOnTheScreen();
});
