export { ScannerScreen as default } from '../../../src/features/settings/scanner-screen';
