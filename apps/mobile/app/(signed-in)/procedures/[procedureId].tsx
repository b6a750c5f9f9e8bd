export { ProcedureDetailScreen as default } from '../../../src/features/procedures/procedure-detail-screen';
