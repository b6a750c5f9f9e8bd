import type { Page } from '@playwright/test';

import {
  expect,
  expectNoSeriousViolations,
  OPERATOR,
  OTHER_SITE_OPERATOR,
  SUPERVISOR,
  test,
} from './support';
import type { Credentials } from './support/accounts';
import { createNightRound, waitUntilSaved } from './support/authoring';
import { getField, submitSignIn } from './support/console';

async function signInAndCancelReload(page: Page, credentials: Credentials): Promise<void> {
  const unloadPromptPromise = page.waitForEvent('dialog');
  await submitSignIn(page, credentials);
  await (await unloadPromptPromise).dismiss();
}

test('signing in at a link opens the linked page with its filters', async ({ page }) => {
  await page.goto('/console/assets?search=boiler');

  await submitSignIn(page, SUPERVISOR);

  await expect(page.getByRole('searchbox')).toHaveValue('boiler');
});

test('an operator is told that the console is for supervisors', async ({
  page,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/status of 403/);
  await page.goto('/console/');

  await submitSignIn(page, OPERATOR);

  await expect(page.getByRole('alert')).toContainText('The console is for supervisors');
  await expectNoSeriousViolations(page);
});

test('signing out returns to sign-in', async ({ consolePage: page }) => {
  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('a form keeps its input through an expired session', async ({
  consolePage: page,
  runSql,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/status of 401/);
  await page.goto('/console/assets?search=spare');
  await page.getByRole('button', { name: 'Add asset' }).click();
  const dialog = page.getByRole('dialog', { name: 'Add asset' });
  await dialog.getByLabel('Name').fill('Spare pump');
  await dialog.getByLabel('Tag').fill('SP-1');
  await runSql('delete from sessions');
  await dialog.getByRole('button', { name: 'Add asset' }).click();

  await submitSignIn(page, SUPERVISOR);
  await dialog.getByRole('button', { name: 'Add asset' }).click();

  await expect(page.getByRole('link', { name: 'Spare pump' })).toBeVisible();
});

test.describe('a draft that is edited after the session has ended', () => {
  test.beforeEach(async ({ consolePage: page, runSql, browserMonitor }) => {
    browserMonitor.allowMessage(/status of 40[14]/);
    await runSql(`update users set role = 'supervisor'`);
    await page.clock.install();
    await createNightRound(page);
    await waitUntilSaved(page);
    await runSql('delete from sessions');
    await getField(page, 'Node title').fill('Unsaved title');
  });

  test('is saved when its author signs in again', async ({ page }) => {
    await submitSignIn(page, SUPERVISOR);

    await waitUntilSaved(page);
  });

  test('stays covered when another user signs in and cancels the reload', async ({ page }) => {
    await signInAndCancelReload(page, OTHER_SITE_OPERATOR);

    await expect(page.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  });

  test('is not saved under the session of another user', async ({ page }) => {
    await signInAndCancelReload(page, OPERATOR);

    await page.clock.runFor('01:00');

    const requests = await page.requests();
    const signInIndex = requests.findLastIndex((request) => request.method() === 'POST');
    expect(requests.slice(signInIndex).map((request) => request.method())).not.toContain('PUT');
  });
});

test('a page whose code cannot be fetched opens after Reload', async ({
  consolePage: page,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/ERR_FAILED|dynamically imported module/);
  await page.route('**/static/users-page-*', (route) => route.abort(), { times: 1 });
  await page.getByRole('link', { name: 'Users' }).click();

  await page.getByRole('button', { name: 'Reload' }).click();

  await expect(page.getByRole('table', { name: 'Users' })).toBeVisible();
});

test('a list that failed to load offers to try again', async ({
  consolePage: page,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/ERR_FAILED/);
  await page.route('**/api/users*', (route) => route.abort());
  await page.goto('/console/users');
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached', {
    timeout: 30_000,
  });
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('table', { name: 'Users' })).toBeVisible();
});

test('an unknown address shows the not-found page', async ({ consolePage: page }) => {
  await page.goto('/console/missing');

  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
});
