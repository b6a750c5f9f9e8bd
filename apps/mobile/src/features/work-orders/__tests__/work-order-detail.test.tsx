import type { Priority } from '@gaugewalk/domain';
import { screen } from '@testing-library/react-native';

import { buildPumpRound, buildRemoteWorkOrder } from '../../../../test/builders';
import { selectOption } from '../../../../test/form-actions';
import {
  createTestServices,
  type RenderedApp,
  renderSignedInApp,
  runAndSettle,
} from '../../../../test/render-app';
import { addWorkOrder, editRecord } from '../../../../test/scenarios';

const CONTROL_ROOM_NOTICE = 'Not sent. Call the control room.';

type QueuedRequestApp = RenderedApp & { workOrderId: string };

/** Opens the queued request "Seal is leaking". The server is reachable, but no pass has run. */
async function renderQueuedRequest({
  photoCount = 0,
  priority = 'medium',
}: { photoCount?: number; priority?: Priority } = {}): Promise<QueuedRequestApp> {
  let workOrderId = '';
  const app = await renderSignedInApp({
    procedures: [buildPumpRound()],
    url: '/requests',
    async seed(seededApp) {
      seededApp.services.setOnline(false);
      workOrderId = await addWorkOrder(seededApp, photoCount);
      await editRecord(seededApp, 'work_order', workOrderId, { priority });
    },
  });
  await app.tap(/Seal is leaking/);
  app.services.server.isReachable = true;
  return Object.assign(app, { workOrderId });
}

async function renderRemoteRequest(): Promise<RenderedApp> {
  const services = createTestServices();
  services.server.addDownloadItems('work-orders', [buildRemoteWorkOrder()]);
  return renderSignedInApp({ services, procedures: [buildPumpRound()], url: '/requests' });
}

test('a queued request shows how many of its photos are sent', async () => {
  await renderQueuedRequest({ photoCount: 2 });

  expect(screen.getByText('0 of 2 photos sent')).toBeOnTheScreen();
});

test('Send now uploads the request with its photos and shows its number', async () => {
  const app = await renderQueuedRequest({ photoCount: 2 });

  await app.tap('Send now');

  expect(await screen.findByText(/^Received as WR-\d+$/)).toBeOnTheScreen();
  expect(app.services.server.getRecords('photo')).toHaveLength(2);
});

test('after the session expires, a queued request says that it sends after sign-in', async () => {
  const app = await renderQueuedRequest();
  app.services.server.expireSessions();

  await app.tap('Send now');

  expect(screen.getByText('Safe on this phone. It sends when you sign in.')).toBeOnTheScreen();
});

test('a queued request can be edited', async () => {
  const app = await renderQueuedRequest();

  await app.tap('Edit');
  await app.fill('Title', 'Seal has burst');
  await app.tap('Save changes');

  expect(screen.getByRole('heading', { name: 'Seal has burst' })).toBeOnTheScreen();
});

test('discarded changes leave the queued request as it was', async () => {
  const app = await renderQueuedRequest();
  await app.tap('Edit');
  await app.fill('Title', 'Seal has burst');

  await app.tap('Close');
  await app.tap('Discard');

  expect(screen.getByRole('heading', { name: 'Seal is leaking' })).toBeOnTheScreen();
});

test('deleting a queued request empties the list and deletes its photo', async () => {
  const app = await renderQueuedRequest({ photoCount: 1 });

  await app.tap('Delete request');
  await app.tap('Delete');

  expect(screen.getByText('No requests yet')).toBeOnTheScreen();
  expect(app.services.photoFiles.listFiles()).toEqual([]);
});

test('a submitted request can be neither edited nor deleted', async () => {
  const app = await renderQueuedRequest();

  await app.tap('Send now');

  expect(screen.getByText('Submitted')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Delete request)$/ })).toBeNull();
});

test('a submitted request takes a follow-up note', async () => {
  const app = await renderQueuedRequest();
  await app.tap('Send now');

  await app.tap('Add follow-up note');
  await app.tap('Getting worse');
  await app.tap('Save note');

  expect(screen.getByText('Getting worse.')).toBeOnTheScreen();
});

test('after five rejections the request is Failed with the message of the server', async () => {
  const app = await renderQueuedRequest();
  app.services.server.rejectRecord(app.workOrderId, 'Storage is full.');

  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await app.tap(/^(Send now|Retry)$/);
  }

  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByText('The server said: Storage is full.')).toBeOnTheScreen();
});

test('when the server rejects Send now, the footer says that the request is still not sent', async () => {
  const app = await renderQueuedRequest();
  app.services.server.rejectRecord(app.workOrderId, 'Storage is full.');

  await app.tap('Send now');

  expect(screen.getByText('Still not sent. Try again later.')).toBeOnTheScreen();
});

test('an urgent request says to call the control room until it is sent', async () => {
  const app = await renderQueuedRequest({ priority: 'urgent' });
  expect(screen.getByText(CONTROL_ROOM_NOTICE)).toBeOnTheScreen();

  await app.tap('Send now');

  expect(screen.queryByText(CONTROL_ROOM_NOTICE)).toBeNull();
});

test('a download brings the review with its comment', async () => {
  const app = await renderQueuedRequest();
  await app.tap('Send now');
  app.services.server.reviewWorkOrder(app.workOrderId, 'rejected', 'Already planned.');

  await runAndSettle(() => app.session.getSnapshot().account?.sync.syncNow());

  expect(screen.getByText('Rejected by the supervisor')).toBeOnTheScreen();
  expect(screen.getByText('Already planned.')).toBeOnTheScreen();
});

test('the request of another operator is listed only under Whole site', async () => {
  await renderRemoteRequest();
  expect(screen.queryByText('Seal is leaking')).toBeNull();

  await selectOption('Whole site');

  expect(screen.getByText('Seal is leaking')).toBeOnTheScreen();
});

test('the request of another operator takes no follow-up note', async () => {
  const app = await renderRemoteRequest();
  await selectOption('Whole site');

  await app.tap(/Seal is leaking/);

  expect(screen.getByText('Received as WR-41')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add follow-up note' })).toBeNull();
});
