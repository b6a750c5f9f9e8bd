import type { ProcedureState } from '@gaugewalk/domain/console/procedures';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';

import { createConsoleClient, type ConsoleClient } from '../../../../test/console-client';
import { seedSite, type TestSite } from '../../../../test/seed';
import { buildFileForm } from '../../../../test/spreadsheets';
import { setUpTestServer } from '../../../../test/test-server';
import { buildCsvTemplate, buildXlsxTemplate } from '../templates';

const HEADINGS = 'Procedure code;Procedure title;Asset tag;Asset name;Task;Min';

const testServer = await setUpTestServer();
let site: TestSite;
let client: ConsoleClient;

beforeEach(async () => {
  site = await seedSite(testServer);
  client = createConsoleClient(testServer, site.supervisor);
});

function uploadFile(path: string, content: string | Uint8Array) {
  return client.post(`/import/${path}`, buildFileForm(content));
}

async function getAssets() {
  return (await site.operator.get('/assets')).json().items;
}

async function getState(id: string): Promise<ProcedureState> {
  return (await client.get(`/procedures/${id}`)).json();
}

describe('importing assets', () => {
  it('adds an asset with its other columns as attributes', async () => {
    await uploadFile('assets', 'Tag;Name;Model\n0012;Kühler;K 5');

    expect(await getAssets()).toContainEqual(
      expect.objectContaining({ tag_code: '0012', name: 'Kühler', attributes: { Model: 'K 5' } }),
    );
  });

  it('previews the change to an asset with the same tag in another case', async () => {
    const response = await uploadFile('assets/preview', 'Tag,Name\np-12,Main pump');

    expect(response.json().changes).toMatchObject([
      { kind: 'changed', fields: [{ label: 'Name', before: 'Feed pump', after: 'Main pump' }] },
    ]);
  });

  it('changes nothing in a preview', async () => {
    await uploadFile('assets/preview', 'Tag,Name\nP-12,Main pump\nP-13,Spare');

    expect(await getAssets()).toEqual([site.asset]);
  });

  it('updates only the columns that the file has', async () => {
    await uploadFile('assets', 'Tag,Name,Type\nP-12,Main pump,');

    expect(await getAssets()).toEqual([{ ...site.asset, name: 'Main pump', type: '' }]);
  });

  it('writes an update to the audit log with the old and new values', async () => {
    await uploadFile('assets', 'Tag,Name\nP-12,Main pump');

    expect((await client.get('/audit-log')).json().items[0]).toMatchObject({
      action: 'updated',
      old_content: { name: 'Feed pump' },
      new_content: { name: 'Main pump' },
    });
  });

  it('reports a tag that occurs twice', async () => {
    const response = await uploadFile('assets/preview', 'Tag,Name\nA-1,Fan\na-1,Fan');

    expect(response.json().errors).toMatchObject([{ row: 3, column: 'Tag' }]);
  });

  it('imports nothing when one row has an error', async () => {
    await uploadFile('assets', 'Tag,Name\nP-12,Main pump\nA-1,Fan\nA-2,');

    expect(await getAssets()).toEqual([site.asset]);
  });
});

describe('importing a procedure', () => {
  function buildReimport(): string {
    return `${HEADINGS}\n${site.procedure.code};Round;P-12;;Flow;1\n;;;;inlet  PRESSURE;5`;
  }

  it('reads a BOM, semicolons, leading zeros and a decimal comma', async () => {
    const response = await uploadFile(
      'procedure',
      `\uFEFF${HEADINGS}\nPR-9;Round;0012;Kühler;Vacuum;-0,8`,
    );

    expect(await getState(response.json().id)).toMatchObject({
      assets: [{ tag_code: '0012', name: 'Kühler' }],
      content: { nodes: [{ tasks: [{ input_type: 'number', min: '-0.8' }] }] },
    });
  });

  it('adds no asset when a later row has an error', async () => {
    await uploadFile('procedure', `${HEADINGS}\nPR-9;Round;0012;Kühler;Vacuum;1\n;;;;Flow;x`);

    expect(await getAssets()).toEqual([site.asset]);
  });

  it('makes an existing code a draft that keeps the ids of matching nodes and tasks', async () => {
    await uploadFile('procedure?revision=version-1', buildReimport());

    expect(await getState(site.procedure.id)).toMatchObject({
      published: { version: 1 },
      content: { nodes: [{ id: site.procedure.nodes[0]?.id, tasks: [{}, { id: site.task.id }] }] },
    });
  });

  it('names the author of a draft that it would replace', async () => {
    await uploadFile('procedure?revision=version-1', buildReimport());

    const response = await uploadFile('procedure/preview', buildReimport());

    expect(response.json().existing.draft_author_name).toBe('Test supervisor');
  });

  it('previews no change for the file that the draft came from', async () => {
    await uploadFile('procedure?revision=version-1', buildReimport());

    expect((await uploadFile('procedure/preview', buildReimport())).json().changes).toEqual([]);
  });

  it.each(['procedure', 'procedure?revision=version-1'])(
    'does not replace a draft that %s has not previewed',
    async (path) => {
      await uploadFile('procedure?revision=version-1', buildReimport());

      expect((await uploadFile(path, buildReimport())).json().code).toBe('draft_conflict');
    },
  );
});

describe.each(['assets', 'procedure'] as const)('the importer of %s', (kind) => {
  async function expectNoServerError(content: string | Uint8Array): Promise<void> {
    const response = await uploadFile(kind, content);
    expect(response.statusCode, response.body).toBeLessThan(500);
  }

  it.each(['csv', 'xlsx'])('accepts its own %s template', async (format) => {
    const template = await client.get(`/import/template?kind=${kind}&format=${format}`);

    const response = await uploadFile(kind, template.rawPayload);

    expect(response.statusCode, response.body).toBe(200);
  });

  it('refuses a file over 5 MB', async () => {
    const response = await uploadFile(kind, Buffer.alloc(5 * 1024 * 1024 + 1, 'a'));

    expect(response.json().message).toContain('larger than 5 MB');
  });

  it.each(['application/json', 'multipart/form-data', 'multipart/form-data; boundary=x'])(
    'answers 400 to a malformed body of type %s',
    async (contentType) => {
      const headers = { 'content-type': contentType };

      const response = await client.send({
        method: 'POST',
        url: `/import/${kind}`,
        headers,
        payload: '{}',
      });

      expect(response.statusCode).toBe(400);
    },
  );

  it('never answers 5xx to a template with arbitrary text in a cell', async () => {
    const cells = buildCsvTemplate(kind).split(',');
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('__proto__', 'constructor'),
    );

    await fc.assert(
      fc.asyncProperty(fc.nat(cells.length - 1), text, (index, cell) =>
        expectNoServerError(cells.with(index, cell).join(',')),
      ),
      { seed: 1, numRuns: 100 },
    );
  });

  it('never answers 5xx to a workbook with a corrupted byte', async () => {
    const workbook = new Uint8Array(await buildXlsxTemplate(kind));

    await fc.assert(
      fc.asyncProperty(fc.nat(workbook.length - 1), fc.nat(255), (index, byte) =>
        expectNoServerError(workbook.with(index, byte)),
      ),
      { seed: 1, numRuns: 25 },
    );
  });
});
