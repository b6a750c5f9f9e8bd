import { createHash, randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import { convertToDraft } from '@gaugewalk/domain/console/procedure-conversion';
import type { LightMyRequestResponse } from 'fastify';

import { SESSION_COOKIE_NAME } from '../src/features/console-session/authentication';
import { buildLog, buildNote, buildResult, buildRun, buildWorkOrder } from './builders';
import { createConsoleClient } from './console-client';
import { TEST_TIME } from './fake-clock';
import { createJpeg, seedSite, TEST_PASSWORD } from './seed';
import type { TestServer } from './start-server';

/** Each fixture is a dump of the complete site under an earlier schema, with its responses. */
export const FIXTURES_DIRECTORY = fileURLToPath(new URL('fixtures', import.meta.url));

interface CompleteSite {
  supervisorEmail: string;
  /** Together, these GET requests return everything that the site holds. */
  urls: string[];
}

async function assertSuccess(request: Promise<LightMyRequestResponse>): Promise<void> {
  const { statusCode, body } = await request;
  if (statusCode >= 300) throw new Error(`Expected a 2xx, received ${statusCode}: ${body}`);
}

/** Puts at least one row in every table. */
export async function seedCompleteSite(testServer: TestServer): Promise<CompleteSite> {
  const { supervisor, operator, asset, procedure, task } = await seedSite(testServer);
  const node_unlocks = procedure.nodes.map(({ id }) => ({
    node_id: id,
    method: 'camera' as const,
    unlocked_at: TEST_TIME,
  }));
  const run = buildRun(procedure, { completed_at: TEST_TIME, node_unlocks, result_count: 1 });
  const result = buildResult(task, { run_id: run.id, value: '62' });
  const resultWithoutRun = buildResult(task, { recorded_at: '2026-03-10T07:00:00.000Z' });
  const note = buildNote(result, { text: 'Kühler at 62 °C', photo_count: 1 });
  const photo = { id: randomUUID(), parent_type: 'note', parent_id: note.id };
  const workOrder = buildWorkOrder(asset, { task_id: task.id, result_id: result.id });
  const deletedLog = buildLog();

  await assertSuccess(operator.uploadPhoto(photo, await createJpeg(16, 12)));
  await assertSuccess(operator.upload('notes', note));
  await assertSuccess(operator.put('/results', { items: [result, resultWithoutRun] }));
  await assertSuccess(operator.upload('logs', buildLog({ asset_id: asset.id })));
  await assertSuccess(operator.upload('logs', deletedLog));
  await assertSuccess(operator.delete(`/logs/${deletedLog.id}`));
  await assertSuccess(operator.upload('work-orders', workOrder));
  await assertSuccess(operator.upload('runs', run));

  const client = createConsoleClient(testServer, supervisor);
  const draft = { ...convertToDraft(procedure), title: 'Pump and boiler round' };
  const review = { revision: 1, previous_status: 'new', status: 'accepted', comment: 'Planned' };
  const acknowledgement = { results: [{ id: result.id, revision: 1 }], comment: 'Seen' };
  await assertSuccess(
    client.put(`/procedures/${procedure.id}/draft`, { revision: 'version-1', content: draft }),
  );
  await assertSuccess(client.put(`/work-orders/${workOrder.id}/review`, review));
  await assertSuccess(client.post('/acknowledgements', acknowledgement));
  await client.post('/session', { email: operator.email, password: 'wrong' });

  const collections = ['procedures', 'assets', 'history', 'logs', 'work-orders', 'runs'];
  const consolePaths = [
    `procedures/${procedure.id}`,
    `runs/${run.id}`,
    'runs?status=awaited',
    `exceptions/${result.id}`,
    `work-orders/${workOrder.id}`,
    'assets?search=pump',
    'audit-log',
  ];
  return {
    supervisorEmail: supervisor.email,
    urls: [
      '/health',
      `/photos/${photo.id}`,
      `/photos/${photo.id}?size=thumbnail`,
      ...collections.map((collection) => `/${collection}?since=2000-01-01T00:00:00Z`),
      ...consolePaths.map((path) => `/console/api/${path}`),
    ],
  };
}

/** Signs in, and returns each URL's JSON, or the SHA-256 of its photo. */
export async function fetchCompleteSite(
  { server }: TestServer,
  { supervisorEmail, urls }: CompleteSite,
): Promise<Record<string, unknown>> {
  const payload = { email: supervisorEmail, password: TEST_PASSWORD };
  const { token } = (await server.inject({ method: 'POST', url: '/auth/login', payload })).json();
  const headers = { authorization: `Bearer ${token}`, cookie: `${SESSION_COOKIE_NAME}=${token}` };

  const responses: Record<string, unknown> = {};
  for (const url of urls) {
    const request = server.inject({ url, headers });
    await assertSuccess(request);
    const { body, rawPayload } = await request;
    responses[url] = url.startsWith('/photos/')
      ? createHash('sha256').update(rawPayload).digest('hex')
      : JSON.parse(body, omitDatabaseTime);
  }
  return responses;
}

function omitDatabaseTime(key: string, value: unknown): unknown {
  return key === 'next_since' ? undefined : value;
}
