import {
  expect,
  expectNoSeriousViolations,
  OPERATOR,
  OTHER_SITE_OPERATOR,
  SUPERVISOR,
  test,
} from './support';
import { createNightRound, waitUntilSaved } from './support/authoring';
import { getField, submitSignIn } from './support/console';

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

test('an unsaved draft stays covered when another user signs in and declines to leave it', async ({
  consolePage: page,
  runSql,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/status of 40[14]/);
  await runSql(`update users set role = 'supervisor' where email = $1`, [
    OTHER_SITE_OPERATOR.email,
  ]);
  await createNightRound(page);
  await waitUntilSaved(page);
  await runSql('delete from sessions');
  await getField(page, 'Node title').fill('Unsaved title');
  const unloadPromptPromise = page.waitForEvent('dialog');

  await submitSignIn(page, OTHER_SITE_OPERATOR);
  await (await unloadPromptPromise).dismiss();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeEnabled();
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
