import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';

import { CsvError, parse, type Options } from 'csv-parse';

import { iterateChunks } from '../time-slices';
import {
  MAX_COLUMN_COUNT,
  MAX_HEADER_ROW_NUMBER,
  MAX_ROW_NUMBER,
  SpreadsheetError,
} from './limits';

const MAX_CELL_COUNT = 1_000_000;
const CHUNK_BYTES = 16 * 1024;
const DELIMITERS = [',', ';', '\t', '|'];
const PARSE_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

/** The delimiter is the one that gives the highest `scoreHeader` in the first rows. */
export async function readCsv(
  file: Uint8Array,
  scoreHeader: (cells: string[]) => number,
): Promise<{ rows: string[][]; delimiter: string }> {
  // UTF-16 without a byte order mark is valid UTF-8, but full of NUL bytes.
  if (!isUtf8(file) || file.includes(0)) {
    throw new SpreadsheetError(
      'This file is not plain UTF-8 text, so letters such as ü or ° would be misread. In Excel, choose Save As, then “CSV UTF-8” or “Excel Workbook (.xlsx)”.',
    );
  }
  const text = new TextDecoder().decode(file).trimEnd();

  const firstLines = text.split(/\r\n|\n|\r/, MAX_HEADER_ROW_NUMBER);
  const scores = DELIMITERS.map((delimiter) =>
    Math.max(...firstLines.map((line) => scoreHeader(line.split(delimiter, MAX_COLUMN_COUNT)))),
  );
  const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';

  if (text.split(delimiter, MAX_CELL_COUNT + 1).length > MAX_CELL_COUNT) {
    throw new SpreadsheetError('This file has too many cells. Delete the unused rows and columns.');
  }
  return { rows: await parseRows(text, delimiter), delimiter };
}

/** Stops at the first row beyond `MAX_ROW_NUMBER`. */
async function parseRows(text: string, delimiter: string): Promise<string[][]> {
  const chunks = Readable.from(iterateChunks(Buffer.from(text), CHUNK_BYTES));
  const rows: string[][] = [];
  try {
    for await (const cells of chunks.pipe(parse({ ...PARSE_OPTIONS, delimiter }))) {
      rows.push(cells);
      if (rows.length > MAX_ROW_NUMBER) break;
    }
    return rows;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new SpreadsheetError(
      `Row ${Number(error.records) + 1} has a quotation mark (") that is not closed. Close or remove it.`,
      { cause: error },
    );
  }
}
