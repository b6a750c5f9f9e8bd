import type { Procedure } from '@gaugewalk/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildProcedure, buildPumpRound } from '../../../../test/builders';
import type { FakeCamera } from '../../../../test/fake-camera';
import {
  createTestServices,
  type RenderedApp,
  renderSignedInApp,
  runAndSettle,
} from '../../../../test/render-app';
import { findNode, seedRun } from '../../../../test/run-seeds';
import { sendScannerInput } from '../../../../test/send-scanner-input';
import { SCAN_IDLE_TIMEOUT_MS } from '../scan-decoder';

const PUMP_ROUND = buildPumpRound();
const P_12_NODE = findNode(PUMP_ROUND, 'P-12 inlet');
const P_13_NODE = findNode(PUMP_ROUND, 'P-13 inlet');
const MISMATCH = 'Tag belongs to Feed pump P-13, not this node';

function renderScan({
  procedure = PUMP_ROUND,
  query = `?nodeId=${procedure.nodes[0]?.id}`,
  otherProcedures = [],
  services,
}: {
  procedure?: Procedure;
  query?: string;
  otherProcedures?: Procedure[];
  services?: ReturnType<typeof createTestServices>;
} = {}): Promise<RenderedApp> {
  return renderSignedInApp({
    services,
    procedures: [procedure, ...otherProcedures],
    seed: async (app) => `/runs/${await seedRun(app, procedure)}/scan${query}`,
  });
}

function getUnlocks(app: RenderedApp): unknown[] {
  return Object.values(app.store.getState().runs).flatMap((run) => run.node_unlocks);
}

async function skipUnreachableNode(app: RenderedApp): Promise<void> {
  await app.tap('Can’t reach it');
  await app.tap('Out of service');
  await app.tap('Skip node');
}

describe('Unlock node', () => {
  test('a tag that the camera reports on every frame unlocks once', async () => {
    const app = await renderScan();
    const viewfinder = screen.getByTestId('scan-viewfinder');

    await runAndSettle(() => [1, 2, 3].forEach(() => fireEvent(viewfinder, 'scan', 'P-12')));

    expect(getUnlocks(app)).toMatchObject([{ node_id: P_12_NODE.id, method: 'camera' }]);
    expect(app.services.haptics.played).toEqual(['success']);
  });

  test('a scanner’s " p-12 " unlocks the node as peripheral', async () => {
    const app = await renderScan();

    await sendScannerInput(' p-12 ');

    expect(getUnlocks(app)).toMatchObject([{ method: 'peripheral' }]);
  });

  test('keys typed slowly but delivered together unlock the node as manual', async () => {
    const app = await renderScan();

    await sendScannerInput('P-12', 'Handheld scanner', 250);

    expect(getUnlocks(app)).toMatchObject([{ method: 'manual' }]);
  });

  test('a scanner’s P-120 without a suffix is an unknown tag and unlocks nothing', async () => {
    const app = await renderScan();

    await app.fill('Handheld scanner', 'P-12');
    await app.fill('Handheld scanner', 'P-120');
    await runAndSettle(() => app.services.clock.advance(SCAN_IDLE_TIMEOUT_MS));

    expect(screen.getByText('Unknown tag')).toBeOnTheScreen();
    expect(getUnlocks(app)).toEqual([]);
  });

  test('P-13 and P-12 in quick succession unlock P-12 only', async () => {
    const app = await renderScan();

    await app.fill('Handheld scanner', 'P-13\rP-12\r');

    expect(getUnlocks(app)).toMatchObject([{ node_id: P_12_NODE.id }]);
  });

  test('a code entered with Type code is recorded as manual', async () => {
    const app = await renderScan();

    await app.tap('Type code');
    await app.fill('Tag code', 'p-12');
    await app.tap('Unlock');

    expect(getUnlocks(app)).toMatchObject([{ method: 'manual' }]);
  });

  test('the expected code is not displayed, also after a mismatch', async () => {
    const asset = { tag_code: 'ZX-77', name: 'Feed pump' };
    const app = await renderScan({
      procedure: buildProcedure({ nodes: [{ title: 'Inlet', asset }] }),
    });

    await app.scanWithCamera('P-13');
    await app.tap('Type code');

    expect(screen.queryByText(/ZX-77/i)).toBeNull();
    expect(screen.queryByPlaceholderText(/ZX-77/i)).toBeNull();
  });

  test('a wrong tag that stays in view vibrates once', async () => {
    const app = await renderScan();

    await app.scanWithCamera('P-13');
    await app.scanWithCamera('P-13');

    expect(screen.getByText(MISMATCH)).toBeOnTheScreen();
    expect(app.services.haptics.played).toEqual(['error']);
  });

  test('accepting the offer after a mismatch unlocks the scanned node', async () => {
    const app = await renderScan();
    await app.scanWithCamera('P-13');

    await app.tap('Go to P-13 inlet');

    expect(getUnlocks(app)).toMatchObject([{ node_id: P_13_NODE.id, method: 'camera' }]);
  });

  test('a tag from another procedure names its asset and offers no node', async () => {
    const boilerLog = buildProcedure({ nodes: [{ asset: { tag_code: 'B-1', name: 'Boiler 1' } }] });
    const app = await renderScan({ otherProcedures: [boilerLog] });

    await app.scanWithCamera('B-1');

    expect(screen.getByText('Tag belongs to Boiler 1, not this node')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Go to/ })).toBeNull();
  });

  test('an unlock whose write fails leaves the node locked', async () => {
    const app = await renderScan();
    app.services.databaseFiles.failNextWrite();

    await app.scanWithCamera('P-12');

    expect(getUnlocks(app)).toEqual([]);
  });

  test('an unlock whose write fails can be retried without scanning again', async () => {
    const app = await renderScan();
    app.services.databaseFiles.failNextWrite();
    await app.scanWithCamera('P-12');

    await app.tap('Try again');

    expect(getUnlocks(app)).toHaveLength(1);
  });

  test('skipping an unreachable node skips its tasks without an unlock', async () => {
    const app = await renderScan();

    await skipUnreachableNode(app);

    const results = Object.values(app.store.getState().results).flatMap((runResults) =>
      Object.values(runResults),
    );
    expect(results.map(({ skipped }) => skipped)).toEqual([true, true, true]);
    expect(getUnlocks(app)).toEqual([]);
  });

  test('skipping an unreachable node opens Scan for the next node', async () => {
    const app = await renderScan();

    await skipUnreachableNode(app);

    expect(screen.getByRole('heading', { name: 'P-13 inlet' })).toBeOnTheScreen();
  });

  test('the torch button switches the torch on', async () => {
    const app = await renderScan();

    await app.tap('Turn torch on');

    expect(screen.getByTestId('scan-viewfinder')).toHaveProp('isTorchOn', true);
  });
});

describe('Scan any tag', () => {
  test('a tag of a later node unlocks that node', async () => {
    const app = await renderScan({ query: '' });

    await app.scanWithCamera('P-13');

    expect(getUnlocks(app)).toMatchObject([{ node_id: P_13_NODE.id }]);
  });

  test('a tag that two nodes share unlocks only the chosen one', async () => {
    const nodes = ['Inlet', 'Motor'].map((title) => ({ title, tag_code: 'P-12' }));
    const procedure = buildProcedure({ nodes });
    const app = await renderScan({ procedure, query: '' });

    await app.scanWithCamera('P-12');
    await app.tap(/^Motor/);

    expect(getUnlocks(app)).toMatchObject([{ node_id: findNode(procedure, 'Motor').id }]);
  });
});

describe('without the camera', () => {
  function renderScanWithCamera(camera: Partial<FakeCamera>): Promise<RenderedApp> {
    const services = createTestServices();
    Object.assign(services.camera, camera);
    return renderScan({ services });
  }

  test('allowing the camera on first use starts the viewfinder', async () => {
    const app = await renderScanWithCamera({ permission: 'undetermined' });

    await app.tap('Allow camera');

    expect(screen.getByTestId('scan-viewfinder')).toBeOnTheScreen();
  });

  test.each(['denied', 'blocked'] as const)(
    'permission %s links to system settings',
    async (permission) => {
      const app = await renderScanWithCamera({ permission });

      await app.tap('Open system settings');

      expect(app.services.camera.openedSettingsCount).toBe(1);
    },
  );

  test('with permission blocked a scanner still unlocks the node', async () => {
    const app = await renderScanWithCamera({ permission: 'blocked' });

    await sendScannerInput('P-12');

    expect(getUnlocks(app)).toHaveLength(1);
  });

  test('permission granted in system settings starts the viewfinder on return', async () => {
    const { services } = await renderScanWithCamera({ permission: 'blocked' });

    services.camera.permission = 'granted';
    await runAndSettle(() => services.appLifecycle.setInForeground(true));

    expect(screen.getByTestId('scan-viewfinder')).toBeOnTheScreen();
  });

  test('a camera that failed to start is restarted by Try again', async () => {
    const app = await renderScanWithCamera({ fault: 'start' });
    app.services.camera.fault = 'none';

    await app.tap('Try again');

    expect(screen.getByTestId('scan-viewfinder')).toBeOnTheScreen();
  });
});
