import { screen } from '@testing-library/react-native';

import { saveResult } from '../../src/state';
import { buildPumpRound } from '../builders';
import { renderSignedInApp } from '../render-app';
import { startUnlockedRun } from '../scenarios';

test('acceptance 12: a result rejected 5 times fails with the server’s message, and the rest sync', async () => {
  const procedure = buildPumpRound();
  const app = await renderSignedInApp({
    procedures: [procedure],
    url: '/sync',
    async seed(seeded) {
      const run = await startUnlockedRun(seeded, procedure);
      const rejectedResult = await seeded.execute(saveResult({ ...run.getTask(0), value: '30' }));
      await seeded.execute(saveResult({ ...run.getTask(1), value: 'false' }));
      seeded.services.server.rejectRecord(rejectedResult.id, 'Storage is full.');
      seeded.services.server.isReachable = false;
    },
  });
  app.services.server.isReachable = true;

  for (let attemptCount = 0; attemptCount < 4; attemptCount += 1) await app.tap('Sync now');
  expect(screen.queryByText('Failed')).not.toBeOnTheScreen();
  await app.tap('Sync now');

  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByText('Inlet pressure: 30 psi')).toBeOnTheScreen();
  expect(screen.getByText('The server said: Storage is full.')).toBeOnTheScreen();
  expect(screen.getByText('1 item waiting')).toBeOnTheScreen();
  expect(app.services.server.getRecords('result')).toMatchObject([{ value: 'false' }]);
  expect(app.services.server.getRecords('run')).toHaveLength(1);
});
