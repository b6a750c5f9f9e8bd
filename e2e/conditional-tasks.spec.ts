import { expect, test } from './support';
import {
  addDependentTask,
  addReading,
  addTask,
  createNightRound,
  NIGHT_ROUND_NODE,
  publishVersion,
  SUCTION_PRESSURE,
} from './support/authoring';
import { getButton, getField } from './support/console';
import { downloadProcedures, openNode, typeReading } from './support/rounds';
import { syncNow } from './support/sync';
import { addRequiredNote, selectAnswer } from './support/task-entry';

test.beforeEach(({ consolePage }) => createNightRound(consolePage));

test('a reading that a changed answer hides offline reaches the console as not applicable', async ({
  page,
  phone,
}) => {
  test.slow();

  await test.step('publish a reading that depends on a yes/no answer', async () => {
    await addTask(page, 'Is the pump running?', 'Yes/no');
    await addReading(page, SUCTION_PRESSURE);
    await getField(page, 'Show this task').selectOption('Depending on “Is the pump running?”');
    await getButton(page.getByRole('group', { name: 'When the answer is' }), 'Yes').click();
    await publishVersion(page, 1);
  });

  await test.step('answer Yes offline and record the reading', async () => {
    await phone.signIn();
    await downloadProcedures(phone);
    await phone.goOffline();
    await openNode(phone, NIGHT_ROUND_NODE);
    await expect(phone.getText('Task 1 of 1')).toBeVisible();
    await selectAnswer(phone, 'Yes');
    await expect(phone.getText('Task 1 of 2')).toBeVisible();
    await phone.tap('Next');
    await typeReading(phone, '44.5');
    await phone.tap('Next');
  });

  await test.step('change the answer to No and complete the run', async () => {
    await phone.tap(/^Is the pump running\?/);
    await selectAnswer(phone, 'No');
    await expect(phone.getText('Task 1 of 1')).toBeVisible();
    await expect(phone.getText('Kept as not applicable')).toBeVisible();
    await phone.tap('Next');
    await phone.tap('Complete');
    await phone.tap('Back to Procedures');
    await phone.goOnline();
    await syncNow(phone);
  });

  await page.goto('/console/runs?search=NIGHT-1');
  await page.getByRole('link', { name: 'Night round' }).click();
  await expect(page.getByRole('listitem').filter({ hasText: 'Suction pressure' })).toContainText(
    /44\.5 psi\s*Not applicable/,
  );
});

test('a task that depends on an out-of-limit reading appears on the offline phone', async ({
  page,
  phone,
}) => {
  await addReading(page, SUCTION_PRESSURE);
  await addDependentTask(page);
  await publishVersion(page, 1);
  await phone.signIn();
  await downloadProcedures(phone);
  await phone.goOffline();
  await openNode(phone, NIGHT_ROUND_NODE);
  await expect(phone.getText('Task 1 of 1')).toBeVisible();

  await typeReading(phone, '62');
  await phone.tap('Next');
  await addRequiredNote(phone, 'Gauge steady at 62.');
  await phone.tap('Next');

  await expect(phone.getText('Task 2 of 2')).toBeVisible();
  await expect(phone.getText('Strainer')).toBeVisible();
});
