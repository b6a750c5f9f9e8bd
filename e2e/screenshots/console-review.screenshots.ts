import { buildLog, buildNote, buildRun } from '@gaugewalk/server/test/builders';
import type { Page } from '@playwright/test';

import { expect, test } from '../support';
import { clickDialogButton, getButton, getDetails } from '../support/console';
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

const EYEWASH_CODE = 'PR-900';
const TABLET_VIEWPORT = { width: 820, height: 1100 };
const A4_VIEWPORT = { width: 794, height: 1123 };
const LONG_TEXT = 'behind the lower maintenance platform of the north hall';

async function emulatePrint(page: Page): Promise<void> {
  // Emulated print media does not fire the event that printing does.
  await page.evaluate(() => window.dispatchEvent(new Event('beforeprint')));
  await page.emulateMedia({ media: 'print' });
  await page.setViewportSize(A4_VIEWPORT);
}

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
  await emulatePrint(page);
  await captureConsolePage(page, 'run-print');
});

test('printed handover', async ({ consolePage: page }) => {
  await page.goto('/console/handover');
  await page.getByText('Missed rounds').waitFor();
  await emulatePrint(page);
  await captureConsolePage(page, 'handover-print');
});

test('exceptions without a chart', async ({ consolePage: page }) => {
  await page.goto('/console/exceptions?status=all');
  await getButton(page, /^Check the mechanical seal/)
    .first()
    .click();
  await getDetails(page).getByText('Recent answers').waitFor();
  await captureConsolePage(page, 'exception-answer');
  await getButton(page, /^Is the fan running/)
    .first()
    .click();
  await getDetails(page).getByText('Acknowledged by').waitFor();
  await captureConsolePage(page, 'exception-acknowledged');
});

test('a corrected reading in a run that is later abandoned', async ({
  consolePage: page,
  request,
}) => {
  const { procedure, upload, uploadReading } = await connectOperator(request, EYEWASH_CODE);
  const original = await uploadReading({ value: '55' });
  await uploadReading({ ...original, revision: 2, value: '52' });
  const { run_id, recorded_at } = original;
  await uploadReading({ run_id, value: '25', corrected_result_id: original.id });
  await page.goto('/console/runs?search=eyewash');
  await page.getByRole('link', { name: 'Show', exact: true }).waitFor();
  await captureConsolePage(page, 'runs-awaited');
  await upload(
    'runs',
    buildRun(procedure, {
      id: run_id,
      started_at: recorded_at,
      abandoned_at: recorded_at,
      abandon_reason: 'Called to the boiler house.',
      result_count: 2,
    }),
  );
  await page.goto(`/console/runs/${run_id}`);
  await captureConsolePage(page, 'run-abandoned');
});

test('a corrected log', async ({ consolePage: page, request }) => {
  const { upload } = await connectOperator(request, EYEWASH_CODE);
  const created_at = new Date().toISOString();
  const original = await upload('logs', buildLog({ created_at, text: 'Gate 2 is locked.' }));
  await upload(
    'logs',
    buildLog({ created_at, text: 'Gate 3 is locked.', corrected_log_id: original.id }),
  );
  await page.goto('/console/logs?search=gate');
  await captureConsolePage(page, 'logs-corrected');
});

test('run with records still to arrive and a wrong clock', async ({
  consolePage: page,
  request,
  runSql,
}) => {
  const { procedure, upload, uploadReading } = await connectOperator(request, EYEWASH_CODE);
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

test('request photo and decision', async ({ consolePage: page, browserMonitor }) => {
  browserMonitor.allowMessage(/ERR_FAILED/);
  await page.goto('/console/requests');
  await page.getByRole('button', { name: 'Seal leaking on feed pump 11' }).click();
  await getButton(getDetails(page), 'Photo 1').first().waitFor();
  await captureConsolePage(page, 'request-with-photo');
  await page.route(/\/photos\/[^?]+$/, (route) => route.abort(), { times: 1 });
  await getButton(getDetails(page), 'Photo 1').first().click();
  await getButton(page, 'Try again').waitFor();
  await captureConsolePage(page, 'photo-error');
  await clickDialogButton(page, 'Try again');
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

test('acknowledgement of a reading that has changed', async ({
  consolePage: page,
  request,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/status of 409/);
  const { uploadReading } = await connectOperator(request, EYEWASH_CODE);
  const result = await uploadReading({ value: '55' });
  await page.goto(`/console/exceptions?id=${result.id}`);
  await getButton(getDetails(page), 'Acknowledge').click();
  await uploadReading({ ...result, revision: 2, value: '85' });
  await clickDialogButton(page, 'Acknowledge');
  await getButton(page, 'Show the change').waitFor();
  await captureConsolePage(page, 'acknowledge-outdated');
});

test('acknowledgement of a skipped node', async ({ consolePage: page, request }) => {
  const { procedure, uploadReading } = await connectOperator(request, EYEWASH_CODE);
  const run_id = crypto.randomUUID();
  for (const task of procedure.nodes.flatMap((node) => node.tasks)) {
    await uploadReading({ run_id, task_id: task.id, value: '', skipped: true });
  }
  await page.goto('/console/exceptions?kind=skipped');
  await getButton(getDetails(page), 'Acknowledge').click();
  await page.getByRole('checkbox').check();
  await captureConsolePage(page, 'acknowledge-skipped-node');
});

test('lists on a tablet', async ({ consolePage: page }) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  for (const name of ['rounds', 'runs', 'requests'] as const) {
    await page.goto(`/console/${PAGE_PATHS[name]}`);
    await captureConsolePage(page, `${name}-tablet`);
  }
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
