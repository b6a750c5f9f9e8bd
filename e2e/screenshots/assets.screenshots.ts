import { expect, OTHER_SITE_OPERATOR, type Phone, test } from '../support';
import { downloadProcedures } from '../support/rounds';
import { captureScreen } from './capture';
import { interceptStatements } from './database-faults';

/** Includes the route group, because Metro serves its own files under `/assets`. */
const ASSET_ROUTE = '/(signed-in)/assets';

async function openAssetScan(phone: Phone): Promise<void> {
  await phone.signIn();
  await downloadProcedures(phone);
  await phone.tap('Scan an asset');
}

test('scanning an asset', async ({ phone }) => {
  await openAssetScan(phone);
  await captureScreen(phone.page, 'asset-scan');
  await phone.scanWithCamera('XX-999');
  await captureScreen(phone.page, 'asset-scan-unknown-tag');

  await phone.scanWithCamera('P-11');
  await phone.getText('Open requests').evaluate((title) => title.scrollIntoView());
  await captureScreen(phone.page, 'asset-info-open-requests');
  await phone.tap(/^P-11 inlet/);
  await captureScreen(phone.page, 'asset-info-start-run');
});

test('browsing to an asset', async ({ phone }) => {
  await openAssetScan(phone);
  await phone.tap('Browse assets');
  await captureScreen(phone.page, 'asset-picker');

  await phone.getField('Search assets').fill('feed pump 12');
  await phone.tap(/^Feed pump 12/);
  await captureScreen(phone.page, 'asset-info');

  await phone.getText('Serial number').scrollIntoViewIfNeeded();
  await captureScreen(phone.page, 'asset-info-details');
});

test('Asset info when the history read fails', async ({ phone }) => {
  await openAssetScan(phone);
  await interceptStatements(phone, 'SELECT json FROM history', 'fail');
  await phone.scanWithCamera('P-12');
  await expect(phone.getText('Couldn’t load the latest readings')).toBeVisible();
  await captureScreen(phone.page, 'asset-info-read-failure');
});

test('Asset info of a retired asset with long fields', async ({ phone, runSql }) => {
  const [asset] = await runSql<{ id: string }>(
    `update assets set retired = true, name = $1, attributes = $2 where tag_code = 'P-13' returning id`,
    [
      'Transfer pump 13, demineralised water to the north tank farm',
      { 'Mechanical seal part number': 'MS-4471-SiC/SiC-EPDM-0035-CARTRIDGE' },
    ],
  );
  await phone.signIn();
  await phone.open(`${ASSET_ROUTE}/${asset?.id}`);
  await expect(phone.getText('Retired')).toBeVisible();
  await captureScreen(phone.page, 'asset-info-retired');

  await phone.open(`${ASSET_ROUTE}/unknown`);
  await captureScreen(phone.page, 'asset-not-found');
});

test('the asset picker of a form', async ({ phone }) => {
  await phone.signIn();
  await phone.openTab('Logs');
  await phone.tap('New log');
  await phone.tap('Asset: Choose');
  await phone.getField('Search assets').fill('turbine');
  await captureScreen(phone.page, 'asset-picker-no-match');

  await phone.getField('Search assets').fill('');
  await phone.tap(/^Air dryer/);
  await phone.tap('Asset: Air dryer');
  await captureScreen(phone.page, 'asset-picker-selected');
});

test('the asset picker of a site without assets', async ({ phone }) => {
  await phone.signIn(OTHER_SITE_OPERATOR);
  await phone.openTab('Requests');
  await phone.tap('New request');
  await phone.tap('Asset: Choose');
  await expect(phone.getText('No assets on this phone yet')).toBeVisible();
  await captureScreen(phone.page, 'asset-picker-empty');
});
