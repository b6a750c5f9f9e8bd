import type { User } from '@gaugewalk/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { createApiError } from '../../errors';

declare module 'fastify' {
  interface FastifyRequest {
    /** The owner of the bearer token. Set on the sync API's authenticated routes only. */
    author: User;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) {
    throw createApiError('unauthenticated', 'Expected the header Authorization: Bearer <token>');
  }
  return token;
}

/** Authenticates every route of `server` before its body is read. */
export function requireBearerToken(server: FastifyInstance): void {
  server.decorateRequest('author');
  server.addHook('onRequest', async (request) => {
    const user = await server.findSessionUser(getBearerToken(request), server.clock.now());
    if (user === undefined) {
      throw createApiError('unauthenticated', 'The token is unknown, expired or revoked');
    }
    request.author = user;
  });
}
