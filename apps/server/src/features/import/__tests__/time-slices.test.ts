import { expect, it, onTestFinished, vi } from 'vitest';

import { iterateInTimeSlices } from '../time-slices';

it('runs a pending callback between two items that each take a second', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const events: string[] = [];
  setImmediate(() => events.push('callback'));

  for await (const item of iterateInTimeSlices(['first', 'second'])) {
    events.push(item);
    vi.advanceTimersByTime(1000);
  }

  expect(events).toEqual(['first', 'callback', 'second']);
});
