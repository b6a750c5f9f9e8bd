import { screen } from '@testing-library/react-native';
import { type ReactNode, useState } from 'react';

import { buildPumpRound } from '../../../../test/builders';
import { type RenderedApp, renderSignedInApp } from '../../../../test/render-app';
import { sendScannerInput } from '../../../../test/send-scanner-input';
import { AssetField } from '../components/asset-field';

function Form(): ReactNode {
  const [assetId, setAssetId] = useState<string | null>(null);
  return <AssetField isOptional assetId={assetId} onChange={setAssetId} />;
}

function renderForm(): Promise<RenderedApp> {
  return renderSignedInApp({
    procedures: [buildPumpRound()],
    extraRoutes: { '(signed-in)/form': Form },
    url: '/form',
  });
}

function expectFieldValue(value: string): void {
  expect(screen.getByRole('button', { name: `Asset: ${value}` })).toBeOnTheScreen();
}

test('words in any order find an asset, and tapping it fills the field', async () => {
  const app = await renderForm();
  await app.tap('Asset: Choose');

  await app.fill('Search assets', '13 pump');
  await app.tap(/^Feed pump/);

  expectFieldValue('Feed pump P-13');
});

test('a tag that a scanner sends to the search fills the field', async () => {
  const app = await renderForm();
  await app.tap('Asset: Choose');

  await sendScannerInput('p-13', 'Search assets');

  expectFieldValue('Feed pump P-13');
});

test('a camera scan shows Asset info and fills the field', async () => {
  const app = await renderForm();
  await app.tap('Scan asset tag');

  await app.scanWithCamera('P-12');
  expect(screen.getByRole('heading', { name: 'Asset info' })).toBeOnTheScreen();
  await app.tap('Done');

  expectFieldValue('Feed pump P-12');
});

test('an optional asset can be removed', async () => {
  const app = await renderForm();
  await app.tap('Asset: Choose');
  await app.tap(/^Feed pump P-12/);

  await app.tap('Asset: Feed pump P-12');
  await app.tap('Remove asset');

  expectFieldValue('Choose');
});
