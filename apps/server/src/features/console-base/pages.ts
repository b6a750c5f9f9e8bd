import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';

const NONCE_BYTE_COUNT = 16;
/** `html.cspNonce` in the console's Vite configuration. */
const NONCE_PLACEHOLDER = 'CSP_NONCE_PLACEHOLDER';

function buildContentSecurityPolicy(nonce: string): string {
  return [
    "default-src 'none'",
    "script-src 'self'",
    `style-src 'self' 'nonce-${nonce}'`,
    "img-src 'self'",
    "font-src 'self'",
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Serves the console built into `directory`. Every path outside `static/` gets `index.html`. */
export async function consolePages(
  server: FastifyInstance,
  { directory }: { directory: string },
): Promise<void> {
  async function sendIndexPage(reply: FastifyReply): Promise<FastifyReply> {
    const nonce = randomBytes(NONCE_BYTE_COUNT).toString('base64');
    const html = await readFile(path.join(directory, 'index.html'), 'utf8');
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-store')
      .header('content-security-policy', buildContentSecurityPolicy(nonce))
      .send(html.replaceAll(NONCE_PLACEHOLDER, nonce));
  }

  // File names contain a content hash.
  await server.register(fastifyStatic, {
    root: path.join(directory, 'static'),
    prefix: '/console/static/',
    immutable: true,
    maxAge: '1y',
  });
  server.get('/console/*', (_request, reply) => sendIndexPage(reply));
  server.get('/console', (_request, reply) => reply.redirect('/console/'));
  server.get('/', (_request, reply) => reply.redirect('/console/'));
}
