import type { InjectOptions, LightMyRequestResponse } from 'fastify';

import { SESSION_COOKIE_NAME } from '../src/features/console-session/authentication';
import type { TestServer } from './test-server';

type Response = Promise<LightMyRequestResponse>;

/** A client for the console API. Paths are relative to `/console/api`. */
export interface ConsoleClient {
  send(options: InjectOptions & { url: string }): Response;
  get(url: string): Response;
  post(url: string, payload?: object): Response;
  put(url: string, payload: object): Response;
  delete(url: string): Response;
}

/** Without `user`, requests carry no session cookie. */
export function createConsoleClient(
  { server }: TestServer,
  user?: { token: string },
): ConsoleClient {
  const send: ConsoleClient['send'] = (options) =>
    server.inject({
      ...options,
      url: `/console/api${options.url}`,
      cookies: user && { [SESSION_COOKIE_NAME]: user.token },
    });

  return {
    send,
    get: (url) => send({ url }),
    post: (url, payload) => send({ method: 'POST', url, payload }),
    put: (url, payload) => send({ method: 'PUT', url, payload }),
    delete: (url) => send({ method: 'DELETE', url }),
  };
}
