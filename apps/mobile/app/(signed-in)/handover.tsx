export { HandoverScreen as default } from '../../src/features/handover/handover-screen';
