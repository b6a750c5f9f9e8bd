import type { FastifyRequest, preValidationAsyncHookHandler } from 'fastify';

import { createApiError } from '../errors';

/**
 * Zod validates every element before it checks an array's length, which takes seconds for the
 * million elements that fit in a body. This hook checks the length first.
 */
export function limitArrayLength(field: string, maxLength: number): preValidationAsyncHookHandler {
  return async ({ body }: FastifyRequest) => {
    const value: unknown = Reflect.get(Object(body), field);
    if (Array.isArray(value) && value.length > maxLength) {
      throw createApiError(
        'invalid_request',
        `body/${field} has ${value.length} items; the maximum is ${maxLength}`,
      );
    }
  };
}
