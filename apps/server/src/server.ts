import type { ServerOptions as HttpsOptions } from 'node:https';

import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { MAX_JSON_BODY_BYTES } from '@gaugewalk/domain';
import fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type pg from 'pg';

import type { Clock } from './clock';
import { consoleApi } from './console-api';
import { createDatabase, type Database } from './database/database';
import { consolePages } from './features/console-base/pages';
import { type FindSessionUser, prepareSessionLookup } from './features/sessions/queries';
import { handleError, handleUnknownRoute } from './http/error-handler';
import { CONSOLE_DIRECTORY } from './paths';
import { syncApi } from './sync-api';

const REQUEST_TIMEOUT_MS = 120_000;

export interface ServerOptions {
  https?: HttpsOptions;
  trustProxy?: string;
  logger?: FastifyServerOptions['logger'];
  /** The built console. The default is `apps/console/dist`. */
  consoleDirectory?: string;
  /** Per account and process. */
  maxRequestsPerMinute?: number;
  /** Adds an entry point's own hooks and plugins ahead of the routes. */
  configure?: (server: FastifyInstance) => Promise<void> | void;
}

interface ServerDependencies {
  pool: pg.Pool;
  clock: Clock;
  options?: ServerOptions;
}

declare module 'fastify' {
  interface FastifyInstance {
    database: Database;
    clock: Clock;
    findSessionUser: FindSessionUser;
  }
}

/** The caller owns `pool` and ends it after closing the server. */
export async function buildServer({
  pool,
  clock,
  options = {},
}: ServerDependencies): Promise<FastifyInstance> {
  const server: FastifyInstance = fastify({
    https: options.https ?? null,
    trustProxy: options.trustProxy ?? false,
    logger: options.logger ?? false,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  server.decorate('database', createDatabase(pool));
  server.decorate('clock', clock);
  server.decorate('findSessionUser', prepareSessionLookup(server.database));
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);

  await options.configure?.(server);
  await server.register(helmet);
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await server.register(rateLimit, { global: false });

  await server.register(syncApi, { maxRequestsPerMinute: options.maxRequestsPerMinute });
  await server.register(consoleApi, { prefix: '/console/api' });
  await server.register(consolePages, { directory: options.consoleDirectory ?? CONSOLE_DIRECTORY });
  return server;
}
