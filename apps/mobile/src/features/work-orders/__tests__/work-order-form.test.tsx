import { fireEvent, screen } from '@testing-library/react-native';

import { buildPumpRound, buildRemoteWorkOrder } from '../../../../test/builders';
import {
  fillRequest,
  renderSavedReading,
  selectPriority,
  takePhotos,
} from '../../../../test/form-actions';
import {
  createTestServices,
  type RenderedApp,
  renderSignedInApp,
  runAndSettle,
} from '../../../../test/render-app';
import { selectWorkOrders } from '../../../state';

const TITLE_ERROR = 'Enter a title of at least 3 characters.';

async function renderOfflineRequests(services = createTestServices()): Promise<RenderedApp> {
  const app = await renderSignedInApp({
    services,
    procedures: [buildPumpRound()],
    url: '/requests',
  });
  await runAndSettle(() => services.setOnline(false));
  return app;
}

test('a blank form shows an error beside the asset and the title', async () => {
  const app = await renderOfflineRequests();
  await app.tap('New request');

  await app.tap('Submit request');

  expect(screen.getByText('Choose an asset.')).toBeOnTheScreen();
  expect(screen.getByText(TITLE_ERROR)).toBeOnTheScreen();
});

test('changing a field clears only its error', async () => {
  const app = await renderOfflineRequests();
  await app.tap('New request');
  await app.tap('Submit request');

  await app.fill('Title', 'Leak');

  expect(screen.queryByText(TITLE_ERROR)).toBeNull();
  expect(screen.getByText('Choose an asset.')).toBeOnTheScreen();
});

test('offline, the form says when the request will be sent', async () => {
  const app = await renderOfflineRequests();

  await app.tap('New request');

  expect(screen.getByText('No signal. It will send when you reconnect.')).toBeOnTheScreen();
});

test('closing a filled form lists it as a draft', async () => {
  const app = await renderOfflineRequests();
  await fillRequest(app);

  await app.tap('Close');

  expect(screen.getByText('Flange is dripping')).toBeOnTheScreen();
  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

test('closing an untouched form lists nothing', async () => {
  const app = await renderOfflineRequests();
  await app.tap('New request');

  await app.tap('Close');

  expect(screen.getByText('No requests yet')).toBeOnTheScreen();
});

test('after a kill the draft reopens with its title and photo', async () => {
  const app = await renderOfflineRequests();
  await fillRequest(app);
  await takePhotos(app, 1);

  await app.restart('/requests');
  await app.tap(/Flange is dripping/);
  await app.tap('Finish request');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Flange is dripping');
  expect(screen.getByText('1 of 5')).toBeOnTheScreen();
});

test('a draft that could not be written asks before it is left', async () => {
  const app = await renderOfflineRequests();
  await fillRequest(app);
  app.services.databaseFiles.isDiskFull = true;
  await app.fill('Description', 'One drip a second.');

  await app.tap('Close');

  expect(screen.getByText('It could not be saved as a draft.')).toBeOnTheScreen();
});

test('three taps on Submit queue one request', async () => {
  const app = await renderOfflineRequests();
  await fillRequest(app);
  const button = screen.getByRole('button', { name: 'Submit request' });

  await runAndSettle(() => [1, 2, 3].forEach(() => fireEvent.press(button)));

  expect(selectWorkOrders(app.store.getState())).toHaveLength(1);
  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

test('offline, the form lists the open requests of the asset and no closed one', async () => {
  const services = createTestServices();
  services.server.addDownloadItems('work-orders', [
    buildRemoteWorkOrder({ title: 'Seal is leaking', review_status: 'accepted' }),
    buildRemoteWorkOrder({ title: 'Guard is loose', review_status: 'done' }),
  ]);
  const app = await renderOfflineRequests(services);
  await fillRequest(app);

  await app.tap(/1 request is already open for this asset/);

  expect(screen.getByText('Accepted')).toBeOnTheScreen();
  expect(screen.queryByText('Guard is loose')).toBeNull();
});

test('from a task, Submit links the reading and returns to that task', async () => {
  const app = await renderSavedReading('62');

  await app.tap('Request');
  await app.tap('Submit request');

  expect(screen.getByText('Read the pressure')).toBeOnTheScreen();
  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  expect(app.services.server.getRecords('work_order')).toMatchObject([
    { title: 'Pressure too high', result_id: app.getResult()?.id },
  ]);
});

test('back on the task, an unsent urgent request says to call the control room', async () => {
  const app = await renderSavedReading();
  await runAndSettle(() => app.services.setOnline(false));
  await app.tap('Request');

  await selectPriority(app, 'Urgent');
  await app.tap('Submit request');

  expect(screen.getByText('Not sent. Call the control room.')).toBeOnTheScreen();
});
