import { siteSchema } from '@gaugewalk/domain';
import { addDays, subDays } from 'date-fns';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { ERROR_RESPONSES } from '../../http/schemas';
import { getSite } from './queries';
import { getUtcOffsetPeriods } from './utc-offsets';

const PAST_OFFSET_DAYS = 60;
const FUTURE_OFFSET_DAYS = 400;

export const siteRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/site',
    {
      schema: {
        summary: 'Download the site and its UTC offsets',
        response: { 200: siteSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      const site = await getSite(server.database, request.author.site_id);
      const now = server.clock.now();
      const utc_offset_periods = getUtcOffsetPeriods(
        site.time_zone,
        subDays(now, PAST_OFFSET_DAYS),
        addDays(now, FUTURE_OFFSET_DAYS),
      );
      return { ...site, utc_offset_periods };
    },
  );
};
