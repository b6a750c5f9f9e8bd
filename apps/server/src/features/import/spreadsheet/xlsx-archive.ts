// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- saxen ships no types, and other workspaces compile this file
/// <reference path="./saxen.d.ts" />
import { StringDecoder } from 'node:string_decoder';

import { Unzip, UnzipInflate } from 'fflate';
import { Parser } from 'saxen';

import { iterateChunks } from '../time-slices';
import {
  MAX_COLUMN_COUNT,
  MAX_ROW_NUMBER,
  SpreadsheetError,
  TOO_MANY_COLUMNS_MESSAGE,
  TOO_MANY_ROWS_MESSAGE,
  TOO_MUCH_DATA_MESSAGE,
} from './limits';

const MAX_INFLATED_BYTES = 24 * 1024 * 1024;
const MAX_ENTRY_COUNT = 1000;
const MAX_ELEMENT_COUNT = 1_200_000;
const MAX_ELEMENT_DEPTH = 100;
/** Deflate expands at most about 1,000 times, so one chunk inflates to at most 4 MB. */
const ARCHIVE_CHUNK_BYTES = 4096;
/** Above Excel's longest cell, which is 32,767 characters. */
const XML_CHUNK_BYTES = 128 * 1024;

export type XmlParts = Map<string, Buffer>;
type Attributes = Record<string, string>;

/** Inflates the XML parts, counting the bytes produced because size headers can be false. */
export async function inflateXmlParts(archive: Uint8Array): Promise<XmlParts> {
  const parts: XmlParts = new Map();
  let inflatedBytes = 0;
  let entryCount = 0;

  const unzip = new Unzip((entry) => {
    entryCount += 1;
    if (!/\.(xml|rels)$/.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      inflatedBytes += chunk.length;
      chunks.push(chunk);
      if (isFinal) parts.set(entry.name, Buffer.concat(chunks));
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for await (const chunk of iterateChunks(archive, ARCHIVE_CHUNK_BYTES)) {
    unzip.push(chunk);
    if (inflatedBytes > MAX_INFLATED_BYTES || entryCount > MAX_ENTRY_COUNT) {
      throw new SpreadsheetError(TOO_MUCH_DATA_MESSAGE);
    }
  }
  unzip.push(new Uint8Array(), true);
  return parts;
}

/** read-excel-file allocates every row and cell up to the highest reference, so bound those. */
export async function assertBoundedCells(parts: XmlParts): Promise<void> {
  let elementCount = 0;
  for (const part of parts.values()) {
    let rowNumber = 0;
    await visitElements(part, (name, getAttributes, isSelfClosing) => {
      elementCount += 1;
      if (elementCount > MAX_ELEMENT_COUNT) throw new SpreadsheetError(TOO_MUCH_DATA_MESSAGE);
      if (name === 'row') rowNumber = Math.max(rowNumber + 1, Number(getAttributes().r) || 0);

      const reference = name === 'c' ? getAttributes().r : undefined;
      const cell = reference === undefined ? { row: 0, column: 0 } : parseCellReference(reference);
      if (Math.max(rowNumber, cell.row) > MAX_ROW_NUMBER) {
        throw new SpreadsheetError(TOO_MANY_ROWS_MESSAGE);
      }
      if (cell.column > MAX_COLUMN_COUNT && !isSelfClosing) {
        throw new SpreadsheetError(TOO_MANY_COLUMNS_MESSAGE);
      }
    });
  }
}

/** Returns the 1-based row and column of a reference such as `AB12`. */
export function parseCellReference(reference: string): { row: number; column: number } {
  const [, letters, digits] = /^([A-Z]{1,20})(\d+)$/.exec(reference) ?? [];
  if (letters === undefined) throw new Error('Expected a cell reference such as A1');
  const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return { row: Number(digits), column };
}

/**
 * Uses the XML parser of read-excel-file and drops namespace prefixes as it does. Refuses a chunk
 * that opens no element: read-excel-file scans an unfinished token again with each of its own
 * chunks, and takes minutes on a token of megabytes.
 */
export async function visitElements(
  part: Buffer | undefined,
  visit: (name: string, getAttributes: () => Attributes, isSelfClosing: boolean) => void,
): Promise<void> {
  if (part === undefined) return;
  let depth = 0;
  let elementCount = 0;
  const parser = new Parser()
    .on('closeTag', () => (depth -= 1))
    .on('openTag', (name, getRawAttributes, decodeEntities, isSelfClosing) => {
      depth += 1;
      elementCount += 1;
      if (depth > MAX_ELEMENT_DEPTH) throw new Error(`XML depth exceeds ${MAX_ELEMENT_DEPTH}`);
      const getAttributes = (): Attributes => {
        const attributes: Attributes = {};
        for (const [key, value] of Object.entries(getRawAttributes())) {
          attributes[removePrefix(key)] = decodeEntities(value);
        }
        return attributes;
      };
      visit(removePrefix(name), getAttributes, isSelfClosing);
    });

  const decoder = new StringDecoder();
  for await (const chunk of iterateChunks(part, XML_CHUNK_BYTES)) {
    const previousElementCount = elementCount;
    parser.write(decoder.write(chunk));
    if (elementCount === previousElementCount && chunk.length === XML_CHUNK_BYTES) {
      throw new SpreadsheetError(TOO_MUCH_DATA_MESSAGE);
    }
  }
  parser.end();
}

function removePrefix(name: string): string {
  return name.startsWith('xmlns:') ? name : name.slice(name.indexOf(':') + 1);
}
