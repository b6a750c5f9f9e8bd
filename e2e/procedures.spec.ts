import type { Procedure } from '@gaugewalk/domain';
import { publishProcedure } from '@gaugewalk/server/features/procedures/publish';

import { expect, SECOND_OPERATOR, test } from './support';
import { downloadProcedures, startRun } from './support/rounds';
import { syncNow } from './support/sync';

test('a search finds a downloaded procedure offline by its asset', async ({ phone }) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await phone.goOffline();
  await phone.restart();

  await phone.getField('Search procedures').fill('DEAERATOR');

  await expect(phone.getButton(/^Boiler shift log/)).toContainText('Asset: Deaerator');
  await expect(phone.getButton(/^Pump round/)).toBeHidden();
});

test('an open run keeps its version and the next run uses the new one', async ({
  phone,
  runSql,
  server,
}) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await startRun(phone, 'Pump round');
  const [latest] = await runSql<{ document: Procedure; published_by: string }>(
    `select document, published_by from procedure_versions
     where document->>'code' = 'PR-101' and version = 3`,
  );
  if (!latest) throw new Error('The demo site has no version 3 of PR-101.');
  const { document } = latest;
  const author = { id: latest.published_by, site_id: document.site_id };
  const content = { ...document, nodes: document.nodes.slice(0, -1) };
  await server.database.transaction((transaction) =>
    publishProcedure(transaction, author, content, new Date()),
  );

  await phone.tap('Back');
  await phone.tap('Download latest');
  await phone.tap(/^Pump round/);
  await expect(phone.getText('Newer version available')).toBeVisible();
  await expect(phone.getText('0 of 22 tasks')).toBeVisible();

  await phone.tap('More');
  await phone.tap(/^Abandon run/);
  await phone.tap('Started by mistake');
  await phone.tap('Abandon run');
  await phone.tap('Start run');
  await expect(phone.getText(/^Version 4 · /)).toBeVisible();
  await expect(phone.getText('0 of 19 tasks')).toBeVisible();
});

test('a round that one operator has started is shown to another', async ({
  phone,
  createPhone,
}) => {
  await phone.signIn();
  await downloadProcedures(phone);
  await startRun(phone, 'Eyewash station check');
  await phone.tap('Back');
  await syncNow(phone);

  const secondPhone = await createPhone();
  await secondPhone.signIn(SECOND_OPERATOR);
  await downloadProcedures(secondPhone);
  await secondPhone.getField('Search procedures').fill('eyewash');

  await expect(secondPhone.getButton(/^Eyewash/)).toContainText('has this in progress');
});
