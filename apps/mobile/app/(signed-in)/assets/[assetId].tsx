export { AssetInfoScreen as default } from '../../../src/features/assets/asset-info-screen';
