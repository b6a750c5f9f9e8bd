import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { AppState } from 'react-native';

import { FakeDatabaseFiles } from '../../../../test/fake-database-files';
import { launchApp } from '../../../../test/render-app';
import { createDeviceServices } from '../create-device-services';

jest.mock('expo-haptics');
jest.mock('expo-secure-store');
// jest-expo's SQLite mock cannot run SQL.
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('on a fresh install, the production services boot to Sign-in', async () => {
  const databaseFiles = new FakeDatabaseFiles();
  jest
    .mocked(openDatabaseAsync)
    .mockImplementation((fileName) => databaseFiles.open(fileName) as Promise<SQLiteDatabase>);
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(null);

  await launchApp(createDeviceServices());

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test.each([
  ['https://rounds.example.com', true],
  ['http://rounds.example.com', false],
  ['http://localhost:3000', false],
])('the address policy answers %s with %s', (address, isExpectedToBeAllowed) => {
  const { serverAddressPolicy } = createDeviceServices();

  expect(serverAddressPolicy.isAllowed(new URL(address))).toBe(isExpectedToBeAllowed);
});

test('a secret is stored for this device only', async () => {
  await createDeviceServices().secureStorage.setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('the internet reachability test is turned off', () => {
  createDeviceServices();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall ?? [];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('the network state %j is reported as connected: %s', (state, isExpectedToBeConnected) => {
  const listener = jest.fn();
  createDeviceServices().connectivity.subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);

  expect(listener).toHaveBeenCalledWith(isExpectedToBeConnected);
});

test('the app state "background" is reported as not in the foreground', () => {
  const listener = jest.fn();
  createDeviceServices().appLifecycle.subscribe(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');

  expect(listener).toHaveBeenCalledWith(false);
});

test('a warning plays the warning notification', () => {
  jest.mocked(Haptics.notificationAsync).mockResolvedValue();

  createDeviceServices().haptics.play('warning');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Warning);
});
