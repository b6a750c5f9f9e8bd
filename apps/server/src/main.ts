import { systemClock } from './clock';
import { closeOnSignal, runCommand } from './command';
import { openDatabase } from './database/open-database';
import { requireHttps } from './http/require-https';
import { buildServer } from './server';
import { parseSettings, readTlsFiles } from './settings';

/** PostgreSQL's errors can quote the failing row, which may hold a password hash. */
const REDACTED_LOG_PATHS = ['err.detail', 'err.where', 'err.params'];

await runCommand(async () => {
  const settings = parseSettings(process.env);
  const { TLS_CERT_FILE, TLS_KEY_FILE } = settings;
  const https =
    TLS_CERT_FILE && TLS_KEY_FILE ? readTlsFiles(TLS_CERT_FILE, TLS_KEY_FILE) : undefined;

  const pool = await openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  const server = await buildServer({
    pool,
    clock: systemClock,
    options: {
      https,
      trustProxy: settings.TRUST_PROXY,
      logger: { level: settings.LOG_LEVEL, redact: REDACTED_LOG_PATHS },
      configure: requireHttps,
    },
  });

  closeOnSignal(async () => {
    server.log.info('Shutting down');
    await server.close();
    await pool.end();
  });
  await server.listen({ host: settings.HOST, port: settings.PORT });
});
