import { randomUUID } from 'node:crypto';

import {
  historyItemSchema,
  logUploadSchema,
  noteUploadSchema,
  procedureSchema,
  remoteRunSchema,
  remoteWorkOrderSchema,
  resultUploadSchema,
  runUploadSchema,
  workOrderUploadSchema,
  type LogUpload,
  type ResultUpload,
  type WorkOrderUpload,
} from '@gaugewalk/domain';
import { beforeEach, describe, expect, test } from 'vitest';

import { createAxiosSyncApi } from '../../src/api/axios-sync-api';
import type { DownloadResource, SyncApi } from '../../src/api/sync-api';
import { FakeClock } from '../fake-device';
import { createFakeSite, startRealServer, type ContractSite } from './targets';

const realServer = await startRealServer();

describe.each([
  ['FakeSyncApi', createFakeSite],
  ['the axios client and the real server over TLS', realServer.createSite],
])('%s', (_name, createSite) => {
  let site: ContractSite;
  let api: SyncApi;
  let id: string;

  beforeEach(async () => {
    site = await createSite();
    api = site.createApi((await site.createApi(null).logIn(site.credentials)).token);
    id = randomUUID();
  });

  function buildLog(text: string, revision = 1): LogUpload {
    return logUploadSchema.parse({ category: 'shift', text, revision, created_at: site.now });
  }

  function buildResult(): ResultUpload {
    return resultUploadSchema.parse({
      run_id: randomUUID(),
      task_id: site.procedure.nodes[0]?.tasks[0]?.id,
      procedure_version: site.procedure.version,
      value: '30',
      out_of_limit: false,
      recorded_at: site.now,
    });
  }

  function buildWorkOrder(): WorkOrderUpload {
    return workOrderUploadSchema.parse({
      asset_id: site.procedure.assets[0]?.id,
      title: 'Seal is leaking',
      description: '',
      priority: 'high',
      created_at: site.now,
    });
  }

  async function getItems(resource: DownloadResource): Promise<unknown[]> {
    const { items } = await api.getPage(resource, {});
    return items.filter((item) => !Object.hasOwn(item as object, 'deleted_at'));
  }

  function putLogPhoto(photoId = randomUUID()): ReturnType<SyncApi['putPhoto']> {
    return api.putPhoto(photoId, { parent_type: 'log', parent_id: id }, site.photoFile);
  }

  test('health answers without a token', async () => {
    expect(await site.createApi(null).getHealth()).toMatchObject({ service: 'gaugewalk' });
  });

  test('a wrong password is unauthorized', async () => {
    const login = api.logIn({ ...site.credentials, password: 'wrong' });
    await expect(login).rejects.toMatchObject({ kind: 'unauthorized' });
  });

  test('a token is unauthorized after logging out', async () => {
    await api.logOut();
    await expect(api.putLog(id, buildLog('Late'))).rejects.toMatchObject({ kind: 'unauthorized' });
  });

  test('the site is that of the procedures', async () => {
    expect((await api.getSite()).id).toBe(site.procedure.site_id);
  });

  test('a published procedure downloads whole', async () => {
    expect(procedureSchema.array().parse(await getItems('procedures'))).toEqual([site.procedure]);
  });

  test('a record uploaded after a download arrives with its next_since', async () => {
    const { next_since } = await api.getPage('logs', {});
    await api.putLog(id, buildLog('Later'));
    expect((await api.getPage('logs', { since: next_since })).items).toMatchObject([{ id }]);
  });

  test('the same revision sent twice is stored once', async () => {
    await api.putLog(id, buildLog('First'));
    expect(await api.putLog(id, buildLog('First'))).toEqual({ id, revision: 1 });
    expect(await getItems('logs')).toHaveLength(1);
  });

  test('the same revision with other content is a conflict', async () => {
    await api.putLog(id, buildLog('First'));
    await expect(api.putLog(id, buildLog('Other'))).rejects.toMatchObject({ status: 409 });
  });

  test('a higher revision replaces the record', async () => {
    await api.putLog(id, buildLog('First'));
    await api.putLog(id, buildLog('Edited', 2));
    expect(await getItems('logs')).toMatchObject([{ text: 'Edited' }]);
  });

  test('a lower revision is ignored and answers the stored one', async () => {
    await api.putLog(id, buildLog('Edited', 2));
    expect(await api.putLog(id, buildLog('First'))).toEqual({ id, revision: 2 });
    expect(await getItems('logs')).toMatchObject([{ text: 'Edited' }]);
  });

  test('an invalid record is rejected with a 400', async () => {
    const upload = api.putLog(id, { ...buildLog('Valid'), text: '' });
    await expect(upload).rejects.toMatchObject({ kind: 'rejected', status: 400 });
  });

  test('another user cannot replace a record', async () => {
    await api.putLog(id, buildLog('First'));
    const otherApi = site.createApi((await api.logIn(site.otherCredentials)).token);
    await expect(otherApi.putLog(id, buildLog('Taken', 2))).rejects.toMatchObject({ status: 403 });
  });

  test('a deleted record downloads as a tombstone', async () => {
    await api.putLog(id, buildLog('First'));
    const { next_since } = await api.getPage('logs', {});
    await api.deleteRecord('log', id);
    const { items } = await api.getPage('logs', { since: next_since });
    expect(items).toEqual([{ id, deleted_at: expect.any(String) }]);
  });

  test('a PUT that arrives after the DELETE is acknowledged and revives nothing', async () => {
    await api.deleteRecord('log', id);
    expect(await api.putLog(id, buildLog('Late'))).toMatchObject({ id });
    expect(await getItems('logs')).toEqual([]);
  });

  test('a photo sent before its parent joins it', async () => {
    const { id: photoId } = await putLogPhoto();
    await api.putLog(id, buildLog('With photo'));
    expect(await getItems('logs')).toMatchObject([{ photo_ids: [photoId] }]);
  });

  test('a photo sent twice keeps its key', async () => {
    const photoId = randomUUID();
    expect(await putLogPhoto(photoId)).toEqual(await putLogPhoto(photoId));
  });

  test('a deleted photo leaves its parent', async () => {
    await api.putLog(id, buildLog('With photo'));
    await api.deleteRecord('photo', (await putLogPhoto()).id);
    expect(await getItems('logs')).toMatchObject([{ photo_ids: [] }]);
  });

  test('a sixth photo of one parent is rejected', async () => {
    for (let index = 0; index < 5; index += 1) await putLogPhoto();
    await expect(putLogPhoto()).rejects.toMatchObject({ kind: 'rejected', status: 409 });
  });

  test('a note sent before its result appears with it in history', async () => {
    const note = { parent_type: 'task_result', parent_id: id, text: 'Noisy', created_at: site.now };
    await api.putNote(randomUUID(), noteUploadSchema.parse(note));
    await api.putResult(id, buildResult());
    const history = historyItemSchema.array().parse(await getItems('history'));
    expect(history).toMatchObject([{ id, value: '30', notes: [{ text: 'Noisy' }] }]);
  });

  test('a batch answers each result on its own', async () => {
    const result = buildResult();
    const newId = randomUUID();
    await api.putResult(id, result);
    const { items } = await api.putResults([
      { ...result, id, value: '31' },
      { ...buildResult(), id: newId },
    ]);
    expect(items).toMatchObject([
      { id, error: { message: expect.any(String) } },
      { id: newId, revision: 1 },
    ]);
  });

  test('a request keeps its number when it is sent again', async () => {
    const { work_order_number } = await api.putWorkOrder(id, buildWorkOrder());
    await api.putWorkOrder(id, { ...buildWorkOrder(), revision: 2 });
    const workOrders = remoteWorkOrderSchema.array().parse(await getItems('work-orders'));
    expect(workOrders).toMatchObject([{ id, work_order_number, review_status: 'new' }]);
  });

  test('a run in progress takes its completion as a new revision', async () => {
    const run = runUploadSchema.parse({
      procedure_id: site.procedure.id,
      procedure_version: site.procedure.version,
      started_at: site.now,
      node_unlocks: [],
      result_count: 0,
    });
    await api.putRun(id, run);
    await api.putRun(id, { ...run, revision: 2, completed_at: site.now });
    const runs = remoteRunSchema.array().parse(await getItems('runs'));
    expect(runs).toMatchObject([{ id, completed_at: site.now }]);
  });
});

test('a server whose certificate is not trusted is unreachable', async () => {
  const api = createAxiosSyncApi(
    { serverUrl: realServer.url, token: null },
    { clock: new FakeClock() },
  );
  await expect(api.getHealth()).rejects.toMatchObject({ kind: 'network' });
});
