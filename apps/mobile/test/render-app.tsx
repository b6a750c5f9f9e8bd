import path from 'node:path';

import type { Procedure } from '@gaugewalk/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import type { Services } from '../src/device/services';
import { createSessionController, type SessionController } from '../src/session/session-controller';
import { AppProviders } from '../src/shell/app-providers';
import { REPEATED_TAP_WINDOW_MS } from '../src/shell/use-command';
import type { AppStore } from '../src/state';
import { createFakeCamera, type FakeCamera } from './fake-camera';
import { createFakeServices, type FakeServices } from './fake-services';
import { layOutLists } from './lay-out-lists';
import { createSignedInApp, type SignedInApp } from './signed-in-app';

const APP_DIRECTORY = path.join(__dirname, '../app');

export type TestServices = FakeServices & { camera: FakeCamera };

export function createTestServices(): TestServices {
  const services = createFakeServices();
  const camera = createFakeCamera((size) => services.photoFiles.createTemporaryImage(size));
  return Object.assign(services, { camera });
}

interface RenderOptions {
  services?: TestServices;
  /** The route to open, as a link would. */
  url?: string;
  /** Routes to add for the test, by path under `app/`. */
  extraRoutes?: Record<string, () => ReactNode>;
}

interface SignedInRenderOptions extends RenderOptions {
  /** Published on the server and downloaded to the phone. */
  procedures?: readonly Procedure[];
  /** Prepares the phone's data before the app renders. May return the route to open. */
  seed?(app: SignedInApp): Promise<string | void>;
}

export interface RenderedApp {
  services: TestServices;
  readonly session: SessionController;
  /** The store of the signed-in account. */
  readonly store: AppStore;
  /** Presses a button, later than the repeated-tap window, and waits for its effects. */
  tap(name: string | RegExp): Promise<void>;
  /** Replaces the text of the field with this label. */
  fill(label: string | RegExp, text: string): Promise<void>;
  scanWithCamera(code: string): Promise<void>;
  /** Kills the app and launches it again on the same storage. */
  restart(url?: string): Promise<void>;
}

/** Runs `action` in `act`, then lets pending promises, timers and lists catch up. */
export async function runAndSettle<Value>(action: () => Value): Promise<Awaited<Value>> {
  const value = await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(100));
  await layOutLists();
  return value as Awaited<Value>;
}

/** Calls `onChange` and `onChangeText`, as React Native does for a native change event. */
export function fireTextChange(
  field: ReturnType<typeof screen.getByLabelText>,
  text: string,
  timeStamp = 0,
): void {
  // `fireEvent` would fall back to the `onChange` prop of an enclosing component.
  act(() => field.props.onChange?.({ nativeEvent: { text }, timeStamp }));
  fireEvent.changeText(field, text);
}

/** Does what `createApp` does, with the routes read from disk because Jest has no `require.context`. */
export async function launchApp(
  services: Services,
  initialUrl = '/',
  overrides: RenderOptions['extraRoutes'] = {},
): Promise<SessionController> {
  const sessionController = createSessionController(services);
  await sessionController.launch();

  function Providers({ children }: { children: ReactNode }): ReactNode {
    return (
      <AppProviders services={services} sessionController={sessionController}>
        {children}
      </AppProviders>
    );
  }
  renderRouter({ appDir: APP_DIRECTORY, overrides }, { initialUrl, wrapper: Providers });
  await runAndSettle(() => undefined);
  return sessionController;
}

/** Renders the real routes and providers on fakes. Without stored data it opens at Sign-in. */
export async function renderApp({
  services = createTestServices(),
  url = '/',
  extraRoutes,
}: RenderOptions = {}): Promise<RenderedApp> {
  let session = await launchApp(services, url, extraRoutes);

  return {
    services,
    get session() {
      return session;
    },
    get store() {
      const { account } = session.getSnapshot();
      if (!account) throw new Error('RenderedApp.store was read while no account is signed in.');
      return account.store;
    },
    async tap(name) {
      const button = await screen.findByRole('button', { name });
      await runAndSettle(() => services.clock.advance(REPEATED_TAP_WINDOW_MS));
      await runAndSettle(() => fireEvent.press(button));
    },
    async fill(label, text) {
      const field = await screen.findByLabelText(label);
      await runAndSettle(() => fireTextChange(field, text));
    },
    async scanWithCamera(code) {
      const viewfinder = await screen.findByTestId('scan-viewfinder');
      await runAndSettle(() => fireEvent(viewfinder, 'scan', code));
    },
    async restart(restartUrl = '/') {
      services.databaseFiles.dropConnections();
      screen.unmount();
      await session.close();
      session = await launchApp(services, restartUrl, extraRoutes);
    },
  };
}

export async function renderSignedInApp({
  services = createTestServices(),
  procedures,
  seed,
  url,
  extraRoutes,
}: SignedInRenderOptions = {}): Promise<RenderedApp> {
  const seededApp = await createSignedInApp({ services, procedures });
  const seededUrl = await seed?.(seededApp);
  await seededApp.session.close();
  return renderApp({ services, url: seededUrl ?? url, extraRoutes });
}
