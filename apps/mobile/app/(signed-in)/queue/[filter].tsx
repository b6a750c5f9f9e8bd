export { QueueScreen as default } from '../../../src/features/sync-status/queue-screen';
