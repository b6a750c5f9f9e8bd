import { DRIFT_PROCEDURES_PER_PAGE } from '@gaugewalk/domain/console/trends';
import { buildNote, buildRun } from '@gaugewalk/server/test/builders';
import type { Page } from '@playwright/test';

import { expect, expectNoSeriousViolations, test } from './support';
import { clickDialogButton, downloadFile, getDetails, refetchQueries } from './support/console';
import { connectOperator } from './support/operator-client';
import { addWalkedProcedures } from './support/walked-procedures';

const OPEN_REQUEST_TITLE = 'Seal leaking on feed pump 11';
const EYEWASH_CODE = 'PR-900';

async function openAcknowledgement(page: Page, resultId: string, comment: string): Promise<void> {
  await page.goto(`/console/exceptions?id=${resultId}`);
  await getDetails(page).getByRole('button', { name: 'Acknowledge' }).click();
  await page.getByLabel('Comment').fill(comment);
}

async function openRequest(page: Page): Promise<void> {
  await page.goto('/console/requests');
  await page.getByRole('button', { name: OPEN_REQUEST_TITLE }).click();
  await expect(getDetails(page).getByRole('heading')).toHaveText(OPEN_REQUEST_TITLE);
}

test('the overview lists a new exception without changing the selected one', async ({
  consolePage: page,
  request,
}) => {
  await page.clock.install();
  await page.reload();
  const heading = getDetails(page).getByRole('heading');
  const headingBefore = await heading.innerText();
  const operator = await connectOperator(request, EYEWASH_CODE);

  await operator.uploadReading({ value: '55' });
  await page.clock.fastForward('00:20');

  await expect(page.getByRole('button', { name: /55 °C/ })).toBeVisible();
  await expect(heading).toHaveText(headingBefore);
});

test.describe('an acknowledged exception', () => {
  let runId: string;

  test.beforeEach(async ({ consolePage: page, request }) => {
    const operator = await connectOperator(request, EYEWASH_CODE);
    const result = await operator.uploadReading({ value: '55' });
    runId = result.run_id;
    await openAcknowledgement(page, result.id, 'Mixing valve adjusted.');
    await clickDialogButton(page, 'Acknowledge');
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('leaves the list', async ({ page }) => {
    await expect(page.getByRole('button', { name: /55 °C/ })).toBeHidden();
  });

  test('shows its comment in the run’s report', async ({ page }) => {
    await page.goto(`/console/runs/${runId}`);

    await expect(page.getByText('Mixing valve adjusted.')).toBeVisible();
  });
});

test('a reading edited during its acknowledgement must be seen first, and the comment is kept', async ({
  consolePage: page,
  request,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/status of 409/);
  const operator = await connectOperator(request, EYEWASH_CODE);
  const result = await operator.uploadReading({ value: '55' });
  await openAcknowledgement(page, result.id, 'Fitter called.');
  await operator.uploadReading({ ...result, revision: 2, value: '85' });

  await clickDialogButton(page, 'Acknowledge');
  await clickDialogButton(page, 'Show the change');

  await expect(page.getByRole('dialog')).toContainText('85 °C');
  await expect(page.getByLabel('Comment')).toHaveValue('Fitter called.');
  await clickDialogButton(page, 'Acknowledge');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a photo opens in the viewer at full size', async ({ consolePage: page }) => {
  await openRequest(page);

  await getDetails(page).getByRole('button', { name: 'Photo 1' }).first().click();

  await expect(page.getByRole('dialog').getByRole('img')).toHaveJSProperty('naturalWidth', 1600);
});

test('an accepted request shows its comment', async ({ consolePage: page }) => {
  await openRequest(page);
  await getDetails(page).getByRole('button', { name: 'Accept' }).click();
  await page.getByLabel('Comment').fill('Seal kit ordered.');

  await clickDialogButton(page, 'Accept');

  await expect(getDetails(page).getByRole('status')).toContainText(/Accepted by.*Seal kit ordered/);
});

test('rejecting a request without a comment asks for one', async ({ consolePage: page }) => {
  await openRequest(page);
  await getDetails(page).getByRole('button', { name: 'Reject' }).click();

  await clickDialogButton(page, 'Reject');

  await expect(page.getByText('Tell the operator why.')).toBeVisible();
});

test('a run’s report says what is still to arrive', async ({ consolePage: page, request }) => {
  const { procedure, upload, uploadReading } = await connectOperator(request, EYEWASH_CODE);
  const run = await upload('runs', buildRun(procedure, { result_count: 2 }));
  const result = await uploadReading({ run_id: run.id, value: '55' });
  await upload('notes', buildNote(result, { photo_count: 2 }));

  await page.goto(`/console/runs/${run.id}`);

  await expect(page.getByText('Still to arrive: 1 result, 2 photos')).toBeVisible();
  await expectNoSeriousViolations(page);
});

test('results whose run has not arrived are found from the list of runs', async ({
  consolePage: page,
  request,
}) => {
  await (await connectOperator(request, EYEWASH_CODE)).uploadReading({ value: '21.5' });
  await page.goto('/console/runs');

  await page.getByRole('link', { name: 'Show', exact: true }).click();
  await page
    .getByRole('row', { name: /Still arriving/ })
    .getByRole('link')
    .click();

  await expect(page.getByText('21.5 °C')).toBeVisible();
});

test('a long list whose refetch fails says so above its rows', async ({
  consolePage: page,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/ERR_FAILED/);
  await page.goto('/console/runs');
  await page.getByRole('table').waitFor();
  await page.route('**/api/runs*', (route) => route.abort());

  await refetchQueries(page);

  await expect(page.getByText('could not be refreshed')).toBeInViewport();
});

test('a run’s report whose refetch fails says so', async ({
  consolePage: page,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/ERR_FAILED/);
  await page.getByRole('link', { name: 'Open run' }).click();
  await page.getByRole('button', { name: 'Print' }).waitFor();
  await page.route('**/api/runs/*', (route) => route.abort());

  await refetchQueries(page);

  await expect(page.getByText('could not be refreshed')).toBeVisible();
});

test('a drift warning leads to the asset’s trend', async ({ consolePage: page }) => {
  await page.getByRole('link', { name: /Feed pump 12 · .*bearing temperature/ }).click();

  await expect(page.getByRole('heading', { name: 'Feed pump 12' })).toBeVisible();
  await expect(page.getByText(/Rising over the last/)).toBeVisible();
});

test('when more procedures cannot be checked for drift, the overview says so', async ({
  consolePage: page,
  server,
  request,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/ERR_FAILED/);
  await addWalkedProcedures(server.database, request, DRIFT_PROCEDURES_PER_PAGE);
  await page.route('**/api/drift-warnings?cursor=*', (route) => route.abort());
  await page.reload();

  await page.getByRole('button', { name: 'Check 20 more' }).click();

  await expect(page.getByText('The server cannot be reached')).toBeVisible();
});

test('the export contains the logs of the current filter', async ({ consolePage: page }) => {
  await page.goto('/console/logs');
  await page.getByLabel('Category').selectOption('Safety');
  await page.waitForURL(/category=safety/);

  const content = await downloadFile(page, 'Export CSV');

  const [, ...rows] = content.toString().trim().split('\r\n');
  expect(new Set(rows.map((row) => row.split(',')[1]))).toEqual(new Set(['Safety']));
});

for (const path of ['', 'exceptions', 'rounds', 'runs', 'requests', 'logs', 'handover']) {
  test(`/console/${path} has no serious accessibility violation, light or dark`, async ({
    consolePage: page,
  }) => {
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.goto(`/console/${path}`);
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);

      await expectNoSeriousViolations(page);
    }
  });
}
