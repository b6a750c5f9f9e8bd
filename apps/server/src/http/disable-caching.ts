import type { FastifyInstance } from 'fastify';

/** A route can still set its own `Cache-Control`. */
export function disableCaching(server: FastifyInstance): void {
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
}
