import { screen } from '@testing-library/react-native';

import { buildPumpRound } from '../../../../test/builders';
import { selectOption } from '../../../../test/form-actions';
import { renderSignedInApp } from '../../../../test/render-app';
import { sendScannerInput } from '../../../../test/send-scanner-input';

async function openScannerScreen(): Promise<void> {
  const app = await renderSignedInApp({ url: '/settings', procedures: [buildPumpRound()] });
  await app.tap(/Handheld scanner/);
}

test.each([
  ['iPhone', 'Get the on-screen keyboard back'],
  ['Android', 'Keep the on-screen keyboard'],
])('the steps for %s cover the hidden keyboard', async (platform, stepTitle) => {
  await openScannerScreen();

  await selectOption(platform);

  expect(screen.getByText(stepTitle)).toBeOnTheScreen();
});

test('a test scan shows the code and its asset', async () => {
  await openScannerScreen();

  await sendScannerInput('P-12');

  expect(screen.getByText('The scanner works. It read P-12')).toBeOnTheScreen();
  expect(screen.getByText('That is the tag of Feed pump P-12.')).toBeOnTheScreen();
});
