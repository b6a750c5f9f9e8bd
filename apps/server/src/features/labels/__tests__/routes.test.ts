import { execFileSync } from 'node:child_process';

import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { buildNode } from '../../../../test/builders';
import { seedConsoleSite } from '../../../../test/console-site';
import { seedSite } from '../../../../test/seed';
import { setUpTestServer } from '../../../../test/test-server';
import { createAsset, createAssets } from '../../assets/queries';
import { LABELS_PER_PAGE } from '../label-sheet';

const TANK = { tag_code: 'T-1', name: 'Day tank', type: 'Tank', location: 'Yard' };

const testServer = await setUpTestServer();

async function setUpSite() {
  const site = await seedConsoleSite(testServer);
  return {
    ...site,
    downloadSheet: async (query = '') => (await site.client.get(`/labels?${query}`)).rawPayload,
  };
}

async function downloadAssetSheet(overrides: Partial<typeof TANK>): Promise<Buffer> {
  const { supervisor, downloadSheet } = await setUpSite();
  const asset = await createAsset(testServer.database, supervisor, { ...TANK, ...overrides });
  return downloadSheet(`asset_id=${asset.id}`);
}

async function decodeQrCode(pdf: Buffer): Promise<string | undefined> {
  const png = execFileSync(
    'pdftoppm',
    ['-png', '-singlefile', '-r', '200', '-W', '600', '-H', '600'],
    { input: pdf },
  );
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

function extractText(pdf: Buffer): string {
  return execFileSync('pdftotext', ['-raw', '-', '-'], { input: pdf, encoding: 'utf8' });
}

function extractTagCodes(pdf: Buffer): string[] {
  return extractText(pdf)
    .split(/[\n\f]/)
    .filter((line) => /^[A-Z]-\d+$/.test(line));
}

it.each(['P-13', '0012', 'Kühler-7', 'Насос-1', 'a^FNC1/b', 'X'.repeat(120)])(
  'prints a QR code that decodes to the tag %s',
  async (tag_code) => {
    expect(await decodeQrCode(await downloadAssetSheet({ tag_code }))).toBe(tag_code);
  },
);

it.each(['Pompa zasilająca', 'Насос подачи', 'Αντλία', '给水泵', '급수 펌프'])(
  'prints the name %s unchanged',
  async (name) => {
    expect(extractText(await downloadAssetSheet({ name }))).toContain(name);
  },
);

it('excludes a right-to-left name, which would be printed reversed', async () => {
  const text = extractText(await downloadAssetSheet({ name: 'مضخة التغذية' }));

  expect(text.trim().split('\n')).toEqual(['T-1', 'Yard']);
});

it.each(['site', 'asset', 'procedure'] as const)(
  'prints a node’s own tag once, after its asset’s, on the sheet of the %s',
  async (scope) => {
    const { asset, procedure, publish, downloadSheet } = await setUpSite();
    const ownTagNodes = [buildNode(asset), buildNode(asset)].map((node) => ({
      ...node,
      tag_code: 'M-12',
    }));
    await publish({ ...procedure, nodes: [...procedure.nodes, ...ownTagNodes] });
    const queries = {
      site: '',
      asset: `asset_id=${asset.id}`,
      procedure: `procedure_id=${procedure.id}`,
    };

    expect(extractTagCodes(await downloadSheet(queries[scope]))).toEqual(['P-12', 'M-12']);
  },
);

it('prints only the active assets that match the search', async () => {
  const { supervisor, downloadSheet } = await setUpSite();
  await createAssets(testServer.database, supervisor, [
    TANK,
    { ...TANK, tag_code: 'T-2', retired: true },
  ]);

  expect(extractTagCodes(await downloadSheet('search=tank'))).toEqual(['T-1']);
});

it('continues on further pages without losing a label', async () => {
  const { supervisor, downloadSheet } = await setUpSite();
  const tanks = Array.from({ length: 2 * LABELS_PER_PAGE }, (_, index) => ({
    ...TANK,
    tag_code: `T-${index}`,
  }));
  await createAssets(testServer.database, supervisor, tanks);

  expect(extractTagCodes(await downloadSheet())).toHaveLength(tanks.length + 1);
});

it('answers 404 for another site’s asset', async () => {
  const { client } = await setUpSite();
  const otherSite = await seedSite(testServer);

  expect((await client.get(`/labels?asset_id=${otherSite.asset.id}`)).statusCode).toBe(404);
});
