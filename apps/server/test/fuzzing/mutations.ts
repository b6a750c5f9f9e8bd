import fc from 'fast-check';

import { cursorArbitrary, jsonArbitrary, textArbitrary } from './values';

export interface RawRequest {
  /** Percent-encoded, as are the values of `query`. */
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Record<string, string>;
  body?: Buffer;
}

/** Replaces one part of a request. An `index` wraps around the number of such parts. */
type Mutation =
  | { target: 'params' | 'query' | 'headers'; name: string; text: string }
  | { target: 'json_value'; index: number; json: string }
  | { target: 'cell'; index: number; text: string }
  | { target: 'byte'; index: number; byte: number }
  | { target: 'body_length'; index: number };

const FUZZED_HEADERS = ['authorization', 'cookie', 'content-type', 'origin', 'x-device-time'];
const JSON_PLACEHOLDER = 'mutated value';

const index = fc.noBias(fc.nat());

const urlText = fc.oneof(
  { arbitrary: textArbitrary.map(percentEncode), weight: 8 },
  fc.constantFrom('%', '%E0%A4%A', '%ED%A0%80', 'a&search=b&cursor=c'),
);

function percentEncode(text: string): string {
  return encodeURIComponent(Buffer.from(text).toString());
}

/** `queryNames` are those of the route's schema, which `request` need not use. */
export function createMutationArbitrary(
  request: RawRequest,
  queryNames: readonly string[],
): fc.Arbitrary<Mutation> {
  const replaceText = (
    target: 'params' | 'query' | 'headers',
    name: string,
    text: fc.Arbitrary<string>,
  ): fc.Arbitrary<Mutation> => text.map((value) => ({ target, name, text: value }));

  const mutations = [
    fc.oneof(...FUZZED_HEADERS.map((name) => replaceText('headers', name, fc.string()))),
    ...Object.keys(request.params).map((name) => replaceText('params', name, urlText)),
    ...queryNames.map((name) => replaceText('query', name, urlText)),
    ...(queryNames.includes('cursor') ? [replaceText('query', 'cursor', cursorArbitrary)] : []),
  ];
  if (request.body === undefined) return fc.oneof(...mutations);

  const valueMutation: fc.Arbitrary<Mutation> = isJsonRequest(request)
    ? fc.record({ target: fc.constant('json_value'), index, json: jsonArbitrary })
    : fc.record({ target: fc.constant('cell'), index, text: textArbitrary });
  return fc.oneof(
    ...mutations,
    { arbitrary: valueMutation, weight: 12 },
    fc.record({ target: fc.constant('byte'), index, byte: fc.nat(255) }),
    fc.record({ target: fc.constant('body_length'), index }),
  );
}

function isJsonRequest(request: RawRequest): boolean {
  return request.headers['content-type'] === 'application/json';
}

export function applyMutation(request: RawRequest, mutation: Mutation): RawRequest {
  if ('name' in mutation) {
    const { target, name, text } = mutation;
    return { ...request, [target]: { ...request[target], [name]: text } };
  }

  const body = Buffer.from(request.body ?? '');
  switch (mutation.target) {
    case 'json_value':
      return { ...request, body: replaceJsonValue(body, mutation.index, mutation.json) };
    case 'cell':
      return { ...request, body: replaceCell(body, mutation.index, mutation.text) };
    case 'byte':
      body[mutation.index % body.length] = mutation.byte;
      return { ...request, body };
    case 'body_length':
      return { ...request, body: body.subarray(0, mutation.index % body.length) };
  }
}

function replaceJsonValue(body: Buffer, targetIndex: number, json: string): Buffer {
  let valueCount = 0;
  JSON.parse(body.toString(), () => (valueCount += 1));

  let valueIndex = 0;
  const template = JSON.parse(body.toString(), (_key, value) =>
    valueIndex++ === targetIndex % valueCount ? JSON_PLACEHOLDER : value,
  );
  return Buffer.from(JSON.stringify(template).replace(`"${JSON_PLACEHOLDER}"`, () => json));
}

/** A cell of a multipart body is a field's value, a header line, or a cell of a CSV file. */
function replaceCell(body: Buffer, cellIndex: number, text: string): Buffer {
  // Latin-1 keeps every byte. Cells have the even indexes, and separators the odd ones.
  const parts = body.toString('latin1').split(/(,|\r\n)/);
  const cellCount = Math.ceil(parts.length / 2);
  parts[2 * (cellIndex % cellCount)] = Buffer.from(text).toString('latin1');
  return Buffer.from(parts.join(''), 'latin1');
}
