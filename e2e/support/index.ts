export { expect } from '@playwright/test';

export { expectNoSeriousViolations } from './accessibility';
export { OPERATOR, OTHER_SITE_OPERATOR, SECOND_OPERATOR, SUPERVISOR } from './accounts';
export { test } from './fixtures';
export type { Phone } from './phone';
