import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../constants';

const MAX_INT32 = 2 ** 31 - 1;
const MIN_TIMESTAMP_MS = Date.UTC(1900, 0, 1);
const MAX_TIMESTAMP_MS = Date.UTC(9999, 0, 1);

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(
      (text) => text.search(UNSTORABLE_CHARACTERS) === -1,
      'Remove the characters that are not text.',
    );
}

function isSupportedTimestamp(timestamp: string): boolean {
  const timestampMs = Date.parse(timestamp);
  return timestampMs >= MIN_TIMESTAMP_MS && timestampMs < MAX_TIMESTAMP_MS;
}

/** `toISOString` is the slowest step of parsing a result, and most input is already in its format. */
function convertToUtc(timestamp: string): string {
  return /\.\d{3}Z$/.test(timestamp) ? timestamp : new Date(timestamp).toISOString();
}

export const idSchema = z.uuid().toLowerCase();

/** Accepts any offset and outputs UTC, so parsed timestamps sort as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isSupportedTimestamp, { error: 'Expected a year from 1900 to 9998', abort: true })
  .overwrite(convertToUtc);

export const textSchema = createTextSchema(MAX_TEXT_LENGTH);
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).trim();
export const countSchema = z.int().min(0).max(MAX_INT32);
export const versionSchema = z.int().min(1).max(MAX_INT32);
