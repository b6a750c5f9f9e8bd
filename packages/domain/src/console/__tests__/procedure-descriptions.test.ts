import { expect, it } from 'vitest';

import { describeScheduleWindow } from '../procedure-descriptions';
import { DEFAULT_SCHEDULE } from '../procedure-draft';

it.each([
  ['0', '90', '0 min before to 1 h 30 min after'],
  ['240', '1.5', '4 h before to 1.5 min after'],
])('describes a window of %s and %s minutes as "%s"', (minutes_before, minutes_after, expected) => {
  expect(describeScheduleWindow({ ...DEFAULT_SCHEDULE, minutes_before, minutes_after })).toBe(
    expected,
  );
});
