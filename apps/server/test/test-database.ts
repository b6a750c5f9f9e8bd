import { randomUUID } from 'node:crypto';

import pg from 'pg';

interface TestDatabase {
  name: string;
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

/** Creates a database on the server of `DATABASE_URL`: empty, or a copy of `templateName`. */
export async function createTestDatabase({
  templateName = 'template0',
} = {}): Promise<TestDatabase> {
  const name = `gaugewalk_test_${randomUUID().replaceAll('-', '')}`;
  await executeMaintenanceStatement(`create database ${name} template ${templateName}`);
  return {
    name,
    url: buildDatabaseUrl(name),
    drop: () => executeMaintenanceStatement(`drop database ${name} with (force)`),
  };
}
