import type { FastifyInstance } from 'fastify';

import { createApiError } from '../errors';

/**
 * Refuses requests that reached neither this server nor a trusted proxy over TLS. `/health` is
 * exempt, because load balancers probe it directly and it holds nothing private.
 */
export function requireHttps(server: FastifyInstance): void {
  server.addHook('onRequest', async (request) => {
    if (request.protocol === 'https' || request.routeOptions.url === '/health') return;
    throw createApiError(
      'https_required',
      'Expected X-Forwarded-Proto: https from an address in TRUST_PROXY',
    );
  });
}
