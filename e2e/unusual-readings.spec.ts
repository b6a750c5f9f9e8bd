import { buildRun } from '@gaugewalk/server/test/builders';
import type { APIRequestContext } from '@playwright/test';

import { expect, type Phone, test } from './support';
import {
  addReading,
  createNightRound,
  NIGHT_ROUND_CODE,
  NIGHT_ROUND_NODE,
  publishVersion,
  SUCTION_PRESSURE,
} from './support/authoring';
import { openSection } from './support/console';
import { connectOperator } from './support/operator-client';
import { downloadProcedures, openNode, typeReading } from './support/rounds';

const HOUR_MS = 3_600_000;

/** Uploads one completed run for each of `values`, an hour apart and oldest first. */
async function uploadHistory(request: APIRequestContext, values: string[]): Promise<void> {
  const { procedure, upload, uploadReading } = await connectOperator(request, NIGHT_ROUND_CODE);
  for (const [index, value] of values.entries()) {
    const time = new Date(Date.now() - (values.length - index) * HOUR_MS).toISOString();
    const run = buildRun(procedure, { started_at: time, completed_at: time, result_count: 1 });
    await uploadReading({ run_id: run.id, value, recorded_at: time });
    await upload('runs', run);
  }
}

async function openTaskOffline(phone: Phone): Promise<void> {
  await phone.signIn();
  await downloadProcedures(phone);
  await phone.goOffline();
  await openNode(phone, NIGHT_ROUND_NODE);
  await expect(phone.getText(/^Previous \S/)).toBeVisible();
}

test.beforeEach(({ consolePage }) => createNightRound(consolePage));

test('a misplaced decimal point on a task without limits is questioned offline, and can be kept', async ({
  page,
  request,
  phone,
}) => {
  await addReading(page, { ...SUCTION_PRESSURE, min: '', max: '' });
  await publishVersion(page, 1);
  await uploadHistory(request, ['46.1', '45.8', '46.7', '46.2', '45.9', '46.6', '46.0', '46.4']);
  await openTaskOffline(phone);

  await typeReading(phone, '465');
  await phone.tap('Next');
  await expect(phone.getText('Is this right?')).toBeVisible();
  await phone.tap('Yes, it is right');

  await expect(phone.getButton('Complete')).toBeEnabled();
});

test('readings that rise towards the maximum are reported in the console and on the offline phone', async ({
  page,
  request,
  phone,
}) => {
  const driftWarning = /^Rising over the last 6 readings\..* 50 psi maximum/;
  await addReading(page, SUCTION_PRESSURE);
  await publishVersion(page, 1);
  await uploadHistory(request, ['41', '42', '43', '44', '45', '46']);

  await openSection(page, 'Overview');
  await openTaskOffline(phone);

  await expect(page.getByText(driftWarning)).toBeVisible();
  await expect(phone.getText(driftWarning)).toBeVisible();
});
