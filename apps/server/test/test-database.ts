import { randomUUID } from 'node:crypto';

import pg from 'pg';

interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

function buildDatabaseUrl(databaseName: string): string {
  if (!process.env.DATABASE_URL) throw new Error('DATABASE_URL is not set');
  const url = new URL(process.env.DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function executeMaintenanceStatement(statement: string): Promise<void> {
  const client = new pg.Client(buildDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates an empty database, without migrations, on the server of `DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `gaugewalk_test_${randomUUID().replaceAll('-', '')}`;
  await executeMaintenanceStatement(`create database ${name}`);
  return {
    url: buildDatabaseUrl(name),
    drop: () => executeMaintenanceStatement(`drop database ${name} with (force)`),
  };
}
