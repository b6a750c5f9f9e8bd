import { expect, test } from './support';
import { downloadProcedures, openNode, typeReading } from './support/rounds';
import {
  addRequiredNote,
  EYEWASH_NODE,
  PUMP_INLET_NODE,
  syncAndResume,
} from './support/task-entry';

const DANGER_COLOR = 'rgb(185, 28, 36)';

test.beforeEach(async ({ phone }) => {
  await phone.signIn();
  await downloadProcedures(phone);
});

test('an out-of-limit reading is red and blocks Next until it has a note', async ({ phone }) => {
  await openNode(phone, PUMP_INLET_NODE);
  await typeReading(phone, '62');
  await expect(phone.getText('62')).toHaveCSS('color', DANGER_COLOR);

  await phone.tap('Next');
  await expect(phone.getText(/^Check that the bypass valve is closed/)).toBeVisible();
  await addRequiredNote(phone, 'Bypass is closed.');
  await phone.tap('Next');

  await expect(phone.getText('Task 2 of 5')).toBeVisible();
});

test('a typed reading is still there on Resume after a kill', async ({ phone }) => {
  await openNode(phone, PUMP_INLET_NODE);
  await phone.goOffline();
  await typeReading(phone, '42.5');
  // The write is not observable in the page. Opening History reads from the same SQLite queue.
  await phone.tap('History');
  await expect(phone.getText(/^Last \d+ readings$/)).toBeVisible();

  await phone.restart();
  await phone.tap('Resume Pump round');

  await expect(phone.getText('42.5')).toBeVisible();
});

test('a scanner fills the reading after the keypad was used', async ({ phone }) => {
  await openNode(phone, PUMP_INLET_NODE);
  await typeReading(phone, '3');

  await phone.scanWithScanner('44,5');

  await expect(phone.page.getByTestId('reading')).toHaveText('44.5');
});

test('a short screen shows prompt, reading, limits and keypad at once', async ({ phone }) => {
  await openNode(phone, PUMP_INLET_NODE);
  await phone.page.setViewportSize({ width: 360, height: 640 });
  await typeReading(phone, '46.5');

  for (const text of ['Read the suction pressure', '46.5', 'Max 50', '1', '±', 'Next']) {
    await expect(phone.getText(text)).toBeInViewport({ ratio: 1 });
  }
});

test('the correction of a synced reading reaches the server with its reason', async ({
  phone,
  runSql,
}) => {
  await openNode(phone, EYEWASH_NODE);
  await typeReading(phone, '21.75');
  await phone.tap('Next');
  await expect(phone.getText('Task 2 of 2')).toBeVisible();
  await syncAndResume(phone, EYEWASH_NODE);
  await phone.tap('Previous');

  await phone.tap('Correct');
  await typeReading(phone, '27.15');
  await phone.tap('Save correction');
  await phone.tap('Typing mistake');
  await phone.tap('Confirm correction');
  await syncAndResume(phone, EYEWASH_NODE);

  const corrections = await runSql(
    `select original.value as original_value, notes.text as reason
     from results correction
     join results original on original.id = correction.corrected_result_id
     join notes on notes.parent_id = correction.id
     where correction.value = '27.15'`,
  );
  expect(corrections).toEqual([{ original_value: '21.75', reason: 'Typing mistake' }]);
});
