import { MAX_TEXT_LENGTH, removeUnstorableCharacters } from '@gaugewalk/domain';
import { MAX_IMPORT_ROW_COUNT, type CellError } from '@gaugewalk/domain/console/import';

import { iterateInTimeSlices } from '../time-slices';
import {
  MAX_COLUMN_COUNT,
  MAX_HEADER_ROW_NUMBER,
  MAX_ROW_NUMBER,
  SpreadsheetError,
  TOO_MANY_COLUMNS_MESSAGE,
  TOO_MANY_ROWS_MESSAGE,
} from './limits';
import { readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
/** Both .xls files and encrypted .xlsx files start with this. */
const COMPOUND_FILE_SIGNATURE = Buffer.from([0xd0, 0xcf, 0x11, 0xe0]);

export interface Column {
  heading: string;
  aliases?: string[];
  isRequired?: boolean;
}

export interface TableRow<Key extends string> {
  rowNumber: number;
  /** Trimmed text. A column that the file lacks is undefined. */
  cells: Partial<Record<Key, string>>;
  /** In the order of `Table.otherHeadings`. */
  otherCells: string[];
}

export interface Table<Key extends string> {
  rows: TableRow<Key>[];
  otherHeadings: string[];
  /** Undefined for a workbook. */
  delimiter?: string;
  /** The heading of a column as this file spells it. */
  getHeading: (key: Key) => string;
  errors: CellError[];
}

/** Reads a CSV or XLSX file into rows by column key. Throws `SpreadsheetError`. */
export async function readTable<Key extends string>(
  file: Buffer,
  columns: Record<Key, Column>,
): Promise<Table<Key>> {
  const keysByHeading = indexColumns(columns);
  const getKeys = (cells: string[]): (Key | undefined)[] =>
    cells.map((cell) => keysByHeading.get(normalizeKeyword(cell)));
  const scoreHeader = (cells: string[]): number => getKeys(cells).filter(Boolean).length;

  const { rows, delimiter } = await readRows(file, scoreHeader);
  const scores = rows.slice(0, MAX_HEADER_ROW_NUMBER).map(scoreHeader);
  const headerIndex = scores.indexOf(Math.max(...scores));
  const headings = rows[headerIndex] ?? [];
  const keys = getKeys(headings);
  assertValidHeadings(headings, keys, columns);

  const dataRows = rows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ rowNumber, cells }) => rowNumber > headerIndex + 1 && cells.some(Boolean));
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) throw new SpreadsheetError(TOO_MANY_ROWS_MESSAGE);
  if (dataRows.length === 0) {
    throw new SpreadsheetError('This file has no rows below its headings.');
  }

  const otherIndexes = [...headings.keys()].filter((index) => headings[index] && !keys[index]);
  return {
    rows: dataRows.map(({ rowNumber, cells }) => ({
      rowNumber,
      cells: pickCells(cells, keys),
      otherCells: otherIndexes.map((index) => cells[index] ?? ''),
    })),
    otherHeadings: otherIndexes.map((index) => headings[index] ?? ''),
    delimiter,
    getHeading: (key) => headings[keys.indexOf(key)] ?? columns[key].heading,
    errors: dataRows.flatMap(({ rowNumber, cells }) =>
      findLayoutErrors(cells, headings, delimiter).map((error) => ({ row: rowNumber, ...error })),
    ),
  };
}

/** Makes `Tag code`, `TAG_CODE` and `tag-code*` compare equal. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function indexColumns<Key extends string>(columns: Record<Key, Column>): Map<string, Key> {
  return new Map(
    Object.entries<Column>(columns).flatMap(([key, { heading, aliases = [] }]) =>
      [key, heading, ...aliases].map((name) => [normalizeKeyword(name), key as Key]),
    ),
  );
}

async function readRows(
  file: Buffer,
  scoreHeader: (cells: string[]) => number,
): Promise<{ rows: string[][]; delimiter?: string }> {
  const signature = file.subarray(0, ZIP_SIGNATURE.length);
  if (signature.equals(COMPOUND_FILE_SIGNATURE)) {
    throw new SpreadsheetError(
      'This is an old .xls workbook, or it has a password. Save it as .xlsx without a password.',
    );
  }
  const { rows, delimiter } = signature.equals(ZIP_SIGNATURE)
    ? { rows: await readXlsx(file), delimiter: undefined }
    : await readCsv(file, scoreHeader);

  if (rows.length > MAX_ROW_NUMBER) throw new SpreadsheetError(TOO_MANY_ROWS_MESSAGE);
  if (rows.some((cells) => cells.length > MAX_COLUMN_COUNT)) {
    throw new SpreadsheetError(TOO_MANY_COLUMNS_MESSAGE);
  }
  for await (const [index, cells] of iterateInTimeSlices(rows.entries())) {
    rows[index] = cells.map(cleanCell);
  }
  return { rows, delimiter };
}

function cleanCell(cell: string): string {
  return removeUnstorableCharacters(cell).replace(/\r\n?/g, '\n').replaceAll('\u00A0', ' ').trim();
}

function assertValidHeadings<Key extends string>(
  headings: string[],
  keys: (Key | undefined)[],
  columns: Record<Key, Column>,
): void {
  const missingHeadings = Object.entries<Column>(columns)
    .filter(([key, column]) => column.isRequired && !keys.includes(key as Key))
    .map(([, column]) => `“${column.heading}”`);
  if (missingHeadings.length > 0) {
    throw new SpreadsheetError(
      `No column is headed ${missingHeadings.join(' or ')}. Put the headings of the template above your rows, in the first sheet.`,
    );
  }

  const identities = headings.map((heading, index) => keys[index] ?? heading.toLowerCase());
  for (const [index, identity] of identities.entries()) {
    const firstIndex = identities.indexOf(identity);
    if (identity === '' || firstIndex === index) continue;
    throw new SpreadsheetError(
      `The columns “${headings[firstIndex]}” and “${headings[index]}” mean the same. Rename or delete one.`,
    );
  }
}

function pickCells<Key extends string>(
  cells: string[],
  keys: (Key | undefined)[],
): TableRow<Key>['cells'] {
  const cellsByKey: TableRow<Key>['cells'] = {};
  for (const [index, key] of keys.entries()) {
    if (key !== undefined) cellsByKey[key] = cells[index] ?? '';
  }
  return cellsByKey;
}

function findLayoutErrors(
  cells: string[],
  headings: string[],
  delimiter: string | undefined,
): Omit<CellError, 'row'>[] {
  // An unquoted comma moves the later values to the right, also when the surplus cell is empty.
  if (delimiter === ',' && cells.length > headings.length) {
    const message =
      'This row has more cells than there are headings. Put quotation marks around a value that contains a comma, such as "2,5".';
    return [{ column: '', message }];
  }
  const index = cells.findIndex(
    (cell, cellIndex) => cell.length > MAX_TEXT_LENGTH || (cell !== '' && !headings[cellIndex]),
  );
  if (index === -1) return [];

  const column = headings[index] ?? '';
  const message = column
    ? `Use at most ${MAX_TEXT_LENGTH} characters.`
    : `Column ${index + 1} has a value but no heading. Add a heading or clear the cell.`;
  return [{ column, message }];
}
