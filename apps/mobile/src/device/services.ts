import type { CreateSyncApi } from '../api/sync-api';
import type { Camera } from './camera';
import type { DatabaseFiles } from './database';
import type { ImageProcessor, PhotoFiles } from './photos';

export type Unsubscribe = () => void;

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

/** A hint only: plant Wi-Fi can be connected without reaching the server. */
export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` on each change. The app starts in the foreground. */
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface Haptics {
  play(feedback: 'selection' | 'success' | 'warning' | 'error'): void;
}

export interface Clock {
  now(): Date;
  /** Returns a function that cancels the timer. */
  setTimeout(callback: () => void, delayMs: number): () => void;
}

export interface ServerAddressPolicy {
  /** Whether credentials may be sent to `url`. */
  isAllowed(url: URL): boolean;
}

/** Everything that the app needs from the device. Each entry point supplies one. */
export interface Services {
  appLifecycle: AppLifecycle;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  createSyncApi: CreateSyncApi;
  databaseFiles: DatabaseFiles;
  /** Returns a random UUID. */
  generateId(): string;
  haptics: Haptics;
  imageProcessor: ImageProcessor;
  photoFiles: PhotoFiles;
  secureStorage: SecureStorage;
  serverAddressPolicy: ServerAddressPolicy;
}
