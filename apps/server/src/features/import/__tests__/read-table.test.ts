import { describe, expect, it } from 'vitest';
import type { SheetData } from 'write-excel-file/node';

import { buildXlsx, writeWorkbook } from '../../../../test/spreadsheets';
import { ASSET_COLUMNS } from '../plan-asset-import';
import { readTable } from '../spreadsheet/read-table';

const LOCAL_HEADER_SIZE_OFFSET = 22;
const CENTRAL_HEADER_SIZE_OFFSET = 24;
const ONE_ASSET_XML =
  '<row><c r="A1" t="str"><v>Tag</v></c><c r="B1" t="str"><v>Name</v></c></row>' +
  '<row><c r="A2"><v>12</v></c></row>';

function readAssetTable(content: string | Buffer) {
  return readTable(Buffer.from(content), ASSET_COLUMNS);
}

async function readCells(content: string | Buffer) {
  return (await readAssetTable(content)).rows.map((row) => row.cells);
}

function writeXlsx(...rows: SheetData): Promise<Buffer> {
  return writeWorkbook([['Tag', 'Name'], ...rows]);
}

describe('a CSV file', () => {
  it.each([
    ['commas', 'Tag,Name\n0012,Kühler'],
    ['a BOM and semicolons', '\uFEFFTag;Name\r\n0012;Kühler\r\n'],
    ['tabs', 'Tag\tName\n0012\tKühler'],
    ['other spellings of the headings', 'NAME*,tag_code\nKühler,0012'],
    ['a title and empty rows', 'Assets, north; 2027\n\nTag;Name\n;\n0012;Kühler\n;\n'],
    ['quotes and padding', '"Tag", "Name"\n 0012 , "Kühler"'],
  ])('with %s gives the clean result', async (_name, content) => {
    expect(await readCells(content)).toEqual([{ tag_code: '0012', name: 'Kühler' }]);
  });

  it('keeps an empty first cell between tabs', async () => {
    expect(await readCells('Type\tTag\tName\n\tP-1\tFan')).toEqual([
      { type: '', tag_code: 'P-1', name: 'Fan' },
    ]);
  });

  it('keeps an inch mark inside a value', async () => {
    expect(await readCells('Tag,Name\nV-1,2" valve')).toMatchObject([{ name: '2" valve' }]);
  });

  it('numbers rows as a spreadsheet program does', async () => {
    const { rows } = await readAssetTable('Title\n\nTag,Name\nA,"two\nlines"\n\nB,Fan');

    expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
  });

  it('reports a row that an unquoted comma has shifted', async () => {
    const { errors } = await readAssetTable('Tag,Name,Type\nP-1,Pump 2,5 kW,');

    expect(errors).toMatchObject([{ row: 2, message: expect.stringContaining('more cells') }]);
  });

  it('keeps multi-byte characters and quoted line breaks that span two chunks', async () => {
    const name = '给水泵\n😀';

    const cells = await readCells(`Tag,Name\r\n${`A,"${name}"\r\n`.repeat(10_000)}`);

    expect(cells).toEqual(Array(10_000).fill({ tag_code: 'A', name }));
  });

  it('may have exactly 20,000 rows', async () => {
    expect(await readCells(`Tag,Name\n${'A,B\n'.repeat(20_000)}`)).toHaveLength(20_000);
  });

  it.each([
    ['is Windows-1252', Buffer.from('Tag;Name\n0012;Kühler', 'latin1'), '“CSV UTF-8”'],
    ['is UTF-16', Buffer.from('Tag;Name\nA;B', 'utf16le'), '“CSV UTF-8”'],
    ['is empty', '', 'No column is headed “Tag” or “Name”'],
    ['has only headings', 'Tag,Name', 'no rows'],
    ['has a column twice', 'Tag,Asset tag,Name\nA,A,B', '“Tag” and “Asset tag” mean the same'],
    ['has an unclosed quote', 'Tag,Name\nA,"B\nC,D', 'Row 2 has a quotation mark'],
    ['has 20,001 rows', `Tag,Name\n${'A,B\n'.repeat(20_001)}`, 'more than 20,000 rows'],
    ['has over a million cells', `Tag,Name\n${','.repeat(1_000_000)}`, 'too many cells'],
    ['has 101 columns', `Tag,Name\n${','.repeat(100)}x`, 'more than 100 columns'],
  ])('that %s is refused with the cause', async (_name, content, expected) => {
    await expect(readAssetTable(content)).rejects.toThrow(expected);
  });
});

describe('an XLSX file', () => {
  it.each<[string, SheetData[number][number], string]>([
    ['text with leading zeros', '0012', '0012'],
    ['a number formatted with leading zeros', { value: 12, format: '0000' }, '0012'],
    ['a percentage', { value: 0.07, format: '0%' }, '7%'],
    ['a computed decimal', 0.1 + 0.2, '0.3'],
    ['a time of day', { value: 22 / 24, format: 'hh:mm' }, '22:00'],
    ['a date', { value: new Date('2024-03-01'), format: 'dd/mm/yyyy' }, '2024-03-01'],
  ])('gives %s as it is shown', async (_name, cell, expected) => {
    expect(await readCells(await writeXlsx([cell, 'Fan']))).toMatchObject([{ tag_code: expected }]);
  });

  it('applies the number formats of a sheet that spans several chunks', async () => {
    const rows = Array(15_000).fill([{ value: 12, format: '0000' }, 'Fan']);

    const cells = await readCells(await writeXlsx(...rows));

    expect(cells).toEqual(Array(rows.length).fill({ tag_code: '0012', name: 'Fan' }));
  });

  it.each([
    ['a formula error', '<row r="1"><c r="B1" t="e"><v>#REF!</v></c></row>', 'Cell B1'],
    ['a distant row', '<row r="999999999"></row>', 'more than 20,000 rows'],
    ['a distant cell', '<row><c r="A999999999"><v>1</v></c></row>', 'more than 20,000 rows'],
    ['an escaped distant row', '<x:row x:r="&#57;e9"></x:row>', 'more than 20,000 rows'],
    ['a distant column', '<row><c r="ZZZZZZZ1"><v>1</v></c></row>', 'more than 100 columns'],
    ['megabytes between two tags', ' '.repeat(20_000_000), 'too much data'],
    ['a comment of megabytes', `<!--${'<a/>'.repeat(5_000_000)}-->`, 'too much data'],
    ['too many elements', '<a/>'.repeat(1_300_000), 'too much data'],
  ])('with %s is refused', async (_name, sheetData, expected) => {
    await expect(readAssetTable(buildXlsx(sheetData))).rejects.toThrow(expected);
  });

  it('that inflates beyond the limit is refused although its size headers are small', async () => {
    const file = buildXlsx(' '.repeat(40_000_000));
    file.writeUInt32LE(100, LOCAL_HEADER_SIZE_OFFSET);
    file.writeUInt32LE(100, file.indexOf('PK\x01\x02') + CENTRAL_HEADER_SIZE_OFFSET);

    await expect(readAssetTable(file)).rejects.toThrow('too much data');
  });

  it('that repeats one long shared string is refused', async () => {
    const rows = Array.from(
      { length: 400 },
      (_, index) => `<row><c r="A${index + 1}" t="s"><v>0</v></c></row>`,
    );
    const sharedStrings = `<sst><si><t>${'x'.repeat(30_000)}</t></si></sst>`;

    const file = buildXlsx(rows.join(''), { 'xl/sharedStrings.xml': sharedStrings });

    await expect(readAssetTable(file)).rejects.toThrow('too much data');
  });

  it.each(['customXml/item1.xml', 'xl/drawings/drawing1.xml', 'xl/worksheets/sheet2.xml'])(
    'is read although %s holds a long text',
    async (path) => {
      const file = buildXlsx(ONE_ASSET_XML, { [path]: `<data>${'x'.repeat(1_000_000)}</data>` });

      expect(await readCells(file)).toHaveLength(1);
    },
  );

  it('is read when its sheet is outside the xl directory', async () => {
    const file = buildXlsx(ONE_ASSET_XML, {}, 'sheets/first.xml');

    expect(await readCells(file)).toHaveLength(1);
  });

  it('that is truncated is refused as damaged', async () => {
    const file = await writeXlsx(['A', 'B']);

    await expect(readAssetTable(file.subarray(0, 500))).rejects.toThrow('damaged');
  });
});
