import { errorBodySchema } from '@gaugewalk/domain';
import type { z } from 'zod';

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'DELETE';
export type QueryParameters = Record<string, string | number | boolean | null | undefined>;

const UNREACHABLE_MESSAGE = 'The server cannot be reached. Check your connection and try again.';

/** `message` is in the user's words. `status` is 0 when there was no response. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError
    ? error.message
    : 'Something went wrong. Reload the page and try again.';
}

/** Appends `query` to `path`, without the parameters that are empty. */
export function appendQuery(path: string, query: QueryParameters = {}): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined && value !== null && value !== '') parameters.set(name, String(value));
  }
  return parameters.size === 0 ? path : `${path}?${parameters}`;
}

export function buildApiUrl(path: string, query?: QueryParameters): string {
  return `/console/api${appendQuery(path, query)}`;
}

/** Sends `body` as JSON, or as multipart if it is `FormData`. Rejects with an `ApiError`. */
export async function sendRequest(
  method: HttpMethod,
  path: string,
  body?: unknown,
): Promise<Response> {
  const response = await fetch(buildApiUrl(path), { method, ...encodeBody(body) }).catch(() => {
    throw new ApiError(0, 'unreachable', UNREACHABLE_MESSAGE);
  });
  if (!response.ok) throw await readApiError(response);
  return response;
}

export async function requestJson<Schema extends z.ZodType>(
  responseSchema: Schema,
  method: HttpMethod,
  path: string,
  body?: unknown,
): Promise<z.output<Schema>> {
  const response = await sendRequest(method, path, body);
  return responseSchema.parse(await response.json());
}

function encodeBody(body: unknown): RequestInit {
  if (body === undefined || body instanceof FormData) return { body };
  return { body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } };
}

/** A body that is not the server's error format comes from a proxy in front of it. */
async function readApiError(response: Response): Promise<ApiError> {
  const errorBody = errorBodySchema.safeParse(await response.json().catch(() => null));
  return errorBody.success
    ? new ApiError(response.status, errorBody.data.code, errorBody.data.message)
    : new ApiError(response.status, 'unreachable', UNREACHABLE_MESSAGE);
}
