import { expect, test } from 'vitest';

import { addLog, createAppWithReadings, editRecord } from '../../../test/scenarios';
import { createSignedInApp, type SignedInApp } from '../../../test/signed-in-app';
import {
  deleteLog,
  openEditDraft,
  saveDraft,
  saveResult,
  selectLog,
  selectLogs,
  setTaskInput,
  updateDraft,
} from '../../state';

async function createAppAfterLostResponse() {
  const app = await createSignedInApp();
  const id = await addLog(app);
  app.services.server.failNextRequest('drop_response');
  await app.account.sync.syncNow();
  return { app, id };
}

/** Runs a pass, and `action` while its log is in flight. */
async function syncDuring(app: SignedInApp, action: () => Promise<void>): Promise<void> {
  const { server } = app.services;
  server.intercept = ({ method }) => (method === 'putLog' ? action() : undefined);
  await app.account.sync.syncNow();
  server.intercept = () => undefined;
}

test('after a lost response, syncing again leaves one record on the server', async () => {
  const { app, id } = await createAppAfterLostResponse();
  await app.account.sync.syncNow();
  expect(app.services.server.getRecords('log')).toMatchObject([{ id, revision: 1 }]);
});

test('after a lost response, an edit reaches the server', async () => {
  const { app, id } = await createAppAfterLostResponse();
  await editRecord(app, 'log', id, { text: 'Edited' });
  await app.account.sync.syncNow();
  expect(app.services.server.getRecords('log')).toMatchObject([{ text: 'Edited' }]);
});

test('after a lost response, a deletion reaches the server', async () => {
  const { app, id } = await createAppAfterLostResponse();
  await app.execute(deleteLog(id));
  await app.account.sync.syncNow();
  expect(app.services.server.getRecords('log')).toEqual([]);
});

test('a record edited in flight stays pending', async () => {
  const app = await createSignedInApp();
  const id = await addLog(app);
  await syncDuring(app, () => editRecord(app, 'log', id, { text: 'Edited' }));
  expect(selectLog(app.getState(), id)).toMatchObject({ text: 'Edited', sync_state: 'pending' });
});

test('a record deleted in flight is gone from both sides after the next pass', async () => {
  const app = await createSignedInApp();
  const id = await addLog(app);
  await syncDuring(app, () => app.execute(deleteLog(id)));

  await app.account.sync.syncNow();

  expect(app.services.server.getRecords('log')).toEqual([]);
  expect(selectLogs(app.getState())).toEqual([]);
});

test('text typed in an editor whose record then syncs reaches the server', async () => {
  const app = await createSignedInApp();
  const id = await app.execute(openEditDraft({ type: 'log', id: await addLog(app) }));
  await app.execute(updateDraft(id, { text: 'Edited' }));
  await app.account.sync.syncNow();

  await app.execute(saveDraft(id));
  await app.account.sync.syncNow();

  expect(app.services.server.getRecords('log')).toMatchObject([{ text: 'Edited', revision: 2 }]);
});

test('a value typed over a result that then syncs reaches the server', async () => {
  const app = await createAppWithReadings(1);
  await app.execute(setTaskInput({ ...app.getTask(0), text: '3' }));
  await app.account.sync.syncNow();

  await app.execute(saveResult({ ...app.getTask(0), value: '31' }));
  await app.account.sync.syncNow();

  expect(app.services.server.getRecords('result')).toMatchObject([{ value: '31', revision: 2 }]);
});

test('an acknowledgement that cannot be written leaves the record pending', async () => {
  const app = await createSignedInApp();
  const id = await addLog(app);
  app.services.databaseFiles.isDiskFull = true;

  expect(await app.account.sync.syncNow()).toMatchObject({ status: 'storage_failure' });

  expect(selectLog(app.getState(), id)?.sync_state).toBe('pending');
});
