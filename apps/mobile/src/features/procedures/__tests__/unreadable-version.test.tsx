import { screen } from '@testing-library/react-native';

import { buildPumpRound } from '../../../../test/builders';
import { type RenderedApp, renderSignedInApp, runAndSettle } from '../../../../test/render-app';
import { findTask, seedRun } from '../../../../test/run-seeds';
import { addNote } from '../../../../test/scenarios';
import type { SignedInApp } from '../../../../test/signed-in-app';
import { getAccountDatabaseFileName } from '../../../session/account';
import { reserveResultId } from '../../../state';

const PUMP_ROUND = buildPumpRound({ version: 3 });

/** Opens, offline, a run of version 3 whose stored row is corrupt and which version 4 supersedes. */
function renderRunWithCorruptVersion(
  prepareRun?: (app: SignedInApp, runId: string) => Promise<unknown>,
): Promise<RenderedApp> {
  return renderSignedInApp({
    procedures: [PUMP_ROUND],
    url: `/procedures/${PUMP_ROUND.id}`,
    async seed(app) {
      const { account, services } = app;
      await seedRun(app, PUMP_ROUND);
      services.server.publishProcedure(buildPumpRound({ version: 4 }));
      await account.sync.downloadLatest();
      services.setOnline(false);
      const runId = await seedRun(app, PUMP_ROUND, { 'Inlet pressure': '42' });
      await prepareRun?.(app, runId);

      const database = await services.databaseFiles.open(getAccountDatabaseFileName(account.key));
      await database.execAsync(
        `UPDATE records SET json = '{' WHERE table_name = 'procedures' AND json ->> 'version' = 3`,
      );
    },
  });
}

async function submitAbandonment(app: RenderedApp): Promise<void> {
  await app.tap('Abandon this run');
  await app.tap('End of shift');
  await app.tap('Abandon run');
}

async function reconnectAndSync(app: RenderedApp): Promise<void> {
  await runAndSettle(() => app.services.setOnline(true));
  await runAndSettle(() => app.session.getSnapshot().account?.sync.syncNow());
}

describe('an open run whose procedure version is unreadable', () => {
  test('says that it cannot be continued', async () => {
    await renderRunWithCorruptVersion();

    expect(screen.getByText('This run can’t be continued')).toBeOnTheScreen();
  });

  test('can be abandoned, after which a new run can start', async () => {
    const app = await renderRunWithCorruptVersion();

    await submitAbandonment(app);

    expect(screen.getByRole('button', { name: 'Start run' })).toBeOnTheScreen();
  });

  test('uploads its reading after it is abandoned', async () => {
    const app = await renderRunWithCorruptVersion();
    await submitAbandonment(app);

    await reconnectAndSync(app);

    expect(app.services.server.getRecords('result')).toMatchObject([
      { value: '42', procedure_version: 3 },
    ]);
  });

  test('uploads a note whose task has no value after it is abandoned', async () => {
    const taskId = findTask(PUMP_ROUND, 'Any leaks?').id;
    const app = await renderRunWithCorruptVersion(async (seededApp, runId) =>
      addNote(seededApp, await seededApp.execute(reserveResultId({ runId, taskId }))),
    );
    await submitAbandonment(app);

    await reconnectAndSync(app);

    expect(app.services.server.getRecords('note')).toMatchObject([{ text: 'Checked twice.' }]);
  });

  test('shows its upload state in its summary after it is abandoned', async () => {
    const app = await renderRunWithCorruptVersion();
    await submitAbandonment(app);

    await app.tap(/^Started today/);

    expect(screen.getByText('Run abandoned and saved on this phone')).toBeOnTheScreen();
  });
});
