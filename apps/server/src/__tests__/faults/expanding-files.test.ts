import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';

import { buildPhotoForm, seedSite } from '../../../test/seed';
import { PROXY_HEADERS, startServerProcess } from '../../../test/server-process';
import { buildFileForm, buildXlsx } from '../../../test/spreadsheets';
import { setUpTestServer } from '../../../test/test-server';
import { SESSION_COOKIE_NAME } from '../../features/console-session/authentication';

const MAX_MEMORY_BYTES = 300_000_000;

const testServer = await setUpTestServer();
// The server process has the system's clock, by which the session must not have expired.
testServer.clock.set(new Date().toISOString());
const { token } = (await seedSite(testServer)).supervisor;
const headers = {
  ...PROXY_HEADERS,
  authorization: `Bearer ${token}`,
  cookie: `${SESSION_COOKIE_NAME}=${token}`,
};

/** Sends `body` to a new server process, so that the peak memory is this request's. */
async function sendToNewProcess(method: string, path: string, body: FormData) {
  const server = await startServerProcess(testServer.databaseUrl);
  onTestFinished(server.kill);
  const response = await fetch(server.url + path, { method, headers, body });
  return { error: await response.json(), peakMemoryBytes: await server.getPeakMemoryBytes() };
}

test('a JPEG of 144 million pixels is refused within the memory cap', async () => {
  const create = { width: 12_000, height: 12_000, channels: 3, background: 'teal' } as const;
  const jpeg = await sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer();
  const form = buildPhotoForm({ parent_type: 'log', parent_id: randomUUID() }, jpeg);

  const { error, peakMemoryBytes } = await sendToNewProcess('PUT', `/photos/${randomUUID()}`, form);

  expect(error).toMatchObject({ details: expect.stringContaining('12000 x 12000') });
  expect(peakMemoryBytes).toBeLessThan(MAX_MEMORY_BYTES);
});

test.each([
  ['a workbook that inflates to 200 MB', () => buildXlsx(' '.repeat(200_000_000))],
  ['a workbook of 5 million empty cells', () => buildXlsx(`<row>${'<c/>'.repeat(5e6)}</row>`)],
  [
    'a workbook with one cell at the last position',
    () => buildXlsx('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
  ],
  ['a workbook nested a million deep', () => buildXlsx('<a>'.repeat(1e6) + '</a>'.repeat(1e6))],
  ['a CSV file of 4 million columns', () => `Tag,Name\n${','.repeat(4e6)}`],
  ['a CSV file of 2 million rows', () => `Tag,Name\n${'a\n'.repeat(2e6)}`],
])('%s is refused within the memory cap', async (_description, createFile) => {
  const form = buildFileForm(createFile());

  const { error, peakMemoryBytes } = await sendToNewProcess(
    'POST',
    '/console/api/import/assets',
    form,
  );

  expect(error).toMatchObject({ code: 'invalid_spreadsheet' });
  expect(peakMemoryBytes).toBeLessThan(MAX_MEMORY_BYTES);
});
