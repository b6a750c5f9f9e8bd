export { RunSummaryScreen as default } from '../../../../src/features/runs/run-summary-screen';
