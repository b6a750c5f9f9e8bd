import cors from '@fastify/cors';
import { systemClock } from '@gaugewalk/server/clock';
import type { Database } from '@gaugewalk/server/database/database';
import { openDatabase } from '@gaugewalk/server/database/open-database';
import { buildServer, type ServerOptions } from '@gaugewalk/server/server';

import { loadDemoSite } from '../demo/load-demo-site';
import { createDatabaseIfMissing } from './create-database';
import { getDevDatabaseUrl } from './database-url';

const DEFAULT_PORT = 4000;
const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

interface DevServerOptions extends Pick<ServerOptions, 'https' | 'consoleDirectory'> {
  databaseUrl?: string;
  host?: string;
  /** Defaults to `PORT`. 0 takes a free port. */
  port?: number;
  loadDemoData?: boolean;
}

export interface DevServer {
  url: string;
  port: number;
  database: Database;
  close(): Promise<void>;
}

/** The production server on a development database, with the demo site and CORS for the preview. */
export async function startDevServer({
  databaseUrl = getDevDatabaseUrl(),
  host = '127.0.0.1',
  port = Number(process.env.PORT || DEFAULT_PORT),
  loadDemoData = true,
  ...serverOptions
}: DevServerOptions = {}): Promise<DevServer> {
  await createDatabaseIfMissing(databaseUrl);
  const pool = await openDatabase(databaseUrl);
  const server = await buildServer({
    pool,
    clock: systemClock,
    options: {
      ...serverOptions,
      logger: { level: 'error' },
      configure: async (instance) => {
        await instance.register(cors, {
          origin: LOOPBACK_ORIGIN,
          methods: ['GET', 'POST', 'PUT', 'DELETE'],
          maxAge: 600,
        });
      },
    },
  });
  if (loadDemoData) await loadDemoSite(server.database, systemClock.now());

  const url = await server.listen({ host, port });
  return {
    url,
    port: Number(new URL(url).port),
    database: server.database,
    close: async () => {
      await server.close();
      await pool.end();
    },
  };
}
