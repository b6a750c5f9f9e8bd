import type { Procedure } from '@gaugewalk/domain';
import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import {
  buildHistoryItem,
  buildPumpRound,
  buildRemoteLog,
  buildRemoteRun,
  buildRemoteWorkOrder,
} from '../../../../test/builders';
import {
  createTestServices,
  type RenderedApp,
  renderSignedInApp,
} from '../../../../test/render-app';
import { startUnlockedRun } from '../../../../test/scenarios';
import type { DownloadResource } from '../../../api/sync-api';
import { saveResult } from '../../../state';

const PUMP_ROUND = buildPumpRound();
const PRESSURE_TASK_ID = String(PUMP_ROUND.nodes[0]?.tasks[0]?.id);
const TWO_HOURS_AGO = '2026-03-10T10:00:00.000Z';

/** Downloads `items`, then opens the handover with no signal. */
function renderOfflineHandover(
  resource: DownloadResource,
  items: { id: string }[],
  procedure: Procedure = PUMP_ROUND,
): Promise<RenderedApp> {
  const services = createTestServices();
  services.server.addDownloadItems(resource, items);
  return renderSignedInApp({
    services,
    procedures: [procedure],
    url: '/handover',
    seed: async () => services.setOnline(false),
  });
}

function buildHighReading(recordedAt: string): { id: string } {
  const fields = { task_id: PRESSURE_TASK_ID, value: '62', out_of_limit: true };
  return buildHistoryItem({ ...fields, recorded_at: recordedAt });
}

describe('offline', () => {
  test('another operator’s out-of-limit reading is listed with its limits and author', async () => {
    await renderOfflineHandover('history', [buildHighReading(TWO_HOURS_AGO)]);

    expect(screen.getByRole('button', { name: /^Feed pump P-12/ })).toHaveTextContent(
      /62 psi.*10–50 psi.*Night Operator/,
    );
  });

  test('a reading from 13 hours ago leaves nothing to hand over', async () => {
    await renderOfflineHandover('history', [buildHighReading('2026-03-09T23:00:00.000Z')]);

    expect(screen.getByText('Nothing to hand over')).toBeOnTheScreen();
  });

  test('a skipped node is listed with how many tasks were skipped', async () => {
    const skip = { task_id: PRESSURE_TASK_ID, value: '', skipped: true };
    await renderOfflineHandover('history', [
      buildHistoryItem({ ...skip, recorded_at: TWO_HOURS_AGO }),
    ]);

    expect(screen.getByText('Pump round · 1 of 3 tasks skipped')).toBeOnTheScreen();
  });

  test('an abandoned run is listed with its reason', async () => {
    const ending = { completed_at: null, abandoned_at: TWO_HOURS_AGO, abandon_reason: 'Alarm' };
    await renderOfflineHandover('runs', [buildRemoteRun(ending)]);

    expect(screen.getByRole('button', { name: /Abandoned/ })).toHaveTextContent(/“Alarm”/);
  });

  test('a scheduled round that nobody walked is listed as missed', async () => {
    const scheduledRound = buildPumpRound({
      schedule: {
        times: ['06:00'],
        weekdays: [1, 2, 3, 4, 5, 6, 7],
        minutes_before: 60,
        minutes_after: 60,
      },
      schedule_starts_at: '2026-03-01T00:00:00.000Z',
    });
    await renderOfflineHandover('runs', [], scheduledRound);

    expect(screen.getByText(/^PR-101 · Was due /)).toBeOnTheScreen();
  });

  test('an open urgent request is listed, and a medium one is not', async () => {
    await renderOfflineHandover('work-orders', [
      buildRemoteWorkOrder({ title: 'Gas smell', priority: 'urgent' }),
      buildRemoteWorkOrder({ title: 'Paint peeling', priority: 'medium' }),
    ]);

    expect(screen.getByText('Gas smell')).toBeOnTheScreen();
    expect(screen.queryByText('Paint peeling')).not.toBeOnTheScreen();
  });

  test('another operator’s shift log opens read-only', async () => {
    const app = await renderOfflineHandover('logs', [
      buildRemoteLog({ created_at: TWO_HOURS_AGO }),
    ]);

    await app.tap(/Quiet shift/);

    expect(screen.getByRole('heading', { name: 'Log' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Delete|correction/ })).not.toBeOnTheScreen();
  });

  test('the operator’s own unsent reading is listed', async () => {
    await renderSignedInApp({
      procedures: [PUMP_ROUND],
      url: '/handover',
      async seed(app) {
        app.services.setOnline(false);
        const run = await startUnlockedRun(app, PUMP_ROUND);
        await app.execute(saveResult({ ...run.getTask(0), value: '62' }));
      },
    });

    expect(screen.getByRole('button', { name: '62 psi' })).toHaveTextContent(/Day Operator/);
  });
});

describe('freshness', () => {
  test('three hours after the last download, it says how old the data is', async () => {
    await renderSignedInApp({
      procedures: [PUMP_ROUND],
      url: '/handover',
      async seed({ services }) {
        services.setOnline(false);
        services.clock.advance(3 * millisecondsInHour);
      },
    });

    expect(screen.getByText(/^That is over 3 h ago/)).toBeOnTheScreen();
  });

  test('Update downloads what was written since', async () => {
    const app = await renderSignedInApp({ url: '/handover' });
    app.services.server.addDownloadItems('logs', [buildRemoteLog({ created_at: TWO_HOURS_AGO })]);

    await app.tap('Update');

    expect(screen.getByText('Quiet shift.')).toBeOnTheScreen();
  });

  test('Update without signal says why it failed', async () => {
    const app = await renderOfflineHandover('logs', []);

    await app.tap('Update');

    expect(screen.getByText('No connection to the server.')).toBeOnTheScreen();
  });

  test('until history has been downloaded, it does not claim that there is nothing to hand over', async () => {
    await renderSignedInApp({ url: '/handover' });

    expect(screen.getByText('Not fully downloaded yet')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing to hand over')).not.toBeOnTheScreen();
  });

  test('until history has been downloaded, the out-of-limit count is unknown and not zero', async () => {
    await renderSignedInApp({ url: '/handover' });

    expect(screen.getByLabelText('Out of limit: unknown')).toHaveTextContent(/^–/);
  });

  test('before the first download, it says that there is no handover yet', async () => {
    const services = createTestServices();
    services.server.intercept = ({ method }) => (method === 'getSite' ? 'server_error' : undefined);

    await renderSignedInApp({ services, url: '/handover' });

    expect(screen.getByText('No handover on this phone yet')).toBeOnTheScreen();
  });
});

describe('the history cache', () => {
  test('while it is read, a loading state is shown', async () => {
    const app = await renderSignedInApp({ url: '/logs', procedures: [PUMP_ROUND] });
    app.services.databaseFiles.pauseReads();

    await app.tap(/Shift handover/);

    expect(screen.getByText('Loading the handover')).toBeOnTheScreen();
  });

  test('when the read fails, the screen does not claim that there is nothing to hand over', async () => {
    const app = await renderSignedInApp({ url: '/logs', procedures: [PUMP_ROUND] });
    app.services.databaseFiles.failNextRead(/history/);

    await app.tap(/Shift handover/);

    expect(screen.getByText('Couldn’t read the saved readings')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing to hand over')).not.toBeOnTheScreen();
  });
});
