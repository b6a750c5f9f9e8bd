import type { User } from '@gaugewalk/domain';

import type { Services } from '../device/services';
import type { Account } from './account';

export type CoreServices = Omit<Services, 'camera' | 'haptics'>;

export type Appearance = 'system' | 'light' | 'dark';

/** A user of a server whose data is on this phone. */
export interface StoredAccount {
  /** Names the account's database file and photo directory. */
  key: string;
  server_id: string;
  server_url: string;
  user: User;
  signed_in_at: string;
  /** As of the time at which the account was last closed. */
  unsynced_count: number;
  last_sync_at: string | null;
}

export interface SessionState {
  status: 'launching' | 'storage_failure' | 'newer_schema' | 'signed_out' | 'signed_in';
  /** Set while `status` is `signed_in`, also when the session has expired. */
  account: Account | null;
  /** The address of the latest sign-in, or an empty string. */
  serverAddress: string;
  appearance: Appearance;
  /** Latest sign-in first. */
  storedAccounts: StoredAccount[];
}

export interface SignInForm {
  serverAddress: string;
  email: string;
  password: string;
}
