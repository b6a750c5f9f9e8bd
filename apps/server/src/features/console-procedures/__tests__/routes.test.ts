import { randomUUID } from 'node:crypto';

import type { DraftNode, ProcedureDraft } from '@gaugewalk/domain/console/procedure-draft';
import { createTask, duplicateNode } from '@gaugewalk/domain/console/procedure-edits';
import type { ProcedureState } from '@gaugewalk/domain/console/procedures';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { createConsoleClient, type ConsoleClient } from '../../../../test/console-client';
import { seedSite, type TestSite } from '../../../../test/seed';
import { setUpTestServer } from '../../../../test/test-server';
import { assets } from '../../../database/schema';
import { PAGE_SIZE } from '../../console-base/paging';

const testServer = await setUpTestServer();
let site: TestSite;
let client: ConsoleClient;
/** The site's procedure at version 1, without a draft. */
let initial: ProcedureState;
let node: DraftNode;

beforeEach(async () => {
  site = await seedSite(testServer);
  client = createConsoleClient(testServer, site.supervisor);
  initial = await getState(site.procedure.id);
  node = initial.content.nodes[0]!;
});

async function getState(id = initial.id): Promise<ProcedureState> {
  return (await client.get(`/procedures/${id}`)).json();
}

function saveDraft({ id, revision, content }: ProcedureState, changes: Partial<ProcedureDraft>) {
  return client.put(`/procedures/${id}/draft`, { revision, content: { ...content, ...changes } });
}

function publishRevision(id: string, revision: string) {
  return client.post(`/procedures/${id}/versions`, { revision });
}

async function publishChanges(state: ProcedureState, changes: Partial<ProcedureDraft>) {
  return publishRevision(state.id, (await saveDraft(state, changes)).json().revision);
}

async function createDraft(code = 'PR-2'): Promise<ProcedureState> {
  return getState((await client.post('/procedures', { code, title: 'Boiler log' })).json().id);
}

function setProcedureRetired(retired: boolean) {
  return client.put(`/procedures/${initial.id}/retired`, { retired });
}

describe('saving a draft', () => {
  it('accepts incomplete content', async () => {
    await saveDraft(initial, { title: '', nodes: [] });

    expect((await getState()).content).toMatchObject({ title: '', nodes: [] });
  });

  it('does not reach the phones', async () => {
    await saveDraft(initial, { title: 'Draft title' });

    expect((await site.operator.get('/procedures')).json().items).toMatchObject([
      { title: 'Pump round', version: 1 },
    ]);
  });

  it('accepts only one of two simultaneous saves of the same revision', async () => {
    const responses = await Promise.all(['A', 'B'].map((title) => saveDraft(initial, { title })));

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
  });

  it('answers a repeated save with the stored revision', async () => {
    const first = await saveDraft(initial, { title: 'A' });

    const repeated = await saveDraft(initial, { title: 'A' });

    expect(repeated.json()).toEqual(first.json());
  });

  it('conflicts when someone has published since', async () => {
    await publishChanges(initial, { title: 'A' });

    expect((await saveDraft(initial, { title: 'B' })).json().code).toBe('draft_conflict');
  });

  it('reports a code that another procedure has in another case', async () => {
    const response = await saveDraft(await createDraft(), {
      code: site.procedure.code.toLowerCase(),
    });

    expect(response.json().is_code_taken).toBe(true);
  });

  it('rejects an id that occurs twice', async () => {
    expect((await saveDraft(initial, { nodes: [node, node] })).statusCode).toBe(400);
  });
});

describe('discarding a draft', () => {
  it('returns to the published content', async () => {
    const { revision } = (await saveDraft(initial, { title: 'A' })).json();

    await client.delete(`/procedures/${initial.id}/draft?revision=${revision}`);

    expect(await getState()).toEqual(initial);
  });

  it('conflicts when the draft has changes that the caller has not seen', async () => {
    await saveDraft(initial, { title: 'A' });

    const response = await client.delete(
      `/procedures/${initial.id}/draft?revision=${initial.revision}`,
    );

    expect(response.statusCode).toBe(409);
  });
});

describe('publishing', () => {
  it('sends phones the next version with the same node and task ids', async () => {
    const tasks = node.tasks.map((task) => ({ ...task, max: '40,5' }));

    await publishChanges(initial, { nodes: [{ ...node, tasks }] });

    expect((await site.operator.get('/procedures')).json().items).toMatchObject([
      { version: 2, nodes: [{ id: node.id, tasks: [{ id: site.task.id, max: 40.5 }] }] },
    ]);
  });

  it('leaves the previous version unchanged', async () => {
    await publishChanges(initial, { title: 'A' });

    const response = await client.get(`/procedures/${initial.id}/versions/1`);

    expect(response.json().procedure).toEqual(site.procedure);
  });

  it.each([
    ['', 'P-12'],
    [' P-12-IN ', 'P-12-IN'],
  ])('gives a node with the tag “%s” the tag “%s”', async (tag_code, expected) => {
    await publishChanges(initial, { title: 'A', nodes: [{ ...node, tag_code }] });

    expect((await getState()).published?.nodes[0]?.tag_code).toBe(expected);
  });

  it('creates one version when it is requested twice', async () => {
    const { revision } = (await saveDraft(initial, { title: 'A' })).json();

    await Promise.all([
      publishRevision(initial.id, revision),
      publishRevision(initial.id, revision),
    ]);

    expect((await getState()).published?.version).toBe(2);
  });

  it('rejects a broken condition', async () => {
    const visibility_condition = { type: 'out_of_limit', task_id: randomUUID() } as const;
    const tasks = node.tasks.map((task) => ({ ...task, visibility_condition }));

    const response = await publishChanges(initial, { nodes: [{ ...node, tasks }] });

    expect(response.json().code).toBe('invalid_draft');
  });

  it('rejects a node id of another procedure', async () => {
    const tasks = [{ ...createTask(randomUUID()), prompt: 'Flow' }];

    const response = await publishChanges(await createDraft(), { nodes: [{ ...node, tasks }] });

    expect(response.json().code).toBe('node_id_taken');
  });

  it('rejects a task id of another site, and keeps the draft', async () => {
    const otherSite = await seedSite(testServer);
    const tasks = [{ ...createTask(otherSite.task.id), prompt: 'Flow' }];

    const response = await publishChanges(initial, { nodes: [{ ...node, tasks }] });

    expect([response.json().code, (await getState()).has_draft]).toEqual(['task_id_taken', true]);
  });

  it('rejects an asset of another site', async () => {
    const otherSite = await seedSite(testServer);

    const response = await publishChanges(initial, {
      nodes: [{ ...node, asset_id: otherSite.asset.id }],
    });

    expect(response.json().message).toContain('Choose an asset');
  });

  it('rejects a code that another procedure has', async () => {
    const nodes = [duplicateNode(node, randomUUID)];

    const response = await publishChanges(await createDraft(), {
      code: site.procedure.code,
      nodes,
    });

    expect(response.json().message).toContain('Another procedure has this code');
  });
});

describe('retiring and restoring', () => {
  it('each publish a higher version', async () => {
    await setProcedureRetired(true);
    await setProcedureRetired(false);

    expect((await client.get(`/procedures/${initial.id}/versions`)).json().items).toMatchObject([
      { version: 3, retired: false },
      { version: 2, retired: true },
      { version: 1, retired: false },
    ]);
  });

  it('do not publish the draft', async () => {
    await saveDraft(initial, { title: 'Draft title' });

    await setProcedureRetired(true);

    expect(await getState()).toMatchObject({
      content: { title: 'Draft title' },
      published: { title: 'Pump round' },
    });
  });

  it('do not restore a procedure whose asset is retired', async () => {
    await setProcedureRetired(true);
    await testServer.database
      .update(assets)
      .set({ retired: true })
      .where(eq(assets.id, site.asset.id));

    expect((await setProcedureRetired(false)).json().message).toContain('Feed pump is retired');
  });
});

describe('the list', () => {
  it.each(['search=boiler', 'status=draft'])('finds an unpublished draft by %s', async (query) => {
    await createDraft();

    expect((await client.get(`/procedures?${query}`)).json().items).toMatchObject([
      { code: 'PR-2', version: null },
    ]);
  });

  it('excludes a retired procedure by default', async () => {
    await setProcedureRetired(true);

    expect((await client.get('/procedures')).json().items).toEqual([]);
  });

  it('continues on the next page', async () => {
    for (let index = 0; index < PAGE_SIZE; index += 1) await createDraft(`A-${index}`);
    const { next_cursor } = (await client.get('/procedures')).json();

    const response = await client.get(`/procedures?cursor=${next_cursor}`);

    expect(response.json()).toMatchObject({ items: [{ id: initial.id }], next_cursor: null });
  });
});
