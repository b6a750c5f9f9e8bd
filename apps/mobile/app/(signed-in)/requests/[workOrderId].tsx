export { WorkOrderDetailScreen as default } from '../../../src/features/work-orders/work-order-detail-screen';
