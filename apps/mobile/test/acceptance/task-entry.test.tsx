import { screen } from '@testing-library/react-native';

import { renderTaskEntry, typeReading, VALVE_TASK } from '../render-task-entry';
import { sendScannerInput } from '../send-scanner-input';

it('acceptance 6: a paired scanner fills the focused scan task', async () => {
  await renderTaskEntry({ tasks: [VALVE_TASK] });

  await sendScannerInput('VLV-7', 'Code');

  expect(screen.getByTestId('code')).toHaveTextContent('VLV-7');
});

it('acceptance 7: an out-of-limit reading turns red and blocks Next until a note is added', async () => {
  const app = await renderTaskEntry();

  await typeReading('62');
  expect(screen.getByTestId('reading').props.className).toContain('text-danger');

  await app.tap('Next');
  await app.tap('Next');
  expect(screen.getByText('Task 1 of 2')).toBeOnTheScreen();

  await app.tap('Add note to continue');
  await app.fill('What did you find?', 'Bypass is closed.');
  await app.tap('Save note');
  await app.tap('Next');
  expect(screen.getByText('Task 2 of 2')).toBeOnTheScreen();
});

it('acceptance 11: History shows three past results, newest first', async () => {
  const app = await renderTaskEntry({ history: ['41', '43', '44.5'] });

  await app.tap('History');

  const values = screen.getAllByTestId('history-value').map((text) => text.props.children);
  expect(values).toEqual(['44.5 psi', '43 psi', '41 psi']);
});
