import { loadEnvironmentFile } from '@gaugewalk/server/environment-file';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/gaugewalk_dev';

export function getDevDatabaseUrl(): string {
  loadEnvironmentFile();
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}
