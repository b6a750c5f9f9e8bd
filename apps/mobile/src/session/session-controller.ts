import type { Unsubscribe } from '../device/services';
import { toCommandResult, type CommandResult } from '../state/command-result';
import { compareTimestamps } from '../state/selectors/indexes';
import { selectUnsyncedCount } from '../state/selectors/queue';
import { selectSyncTimes } from '../state/selectors/status';
import { NewerSchemaError } from '../storage/connection';
import { createTaskQueue } from '../storage/task-queue';
import {
  deleteAccountFiles,
  getAccountKey,
  openAccount,
  type Account,
  type OpenAccount,
} from './account';
import { authenticate, revokeToken } from './authenticate';
import { openDeviceStorage, type DeviceStorage } from './device-storage';
import type {
  Appearance,
  CoreServices,
  SessionState,
  SignInForm,
  StoredAccount,
} from './session-state';
import { deleteToken, readToken, writeToken, type StoredToken } from './token-storage';

export interface SessionController {
  subscribe(listener: () => void): Unsubscribe;
  getSnapshot(): SessionState;
  /** Opens the cached session without using the network. Call it again after a storage failure. */
  launch(): Promise<void>;
  /** Also renews an expired session or changes the address. A failure changes nothing. */
  signIn(form: SignInForm): Promise<CommandResult>;
  /** Ends the session and keeps the account's data for its return. */
  switchUser(): Promise<CommandResult>;
  /** Ends the session and deletes the account's database and photos. */
  signOut(): Promise<CommandResult>;
  setAppearance(appearance: Appearance): Promise<CommandResult>;
  close(): Promise<void>;
}

interface ActiveSession {
  storedAccount: StoredAccount;
  token: StoredToken | null;
  openedAccount: OpenAccount;
  account: Account;
}

const LAUNCHING_STATE: SessionState = {
  status: 'launching',
  account: null,
  serverAddress: '',
  appearance: 'system',
  storedAccounts: [],
};

export function createSessionController(services: CoreServices): SessionController {
  const enqueue = createTaskQueue();
  const listeners = new Set<() => void>();
  let state = LAUNCHING_STATE;
  let deviceStorage: DeviceStorage | null = null;
  let activeSession: ActiveSession | null = null;

  function setState(nextState: SessionState): void {
    state = nextState;
    for (const listener of listeners) listener();
  }

  function publishState(storage: DeviceStorage): void {
    const { server_url, appearance, accounts } = storage.getSettings();
    setState({
      status: activeSession ? 'signed_in' : 'signed_out',
      account: activeSession?.account ?? null,
      serverAddress: server_url,
      appearance,
      storedAccounts: Object.values(accounts).sort((first, second) =>
        compareTimestamps(second.signed_in_at, first.signed_in_at),
      ),
    });
  }

  function runOperation(
    operation: (storage: DeviceStorage) => Promise<void>,
  ): Promise<CommandResult> {
    return enqueue(async () => {
      const storage = deviceStorage;
      if (!storage) throw new Error('launch() must succeed before any other session operation');
      const result = await toCommandResult(() => operation(storage));
      publishState(storage);
      return result;
    });
  }

  async function restoreSession(storage: DeviceStorage): Promise<void> {
    const { accounts, active_account_key } = storage.getSettings();
    const storedAccount = accounts[active_account_key ?? ''];
    const storedToken = await readToken(services.secureStorage);

    // Secure storage survives a reinstall on iOS, so a token can outlive its database.
    const isTokenUsable =
      storedToken?.account_key === storedAccount?.key &&
      storedToken?.server_url === storedAccount?.server_url;
    if (storedToken && !isTokenUsable) await deleteToken(services.secureStorage);
    if (!storedAccount) return;

    const token = isTokenUsable ? storedToken : null;
    const openedAccount = await openAccount(services, storedAccount);
    const account = await openedAccount.connect(storedAccount, token, 'launch');
    activeSession = { storedAccount, token, openedAccount, account };
  }

  async function launch(): Promise<void> {
    if (activeSession) return;
    setState({ ...state, status: 'launching' });
    try {
      deviceStorage ??= await openDeviceStorage(services.databaseFiles);
      await restoreSession(deviceStorage);
      publishState(deviceStorage);
    } catch (error) {
      const status = error instanceof NewerSchemaError ? 'newer_schema' : 'storage_failure';
      setState({ ...state, status });
    }
  }

  /** The stored accounts, with the current queue count and sync time of the active one. */
  function getCurrentAccounts(storage: DeviceStorage): Record<string, StoredAccount> {
    const { accounts } = storage.getSettings();
    if (!activeSession) return accounts;
    const accountState = activeSession.openedAccount.store.getState();
    const storedAccount = {
      ...activeSession.storedAccount,
      unsynced_count: selectUnsyncedCount(accountState),
      last_sync_at: selectSyncTimes(accountState).last_sync_at,
    };
    return { ...accounts, [storedAccount.key]: storedAccount };
  }

  async function releaseSession({
    storedAccount,
    token,
    openedAccount,
  }: ActiveSession): Promise<void> {
    await openedAccount.close();
    if (token) void revokeToken(services, storedAccount.server_id, token);
  }

  async function signIn(storage: DeviceStorage, form: SignInForm): Promise<void> {
    const email = form.email.trim().toLowerCase();
    const isFirstSignIn = !state.storedAccounts.some(({ user }) => user.email === email);
    const { serverId, serverUrl, session } = await authenticate(services, form, isFirstSignIn);

    const key = getAccountKey(serverId, session.user.id);
    const accounts = getCurrentAccounts(storage);
    const storedAccount: StoredAccount = {
      unsynced_count: 0,
      last_sync_at: null,
      ...accounts[key],
      key,
      server_id: serverId,
      server_url: serverUrl,
      user: session.user,
      signed_in_at: services.clock.now().toISOString(),
    };
    const { token: value, expires_at } = session;
    const token = { account_key: key, server_url: serverUrl, token: value, expires_at };

    const previousSession = activeSession;
    const isSameAccount = previousSession?.storedAccount.key === key;
    const openedAccount = isSameAccount
      ? previousSession.openedAccount
      : await openAccount(services, storedAccount);
    try {
      await writeToken(services.secureStorage, token);
      await storage.updateSettings({
        server_url: serverUrl,
        active_account_key: key,
        accounts: { ...accounts, [key]: storedAccount },
      });
    } catch (error) {
      if (!isSameAccount) await openedAccount.close();
      throw error;
    }

    const account = await openedAccount.connect(storedAccount, token, 'sign_in');
    activeSession = { storedAccount, token, openedAccount, account };
    publishState(storage);
    if (previousSession && !isSameAccount) await releaseSession(previousSession);
  }

  async function switchUser(storage: DeviceStorage): Promise<void> {
    const session = activeSession;
    if (!session) return;
    await storage.updateSettings({
      active_account_key: null,
      accounts: getCurrentAccounts(storage),
    });
    activeSession = null;
    publishState(storage);
    await releaseSession(session);
    await deleteToken(services.secureStorage);
  }

  async function signOut(storage: DeviceStorage): Promise<void> {
    const session = activeSession;
    if (!session) return;
    const { [session.storedAccount.key]: _removedAccount, ...accounts } =
      storage.getSettings().accounts;

    // The files go before the settings are written, so that signing out works on a full disk.
    await deleteToken(services.secureStorage);
    activeSession = null;
    await releaseSession(session);
    await deleteAccountFiles(services, session.storedAccount.key);
    await storage.updateSettings({ active_account_key: null, accounts });
  }

  async function close(): Promise<void> {
    await activeSession?.openedAccount.close();
    await deviceStorage?.close();
    activeSession = null;
    deviceStorage = null;
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getSnapshot: () => state,
    launch: () => enqueue(launch),
    signIn: (form) => runOperation((storage) => signIn(storage, form)),
    switchUser: () => runOperation(switchUser),
    signOut: () => runOperation(signOut),
    setAppearance: (appearance) =>
      runOperation((storage) => storage.updateSettings({ appearance })),
    close: () => enqueue(close),
  };
}
