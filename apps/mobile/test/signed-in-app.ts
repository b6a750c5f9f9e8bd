import type { Procedure, User } from '@gaugewalk/domain';

import type { Account } from '../src/session/account';
import { createSessionController, type SessionController } from '../src/session/session-controller';
import type { SignInForm } from '../src/session/session-state';
import type { AppDispatch, Command, CommandResult, RootState } from '../src/state';
import { OPERATOR, PASSWORD, SERVER_URL } from './builders';
import { createFakeServices, type FakeServices } from './fake-services';

/** The app without its screens. */
export interface SignedInApp {
  services: FakeServices;
  session: SessionController;
  account: Account;
  dispatch: AppDispatch;
  getState(): RootState;
  /** Dispatches `command`, and resolves to its value or rejects with its error. */
  execute<Value>(command: Command<Value>): Promise<Value>;
}

export function unwrapResult<Value>(result: CommandResult<Value>): Value {
  if (!result.isOk) throw result.error;
  return result.value;
}

export function buildSignInForm(user: User = OPERATOR): SignInForm {
  return { serverAddress: SERVER_URL, email: user.email, password: PASSWORD };
}

export async function launchSession(services: FakeServices): Promise<SessionController> {
  const session = createSessionController(services);
  await session.launch();
  return session;
}

/** Resolves once the automatic pass that follows a launch or sign-in has ended. */
export async function getSignedInApp(
  services: FakeServices,
  session: SessionController,
): Promise<SignedInApp> {
  const { account, status } = session.getSnapshot();
  if (!account) throw new Error(`Expected status signed_in, got ${status}`);
  await account.sync.waitUntilIdle();

  const { dispatch, getState } = account.store;
  return {
    services,
    session,
    account,
    dispatch,
    getState,
    execute: async (command) => unwrapResult(await dispatch(command)),
  };
}

/** Signs in, and downloads `procedures` if there are any. */
export async function createSignedInApp({
  procedures = [],
  services = createFakeServices(),
}: { procedures?: readonly Procedure[]; services?: FakeServices } = {}): Promise<SignedInApp> {
  for (const procedure of procedures) services.server.publishProcedure(procedure);
  const session = await launchSession(services);
  unwrapResult(await session.signIn(buildSignInForm()));

  const app = await getSignedInApp(services, session);
  if (procedures.length > 0) await app.account.sync.downloadLatest();
  return app;
}

export async function signInAs(app: SignedInApp, user: User): Promise<SignedInApp> {
  unwrapResult(await app.session.signIn(buildSignInForm(user)));
  return getSignedInApp(app.services, app.session);
}

/** Ends the process without letting it write anything more. */
export async function killApp({ services, session }: SignedInApp): Promise<void> {
  services.databaseFiles.dropConnections();
  await session.close();
}

export async function killAndRelaunch(app: SignedInApp): Promise<SignedInApp> {
  await killApp(app);
  return getSignedInApp(app.services, await launchSession(app.services));
}
