export { LogDetailScreen as default } from '../../../src/features/logs/log-detail-screen';
