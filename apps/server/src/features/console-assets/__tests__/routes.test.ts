import type { Asset, Procedure } from '@gaugewalk/domain';
import { describe, expect, it } from 'vitest';

import { buildNode, buildProcedureContent } from '../../../../test/builders';
import { seedConsoleSite } from '../../../../test/console-site';
import { setUpTestServer } from '../../../../test/test-server';
import { createAssets } from '../../assets/queries';
import { PAGE_SIZE } from '../../console-base/paging';

const TANK = { tag_code: 'T-1', name: 'Day tank', type: 'Tank', location: 'Yard', attributes: {} };

const testServer = await setUpTestServer();

async function setUpSite() {
  const site = await seedConsoleSite(testServer);
  return {
    ...site,
    listTagCodes: async (query = '') =>
      (await site.client.get(`/assets?${query}`))
        .json<{ items: Asset[] }>()
        .items.map((asset) => asset.tag_code),
    downloadProcedures: async () =>
      (await site.operator.get('/procedures')).json<{ items: Procedure[] }>().items,
  };
}

describe('listing assets', () => {
  it('returns every asset once when the pages are followed', async () => {
    const { client, supervisor } = await setUpSite();
    const tanks = Array.from({ length: PAGE_SIZE }, (_, index) => ({
      ...TANK,
      tag_code: `T-${index}`,
    }));
    await createAssets(testServer.database, supervisor, tanks);

    const firstPage = (await client.get('/assets')).json();
    const secondPage = (await client.get(`/assets?cursor=${firstPage.next_cursor}`)).json();

    const ids = [...firstPage.items, ...secondPage.items].map((asset: Asset) => asset.id);
    expect(new Set(ids).size).toBe(PAGE_SIZE + 1);
    expect(secondPage).toMatchObject({ items: { length: 1 }, next_cursor: null });
  });

  it.each(['not json', 'null', '[1]', '["\\u0000"]'])(
    'answers 400 to the cursor %s',
    async (json) => {
      const { client } = await setUpSite();

      const response = await client.get(
        `/assets?cursor=${Buffer.from(json).toString('base64url')}`,
      );

      expect(response.statusCode).toBe(400);
    },
  );

  it.each([
    ['t-1', ['T-1']],
    ['YARD day', ['T-1']],
    ['pump', ['P-12']],
    ['%', []],
    ['T_1', []],
  ])('searching for "%s" finds %j', async (search, expectedTagCodes) => {
    const { client, listTagCodes } = await setUpSite();
    await client.post('/assets', TANK);

    expect(await listTagCodes(`search=${encodeURIComponent(search)}`)).toEqual(expectedTagCodes);
  });
});

describe('tags', () => {
  it('refuses a new asset whose tag differs from another only in case', async () => {
    const { client } = await setUpSite();

    const response = await client.post('/assets', { ...TANK, tag_code: ' p-12 ' });

    expect(response.json().code).toBe('tag_code_taken');
  });

  it('refuses an edit to another asset’s tag', async () => {
    const { client } = await setUpSite();
    const tank = (await client.post('/assets', TANK)).json();

    const response = await client.put(`/assets/${tank.id}`, {
      ...TANK,
      tag_code: 'p-12',
      previous: tank,
    });

    expect(response.json().code).toBe('tag_code_taken');
  });

  it('refuses a tag with a character that scanners use as a terminator', async () => {
    const { client } = await setUpSite();

    expect((await client.post('/assets', { ...TANK, tag_code: 'T\t1' })).statusCode).toBe(400);
  });
});

describe('editing an asset', () => {
  it('sends the change to phones', async () => {
    const { client, asset, operator } = await setUpSite();
    const changes = { name: 'Booster pump', attributes: { Maker: 'Müller' } };

    await client.put(`/assets/${asset.id}`, { ...asset, ...changes, previous: asset });

    expect((await operator.get('/assets')).json().items).toMatchObject([changes]);
  });

  it('is refused when someone else has changed the asset since it was loaded', async () => {
    const { client, asset } = await setUpSite();
    const path = `/assets/${asset.id}`;
    await client.put(path, { ...asset, location: 'Yard', previous: asset });

    const response = await client.put(path, { ...asset, name: 'Booster pump', previous: asset });

    expect(response.json().code).toBe('asset_conflict');
    expect((await client.get(path)).json()).toMatchObject({ name: asset.name, location: 'Yard' });
  });

  it('publishes a version in which nodes follow the new tag, unless they have their own', async () => {
    const { client, asset, procedure, publish, downloadProcedures } = await setUpSite();
    await publish({
      ...procedure,
      nodes: [...procedure.nodes, { ...buildNode(asset), tag_code: 'M-12' }],
    });

    await client.put(`/assets/${asset.id}`, { ...asset, tag_code: 'P-99', previous: asset });

    expect(await downloadProcedures()).toMatchObject([
      { version: 3, nodes: [{ tag_code: 'P-99' }, { tag_code: 'M-12' }] },
    ]);
  });

  it('publishes nothing when the tag changes only in case', async () => {
    const { client, asset, downloadProcedures } = await setUpSite();

    await client.put(`/assets/${asset.id}`, { ...asset, tag_code: 'p-12', previous: asset });

    expect(await downloadProcedures()).toMatchObject([{ version: 1 }]);
  });
});

describe('retiring an asset', () => {
  it('is refused while an active procedure has a node at it', async () => {
    const { client, asset } = await setUpSite();

    expect((await client.post(`/assets/${asset.id}/retire`)).json().code).toBe('asset_in_use');
  });

  it('moves it to the retired list once its procedure is retired', async () => {
    const { client, asset, procedure, publish, listTagCodes } = await setUpSite();
    await publish({ ...procedure, retired: true });

    await client.post(`/assets/${asset.id}/retire`);

    expect(await listTagCodes()).toEqual([]);
    expect(await listTagCodes('status=retired')).toEqual(['P-12']);
  });

  it('is undone by restoring it', async () => {
    const { client, listTagCodes } = await setUpSite();
    const tank = (await client.post('/assets', TANK)).json();
    await client.post(`/assets/${tank.id}/retire`);

    await client.post(`/assets/${tank.id}/restore`);

    expect(await listTagCodes()).toContain('T-1');
  });
});

describe('an asset’s nodes', () => {
  it('come from current versions only', async () => {
    const { client, asset, procedure, publish } = await setUpSite();
    const tank = (await client.post('/assets', TANK)).json();
    await publish({ ...procedure, nodes: [buildNode(tank)] });
    await publish(buildProcedureContent([buildNode(asset)], { code: 'PR-2' }));

    const { nodes } = (await client.get(`/assets/${asset.id}`)).json();

    expect(nodes).toMatchObject([{ procedure_code: 'PR-2', task_count: 1 }]);
  });
});
