import { expect, type Phone, SECOND_OPERATOR, test } from './support';
import { downloadProcedures } from './support/rounds';
import { syncNow } from './support/sync';
import { fillRequest, takePhotos } from './support/work-orders';

const TITLE = 'Drain plug is weeping';
const SELECT_REQUEST = 'select id, priority, work_order_number from work_orders where title = $1';

function getCard(phone: Phone): ReturnType<Phone['getButton']> {
  return phone.getButton(new RegExp(`^${TITLE}`));
}

test.beforeEach(async ({ phone }) => {
  await phone.signIn();
  await downloadProcedures(phone);
});

test('acceptance 9: a request is queued in airplane mode, and submitted after Sync now', async ({
  phone,
  runSql,
}) => {
  await phone.goOffline();
  await fillRequest(phone, TITLE, 'High');
  await phone.tap('Submit request');
  await expect(getCard(phone)).toContainText('Queued');
  expect(await runSql(SELECT_REQUEST, [TITLE])).toEqual([]);

  await phone.goOnline();
  await syncNow(phone);
  await phone.openTab('Requests');

  const rows = await runSql(SELECT_REQUEST, [TITLE]);
  expect(rows).toMatchObject([{ priority: 'high' }]);
  await expect(getCard(phone)).toContainText('Submitted');
  await expect(getCard(phone)).toContainText(`WR-${rows[0]?.work_order_number}`);
});

test('three taps on Submit create one request', async ({ phone, runSql }) => {
  await fillRequest(phone, TITLE);

  await phone.getButton('Submit request').click({ clickCount: 3 });

  await phone.openTab('Requests');
  await expect(getCard(phone)).toContainText('Submitted');
  expect(await runSql(SELECT_REQUEST, [TITLE])).toHaveLength(1);
});

test('a request whose response is lost is stored once, under its first number', async ({
  phone,
  runSql,
  browserMonitor,
}) => {
  browserMonitor.allowMessage(/ERR_CONNECTION_RESET/);
  await phone.page.route('**/work-orders/*', async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
  await fillRequest(phone, TITLE);
  await phone.tap('Submit request');
  await expect.poll(() => runSql(SELECT_REQUEST, [TITLE])).toHaveLength(1);
  const firstRows = await runSql(SELECT_REQUEST, [TITLE]);
  await expect(getCard(phone)).toContainText('Queued');

  await phone.page.unrouteAll({ behavior: 'wait' });
  await syncNow(phone);
  await phone.openTab('Requests');

  await expect(getCard(phone)).toContainText('Submitted');
  expect(await runSql(SELECT_REQUEST, [TITLE])).toEqual(firstRows);
});

test('a review in the console reaches the phone with its comment', async ({
  phone,
  consolePage,
}) => {
  await fillRequest(phone, TITLE);
  await phone.tap('Submit request');
  await expect(getCard(phone)).toContainText('Submitted');

  await consolePage.goto('/console/requests');
  await consolePage.getByText(TITLE).click();
  await consolePage.getByRole('button', { name: 'Accept', exact: true }).click();
  const dialog = consolePage.getByRole('dialog', { name: /^Accept WR-/ });
  await dialog.getByLabel('Comment').fill('Fitter booked for this afternoon.');
  await dialog.getByRole('button', { name: 'Accept' }).click();
  await expect(dialog).toBeHidden();
  await syncNow(phone);
  await phone.openTab('Requests');
  await getCard(phone).click();

  await expect(phone.getText('Accepted by the supervisor')).toBeVisible();
  await expect(phone.getText('Fitter booked for this afternoon.')).toBeVisible();
});

test('the next shift finds the request and its photo before reporting the same asset', async ({
  phone,
  createPhone,
}) => {
  await fillRequest(phone, TITLE);
  await takePhotos(phone, 1);
  await phone.tap('Submit request');
  await expect(getCard(phone)).toContainText('Submitted');
  const secondPhone = await createPhone();
  await secondPhone.signIn(SECOND_OPERATOR);
  await downloadProcedures(secondPhone);

  await fillRequest(secondPhone, 'Oil on the floor');
  await secondPhone.tap(/already open for this asset/);
  await getCard(secondPhone).click();

  const image = secondPhone.getButton('View photo 1').locator('img');
  await expect(image).toBeVisible();
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
});
