import type { FastifyRequest } from 'fastify';

import { createApiError } from '../../errors';

const SAFE_METHODS = ['GET', 'HEAD'];

/**
 * Browsers set `Sec-Fetch-Site`, or before 2023 only `Origin`, and a page can forge neither. This
 * also covers sibling subdomains, to which a `SameSite` cookie is still sent.
 */
function isCrossOrigin({ headers, host }: FastifyRequest): boolean {
  const fetchSite = headers['sec-fetch-site'];
  if (fetchSite !== undefined) return fetchSite !== 'same-origin';
  return headers.origin !== undefined && URL.parse(headers.origin)?.host !== host;
}

export async function rejectCrossSiteRequest(request: FastifyRequest): Promise<void> {
  if (!SAFE_METHODS.includes(request.method) && isCrossOrigin(request)) {
    throw createApiError('cross_site_request', `${request.method} requires a same-origin request`);
  }
}
