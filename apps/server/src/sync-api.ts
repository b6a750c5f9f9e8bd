import type { FastifyInstance } from 'fastify';

export async function syncApi(
  _server: FastifyInstance,
  _options: { maxRequestsPerMinute?: number },
): Promise<void> {}
