import { auditLogQuerySchema, auditPageSchema } from '@gaugewalk/domain/console/audit-log';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getSite } from '../sites/queries';
import { listAuditEntries } from './queries';

export const consoleAuditLogRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database } = server;

  server.get(
    '/audit-log',
    { schema: { querystring: auditLogQuerySchema, response: { 200: auditPageSchema } } },
    async ({ supervisor, query }) =>
      listAuditEntries(database, await getSite(database, supervisor.site_id), query),
  );
};
