import type { Page } from '@playwright/test';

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

async function captureWhenLoaded(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
  await captureConsolePage(page, name);
}

for (const [name, path] of Object.entries(PAGE_PATHS)) {
  test(name, async ({ consolePage: page }) => {
    await page.goto(`/console/${path}`);
    await captureWhenLoaded(page, name);
  });
}

test('run report', async ({ consolePage: page }) => {
  await page.getByRole('link', { name: 'Open run' }).click();
  await expect(page.getByRole('button', { name: 'Print' })).toBeVisible();
  await captureWhenLoaded(page, 'run');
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
  await captureWhenLoaded(page, 'overview-long');
  await page.setViewportSize({ width: 480, height: 860 });
  await captureWhenLoaded(page, 'overview-long-narrow');
});

test('overview that cannot load', async ({ consolePage: page, browserMonitor }) => {
  browserMonitor.allowMessage(/ERR_FAILED/);
  await page.route(/\/api\/(?!session)/, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('alert')).toHaveCount(1);
  await captureConsolePage(page, 'overview-error');
});
