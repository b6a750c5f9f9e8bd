export { WorkOrderFormScreen as default } from '../../../src/features/work-orders/work-order-form-screen';
