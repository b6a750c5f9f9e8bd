import { once } from 'node:events';
import { createServer, request as sendRequest, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import { PROXY_HEADERS } from '@gaugewalk/server/test/server-process';

interface LoadBalancer {
  url: string;
  /** Called with each successful response. If it returns false, the client never receives it. */
  filterResponse: (request: IncomingMessage) => boolean;
  /** The requests that a backend left unanswered. */
  brokenRequestCount: number;
  serverErrorCount: number;
  close(): void;
}

/** A round-robin proxy on loopback. It stops using a backend that refuses a connection. */
export async function startLoadBalancer(initialUrls: readonly string[]): Promise<LoadBalancer> {
  let backendUrls = initialUrls;
  let requestCount = 0;

  // The phones share one event loop, so an idle timeout would race with their next request.
  const server = createServer({ keepAliveTimeout: 0 }, (request, response) => {
    const backendUrl = backendUrls[requestCount++ % backendUrls.length] ?? '';
    const backendRequest = sendRequest(`${backendUrl}${request.url}`, {
      agent: false,
      method: request.method,
      headers: { ...request.headers, ...PROXY_HEADERS },
    });
    backendRequest.on('response', (backendResponse) => {
      const { statusCode = 502, headers } = backendResponse;
      if (statusCode >= 500) loadBalancer.serverErrorCount += 1;
      if (statusCode < 300 && !loadBalancer.filterResponse(request)) {
        backendResponse.resume();
        response.destroy();
        return;
      }
      backendResponse.on('error', () => response.destroy());
      backendResponse.pipe(response.writeHead(statusCode, headers));
    });
    backendRequest.on('error', (error: NodeJS.ErrnoException) => {
      loadBalancer.brokenRequestCount += 1;
      if (error.code === 'ECONNREFUSED') {
        backendUrls = backendUrls.filter((url) => url !== backendUrl);
      }
      response.destroy();
    });
    request.pipe(backendRequest);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const loadBalancer: LoadBalancer = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    filterResponse: () => true,
    brokenRequestCount: 0,
    serverErrorCount: 0,
    close: () => server.close().closeAllConnections(),
  };
  return loadBalancer;
}
