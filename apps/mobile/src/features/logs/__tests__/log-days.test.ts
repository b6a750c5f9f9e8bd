import { buildRemoteLog } from '../../../../test/builders';
import { type LogView, SYNCED } from '../../../state';
import { groupLogsByDay } from '../log-days';

const NOW = new Date(2026, 2, 10, 6, 0);

function buildLog(createdAt: Date): LogView {
  return { ...buildRemoteLog({ created_at: createdAt.toISOString() }), ...SYNCED };
}

test('logs on either side of midnight fall on different days', () => {
  const logs = [buildLog(new Date(2026, 2, 10, 0, 1)), buildLog(new Date(2026, 2, 9, 23, 59))];

  expect(groupLogsByDay(logs, NOW).map(({ title }) => title)).toEqual(['Today', 'Yesterday']);
});

test('older days are titled by date, with the year when it differs', () => {
  const logs = [buildLog(new Date(2026, 2, 6, 12)), buildLog(new Date(2025, 11, 31, 12))];

  expect(groupLogsByDay(logs, NOW).map(({ title }) => title)).toEqual([
    'Friday 6 March',
    '31 December 2025',
  ]);
});
