import { expect, test } from 'vitest';

import { buildAsset, buildHistoryItem, buildRemoteWorkOrder } from '../../../test/builders';
import {
  addLog,
  addNote,
  addWorkOrder,
  createAppInRun,
  createAppWithReadings,
  editRecord,
} from '../../../test/scenarios';
import { createSignedInApp } from '../../../test/signed-in-app';
import {
  deleteLog,
  mergeHistory,
  mergeTaskHistory,
  saveResult,
  selectLocalHistory,
  selectLogs,
  selectOpenWorkOrders,
  selectQueueByType,
  selectWorkOrder,
} from '..';

/** The phone has downloaded the server's copy of a log that is still pending. */
async function createAppWithUnacknowledgedLog() {
  const app = await createSignedInApp();
  const id = await addLog(app);
  app.services.server.failNextRequest('drop_response');
  await app.account.sync.syncNow();
  return { app, id };
}

test('a local edit wins over the downloaded copy', async () => {
  const { app, id } = await createAppWithUnacknowledgedLog();
  await editRecord(app, 'log', id, { text: 'Edited' });
  expect(selectLogs(app.getState())).toMatchObject([{ text: 'Edited', sync_state: 'pending' }]);
});

test('a local deletion hides the downloaded copy', async () => {
  const { app, id } = await createAppWithUnacknowledgedLog();
  await app.execute(deleteLog(id));
  expect(selectLogs(app.getState())).toEqual([]);
});

test('a request shows the number and the review from the server', async () => {
  const app = await createSignedInApp();
  const id = await addWorkOrder(app);
  await app.account.sync.syncNow();
  app.services.server.reviewWorkOrder(id, 'accepted', 'Planned for Friday');

  await app.account.sync.syncNow();

  expect(selectWorkOrder(app.getState(), id)).toMatchObject({
    status: 'submitted',
    work_order_number: 1,
    review_status: 'accepted',
    review_comment: 'Planned for Friday',
  });
});

test("an asset's open requests include queued ones and leave out closed ones", async () => {
  const app = await createSignedInApp();
  const open = buildRemoteWorkOrder();
  const closed = buildRemoteWorkOrder({ review_status: 'done' });
  app.services.server.addDownloadItems('work-orders', [open, closed]);
  await app.account.sync.syncNow();
  app.services.setOnline(false);

  const queuedId = await addWorkOrder(app);

  const workOrders = selectOpenWorkOrders(app.getState(), buildAsset().id);
  expect(workOrders.map(({ id }) => id)).toEqual([queuedId, open.id]);
});

test("history lists this phone's unsynced result with its note before older ones", async () => {
  const app = await createAppInRun();
  const { taskId } = app.getTask(0);
  const cachedItem = buildHistoryItem({ task_id: taskId });
  await addNote(app, (await app.execute(saveResult({ ...app.getTask(0), value: '44' }))).id);

  const history = mergeHistory(
    [cachedItem],
    selectLocalHistory(app.getState()),
    (result) => result.task_id === taskId,
  );

  expect(history).toMatchObject([
    { value: '44', unit: 'psi', sync_state: 'pending', notes: [{ text: 'Checked twice.' }] },
    { id: cachedItem.id, sync_state: 'synced' },
  ]);
});

test("a queued result is described in the operator's words and leads to its task", async () => {
  const app = await createAppInRun();
  await app.execute(saveResult({ ...app.getTask(0), value: '44' }));
  expect(selectQueueByType(app.getState()).result).toMatchObject([
    {
      title: 'Inlet pressure: 44 psi',
      subtitle: 'PR-101 · P-12 inlet',
      target: { screen: 'task', ...app.getTask(0) },
    },
  ]);
});

test("a task's history has this phone's results for that task only", async () => {
  const app = await createAppWithReadings(2);

  const history = mergeTaskHistory([], selectLocalHistory(app.getState()), [app.getTask(1).taskId]);

  expect(history.map(({ id }) => id)).toEqual([app.resultIds[1]]);
});
