export { TaskEntryScreen as default } from '../../../../../src/features/task-entry/task-entry-screen';
