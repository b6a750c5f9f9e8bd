import { ADMINISTRATION_ROUTE_CASES } from './administration-route-cases';
import { AUTHORING_ROUTE_CASES } from './authoring-route-cases';
import { REVIEW_ROUTE_CASES } from './review-route-cases';
import type { TestSite } from './seed';
import type { TestServer } from './test-server';

interface RouteRequest {
  /** Values for the route's `:name` segments. */
  params?: Record<string, string | number>;
  query?: Record<string, string>;
  payload?: object;
}

export interface RouteCase {
  /**
   * Seeds what the route needs at `site`, and returns a request that succeeds for that site's
   * supervisor. The default request has no parameters and no body.
   */
  prepare?: (site: TestSite, testServer: TestServer) => RouteRequest | Promise<RouteRequest>;
  /** For another site's supervisor. The default is 404 if the path has parameters, else any 2xx. */
  otherSiteStatus?: number;
}

/** One row for each authenticated console route. The security test fails if one is missing. */
export const CONSOLE_ROUTE_CASES: Record<string, RouteCase> = {
  ...ADMINISTRATION_ROUTE_CASES,
  ...AUTHORING_ROUTE_CASES,
  ...REVIEW_ROUTE_CASES,
};
