import type { DatabaseFiles } from '../device/database';
import { openConnection } from '../storage/connection';
import { DEVICE_MIGRATIONS } from '../storage/migrations';
import { openRecordStorage } from '../storage/record-storage';
import type { Appearance, StoredAccount } from './session-state';

export const DEVICE_DATABASE_FILE_NAME = 'device.db';

/** What belongs to the phone rather than to one account. */
interface DeviceSettings {
  server_url: string;
  appearance: Appearance;
  active_account_key: string | null;
  accounts: Record<string, StoredAccount>;
}

export interface DeviceStorage {
  getSettings(): DeviceSettings;
  /** The settings change only when the write succeeds. */
  updateSettings(changes: Partial<DeviceSettings>): Promise<void>;
  close(): Promise<void>;
}

const DEFAULT_SETTINGS: DeviceSettings = {
  server_url: '',
  appearance: 'system',
  active_account_key: null,
  accounts: {},
};

export async function openDeviceStorage(databaseFiles: DatabaseFiles): Promise<DeviceStorage> {
  const connection = await openConnection(
    databaseFiles,
    DEVICE_DATABASE_FILE_NAME,
    DEVICE_MIGRATIONS,
  );
  const storage = await openRecordStorage(connection).catch(async (error: unknown) => {
    await connection.close();
    throw error;
  });
  let settings = { ...DEFAULT_SETTINGS, ...storage.loadedTables.settings?.device };

  return {
    getSettings: () => settings,
    async updateSettings(changes) {
      const nextSettings = { ...settings, ...changes };
      storage.stage({ settings: { device: nextSettings } });
      await storage.commit();
      settings = nextSettings;
    },
    close: () => connection.close(),
  };
}
