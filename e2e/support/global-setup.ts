import '../../dev/server/test-environment';

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import {
  OFFLINE_EXPO_ENVIRONMENT,
  spawnConsoleBuild,
  spawnExpo,
  waitForSuccess,
} from '../../dev/commands/build-tools';
import { startDevServer } from '../../dev/server/start-dev-server';
import { createTestDatabase } from '@gaugewalk/server/test/test-database';
import fastify, { type FastifyInstance } from 'fastify';

async function servePreviewExport(outputDirectory: string): Promise<FastifyInstance> {
  const exportArguments = ['export', '--output-dir', outputDirectory];
  await waitForSuccess(spawnExpo('dev/preview', exportArguments, OFFLINE_EXPO_ENVIRONMENT));

  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: outputDirectory });
  server.setNotFoundHandler((_request, reply) => reply.code(200).sendFile('index.html'));
  process.env.PREVIEW_URL = await server.listen({ host: '127.0.0.1', port: 0 });
  return server;
}

/** Builds what the tests share, and passes its location to the workers in `process.env`. */
export default async function setUpTestRun(): Promise<() => Promise<void>> {
  const templateDatabase = await createTestDatabase();
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'gaugewalk-e2e-'));
  const consoleDirectory = path.join(buildDirectory, 'console');
  let previewServer: FastifyInstance | undefined;

  async function tearDown(): Promise<void> {
    await previewServer?.close();
    await templateDatabase.drop();
    await rm(buildDirectory, { recursive: true });
  }

  try {
    await waitForSuccess(spawnConsoleBuild(['--outDir', consoleDirectory]));
    const demoServer = await startDevServer({ databaseUrl: templateDatabase.url, port: 0 });
    // A download repeats recently changed rows, so the first tests would fetch all history each pass.
    await demoServer.database.execute(`update results set updated_at = now() - interval '1 hour'`);
    await demoServer.close();
    if (!process.env.PREVIEW_URL) {
      previewServer = await servePreviewExport(path.join(buildDirectory, 'preview'));
    }
  } catch (error) {
    await tearDown();
    throw error;
  }

  process.env.E2E_CONSOLE_DIRECTORY = consoleDirectory;
  process.env.E2E_TEMPLATE_DATABASE = templateDatabase.name;
  return tearDown;
}
