import { posix } from 'node:path';

import { formatRoundedDecimal } from '@gaugewalk/domain/console/procedure-normalization';
import { sumBy } from 'es-toolkit';
import { zipSync } from 'fflate';
import { readSheet } from 'read-excel-file/universal';

import { iterateInTimeSlices } from '../time-slices';
import { SpreadsheetError, TOO_MUCH_DATA_MESSAGE } from './limits';
import {
  assertBoundedCells,
  inflateXmlParts,
  parseCellReference,
  visitElements,
  type XmlParts,
} from './xlsx-archive';

/** One shared string can fill any number of cells, so the inflated size does not bound this. */
const MAX_CHARACTER_COUNT = 10_000_000;
const BUILT_IN_PERCENT_FORMATS: [string, string][] = [
  ['9', '0%'],
  ['10', '0.00%'],
];
const ZERO_PADDED_FORMAT = /^0{2,30}$/;
const WORKBOOK_PATH = 'xl/workbook.xml';
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';
const STYLES_PATH = 'xl/styles.xml';
const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';

/** Returns the first sheet as the text that a spreadsheet program shows. */
export async function readXlsx(file: Uint8Array): Promise<string[][]> {
  try {
    return await readFirstSheet(file);
  } catch (error) {
    if (error instanceof SpreadsheetError) throw error;
    throw new SpreadsheetError(
      'This file is damaged or is not an Excel workbook. Save it again as .xlsx or as CSV UTF-8.',
      { cause: error },
    );
  }
}

async function readFirstSheet(file: Uint8Array): Promise<string[][]> {
  const { parts, sheetPath } = await selectFirstSheetParts(await inflateXmlParts(file));
  await assertBoundedCells(parts);

  // Repacked, so that the reader sees exactly the bytes that were checked.
  const archive = zipSync(Object.fromEntries(parts), { level: 0 });
  const sheet = await readSheet(archive.buffer, { trim: false });
  const rows: string[][] = [];
  for await (const row of iterateInTimeSlices(sheet)) rows.push(row.map(formatCell));

  const characterCount = sumBy(rows, (cells) => sumBy(cells, (cell) => cell.length));
  if (characterCount > MAX_CHARACTER_COUNT) throw new SpreadsheetError(TOO_MUCH_DATA_MESSAGE);

  const formatsByStyleIndex = await readNumberFormats(parts);
  await visitElements(parts.get(sheetPath), (name, getAttributes) => {
    if (name !== 'c') return;
    const { r: reference = '', s: styleIndex = '0', t: type = 'n' } = getAttributes();
    if (type === 'e') {
      throw new SpreadsheetError(`Cell ${reference} shows a formula error. Correct or clear it.`);
    }
    const { row, column } = parseCellReference(reference);
    const cells = rows[row - 1];
    const text = cells?.[column - 1];
    if (type === 'n' && cells && text) {
      cells[column - 1] = applyNumberFormat(text, formatsByStyleIndex[Number(styleIndex)] ?? '');
    }
  });
  return rows;
}

function formatCell(value: unknown): string {
  if (typeof value === 'number') return formatRoundedDecimal(value);
  if (!(value instanceof Date)) return String(value ?? '');

  // A time of day is stored as a date before 1905, and may be a millisecond short.
  const timestamp = new Date(Math.round(value.getTime() / 1000) * 1000).toISOString();
  const [date, time] = [timestamp.slice(0, 10), timestamp.slice(11, 16)];
  if (date < '1905') return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

/** Applies the two formats that change what a number means: `0012` for 12 and `85%` for 0.85. */
function applyNumberFormat(text: string, format: string): string {
  if (format.endsWith('%')) return `${formatRoundedDecimal(Number(text) * 100)}%`;
  const isPadded = ZERO_PADDED_FORMAT.test(format) && /^\d+$/.test(text);
  return isPadded ? text.padStart(format.length, '0') : text;
}

async function readNumberFormats(parts: XmlParts): Promise<string[]> {
  const formatsById = new Map(BUILT_IN_PERCENT_FORMATS);
  const formatsByStyleIndex: string[] = [];
  let isInCellStyles = false;
  await visitElements(parts.get(STYLES_PATH), (name, getAttributes) => {
    const { numFmtId: formatId = '', formatCode = '' } = getAttributes();
    if (name === 'numFmt') formatsById.set(formatId, formatCode);
    if (name === 'cellXfs') isInCellStyles = true;
    if (name === 'xf' && isInCellStyles) formatsByStyleIndex.push(formatsById.get(formatId) ?? '');
  });
  return formatsByStyleIndex;
}

/** Omits the parts that the first sheet does not need, so that their content cannot be refused. */
async function selectFirstSheetParts(
  allParts: XmlParts,
): Promise<{ parts: XmlParts; sheetPath: string }> {
  let relationshipId: string | undefined;
  await visitElements(allParts.get(WORKBOOK_PATH), (name, getAttributes) => {
    if (name === 'sheet') relationshipId ??= getAttributes().id;
  });

  let sheetPath = '';
  const paths = new Set([WORKBOOK_PATH, RELATIONSHIPS_PATH, STYLES_PATH, SHARED_STRINGS_PATH]);
  await visitElements(allParts.get(RELATIONSHIPS_PATH), (name, getAttributes) => {
    if (name !== 'Relationship') return;
    const { Id: id, Type: type = '', Target: target = '' } = getAttributes();
    const path = posix.resolve('/xl', target).slice(1);
    if (id === relationshipId) sheetPath = path;
    if (/\/(styles|sharedStrings)$/.test(type)) paths.add(path);
  });
  paths.add(sheetPath);
  return { parts: new Map([...allParts].filter(([path]) => paths.has(path))), sheetPath };
}
