import { screen } from '@testing-library/react-native';

import { failUploads } from '../../../../test/fail-uploads';
import { renderSignedInApp } from '../../../../test/render-app';
import { addLog, addWaitingDeletion } from '../../../../test/scenarios';
import type { SignedInApp } from '../../../../test/signed-in-app';

function failAssetDownloads({ services }: SignedInApp): void {
  services.server.intercept = ({ target }) => (target === 'assets' ? 'server_error' : undefined);
}

const CASES: [condition: string, label: string, prepare: (app: SignedInApp) => unknown][] = [
  ['an empty queue', 'Synced', () => undefined],
  ['a queued log', '1 queued', addLog],
  ['a waiting deletion', 'Not synced', addWaitingDeletion],
  ['no signal', 'Offline', (app) => app.services.setOnline(false)],
  ['an unreachable server', 'Offline', (app) => (app.services.server.isReachable = false)],
  ['a failed download', 'Not synced', failAssetDownloads],
  ['a failed log', '1 failed', async (app) => failUploads(app, [await addLog(app)])],
  ['an expired session', 'Sign in', (app) => app.services.server.expireSessions()],
];

test.each(CASES)('with %s, the indicator reads "%s"', async (_condition, label, prepare) => {
  await renderSignedInApp({ seed: async (app) => void (await prepare(app)) });

  expect(screen.getByRole('button', { name: `Sync status: ${label}` })).toBeOnTheScreen();
});

test('a tap on the indicator opens Sync', async () => {
  const app = await renderSignedInApp();

  await app.tap(/^Sync status/);

  expect(screen.getByRole('button', { name: 'Sync now' })).toBeOnTheScreen();
});
