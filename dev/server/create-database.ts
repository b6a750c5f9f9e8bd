import { parseInput, UsageError } from '@gaugewalk/server/command';
import { connectToDatabase } from '@gaugewalk/server/database/open-database';
import { databaseSettingsSchema } from '@gaugewalk/server/settings';
import pg from 'pg';

const UNKNOWN_DATABASE = '3D000';

function isUnknownDatabaseError(error: unknown): boolean {
  const cause = error instanceof UsageError ? error.cause : undefined;
  return cause instanceof pg.DatabaseError && cause.code === UNKNOWN_DATABASE;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  parseInput(databaseSettingsSchema, { DATABASE_URL: databaseUrl });
  try {
    const client = await connectToDatabase(databaseUrl);
    await client.end();
  } catch (error) {
    if (!isUnknownDatabaseError(error)) throw error;
    await createNamedDatabase(databaseUrl);
  }
}

async function createNamedDatabase(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const name = decodeURIComponent(url.pathname.slice(1));
  url.pathname = 'postgres';
  const client = await connectToDatabase(url.href);
  try {
    await client.query(`create database ${client.escapeIdentifier(name)}`);
  } finally {
    await client.end();
  }
}
