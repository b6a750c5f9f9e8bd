import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles } from '../database';

export const databaseFiles: DatabaseFiles = {
  open: (fileName) => openDatabaseAsync(fileName),
  delete: (fileName) => deleteDatabaseAsync(fileName),
};
