import { expect, it } from 'vitest';

import { createSiteTimeFormatter } from '../site-time';

it('formats the times around a transition within a UTC hour with their own offsets', () => {
  const formatSiteTime = createSiteTimeFormatter('Australia/Adelaide');
  const dates = ['2026-10-03T16:29:59.999Z', '2026-10-03T16:30:00Z'].map((text) => new Date(text));

  expect(dates.map(formatSiteTime)).toEqual(['2026-10-04 01:59:59', '2026-10-04 03:00:00']);
});
