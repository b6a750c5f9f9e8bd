import { eq } from 'drizzle-orm';
import type { InjectOptions } from 'fastify';
import { describe, expect, it } from 'vitest';

import { createConsoleClient } from '../../test/console-client';
import { CONSOLE_ROUTE_CASES, type RouteCase } from '../../test/console-route-cases';
import { seedSite, seedUser } from '../../test/seed';
import { dumpSiteRows } from '../../test/site-rows';
import { setUpTestServer } from '../../test/test-server';
import { assets, users } from '../database/schema';
import { createSite } from '../features/sites/queries';

const API_PREFIX = '/console/api';
const PUBLIC_ROUTES = ['GET /session', 'POST /session', 'DELETE /session', 'GET /*'];
const PRIVATE_NAME = 'Private to the first site';
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const registeredRoutes: string[] = [];
const testServer = await setUpTestServer({
  configure: (server) => {
    server.addHook('onRoute', ({ method, url }) => {
      if (url.startsWith(API_PREFIX) && method !== 'HEAD') {
        registeredRoutes.push(`${method} ${url.slice(API_PREFIX.length)}`);
      }
    });
  },
});
const { database } = testServer;

async function prepareRequest(route: string, routeCase: RouteCase) {
  const site = await seedSite(testServer);
  await database
    .update(users)
    .set({ display_name: PRIVATE_NAME })
    .where(eq(users.site_id, site.site.id));
  await database.update(assets).set({ name: PRIVATE_NAME }).where(eq(assets.id, site.asset.id));

  const { params = {}, ...options } = (await routeCase.prepare?.(site, testServer)) ?? {};
  const [method, path] = route.split(' ') as [InjectOptions['method'], string];
  const url = path.replace(/:(\w+)/g, (_segment, name: string) => String(params[name]));
  return { site, request: { ...options, method, url } };
}

async function seedOtherSupervisor() {
  const otherSite = await createSite(database, { name: 'Other plant', time_zone: 'UTC' });
  return seedUser(testServer, otherSite.id, 'supervisor');
}

it('has a row for every registered console route', () => {
  const coveredRoutes = [...PUBLIC_ROUTES, ...Object.keys(CONSOLE_ROUTE_CASES)];

  expect(registeredRoutes.toSorted()).toEqual(coveredRoutes.toSorted());
});

describe.each(Object.entries(CONSOLE_ROUTE_CASES))('%s', async (route, routeCase) => {
  const { site, request } = await prepareRequest(route, routeCase);

  it('answers 401 without a session', async () => {
    const response = await createConsoleClient(testServer).send(request);

    expect(response.statusCode).toBe(401);
  });

  it('answers 403 to an operator of the site', async () => {
    const response = await createConsoleClient(testServer, site.operator).send(request);

    expect(response.statusCode).toBe(403);
  });

  if (request.method !== 'GET') {
    it('answers 403 to a cross-site request with the supervisor’s cookie', async () => {
      const client = createConsoleClient(testServer, site.supervisor);

      const response = await client.send({
        ...request,
        headers: { 'sec-fetch-site': 'cross-site' },
      });

      expect(response.statusCode).toBe(403);
    });
  }

  it('neither reveals nor changes the site’s data for another site’s supervisor', async () => {
    const client = createConsoleClient(testServer, await seedOtherSupervisor());
    const rowsBefore = await dumpSiteRows(database, site.site.id);
    const privateValues = [
      PRIVATE_NAME,
      site.procedure.code,
      ...(rowsBefore.match(UUID_PATTERN) ?? []),
    ].filter((value) => !JSON.stringify(request).includes(value));
    const expectedStatus = routeCase.otherSiteStatus ?? (route.includes(':') ? 404 : '2\\d\\d');

    const response = await client.send(request);

    expect(String(response.statusCode), response.body).toMatch(new RegExp(`^${expectedStatus}$`));
    expect(privateValues.filter((value) => response.body.includes(value))).toEqual([]);
    expect(await dumpSiteRows(database, site.site.id)).toBe(rowsBefore);
  });

  it('succeeds for the site’s own supervisor', async () => {
    const own = await prepareRequest(route, routeCase);

    const response = await createConsoleClient(testServer, own.site.supervisor).send(own.request);

    expect(response.statusCode, response.body).toBeLessThan(300);
  });
});
