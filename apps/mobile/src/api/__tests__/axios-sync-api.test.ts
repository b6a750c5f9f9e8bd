import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { logUploadSchema } from '@gaugewalk/domain';
import { expect, onTestFinished, test } from 'vitest';

import { FakeClock } from '../../../test/fake-device';
import { createAxiosSyncApi, REQUEST_TIMEOUT_MS } from '../axios-sync-api';

const ID = randomUUID();
const LOG = logUploadSchema.parse({
  category: 'shift',
  text: 'Quiet',
  created_at: '2026-03-10T12:00:00Z',
});

async function startServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });

  const clock = new FakeClock();
  const controller = new AbortController();
  const serverUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const api = createAxiosSyncApi(
    { serverUrl, token: 'token', signal: controller.signal },
    { clock },
  );
  const firstRequest = once(server, 'request').then(([request]) => request as IncomingMessage);
  return { api, clock, controller, firstRequest };
}

function respondWith(status: number, body: string | object): RequestListener {
  return (_request, response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}

test('a PUT that answers 200 with HTML is a malformed response', async () => {
  const { api } = await startServer(respondWith(200, '<html>Guest Wi-Fi</html>'));
  await expect(api.putLog(ID, LOG)).rejects.toMatchObject({ kind: 'malformed_response' });
});

test('a DELETE that answers 200 with HTML is a malformed response', async () => {
  const { api } = await startServer(respondWith(200, '<html>Guest Wi-Fi</html>'));
  await expect(api.deleteRecord('log', ID)).rejects.toMatchObject({ kind: 'malformed_response' });
});

test('an acknowledgement of another id is a malformed response', async () => {
  const { api } = await startServer(respondWith(200, { id: randomUUID(), revision: 1 }));
  await expect(api.putLog(ID, LOG)).rejects.toMatchObject({ kind: 'malformed_response' });
});

test("a rejection carries the server's message", async () => {
  const { api } = await startServer(
    respondWith(404, { code: 'unknown_asset', message: 'No asset.' }),
  );
  await expect(api.putLog(ID, LOG)).rejects.toMatchObject({
    kind: 'rejected',
    message: 'No asset.',
  });
});

test("a gateway's error page is not shown as the message", async () => {
  const { api } = await startServer(respondWith(502, '<html>Bad Gateway</html>'));
  await expect(api.putLog(ID, LOG)).rejects.toThrow('The server had a problem.');
});

test('a request without an answer times out after 20 seconds', async () => {
  const { api, clock, firstRequest } = await startServer(() => undefined);
  const upload = api.putLog(ID, LOG);
  await firstRequest;
  clock.advance(REQUEST_TIMEOUT_MS);
  await expect(upload).rejects.toMatchObject({ kind: 'timeout' });
});

test('aborting the connection ends a request in flight', async () => {
  const { api, controller, firstRequest } = await startServer(() => undefined);
  const upload = api.putLog(ID, LOG);
  await firstRequest;
  controller.abort();
  await expect(upload).rejects.toMatchObject({ kind: 'network' });
});

test("an upload sends the token and the phone's time", async () => {
  const { api, clock, firstRequest } = await startServer(respondWith(200, { id: ID, revision: 1 }));
  await api.putLog(ID, LOG);
  expect((await firstRequest).headers).toMatchObject({
    authorization: 'Bearer token',
    'x-device-time': clock.now().toISOString(),
  });
});

test('the health probe sends no token', async () => {
  const { api, firstRequest } = await startServer(
    respondWith(200, { service: 'gaugewalk', server_id: ID }),
  );
  await api.getHealth();
  expect((await firstRequest).headers.authorization).toBeUndefined();
});
