import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { OFFLINE_EXPO_ENVIRONMENT } from '../commands/build-tools';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const CONFIG_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins'];
const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const NETWORK_SECURITY_CONFIG_PATH = 'android/app/src/main/res/xml/network_security_config.xml';
const INFO_PLIST_PATH = 'ios/Gaugewalk/Info.plist';

let projectDirectory: string;

async function runExpo(expoArguments: string[], variantName: string): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli'), ...expoArguments],
    {
      cwd: projectDirectory,
      env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, APP_VARIANT: variantName },
    },
  );
  return stdout;
}

function readGeneratedFile(relativePath: string): Promise<string> {
  return readFile(path.join(projectDirectory, relativePath), 'utf8');
}

// Generates the native projects of the production variant, which needs no platform SDK.
beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'gaugewalk-prebuild-'));
  for (const name of CONFIG_INPUTS) {
    const sourcePath = path.join(ROOT_DIRECTORY, 'apps/mobile', name);
    await cp(sourcePath, path.join(projectDirectory, name), { recursive: true });
  }
  await symlink(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  await runExpo(['prebuild', '--no-install'], 'production');
});

afterAll(() => rm(projectDirectory, { recursive: true }));

test('the Android manifest requests only camera, internet and vibration', async () => {
  const manifest = await readGeneratedFile(ANDROID_MANIFEST_PATH);

  const requestedPermissions = [
    ...manifest.matchAll(/<uses-permission android:name="([^"]+)"[^>]*>/g),
  ]
    .filter(([element]) => !element.includes('tools:node="remove"'))
    .map(([, name]) => name);

  expect(requestedPermissions.sort()).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('Android backup is off', async () => {
  expect(await readGeneratedFile(ANDROID_MANIFEST_PATH)).toContain('android:allowBackup="false"');
});

test('Android keeps the activity when a scanner connects', async () => {
  const manifest = await readGeneratedFile(ANDROID_MANIFEST_PATH);

  const configChanges = /android:configChanges="([^"]+)"/.exec(manifest)?.[1]?.split('|');

  expect(configChanges).toEqual(expect.arrayContaining(['keyboard', 'navigation']));
});

test('the Android manifest refers to the network security config', async () => {
  expect(await readGeneratedFile(ANDROID_MANIFEST_PATH)).toContain(
    'android:networkSecurityConfig="@xml/network_security_config"',
  );
});

test('Android trusts the certificate authorities that an administrator installs', async () => {
  expect(await readGeneratedFile(NETWORK_SECURITY_CONFIG_PATH)).toContain(
    '<certificates src="user"',
  );
});

test('an Android release build refuses cleartext', async () => {
  expect(await readGeneratedFile(NETWORK_SECURITY_CONFIG_PATH)).toContain(
    'cleartextTrafficPermitted="false"',
  );
});

test('iOS asks only for the camera and the local network', async () => {
  const infoPlist = await readGeneratedFile(INFO_PLIST_PATH);

  expect(infoPlist.match(/NS\w+UsageDescription/g)?.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
  ]);
});

test('iOS allows no exception to App Transport Security', async () => {
  const infoPlist = await readGeneratedFile(INFO_PLIST_PATH);

  expect(infoPlist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  expect(infoPlist).toMatch(/NSAllowsLocalNetworking<\/key>\s*<false\/>/);
});

test('the development variant has its own identifiers, so it installs beside production', async () => {
  const config: unknown = JSON.parse(await runExpo(['config', '--json'], 'development'));

  expect(config).toMatchObject({
    ios: { bundleIdentifier: 'com.gaugewalk.app.dev' },
    android: { package: 'com.gaugewalk.app.dev' },
  });
});
