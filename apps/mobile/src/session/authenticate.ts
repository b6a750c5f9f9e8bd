import { type Credentials, credentialsSchema, type Session } from '@gaugewalk/domain';

import { SyncApiError } from '../api/sync-api';
import {
  CommandError,
  createFieldError,
  parseFields,
  toCommandResult,
} from '../state/command-result';
import { parseServerAddress } from './server-address';
import type { CoreServices, SignInForm } from './session-state';
import type { StoredToken } from './token-storage';

interface Authentication {
  serverId: string;
  serverUrl: string;
  session: Session;
}

/** Throws one error that has the message of every invalid field. */
async function parseSignInForm(
  { serverAddressPolicy }: CoreServices,
  form: SignInForm,
): Promise<{ serverUrl: string; credentials: Credentials }> {
  const credentials = await toCommandResult(async () => parseFields(credentialsSchema, form));
  const address = await toCommandResult(async () =>
    parseServerAddress(form.serverAddress, serverAddressPolicy),
  );

  if (!address.isOk) {
    const { code, message, fieldErrors } = address.error;
    const credentialErrors = credentials.isOk ? {} : credentials.error.fieldErrors;
    throw new CommandError(code, message, { ...fieldErrors, ...credentialErrors });
  }
  if (!credentials.isOk) throw credentials.error;
  return { serverUrl: address.value, credentials: credentials.value };
}

/** The password is sent only after `/health` has shown that the address is a Gaugewalk server. */
export async function authenticate(
  services: CoreServices,
  form: SignInForm,
  isFirstSignIn: boolean,
): Promise<Authentication> {
  const { serverUrl, credentials } = await parseSignInForm(services, form);
  const api = services.createSyncApi({ serverUrl, token: null });

  const { server_id: serverId } = await api.getHealth().catch((error: SyncApiError) => {
    throw toConnectionError(error, isFirstSignIn) ?? createNotGaugewalkError();
  });
  const session = await api.logIn(credentials).catch((error: SyncApiError) => {
    throw toConnectionError(error, isFirstSignIn) ?? toLoginError(error);
  });
  return { serverId, serverUrl, session };
}

/** Best effort: a token that cannot be revoked is gone from the phone and expires on the server. */
export async function revokeToken(
  services: CoreServices,
  serverId: string,
  { server_url, token }: StoredToken,
): Promise<void> {
  const api = services.createSyncApi({ serverUrl: server_url, token });
  try {
    if ((await api.getHealth()).server_id === serverId) await api.logOut();
  } catch (error) {
    if (!(error instanceof SyncApiError)) throw error;
  }
}

function toConnectionError(error: SyncApiError, isFirstSignIn: boolean): CommandError | null {
  if (error.kind === 'network' || error.kind === 'timeout') {
    const message = isFirstSignIn
      ? 'Connection needed for first sign-in'
      : 'Connection needed to sign in. Your work is safe on this phone.';
    return new CommandError('no_connection', message);
  }
  if ((error.status ?? 0) >= 500) {
    return new CommandError('server_error', 'The server is not available. Try again in a moment.');
  }
  return null;
}

function createNotGaugewalkError(): CommandError {
  const message = 'This address is not a Gaugewalk server. Check it with your supervisor.';
  return createFieldError('serverAddress', message, 'not_gaugewalk');
}

function toLoginError(error: SyncApiError): CommandError {
  if (error.kind === 'unauthorized') {
    return new CommandError('wrong_credentials', 'Wrong email or password.');
  }
  if (error.kind === 'malformed_response') {
    const message = 'The server sent an answer that this app cannot read. Try again.';
    return new CommandError('malformed_response', message);
  }
  return new CommandError(error.status === 429 ? 'throttled' : 'server_error', error.message);
}
