export { ProceduresScreen as default } from '../../../src/features/procedures/procedures-screen';
