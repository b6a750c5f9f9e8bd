import { DRIFT_PROCEDURES_PER_PAGE } from '@gaugewalk/domain/console/trends';

import { expect, OTHER_SITE_OPERATOR, SUPERVISOR, test } from '../support';
import { getButton, openSection, refetchQueries, submitSignIn } from '../support/console';
import { addWalkedProcedures } from '../support/walked-procedures';
import { captureConsolePage, captureConsoleState } from './capture';

const DATA_REQUEST_PATTERN = /\/api\/(?!session)/;
const NEXT_PAGE_REQUEST_PATTERN = /[?&]cursor=/;
const SECTIONS_WITH_LOADING_STATE = ['Overview', 'Exceptions', 'Rounds', 'Runs', 'Handover'];
const SECTIONS_WITH_EMPTY_STATE = [
  'Overview',
  'Exceptions',
  'Rounds',
  'Runs',
  'Requests',
  'Logs',
  'Handover',
  'Procedures',
  'Assets',
];

test('sign-in', async ({ page, browserMonitor }) => {
  browserMonitor.allowMessage(/status of 401/);
  await page.goto('/console/');
  await captureConsolePage(page, 'sign-in');
  await submitSignIn(page, { ...SUPERVISOR, password: 'wrong' });
  await page.getByRole('alert').waitFor();
  await captureConsolePage(page, 'sign-in-error');
});

test('launch', async ({ page }) => {
  await page.route('**/api/session', () => undefined);
  await page.goto('/console/');
  await page.getByRole('status', { name: 'Loading' }).waitFor();
  await captureConsoleState(page, 'launch');
});

test('launch without a server', async ({ page, browserMonitor }) => {
  browserMonitor.allowMessage(/ERR_FAILED/);
  await page.route('**/api/session', (route) => route.abort());
  await page.goto('/console/');
  await captureConsolePage(page, 'launch-error');
});

test('an expired session', async ({ consolePage: page, runSql, browserMonitor }) => {
  browserMonitor.allowMessage(/status of 401/);
  await openSection(page, 'Settings');
  await runSql('delete from sessions');
  await refetchQueries(page);
  await page.getByText('Your session has ended').waitFor();
  await captureConsolePage(page, 'session-expired');
});

test('pages that are loading', async ({ consolePage: page }) => {
  await page.route(DATA_REQUEST_PATTERN, () => undefined);
  await page.reload();
  for (const section of SECTIONS_WITH_LOADING_STATE) {
    await openSection(page, section);
    await captureConsoleState(page, `loading-${section.toLowerCase()}`);
  }
  await page.goto(`/console/runs/${crypto.randomUUID()}`);
  await page.getByRole('heading', { name: 'Run' }).waitFor();
  await captureConsoleState(page, 'loading-run');
});

test('a page whose code cannot be fetched', async ({ consolePage: page, browserMonitor }) => {
  browserMonitor.allowMessage(/ERR_FAILED|dynamically imported module/);
  await page.route('**/static/users-page-*', (route) => route.abort());
  await page.getByRole('link', { name: 'Users' }).click();
  await getButton(page, 'Reload').waitFor();
  await captureConsolePage(page, 'crash');
});

test('a list that goes offline', async ({ consolePage: page, browserMonitor }) => {
  browserMonitor.allowMessage(/ERR_INTERNET_DISCONNECTED/);
  await openSection(page, 'Requests');
  await getButton(page, 'Reject').waitFor();
  await page.context().setOffline(true);
  await refetchQueries(page);
  await page.getByText('could not be refreshed').waitFor();
  await captureConsolePage(page, 'requests-offline');
});

test('a list whose next page fails', async ({ consolePage: page, browserMonitor }) => {
  browserMonitor.allowMessage(/ERR_FAILED/);
  await page.route(NEXT_PAGE_REQUEST_PATTERN, (route) => route.abort());
  await openSection(page, 'Runs');
  await getButton(page, 'Show more').click();
  await page.getByRole('alert').waitFor();
  await captureConsolePage(page, 'runs-show-more-error');
});

test('more procedures to check for drift', async ({
  consolePage: page,
  server,
  request,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/ERR_FAILED/);
  await addWalkedProcedures(server.database, request, DRIFT_PROCEDURES_PER_PAGE);
  await page.route(NEXT_PAGE_REQUEST_PATTERN, (route) => route.abort());
  await page.reload();
  await getButton(page, 'Check 20 more').waitFor();
  await captureConsolePage(page, 'overview-drift-more');
  await getButton(page, 'Check 20 more').click();
  await page.getByRole('alert').waitFor();
  await captureConsolePage(page, 'overview-drift-more-error');
});

test('filters without matches', async ({ consolePage: page }) => {
  await page.goto('/console/logs?search=turbine&from=2020-01-01');
  await captureConsolePage(page, 'no-matches');
  for (const [section, status] of [
    ['assets', 'retired'],
    ['procedures', 'draft'],
    ['users', 'deactivated'],
  ]) {
    await page.goto(`/console/${section}?status=${status}`);
    await captureConsolePage(page, `empty-${section}-${status}`);
  }
});

test('a site without data', async ({ page, runSql }) => {
  await runSql(`update users set role = 'supervisor' where email = $1`, [
    OTHER_SITE_OPERATOR.email,
  ]);
  await page.goto('/console/');
  await submitSignIn(page, OTHER_SITE_OPERATOR);
  for (const section of SECTIONS_WITH_EMPTY_STATE) {
    await openSection(page, section);
    await captureConsolePage(page, `empty-${section.toLowerCase()}`);
  }
});

test('a site whose phones have not synced', async ({ consolePage: page, runSql }) => {
  await runSql('update users set last_sync_at = null');
  await runSql(`update users set deactivated_at = now() where role = 'operator'`);
  await page.reload();
  await page.getByRole('link', { name: 'Add operators' }).waitFor();
  await captureConsolePage(page, 'overview-getting-started');
});

test('pages that cannot be shown', async ({ consolePage: page, browserMonitor }) => {
  browserMonitor.allowMessage(/ERR_FAILED|status of 404/);
  await page.goto('/console/missing');
  await captureConsolePage(page, 'page-not-found');
  await page.goto(`/console/procedures/${crypto.randomUUID()}`);
  await expect(page.getByRole('main')).toContainText(/not found/i);
  await captureConsolePage(page, 'procedure-not-found');
  await page.route('**/api/users*', (route) => route.abort());
  await openSection(page, 'Users');
  await getButton(page, 'Try again').waitFor();
  await captureConsolePage(page, 'users-error');
});

test('overview that cannot load', async ({ consolePage: page, browserMonitor }) => {
  browserMonitor.allowMessage(/ERR_FAILED/);
  await page.route(DATA_REQUEST_PATTERN, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('alert')).toHaveCount(1);
  await captureConsolePage(page, 'overview-error');
});
