import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySerializerCompiler } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import packageJson from '../package.json' with { type: 'json' };
import { assetRoutes } from './features/assets/routes';
import { healthRoutes } from './features/health/routes';
import { historyRoutes } from './features/history/routes';
import { logRoutes } from './features/logs/routes';
import { noteRoutes } from './features/notes/routes';
import { photoRoutes } from './features/photos/routes';
import { procedureRoutes } from './features/procedures/routes';
import { deletionRoutes } from './features/records/routes';
import { resultRoutes } from './features/results/routes';
import { runRoutes } from './features/runs/routes';
import { requireBearerToken } from './features/sessions/authentication';
import { loginRoutes, logoutRoutes } from './features/sessions/routes';
import { siteRoutes } from './features/sites/routes';
import { workOrderRoutes } from './features/work-orders/routes';
import { disableCaching } from './http/disable-caching';

/** Above the rate that one phone reaches when it sends a long queue back to back. */
const DEFAULT_MAX_REQUESTS_PER_MINUTE = 12_000;

interface SyncApiOptions {
  maxRequestsPerMinute?: number;
}

/** The type provider's serializer encodes, which zod cannot compile and is slow on large pages. */
const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiledSchema = z.compile(schema);
  return (data) => JSON.stringify(compiledSchema.parse(data));
};

async function authenticatedRoutes(
  server: FastifyInstance,
  { maxRequestsPerMinute = DEFAULT_MAX_REQUESTS_PER_MINUTE }: SyncApiOptions,
): Promise<void> {
  requireBearerToken(server);
  server.addHook(
    'onRequest',
    server.rateLimit({ max: maxRequestsPerMinute, keyGenerator: (request) => request.author.id }),
  );

  await server.register(logoutRoutes);
  await server.register(siteRoutes);
  await server.register(procedureRoutes);
  await server.register(assetRoutes);
  await server.register(historyRoutes);
  await server.register(photoRoutes);
  await server.register(noteRoutes);
  await server.register(resultRoutes);
  await server.register(logRoutes);
  await server.register(workOrderRoutes);
  await server.register(runRoutes);
  await server.register(deletionRoutes);
}

/** The API that phones use. */
export async function syncApi(server: FastifyInstance, options: SyncApiOptions): Promise<void> {
  server.setSerializerCompiler(compileSerializer);
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Gaugewalk sync API', version: packageJson.version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
    transform: jsonSchemaTransform,
  });
  disableCaching(server);
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());

  await server.register(healthRoutes);
  await server.register(loginRoutes);
  await server.register(authenticatedRoutes, options);
}
