export { AssetScanScreen as default } from '../../../src/features/assets/asset-scan-screen';
