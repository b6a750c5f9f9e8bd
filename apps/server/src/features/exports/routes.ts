import { exceptionFilterSchema } from '@gaugewalk/domain/console/exceptions';
import { logFilterSchema } from '@gaugewalk/domain/console/logs';
import { idParamsSchema } from '@gaugewalk/domain/console/paging';
import { runFilterSchema } from '@gaugewalk/domain/console/runs';
import { workOrderFilterSchema } from '@gaugewalk/domain/console/work-orders';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getRunHeader } from '../console-runs/run-headers';
import { getSite, type SiteSettings } from '../sites/queries';
import {
  iterateExceptions,
  iterateFilteredRunResults,
  iterateLogs,
  iterateRunResults,
  iterateWorkOrders,
} from './batches';
import { LOG_COLUMNS, RESULT_COLUMNS, WORK_ORDER_COLUMNS } from './columns';
import { type CsvColumns, sendCsv } from './csv';

export const exportRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database, clock } = server;

  async function sendExport<Row>(
    reply: FastifyReply,
    name: string,
    columns: CsvColumns<Row>,
    getBatches: (site: SiteSettings) => AsyncIterable<Row[]>,
  ): Promise<FastifyReply> {
    const site = await getSite(database, reply.request.supervisor.site_id);
    const batches = getBatches(site);
    return sendCsv(reply, { name, columns, batches, timeZone: site.time_zone, now: clock.now() });
  }

  server.get('/exports/results', { schema: { querystring: runFilterSchema } }, ({ query }, reply) =>
    sendExport(reply, 'results', RESULT_COLUMNS, (site) =>
      iterateFilteredRunResults(database, site, query),
    ),
  );

  server.get(
    '/exports/runs/:id',
    { schema: { params: idParamsSchema } },
    async ({ supervisor, params }, reply) => {
      const run = await getRunHeader(database, supervisor.site_id, params.id);
      return sendExport(reply, 'run', RESULT_COLUMNS, (site) =>
        iterateRunResults(database, site, run),
      );
    },
  );

  server.get(
    '/exports/exceptions',
    { schema: { querystring: exceptionFilterSchema } },
    ({ query }, reply) =>
      sendExport(reply, 'exceptions', RESULT_COLUMNS, (site) =>
        iterateExceptions(database, site, query),
      ),
  );

  server.get(
    '/exports/work-orders',
    { schema: { querystring: workOrderFilterSchema } },
    ({ query }, reply) =>
      sendExport(reply, 'requests', WORK_ORDER_COLUMNS, (site) =>
        iterateWorkOrders(database, site, query),
      ),
  );

  server.get('/exports/logs', { schema: { querystring: logFilterSchema } }, ({ query }, reply) =>
    sendExport(reply, 'logs', LOG_COLUMNS, (site) => iterateLogs(database, site, query)),
  );
};
