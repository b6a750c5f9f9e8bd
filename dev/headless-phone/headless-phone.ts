import { createSessionController } from '@gaugewalk/mobile/src/session/session-controller';
import type { CoreServices, SignInForm } from '@gaugewalk/mobile/src/session/session-state';
import { createFakeServices, type FakeServices } from '@gaugewalk/mobile/test/fake-services';
import { unwrapResult, type SignedInApp } from '@gaugewalk/mobile/test/signed-in-app';

import { createSqliteFiles } from './sqlite-files';

/** The app's session, store and sync engine in Node, without screens. */
export type HeadlessPhone = Omit<SignedInApp, 'services'>;

/** Real SQLite files in `directory`, and fakes for everything else. */
export function createSqliteServices(
  directory: string,
): CoreServices & Pick<FakeServices, 'server' | 'setOnline'> {
  return { ...createFakeServices(), databaseFiles: createSqliteFiles(directory) };
}

/** Restores the stored session, or signs in with `form`. Does not wait for the first pass. */
export async function launchPhone(
  services: CoreServices,
  form?: SignInForm,
): Promise<HeadlessPhone> {
  const session = createSessionController(services);
  await session.launch();
  if (form) unwrapResult(await session.signIn(form));

  const { account, status } = session.getSnapshot();
  if (!account) throw new Error(`Expected status signed_in, got ${status}`);
  const { dispatch, getState } = account.store;
  return {
    session,
    account,
    dispatch,
    getState,
    execute: async (command) => unwrapResult(await dispatch(command)),
  };
}
