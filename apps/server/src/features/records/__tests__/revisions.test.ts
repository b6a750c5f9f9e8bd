import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import {
  buildLog,
  buildNote,
  buildResult,
  buildRun,
  buildWorkOrder,
} from '../../../../test/builders';
import { seedSite } from '../../../../test/seed';
import { setUpTestServer } from '../../../../test/test-server';
import { auditLog } from '../../../database/schema';
import { RECORD_TABLES } from '../tables';

const testServer = await setUpTestServer();
const { database } = testServer;
const { operator, supervisor: otherUser, asset, procedure, task } = await seedSite(testServer);
const { operator: otherSiteUser } = await seedSite(testServer);

describe.each([
  {
    collection: 'results',
    table: RECORD_TABLES.task_result,
    buildRecord: () => buildResult(task),
    edit: { value: '43' },
  },
  {
    collection: 'notes',
    table: RECORD_TABLES.note,
    buildRecord: () => buildNote(buildResult(task)),
    edit: { text: 'Edited' },
  },
  {
    collection: 'logs',
    table: RECORD_TABLES.log,
    buildRecord: () => buildLog(),
    edit: { text: 'Edited' },
  },
  {
    collection: 'work-orders',
    table: RECORD_TABLES.work_order,
    buildRecord: () => buildWorkOrder(asset),
    edit: { title: 'Edited' },
  },
  {
    collection: 'runs',
    table: RECORD_TABLES.run,
    buildRecord: () => buildRun(procedure),
    edit: { result_count: 3 },
  },
])('$collection', ({ collection, table, buildRecord, edit }) => {
  const getRows = (id: string) => database.select().from(table).where(eq(table.id, id));
  const getAuditEntries = (id: string) =>
    database.select().from(auditLog).where(eq(auditLog.record_id, id));
  const buildEdit = (record: { id: string }, revision = 2) => ({ ...record, ...edit, revision });

  async function uploadRecord() {
    const record = buildRecord();
    expect((await operator.upload(collection, record)).json()).toMatchObject({
      id: record.id,
      revision: 1,
    });
    return record;
  }

  test('a record is stored under the token’s user and site', async () => {
    const record = await uploadRecord();
    expect(await getRows(record.id)).toMatchObject([
      { ...record, user_id: operator.id, site_id: operator.site_id, clock_wrong: false },
    ]);
  });

  test('after a lost response, sending again changes nothing', async () => {
    const record = await uploadRecord();
    const rows = await getRows(record.id);
    expect((await operator.upload(collection, record)).statusCode).toBe(200);
    expect(await getRows(record.id)).toEqual(rows);
  });

  test('concurrent duplicates are all acknowledged', async () => {
    const record = buildRecord();
    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => operator.upload(collection, record)),
    );
    expect(responses.map((response) => response.statusCode)).toEqual([200, 200, 200, 200]);
  });

  test('the same revision with other content answers 409', async () => {
    const response = await operator.upload(collection, buildEdit(await uploadRecord(), 1));
    expect([response.statusCode, response.json().code]).toEqual([409, 'revision_conflict']);
  });

  test('a higher revision replaces the record', async () => {
    const record = await uploadRecord();
    await operator.upload(collection, buildEdit(record));
    expect(await getRows(record.id)).toMatchObject([buildEdit(record)]);
  });

  test('a higher revision writes the old content to the audit log', async () => {
    const record = await uploadRecord();
    await operator.upload(collection, buildEdit(record));
    expect(await getAuditEntries(record.id)).toMatchObject([
      { action: 'replaced', old_content: record },
    ]);
  });

  test('a lower revision is ignored and answered with the stored one', async () => {
    const record = buildRecord();
    await operator.upload(collection, buildEdit(record));
    expect((await operator.upload(collection, record)).json()).toMatchObject({ revision: 2 });
    expect(await getRows(record.id)).toMatchObject([edit]);
  });

  test('a deleted record remains only in the audit log', async () => {
    const record = await uploadRecord();
    expect((await operator.delete(`/${collection}/${record.id}`)).statusCode).toBe(204);
    expect(await getRows(record.id)).toEqual([]);
    expect(await getAuditEntries(record.id)).toMatchObject([
      { action: 'deleted', old_content: record },
    ]);
  });

  test('a PUT that arrives after its deletion is acknowledged and not stored', async () => {
    const record = buildRecord();
    await operator.delete(`/${collection}/${record.id}`);
    expect((await operator.upload(collection, record)).json()).toMatchObject({ revision: 1 });
    expect(await getRows(record.id)).toEqual([]);
  });

  test('a PUT that races its deletion leaves no record', async () => {
    const record = buildRecord();
    await Promise.all([
      operator.upload(collection, record),
      operator.delete(`/${collection}/${record.id}`),
    ]);
    expect(await getRows(record.id)).toEqual([]);
  });

  test('another user cannot block an id by deleting it first', async () => {
    const record = buildRecord();
    await otherUser.delete(`/${collection}/${record.id}`);
    await operator.upload(collection, record);
    expect(await getRows(record.id)).toHaveLength(1);
  });

  const nonAuthors = [
    { name: 'another user of the site', user: otherUser, statusCode: 403 },
    { name: 'a user of another site', user: otherSiteUser, statusCode: 404 },
  ];

  test.each(nonAuthors)('$name cannot replace the record', async ({ user, statusCode }) => {
    const record = await uploadRecord();
    expect((await user.upload(collection, buildEdit(record))).statusCode).toBe(statusCode);
    expect(await getRows(record.id)).toMatchObject([record]);
  });

  test.each(nonAuthors)('$name cannot delete the record', async ({ user, statusCode }) => {
    const record = await uploadRecord();
    expect((await user.delete(`/${collection}/${record.id}`)).statusCode).toBe(statusCode);
    expect(await getRows(record.id)).toMatchObject([record]);
  });

  test.each(['2026-03-10T09:00:00Z', 'Invalid Date'])(
    'a record sent with X-Device-Time %s is kept and flagged',
    async (deviceTime) => {
      const record = buildRecord();
      await operator.put(`/${collection}/${record.id}`, record, { 'x-device-time': deviceTime });
      expect(await getRows(record.id)).toMatchObject([{ clock_wrong: true }]);
    },
  );
});
