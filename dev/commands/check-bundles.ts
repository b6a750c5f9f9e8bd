/** Exports the iOS and Android bundles and fails if they hold dev or test code, or a test login. */
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import accounts from '../accounts.json' with { type: 'json' };
import { OFFLINE_EXPO_ENVIRONMENT, spawnExpo, waitForSuccess } from './build-tools';

const DEV_OR_TEST_PATH_PATTERN = /(^|\/)(dev|e2e|test|__tests__)\//;

async function findViolations(outputDirectory: string, platform: string): Promise<string[]> {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.js'));
  if (!fileName) return [`${platform}: ${bundleDirectory} holds no bundle`];

  const bundlePath = path.join(bundleDirectory, fileName);
  const bundle = await readFile(bundlePath, 'utf8');
  const sourceMap: { sources: string[] } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));

  const forbiddenModules = sourceMap.sources.filter(
    (source) => !source.includes('node_modules/') && DEV_OR_TEST_PATH_PATTERN.test(source),
  );
  const bundledAccounts = accounts.filter(
    ({ email, password }) => bundle.includes(email) || bundle.includes(password),
  );
  return [
    ...forbiddenModules.map((source) => `${platform}: the bundle includes the module ${source}`),
    ...bundledAccounts.map(({ email }) => `${platform}: the bundle includes the login ${email}`),
  ];
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'gaugewalk-bundles-'));
try {
  // The check reads the bundles as text, and the Hermes compiler does not run on Arm Linux.
  const exportArguments = [
    'export',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  await waitForSuccess(spawnExpo('apps/mobile', exportArguments, OFFLINE_EXPO_ENVIRONMENT));

  const violations = [
    ...(await findViolations(outputDirectory, 'ios')),
    ...(await findViolations(outputDirectory, 'android')),
  ];
  if (violations.length > 0) throw new Error(violations.join('\n'));
  console.log('The iOS and Android bundles hold no stand-in and no test login.');
} finally {
  await rm(outputDirectory, { recursive: true });
}
