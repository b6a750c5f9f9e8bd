import type { DatabaseFiles } from '@gaugewalk/mobile/src/device/database';
import { databaseFiles } from '@gaugewalk/mobile/src/device/expo/database-files';

const SHORT_NAME_BYTE_COUNT = 12;

async function shortenFileName(fileName: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(fileName));
  const bytes = new Uint8Array(digest, 0, SHORT_NAME_BYTE_COUNT);
  return `${Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('')}.db`;
}

/** The real expo-sqlite. Its browser build limits a path to 64 bytes, less than an account's name. */
export const shortNameDatabaseFiles: DatabaseFiles = {
  open: async (fileName) => databaseFiles.open(await shortenFileName(fileName)),
  delete: async (fileName) => databaseFiles.delete(await shortenFileName(fileName)),
};
