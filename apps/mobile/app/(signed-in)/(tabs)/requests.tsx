export { WorkOrdersScreen as default } from '../../../src/features/work-orders/work-orders-screen';
