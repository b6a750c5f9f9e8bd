import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildPumpRound } from '../../../../test/builders';
import { type RenderedApp, renderSignedInApp, runAndSettle } from '../../../../test/render-app';
import { addWorkOrder } from '../../../../test/scenarios';

function renderRequestList(): Promise<RenderedApp> {
  return renderSignedInApp({
    procedures: [buildPumpRound()],
    url: '/requests',
    seed: async (app) => void (await addWorkOrder(app)),
  });
}

function pullToRefresh(): Promise<void> {
  return runAndSettle(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
}

test('pull-to-refresh without signal says why it failed', async () => {
  const app = await renderRequestList();
  await runAndSettle(() => app.services.setOnline(false));

  await pullToRefresh();

  expect(screen.getByText('No connection to the server.')).toBeOnTheScreen();
});
