import fc from 'fast-check';

const NESTING_DEPTH = 100_000;

export const NESTED_ARRAY_JSON = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
export const NESTED_OBJECT_JSON = `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`;

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const NUMBER_TEXTS = ['0', '-1', '1.5', '2147483648', '9007199254740993', '1e21', '1e999', '-0'];

const DATE_TEXTS = [
  '0000-01-01',
  '0001-01-01',
  '9999-12-31',
  '2026-02-30',
  '0000-01-01T00:00:00Z',
  '1900-01-01T00:00:00Z',
  '9998-12-31T23:59:59.999Z',
  '9999-12-31T23:59:59-23:59',
];

const OTHER_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\uD800',
  '%',
  '\\',
  "'",
  '"',
  '\r\n',
  '../../package.json',
  '__proto__',
  'constructor',
  'İ'.repeat(120),
  '😀'.repeat(60),
  'a '.repeat(60),
  'x'.repeat(2001),
  UNKNOWN_ID,
];

const edgeText = fc.constantFrom(...NUMBER_TEXTS, ...DATE_TEXTS, ...OTHER_TEXTS);

export const textArbitrary = fc.oneof(
  { arbitrary: edgeText, weight: 4 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
);

/** JSON text, because `JSON.stringify` overflows the stack on deep nesting. */
export const jsonArbitrary = fc.oneof(
  { arbitrary: textArbitrary.map((text) => JSON.stringify(text)), weight: 4 },
  fc.constantFrom(...NUMBER_TEXTS),
  fc.constantFrom('null', 'true', '[]', '{}', '{"__proto__":{}}', '{"\\u0000":"a"}'),
  fc.constantFrom(
    NESTED_ARRAY_JSON,
    NESTED_OBJECT_JSON,
    JSON.stringify('x'.repeat(1_000_000)),
    JSON.stringify(Array(600_000).fill({})),
  ),
  fc.json({ maxDepth: 3 }),
);

const cursorKey = fc.oneof(
  edgeText,
  fc.constantFrom<unknown>(UNKNOWN_ID, '2026-03-10T08:00:00.000Z', 1, 2 ** 53 - 1, null),
);

/** In the formats of the console's cursors and of the downloads' cursors. */
export const cursorArbitrary = fc
  .oneof(
    fc.array(cursorKey, { maxLength: 3 }),
    fc.record({
      next_since: fc.constant('2026-03-10T08:00:00.000Z'),
      position: fc.record({ id: cursorKey, changed_at: cursorKey }, { requiredKeys: ['id'] }),
    }),
  )
  .map((cursor) => Buffer.from(JSON.stringify(cursor)).toString('base64url'));
