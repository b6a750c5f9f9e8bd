import { screen } from '@testing-library/react-native';

import { buildAsset, createStableId } from '../../../../test/builders';
import { failUploads } from '../../../../test/fail-uploads';
import { type RenderedApp, renderSignedInApp, runAndSettle } from '../../../../test/render-app';
import { addLog } from '../../../../test/scenarios';
import type { SignedInApp } from '../../../../test/signed-in-app';
import { getAccountDatabaseFileName } from '../../../session/account';
import { deleteLog, openWorkOrderDraft, saveDraft } from '../../../state';

function renderSync(seed?: (app: SignedInApp) => Promise<unknown>): Promise<RenderedApp> {
  return renderSignedInApp({ url: '/sync', seed: async (app) => void (await seed?.(app)) });
}

async function addFailedLogs(app: SignedInApp, logCount = 1): Promise<void> {
  const logIds = [];
  for (let index = 0; index < logCount; index += 1) logIds.push(await addLog(app));
  await failUploads(app, logIds);
}

describe('the queue', () => {
  test('when empty, it says that everything is sent, and when', async () => {
    await renderSync();

    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
    expect(screen.getByText(/^Last synced today \d\d:\d\d$/)).toBeOnTheScreen();
  });

  test('queued items are counted by type', async () => {
    await renderSync((app) => addLog(app, {}, 2));

    expect(screen.getByText('3 items waiting')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photos: 2 queued' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Logs: 1 queued' })).toBeOnTheScreen();
  });

  test('a type opens to its items, and an item opens its record', async () => {
    const app = await renderSync(addLog);

    await app.tap('Logs: 1 queued');
    await app.tap(/Floor is wet/);

    expect(screen.getByRole('button', { name: 'Edit log' })).toBeOnTheScreen();
  });

  test('a deletion that has not reached the server is shown as waiting', async () => {
    await renderSync(async (app) => {
      app.services.setOnline(false);
      await app.execute(deleteLog(await addLog(app)));
    });

    expect(screen.getByText('1 deletion waiting')).toBeOnTheScreen();
  });

  test('an unsent urgent request and safety log tell the operator to call the control room', async () => {
    await renderSync(async (app) => {
      app.services.setOnline(false);
      await addLog(app, { category: 'safety' });
      const fields = { asset_id: buildAsset().id, title: 'Gas smell', priority: 'urgent' } as const;
      await app.execute(saveDraft(await app.execute(openWorkOrderDraft(fields))));
    });

    expect(screen.getByText('Not sent. Call the control room.')).toBeOnTheScreen();
    expect(screen.getByText(/1 urgent request, 1 safety log/)).toBeOnTheScreen();
  });
});

describe('Sync now', () => {
  test('it empties the queue', async () => {
    const app = await renderSync(addLog);

    await app.tap('Sync now');

    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  });

  test('during the upload, it shows which item is being sent', async () => {
    const app = await renderSync((seededApp) => addLog(seededApp, {}, 1));
    app.services.server.intercept = ({ method }) =>
      method === 'putLog' ? new Promise(() => undefined) : undefined;

    await app.tap('Sync now');

    expect(screen.getByText('Sending 2 of 2')).toBeOnTheScreen();
  });

  test('without signal, the screen says that the work is safe', async () => {
    const app = await renderSync(addLog);

    await runAndSettle(() => app.services.setOnline(false));

    expect(screen.getByText('No signal')).toBeOnTheScreen();
  });

  test('when the server does not answer, it says so', async () => {
    const app = await renderSync();
    app.services.server.isReachable = false;

    await app.tap('Sync now');

    expect(screen.getByText('Can’t reach the server')).toBeOnTheScreen();
  });

  test('when another server answers at the address, it points to Settings', async () => {
    const app = await renderSync();
    app.services.server.serverId = createStableId('another server');

    await app.tap('Sync now');

    expect(screen.getByText(/A different server now answers/)).toBeOnTheScreen();
  });

  test('a failed download is listed by what it was for', async () => {
    const app = await renderSync();
    app.services.server.intercept = ({ target }) =>
      target === 'history' ? 'server_error' : undefined;

    await app.tap('Sync now');

    expect(screen.getByText('Not downloaded')).toBeOnTheScreen();
    expect(screen.getByText('Task history')).toBeOnTheScreen();
  });

  test('after the session expires, it asks for sign-in and keeps the queue', async () => {
    const app = await renderSync(addLog);
    app.services.server.expireSessions();

    await app.tap('Sync now');
    await app.tap('Sign in again');

    expect(screen.getByText('1 item waiting to be sent')).toBeOnTheScreen();
  });
});

describe('a failed item', () => {
  test('Retry sends it once the server accepts it', async () => {
    const app = await renderSync(addFailedLogs);
    for (const id of Object.keys(app.store.getState().logs)) app.services.server.acceptRecord(id);

    await app.tap('Retry Floor is wet.');

    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  });

  test('Open shows its record', async () => {
    const app = await renderSync(addFailedLogs);

    await app.tap('Open Floor is wet.');

    expect(screen.getByText('This log could not be sent')).toBeOnTheScreen();
  });

  test('a failure without a response is not attributed to the server', async () => {
    await renderSync(async (app) => {
      app.services.setOnline(false);
      await addFailedLogs(app);
    });

    expect(screen.getByText('No connection to the server.')).toBeOnTheScreen();
  });

  test('of four, Sync shows the first three', async () => {
    await renderSync((seededApp) => addFailedLogs(seededApp, 4));

    expect(screen.getAllByRole('button', { name: /^Retry / })).toHaveLength(3);
  });

  test('with more than three, Show all lists every one', async () => {
    const app = await renderSync((seededApp) => addFailedLogs(seededApp, 4));

    await app.tap('Show all 4 failed items');

    expect(screen.getAllByRole('button', { name: /^Retry / })).toHaveLength(4);
  });
});

describe('damaged storage', () => {
  async function syncWithMissingPhoto(): Promise<RenderedApp> {
    const app = await renderSync((seededApp) => addLog(seededApp, {}, 1));
    const { photoFiles } = app.services;
    for (const uri of photoFiles.listUris()) await photoFiles.deleteTemporaryFile(uri);
    await app.tap('Sync now');
    return app;
  }

  test('a missing photo is reported with the text of its entry', async () => {
    await syncWithMissingPhoto();

    expect(screen.getByText('“Floor is wet.”')).toBeOnTheScreen();
  });

  test('Dismiss removes the report of a missing photo', async () => {
    const app = await syncWithMissingPhoto();

    await app.tap('Dismiss');

    expect(screen.queryByText('Missing photos')).not.toBeOnTheScreen();
  });

  test('an unreadable row is reported', async () => {
    await renderSync(async ({ account, services: { databaseFiles } }) => {
      const database = await databaseFiles.open(getAccountDatabaseFileName(account.key));
      await database.execAsync(`INSERT INTO records VALUES ('logs', 'truncated', '{"id":')`);
    });

    expect(screen.getByText('1 saved item can’t be read')).toBeOnTheScreen();
  });
});
