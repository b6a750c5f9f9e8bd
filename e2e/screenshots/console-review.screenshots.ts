import { expect, test } from '../support';
import { captureConsolePage } from './capture';

const PAGE_PATHS = {
  overview: '',
  exceptions: 'exceptions?status=all',
  rounds: 'rounds',
  runs: 'runs?search=PR-505',
  requests: 'requests',
  logs: 'logs',
  handover: 'handover',
};

const LONG_TEXT = 'behind the lower maintenance platform of the north hall';

for (const [name, path] of Object.entries(PAGE_PATHS)) {
  test(name, async ({ consolePage: page }) => {
    await page.goto(`/console/${path}`);
    await captureConsolePage(page, name);
  });
}

test('run report', async ({ consolePage: page }) => {
  await page.getByRole('link', { name: 'Open run' }).click();
  await expect(page.getByRole('button', { name: 'Print' })).toBeVisible();
  await captureConsolePage(page, 'run');
});

test('acknowledgement', async ({ consolePage: page }) => {
  await page.getByRole('button', { name: 'Acknowledge' }).click();
  await captureConsolePage(page, 'acknowledge');
});

test('overview with long names in a narrow window', async ({ consolePage: page, runSql }) => {
  await runSql(`update task_versions set prompt = prompt || ' ' || $1`, [LONG_TEXT]);
  await runSql(`update assets set name = name || ' ' || $1`, [LONG_TEXT]);
  await runSql(`update notes set text = repeat(text || ' ', 6) || repeat('x', 120)`);
  await page.reload();
  await captureConsolePage(page, 'overview-long');
  await page.setViewportSize({ width: 480, height: 860 });
  await captureConsolePage(page, 'overview-long-narrow');
});

test('overview that cannot load', async ({ consolePage: page, browserMonitor }) => {
  browserMonitor.allowMessage(/ERR_FAILED/);
  await page.route(/\/api\/(?!session)/, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('alert')).toHaveCount(1);
  await captureConsolePage(page, 'overview-error');
});
