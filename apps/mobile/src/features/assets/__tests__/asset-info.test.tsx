import { screen } from '@testing-library/react-native';

import {
  buildAsset,
  buildHistoryItem,
  buildProcedure,
  buildRemoteWorkOrder,
} from '../../../../test/builders';
import {
  createTestServices,
  type RenderedApp,
  renderSignedInApp,
} from '../../../../test/render-app';
import { findNode, findTask } from '../../../../test/run-seeds';
import { sendScannerInput } from '../../../../test/send-scanner-input';
import { selectRuns } from '../../../state';

const PUMP = buildAsset({ name: 'Feed pump 12', attributes: { 'Serial number': '0048212' } });
const PROCEDURE = buildProcedure({
  nodes: [
    { title: 'Inlet', asset: PUMP, tasks: [{ prompt: 'Inlet pressure', unit: 'psi' }] },
    { title: 'Motor', asset: PUMP, tag_code: 'M-12' },
  ],
});

async function scanAsset(code: string, services = createTestServices()): Promise<RenderedApp> {
  const app = await renderSignedInApp({ services, procedures: [PROCEDURE] });
  await app.tap('Scan an asset');
  await sendScannerInput(code);
  return app;
}

function getUnlocks(app: RenderedApp): unknown {
  return selectRuns(app.store.getState())[0]?.node_unlocks;
}

test('scanning an asset’s tag shows its attributes', async () => {
  await scanAsset('p-12');

  expect(screen.getByText('0048212')).toBeOnTheScreen();
});

test('scanning a node’s own tag shows the node’s asset', async () => {
  await scanAsset('M-12');

  expect(screen.getByRole('heading', { name: 'Feed pump 12' })).toBeOnTheScreen();
});

test('an unknown tag gets a message that quotes it', async () => {
  await scanAsset('XX-999');

  expect(screen.getByRole('alert')).toHaveTextContent(/Unknown tag.*XX-999/);
});

test('the latest reading is shown and an older one is not', async () => {
  const services = createTestServices();
  const task_id = findTask(PROCEDURE, 'Inlet pressure').id;
  services.server.addDownloadItems('history', [
    buildHistoryItem({ task_id, value: '41', recorded_at: '2026-03-08T12:00:00.000Z' }),
    buildHistoryItem({ task_id, value: '44.5', recorded_at: '2026-03-09T12:00:00.000Z' }),
  ]);

  await scanAsset('P-12', services);

  expect(await screen.findByText('44.5 psi')).toBeOnTheScreen();
  expect(screen.queryByText('41 psi')).toBeNull();
});

test('after the history read fails, Try again shows the latest reading', async () => {
  const services = createTestServices();
  const task_id = findTask(PROCEDURE, 'Inlet pressure').id;
  services.server.addDownloadItems('history', [buildHistoryItem({ task_id, value: '41' })]);
  const app = await renderSignedInApp({ services, procedures: [PROCEDURE] });
  await app.tap('Scan an asset');
  services.databaseFiles.failNextRead(/history/);
  await sendScannerInput('P-12');

  await app.tap('Try again');

  expect(await screen.findByText('41 psi')).toBeOnTheScreen();
});

test('an open request is listed and a finished one is not', async () => {
  const services = createTestServices();
  services.server.addDownloadItems('work-orders', [
    buildRemoteWorkOrder({ title: 'Seal is leaking' }),
    buildRemoteWorkOrder({ title: 'Guard is loose', review_status: 'done' }),
  ]);

  await scanAsset('P-12', services);

  expect(screen.getByText('Seal is leaking')).toBeOnTheScreen();
  expect(screen.queryByText('Guard is loose')).toBeNull();
});

test('opening a node with the scanned tag unlocks it without a second scan', async () => {
  const app = await scanAsset('P-12');

  await app.tap('Inlet');
  await app.tap('Start run');

  const node_id = findNode(PROCEDURE, 'Inlet').id;
  expect(getUnlocks(app)).toMatchObject([{ node_id, method: 'peripheral' }]);
});

test('opening a node with another tag asks for that tag', async () => {
  const app = await scanAsset('P-12');

  await app.tap(/^Motor/);
  await app.tap('Start run');

  expect(screen.getByText('Scan this node’s tag to unlock it')).toBeOnTheScreen();
  expect(getUnlocks(app)).toEqual([]);
});

test.each(['Raise request', 'Write log'])(
  '%s opens its form with the asset filled',
  async (action) => {
    const app = await scanAsset('P-12');

    await app.tap(action);

    expect(screen.getByRole('button', { name: 'Asset: Feed pump 12' })).toBeOnTheScreen();
  },
);
