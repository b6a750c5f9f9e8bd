import type { FastifyInstance } from 'fastify';

/** For routes without a body: HTTP clients still send a Content-Type, which Fastify would refuse. */
export function ignoreRequestBodies(server: FastifyInstance): void {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined);
}
