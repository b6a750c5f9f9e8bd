import { formatRunPeriod } from '../run-labels';

const NOW = new Date(2026, 2, 10, 12, 0);

function buildRunTimes(startedAt: Date, completedAt: Date): Parameters<typeof formatRunPeriod>[0] {
  return {
    started_at: startedAt.toISOString(),
    completed_at: completedAt.toISOString(),
    abandoned_at: null,
  };
}

test('the period of an ended run has its start, end and duration', () => {
  const run = buildRunTimes(new Date(2026, 2, 10, 6, 21), new Date(2026, 2, 10, 7, 2));

  expect(formatRunPeriod(run, NOW)).toBe('06:21–07:02 · 41 min');
});

test('a run that ended in the minute of its start has one time', () => {
  const run = buildRunTimes(new Date(2026, 2, 10, 6, 21, 5), new Date(2026, 2, 10, 6, 21, 50));

  expect(formatRunPeriod(run, NOW)).toBe('06:21 · 1 min');
});
