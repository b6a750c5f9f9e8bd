import {
  openCountsSchema,
  overviewSchema,
  type Period,
  periodQuerySchema,
  roundListQuerySchema,
  scheduledProcedurePageSchema,
} from '@gaugewalk/domain/console/rounds';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { runs } from '../../database/schema';
import { createSiteCache } from '../console-base/site-cache';
import { describeScheduledProcedures } from './procedure-statuses';
import { getLastSyncTime, getOpenCounts } from './queries';
import { computeRoundSummary, type RoundSummary } from './round-summary';

const OVERVIEW_PROCEDURE_COUNT = 4;
const PROCEDURES_PER_PAGE = 25;

/** The list is sorted in memory, so its cursor is an offset. */
const offsetQuerySchema = roundListQuerySchema.extend({
  cursor: z.coerce.number().int().min(0).default(0),
});

export const consoleRoundRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database, clock } = server;
  const getCachedSummary = createSiteCache<RoundSummary>(database, [runs]);

  function getRoundSummary(siteId: string, period: Period): Promise<RoundSummary> {
    const now = clock.now();
    return getCachedSummary({ siteId, variant: period, now }, () =>
      computeRoundSummary(database, siteId, period, now),
    );
  }

  server.get('/open-counts', { schema: { response: { 200: openCountsSchema } } }, (request) =>
    getOpenCounts(database, request.supervisor.site_id),
  );

  server.get(
    '/overview',
    { schema: { querystring: periodQuerySchema, response: { 200: overviewSchema } } },
    async ({ supervisor, query }) => {
      const summary = await getRoundSummary(supervisor.site_id, query.period);
      const mostUrgent = summary.scheduledProcedures.slice(0, OVERVIEW_PROCEDURE_COUNT);
      return {
        ...summary.totals,
        due_procedures: await describeScheduledProcedures(database, mostUrgent),
        last_sync_at: await getLastSyncTime(database, supervisor.site_id),
      };
    },
  );

  server.get(
    '/rounds',
    { schema: { querystring: offsetQuerySchema, response: { 200: scheduledProcedurePageSchema } } },
    async ({ supervisor, query: { period, status, cursor } }) => {
      const { scheduledProcedures } = await getRoundSummary(supervisor.site_id, period);
      const matches = scheduledProcedures.filter(({ counts }) => !status || counts[status] > 0);
      const pageEnd = cursor + PROCEDURES_PER_PAGE;
      return {
        items: await describeScheduledProcedures(database, matches.slice(cursor, pageEnd)),
        next_cursor: pageEnd < matches.length ? String(pageEnd) : null,
      };
    },
  );
};
