import { expect, OPERATOR, type Phone, test } from './support';
import { downloadProcedures, getRunId, startRun, typeReading } from './support/rounds';
import { syncNow } from './support/sync';
import { selectAnswer } from './support/task-entry';

async function recordReading(phone: Phone, prompt: string, reading: string): Promise<void> {
  await expect(phone.getText(prompt)).toBeVisible();
  await typeReading(phone, reading);
  await phone.tap('Next');
}

async function recordAnswer(phone: Phone, prompt: string, answer: string): Promise<void> {
  await expect(phone.getText(prompt)).toBeVisible();
  await selectAnswer(phone, answer);
  await phone.tap('Next');
}

async function skipNode(phone: Phone, nodeTitle: string): Promise<void> {
  await expect(phone.page.getByRole('heading', { name: nodeTitle })).toBeVisible();
  await phone.tap('Can’t reach it');
  await phone.tap('Out of service');
  await phone.tap('Skip node');
}

test('a round recorded offline across a restart reaches PostgreSQL', async ({ phone, runSql }) => {
  test.slow();
  let runId: string | undefined;

  function getStoredRuns(): Promise<object[]> {
    return runSql(
      `select email, procedure_version, completed_at is not null as is_completed, node_unlocks
       from runs join users on users.id = runs.user_id where runs.id = $1`,
      [runId],
    );
  }

  await test.step('sign in, download and go offline', async () => {
    await phone.signIn();
    await downloadProcedures(phone);
    await phone.goOffline();
  });

  await test.step('unlock P-12 inlet and type a reading', async () => {
    await startRun(phone, 'Pump round');
    await phone.tap(/^P-12 inlet/);
    await phone.scanWithCamera('P-12');
    await typeReading(phone, '44.5');
    runId = getRunId(phone);
    await expect(phone.getText('In range')).toBeVisible();
  });

  await test.step('restart, and resume at the same task with the same input', async () => {
    await phone.restart();
    await phone.tap('Resume Pump round');
    await expect(phone.getText('Read the suction pressure')).toBeVisible();
    await phone.tap('Next');
  });

  await test.step('record the rest of the node', async () => {
    await recordAnswer(phone, 'Is the coupling guard in place and secure?', 'Yes');
    await recordAnswer(phone, 'Check the mechanical seal', 'Dry');
    await expect(phone.getText('Scan the tag of the bypass valve')).toBeVisible();
    await phone.scanWithScanner('VLV-7');
    await phone.tap('Next');
    await phone.getField('Answer').fill('Nothing unusual.');
    await phone.tap('Next');
  });

  await test.step('unlock P-12 motor with a scanner and record it', async () => {
    await expect(phone.getField('Handheld scanner')).toBeFocused();
    await phone.scanWithScanner('M-12');
    await recordReading(phone, 'Read the motor current', '57');
    await recordReading(phone, 'Measure the drive-end bearing temperature', '65');
    await recordReading(phone, 'Measure the vibration', '2.3');
    await recordAnswer(phone, 'Check the oil level', 'Normal');
  });

  await test.step('skip the other nodes and complete the run', async () => {
    await skipNode(phone, 'P-13 discharge');
    await skipNode(phone, 'P-11 inlet');
    await skipNode(phone, 'P-11 motor');
    await phone.tap('Complete');
    await expect(phone.getText('Run completed and saved on this phone')).toBeVisible();
    expect(await getStoredRuns()).toEqual([]);
  });

  await test.step('reconnect and sync', async () => {
    await phone.tap('Back to Procedures');
    await phone.goOnline();
    await syncNow(phone);
    await expect(phone.getText('Everything is sent')).toBeVisible();
  });

  expect(await getStoredRuns()).toMatchObject([
    {
      email: OPERATOR.email,
      procedure_version: 3,
      is_completed: true,
      node_unlocks: [{ method: 'camera' }, {}],
    },
  ]);
  const results = await runSql<{ value: string; skipped: boolean }>(
    'select value, skipped from results where run_id = $1 order by recorded_at',
    [runId],
  );
  const values = results.filter(({ skipped }) => !skipped).map(({ value }) => value);
  expect(values).toEqual([
    '44.5',
    'true',
    'Dry',
    'VLV-7',
    'Nothing unusual.',
    '57',
    '65',
    '2.3',
    'Normal',
  ]);
  expect(results.filter(({ skipped }) => skipped)).toHaveLength(13);
});
