export { ScanScreen as default } from '../../../../src/features/scan/scan-screen';
