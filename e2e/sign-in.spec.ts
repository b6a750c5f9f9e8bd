import { expect, expectNoSeriousViolations, OPERATOR, test } from './support';

test('a signed-in phone restarted offline goes straight to Procedures', async ({ phone }) => {
  await phone.signIn();
  await phone.goOffline();

  await phone.restart();

  await expect(phone.getTab('Procedures')).toHaveAttribute('aria-selected', 'true');
});

test('a wrong password is refused with a message', async ({ phone, browserMonitor }) => {
  browserMonitor.allowMessage(/status of 401/);

  await phone.submitSignIn({ ...OPERATOR, password: 'not the password' });

  await expect(phone.page.getByRole('alert')).toContainText(/email or password/i);
});

test('a first sign-in offline says that a connection is needed', async ({ phone }) => {
  await phone.goOffline();

  await phone.submitSignIn(OPERATOR);

  await expect(phone.getText('Connection needed for first sign-in')).toBeVisible();
});

test('an address that answers with a web page is reported as not a Gaugewalk server', async ({
  phone,
}) => {
  const previewOrigin = new URL(phone.page.url()).origin;

  await phone.submitSignIn(OPERATOR, previewOrigin);

  await expect(phone.page.getByRole('alert')).toContainText('Gaugewalk server');
});

test('Sign-in with its field errors has no serious accessibility violation', async ({ phone }) => {
  await phone.submitSignIn({ email: '', password: '' });
  await expect(phone.page.getByRole('alert')).toHaveCount(2);

  await expectNoSeriousViolations(phone.page);
});
