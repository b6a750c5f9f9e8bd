import { expect, OTHER_SITE_OPERATOR, type Phone, test } from '../support';
import { restartWithLargeText } from '../support/large-text';
import { downloadProcedures, openNode, typeReading } from '../support/rounds';
import { STORAGE_FULL_RESPONSE } from '../support/sync';
import { PUMP_INLET_NODE } from '../support/task-entry';
import { fillRequest, selectPriority, takePhotos } from '../support/work-orders';
import { captureScreen } from './capture';
import { simulateFullDisk } from './database-faults';

const LONG_TITLE =
  'Steam is escaping from the gland of the isolation valve above the walkway and the lagging around it is soaked through';

function captureRequest(phone: Phone, state: string): Promise<void> {
  return captureScreen(phone.page, `request-${state}`);
}

async function signInAndDownload(phone: Phone): Promise<void> {
  await phone.signIn();
  await downloadProcedures(phone);
}

test('no requests', async ({ phone }) => {
  await phone.signIn(OTHER_SITE_OPERATOR);
  await phone.openTab('Requests');
  await captureRequest(phone, 'list-empty');
  await phone.tap('New request');
  await phone.getField('Title').waitFor();
  await captureRequest(phone, 'form-blank');
  await phone.tap('Submit request');
  await captureRequest(phone, 'form-errors');
});

test('choosing the asset and the priority', async ({ phone }) => {
  await signInAndDownload(phone);
  await phone.openTab('Requests');
  await phone.tap('New request');
  await phone.tap('Scan asset tag');
  await phone.scanWithCamera('P-12');
  await phone.getText('Added to the form').waitFor();
  await captureRequest(phone, 'form-scanned-asset');
  await phone.tap('Done');

  await phone.tap(/^Priority: /);
  // react-native-element-dropdown cannot label its modal. A screen reader gets the sheet below.
  const expectedViolations = [expect.stringMatching(/^aria-dialog-name:/)];
  await captureScreen(phone.page, 'request-form-priorities', { expectedViolations });
  await phone.page.getByRole('radio', { name: 'High' }).click();

  await phone.setDeviceSetting('screenReader', 'on');
  await phone.tap('Priority: High');
  await captureRequest(phone, 'form-priorities-screen-reader');
});

test('a request from a task', async ({ phone }) => {
  await signInAndDownload(phone);
  await phone.goOffline();
  await openNode(phone, PUMP_INLET_NODE);
  await typeReading(phone, '62');
  await phone.tap('Add note');
  await phone.getField('What did you find?').fill('Bypass is closed. One drip every 5 seconds.');
  await takePhotos(phone, 2);
  await phone.tap('Save note');
  await phone.tap('Request');
  await phone.getField('Title').waitFor();
  await captureRequest(phone, 'form-from-task');
  await phone.tap('Use your note and 2 photos');
  await selectPriority(phone, 'Urgent');
  await phone.getButton('Take photo').scrollIntoViewIfNeeded();
  await captureRequest(phone, 'form-urgent-offline');
  await phone.tap('Submit request');
  await phone.getText('Queued').first().waitFor();
  await captureRequest(phone, 'on-task');
  await phone.tap(/^Suction pressure too high/);
  await captureRequest(phone, 'detail-queued-urgent');
  await phone.tap('Delete request');
  await captureRequest(phone, 'detail-delete');
});

test('requests on this phone', async ({ phone, browserMonitor }) => {
  await signInAndDownload(phone);
  await phone.goOffline();
  await fillRequest(phone, 'Ladder rung loose', 'Medium');
  await phone.tap('Close');
  await phone.tap(/^Ladder rung loose/);
  await captureRequest(phone, 'detail-draft');
  await phone.tap('Back');
  await fillRequest(phone, LONG_TITLE, 'Urgent');
  await takePhotos(phone, 1);
  await phone.tap('Submit request');
  await phone.getText('On this phone').waitFor();
  await captureRequest(phone, 'list-unsent');

  browserMonitor.allowMessage(/status of 507/);
  await phone.page.route('**/work-orders/*', (route) => route.fulfill(STORAGE_FULL_RESPONSE));
  await phone.goOnline();
  await phone.tap(/^Steam is escaping/);
  await expect(async () => {
    await phone.tap(/^(Send now|Retry)$/);
    await expect(phone.getText('Could not be sent')).toBeVisible({ timeout: 500 });
  }).toPass();
  await captureRequest(phone, 'detail-failed');
});

test('reviewed requests', async ({ phone, runSql }) => {
  await signInAndDownload(phone);
  for (const reviewStatus of ['accepted', 'rejected', 'done']) {
    const [workOrder] = await runSql<{ id: string; title: string }>(
      `select id, title from work_orders where review_status = $1
       order by photo_count desc, created_at desc limit 1`,
      [reviewStatus],
    );
    await phone.open(`/requests/${workOrder?.id}`);
    await expect(phone.getText(workOrder?.title ?? '')).toBeVisible();
    await captureRequest(phone, `detail-${reviewStatus}`);
  }
});

test('sent requests', async ({ phone }) => {
  await signInAndDownload(phone);
  await phone.openTab('Requests');
  await captureRequest(phone, 'list');
  await phone.page.getByRole('radio', { name: 'Whole site' }).click();
  await captureRequest(phone, 'list-site');

  await fillRequest(phone, 'Flange is dripping');
  await phone.tap('Submit request');
  await phone.tap(/^Flange is dripping/);
  await phone.tap('Add follow-up note');
  await phone.tap('Getting worse');
  await captureRequest(phone, 'follow-up');
  await phone.tap('Save note');
  await phone.getText('Follow-up notes').waitFor();
  await captureRequest(phone, 'detail-submitted');
  await phone.tap('Back');

  await fillRequest(phone, 'Water on the floor');
  await captureRequest(phone, 'form-already-open');
  await phone.tap(/already open for this asset/);
  await captureRequest(phone, 'form-already-open-list');
});

test('editing a queued request', async ({ phone }) => {
  await signInAndDownload(phone);
  await phone.goOffline();
  await fillRequest(phone, 'Flange is dripping');
  await phone.tap('Submit request');
  await phone.tap(/^Flange is dripping/);
  await phone.tap('Edit');
  await phone.getField('Title').fill(LONG_TITLE);
  await phone.getField('Description').fill(`${LONG_TITLE}. `.repeat(15));
  await captureRequest(phone, 'form-edit-long');
  await phone.tap('Close');
  await captureRequest(phone, 'form-discard');

  await phone.open('/requests');
  await phone.tap(/^Flange is dripping/);
  await expect(phone.getText('Finish your changes')).toBeVisible();
  await captureRequest(phone, 'detail-unsaved-edit');
});

test('a request with a photo that the server rejects', async ({
  phone,
  server,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/status of 507/);
  await signInAndDownload(phone);
  let rejectedUrl: string | undefined;
  await phone.page.route(`${server.url}/photos/*`, (route) => {
    if (route.request().method() === 'PUT') rejectedUrl ??= route.request().url();
    return route.request().url() === rejectedUrl
      ? route.fulfill(STORAGE_FULL_RESPONSE)
      : route.continue();
  });
  await fillRequest(phone, 'Flange is dripping');
  await takePhotos(phone, 2);
  await phone.tap('Submit request');
  await expect(phone.getButton(/^Flange is dripping/)).toContainText(
    /Submitted.*1 of 2 photos sent/,
  );
  await phone.goOffline();
  await captureRequest(phone, 'list-photo-progress');
  await phone.tap(/^Flange is dripping/);
  await captureRequest(phone, 'detail-photo-progress');
});

test('a request after the session has expired', async ({ phone, runSql, browserMonitor }) => {
  browserMonitor.allowMessage(/status of 401/);
  await signInAndDownload(phone);
  await runSql('delete from sessions');
  await phone.restart();
  await fillRequest(phone, 'Flange is dripping');
  await expect(phone.getText(/^Session expired/)).toBeVisible();
  await captureRequest(phone, 'form-session-expired');
  await phone.tap('Submit request');
  await phone.tap(/^Flange is dripping/);
  await captureRequest(phone, 'detail-session-expired');
});

test('a request form on a full disk', async ({ phone }) => {
  await signInAndDownload(phone);
  await openNode(phone, PUMP_INLET_NODE);
  await typeReading(phone, '62');
  await phone.tap('Add note');
  await takePhotos(phone, 1);
  await phone.tap('Save note');
  await phone.tap('Request');
  await phone.getField('Title').waitFor();

  await simulateFullDisk(phone);
  await phone.tap('Use your 1 photo');
  await expect(phone.getText('The photos weren’t added')).toBeVisible();
  await captureRequest(phone, 'form-photos-not-added');
  await phone.tap('Submit request');
  await captureRequest(phone, 'form-not-saved');

  await phone.open('/requests/edit?draftId=unknown');
  await captureRequest(phone, 'form-closed');
});

test('an unsent urgent request with text at 150%', async ({ phone }) => {
  await restartWithLargeText(phone);
  await signInAndDownload(phone);
  await phone.goOffline();
  await fillRequest(phone, LONG_TITLE, 'Urgent');
  await takePhotos(phone, 1);
  await phone.tap('Submit request');
  await phone.getText('On this phone').waitFor();
  await captureScreen(phone.page, 'large-text-requests-urgent');
});
