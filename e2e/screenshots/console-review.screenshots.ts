import { buildNote, buildRun } from '@gaugewalk/server/test/builders';

import { expect, test } from '../support';
import { getButton, getDetails } from '../support/console';
import { connectOperator } from '../support/operator-client';
import { captureConsolePage } from './capture';

const PAGE_PATHS = {
  overview: '',
  exceptions: 'exceptions?status=all',
  rounds: 'rounds',
  runs: 'runs?search=PR-320',
  requests: 'requests',
  logs: 'logs',
  handover: 'handover',
};

const A4_VIEWPORT = { width: 794, height: 1123 };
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
  // Emulated print media does not fire the event that printing does.
  await page.evaluate(() => window.dispatchEvent(new Event('beforeprint')));
  await page.emulateMedia({ media: 'print' });
  await page.setViewportSize(A4_VIEWPORT);
  await captureConsolePage(page, 'run-print');
});

test('run with records still to arrive and a wrong clock', async ({
  consolePage: page,
  request,
  runSql,
}) => {
  const { procedure, upload, uploadReading } = await connectOperator(request, 'PR-900');
  const now = new Date().toISOString();
  const node_unlocks = procedure.nodes.map(({ id }) => ({
    node_id: id,
    method: 'manual' as const,
    unlocked_at: now,
  }));
  const run = await upload(
    'runs',
    buildRun(procedure, { started_at: now, node_unlocks, result_count: 2 }),
  );
  const result = await uploadReading({ run_id: run.id, value: '55' });
  await upload('notes', buildNote(result, { created_at: now, photo_count: 2 }));
  await runSql('update runs set clock_wrong = true where id = $1', [run.id]);
  await page.goto(`/console/runs/${run.id}`);
  await captureConsolePage(page, 'run-incomplete');
});

test('request photo and decision', async ({ consolePage: page }) => {
  await page.goto('/console/requests');
  await page.getByRole('button', { name: 'Seal leaking on feed pump 11' }).click();
  await getButton(getDetails(page), 'Photo 1').first().click();
  await expect(page.getByRole('dialog').getByRole('img')).toHaveJSProperty('naturalWidth', 1600);
  await captureConsolePage(page, 'photo-viewer');
  await page.keyboard.press('Escape');
  await getButton(getDetails(page), 'Reject').click();
  await captureConsolePage(page, 'request-reject');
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
