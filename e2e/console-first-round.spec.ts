import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { test as baseTest, expect } from './support';
import {
  addReading,
  createNightRound,
  NIGHT_ROUND_NODE,
  publishVersion,
  SUCTION_PRESSURE,
} from './support/authoring';
import {
  addOperator,
  clickDialogButton,
  getButton,
  getDetails,
  getField,
  openSection,
  selectSpreadsheet,
  submitSignIn,
} from './support/console';
import { downloadProcedures, openNode, typeReading } from './support/rounds';
import { syncNow } from './support/sync';
import { selectPriority, takePhotos } from './support/work-orders';

const FIRST_SUPERVISOR = { email: 'first@example.com', password: 'first-test-passphrase' };
const FIRST_OPERATOR = { email: 'operator@example.com', password: 'second-test-passphrase' };
const ASSETS_CSV = 'Tag,Name,Type\nP-11,Feed pump 11,Pump\nP-12,Feed pump 12,Pump';
const INSTRUCTIONS = 'Check that the bypass valve is closed.';
const NOTE_TEXT = 'Bypass is closed. Gauge steady.';
const REQUEST_TITLE = 'Suction pressure too high';
const REVIEW_COMMENT = 'Fitter booked for this afternoon.';

/** Runs the commands of docs/deployment.md. */
function createFirstSupervisor(databaseUrl: string): void {
  const { email, password } = FIRST_SUPERVISOR;
  const cwd = path.join(import.meta.dirname, '..');
  const siteArguments = ['--name', 'North plant', '--time-zone', 'Europe/Berlin', '--email', email];
  execFileSync('npm', ['run', 'build', '--workspace', '@gaugewalk/server'], { cwd, stdio: 'pipe' });
  execFileSync('npm', ['run', 'create-site', '--', ...siteArguments], {
    cwd,
    env: { ...process.env, DATABASE_URL: databaseUrl },
    input: password,
  });
}

// As a fixture, the command runs before the server starts, on a database without tables.
const test = baseTest.extend({
  async databaseUrl({ databaseUrl }, provide) {
    createFirstSupervisor(databaseUrl);
    await provide(databaseUrl);
  },
});
test.use({ hasDemoSite: false });

test('a new site goes from an empty database to an accepted request on the phone', async ({
  page,
  phone,
}) => {
  test.slow();

  await test.step('the first supervisor signs in and imports assets', async () => {
    await page.goto('/console/');
    await submitSignIn(page, FIRST_SUPERVISOR);
    await page.getByRole('link', { name: 'Add assets' }).click();
    await page.getByRole('link', { name: 'Import', exact: true }).click();
    await selectSpreadsheet(page, ASSETS_CSV);
    await getButton(page, 'Import 2 assets').click();
    await expect(page.getByRole('link', { name: 'Feed pump 12' })).toBeVisible();
  });

  await test.step('the supervisor writes and publishes a procedure', async () => {
    await createNightRound(page);
    await addReading(page, SUCTION_PRESSURE);
    await getField(page, 'Out-of-limit instructions').fill(INSTRUCTIONS);
    await publishVersion(page, 1);
  });

  await test.step('the supervisor adds an operator', async () => {
    await openSection(page, 'Overview');
    await page.getByRole('link', { name: 'Add operators' }).click();
    await addOperator(page, 'First operator', FIRST_OPERATOR);
    await expect(page.getByRole('row', { name: 'First operator' })).toBeVisible();
  });

  await test.step('the operator records an out-of-limit reading with a photo', async () => {
    await phone.signIn(FIRST_OPERATOR);
    await downloadProcedures(phone);
    await phone.goOffline();
    await openNode(phone, NIGHT_ROUND_NODE);
    await typeReading(phone, '62');
    await phone.tap('Next');
    await expect(phone.getText(INSTRUCTIONS)).toBeVisible();
    await phone.tap('Add note to continue');
    await phone.getField('What did you find?').fill(NOTE_TEXT);
    await takePhotos(phone, 1);
    await phone.tap('Save note');
  });

  await test.step('the operator raises a request, completes the run and syncs', async () => {
    await phone.tap('Request');
    await expect(phone.getField('Title')).toHaveValue(new RegExp(`^${REQUEST_TITLE}`));
    await selectPriority(phone, 'High');
    await phone.tap('Submit request');
    await phone.tap('Next');
    await phone.tap('Complete');
    await phone.tap('Back to Procedures');
    await phone.goOnline();
    await syncNow(phone);
    await expect(phone.getText('Everything is sent')).toBeVisible();
  });

  await test.step('the supervisor finds the reading with its note and photo', async () => {
    await openSection(page, 'Exceptions');
    const details = getDetails(page);
    await expect(details.getByRole('heading')).toHaveText(/Suction pressure\s*62 psi/);
    await expect(details).toContainText(NOTE_TEXT);
    await getButton(details, 'Photo 1').click();
    await expect(page.getByRole('dialog').getByRole('img')).toHaveJSProperty('naturalWidth', 1600);
    await page.keyboard.press('Escape');
  });

  await test.step('the supervisor accepts the request', async () => {
    await page.getByRole('link', { name: /WR-\d+/ }).click();
    await getButton(getDetails(page), 'Accept').click();
    await page.getByLabel('Comment').fill(REVIEW_COMMENT);
    await clickDialogButton(page, 'Accept');
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  await test.step('the operator sees the decision', async () => {
    await syncNow(phone);
    await phone.openTab('Requests');
    await phone.tap(new RegExp(`^${REQUEST_TITLE}`));
    await expect(phone.getText('Accepted by the supervisor')).toBeVisible();
    await expect(phone.getText(REVIEW_COMMENT)).toBeVisible();
  });
});
