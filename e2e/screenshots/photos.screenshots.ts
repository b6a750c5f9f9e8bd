import { expect, type Phone, test } from '../support';
import { downloadProcedures } from '../support/rounds';
import { captureScreen } from './capture';

const PHOTO_URL = /\/photos\/[0-9a-f-]{36}/;

let requestPath: string;

test.beforeEach(async ({ phone, runSql }) => {
  const [workOrder] = await runSql<{ id: string }>(
    'select id from work_orders where photo_count > 0 order by created_at desc limit 1',
  );
  requestPath = `/requests/${workOrder?.id}`;
  await phone.signIn();
  await downloadProcedures(phone);
});

/** Captures the thumbnail of a request's photo, then the viewer. */
async function capturePhoto(phone: Phone, state: string, viewerText: string): Promise<void> {
  await phone.open(requestPath);
  const thumbnail = phone.getButton(/^View photo 1/).first();
  // A thumbnail that is in view on the smaller screen is in view on both.
  await phone.page.setViewportSize({ width: 360, height: 640 });
  await thumbnail.scrollIntoViewIfNeeded();
  await captureScreen(phone.page, `photo-${state}`);
  await thumbnail.click();
  await expect(phone.getText(viewerText)).toBeVisible();
  await captureScreen(phone.page, `photo-viewer-${state}`);
}

test('a remote photo without a connection', async ({ phone }) => {
  await phone.goOffline();
  await capturePhoto(phone, 'offline', 'This photo needs a connection');
});

test('a remote photo that is loading', async ({ phone }) => {
  // The request stays unanswered.
  await phone.page.route(PHOTO_URL, () => undefined);
  await capturePhoto(phone, 'loading', 'Loading the photo…');
});

test('a remote photo that fails to load', async ({ phone, browserMonitor }) => {
  browserMonitor.allowMessage(/status of 503/);
  await phone.page.route(PHOTO_URL, (route) => route.fulfill({ status: 503 }));
  await capturePhoto(phone, 'failed', 'This photo didn’t load');
});
