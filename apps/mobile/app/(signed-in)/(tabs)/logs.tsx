export { LogsScreen as default } from '../../../src/features/logs/logs-screen';
