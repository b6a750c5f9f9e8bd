import type { InjectOptions, LightMyRequestResponse } from 'fastify';

import { SESSION_COOKIE_NAME } from '../../src/features/console-session/authentication';
import type { RouteCase } from '../console-route-cases';
import { encodePayload } from '../encode-payload';
import { seedSite } from '../seed';
import { dumpSiteRows } from '../site-rows';
import type { TestServer } from '../test-server';
import type { RawRequest } from './mutations';

/** Sends requests to one route as the supervisor of a new site, who may use both APIs. */
interface RouteClient {
  validRequest: RawRequest;
  send(request: RawRequest): Promise<LightMyRequestResponse>;
  dumpRows(): Promise<string>;
}

export async function createRouteClient(
  testServer: TestServer,
  route: string,
  routeCase: RouteCase,
): Promise<RouteClient> {
  const site = await seedSite(testServer);
  const { params = {}, query = {}, payload } = (await routeCase.prepare?.(site, testServer)) ?? {};
  const [method, path] = route.split(' ') as [InjectOptions['method'], string];
  const { token } = site.supervisor;
  const content = payload && (await encodePayload(payload));

  return {
    validRequest: {
      params: Object.fromEntries(Object.entries(params).map(([name, value]) => [name, `${value}`])),
      query,
      body: content?.body,
      headers: {
        ...content?.headers,
        authorization: `Bearer ${token}`,
        cookie: `${SESSION_COOKIE_NAME}=${token}`,
      },
    },
    send: (request) =>
      testServer.server.inject({
        method,
        url: buildUrl(path, request),
        headers: request.headers,
        payload: request.body,
      }),
    dumpRows: () => dumpSiteRows(testServer.database, site.site.id),
  };
}

function buildUrl(path: string, { params, query }: RawRequest): string {
  const queryText = Object.entries(query).map(([name, value]) => `${name}=${value}`);
  const pathText = path.replace(/:\w+|\*/g, (segment) => params[segment.replace(':', '')] ?? '');
  return `${pathText}?${queryText.join('&')}`;
}
