import { MAX_IMPORT_ROW_COUNT } from '@gaugewalk/domain/console/import';

/** The headings are searched for in this many rows, which leaves room for a title. */
export const MAX_HEADER_ROW_NUMBER = 20;
export const MAX_ROW_NUMBER = MAX_HEADER_ROW_NUMBER + MAX_IMPORT_ROW_COUNT;
export const MAX_COLUMN_COUNT = 100;

export const TOO_MANY_ROWS_MESSAGE =
  'This file has more than 20,000 rows. Delete any unused rows at the end, or split the file.';
export const TOO_MANY_COLUMNS_MESSAGE = `This file has more than ${MAX_COLUMN_COUNT} columns. Delete the columns that you do not need.`;
export const TOO_MUCH_DATA_MESSAGE =
  'This workbook holds too much data. Copy the rows to import into a new workbook, or save them as CSV.';

/** Rejects a file as a whole. `message` tells the supervisor the cause and the fix. */
export class SpreadsheetError extends Error {}
