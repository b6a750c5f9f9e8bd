import type { Procedure, RemoteRun } from '@gaugewalk/domain';

import { buildProcedure, buildRemoteRun, OPERATOR, SITE } from '../../../../test/builders';
import type { SiteRunView } from '../../../state';
import {
  getProcedureStatus,
  getStatusBadge,
  listProcedureStatuses,
  matchesFilter,
} from '../procedure-status';

const NOW = new Date('2026-03-10T12:00:00Z');
const CONTEXT = { site: SITE, userId: OPERATOR.id, now: NOW };

function buildScheduledProcedure(code: string, time: string): Procedure {
  const weekdays = [1, 2, 3, 4, 5, 6, 7];
  const schedule = { times: [time], weekdays, minutes_before: 60, minutes_after: 120 };
  return buildProcedure({ code, schedule });
}

function buildRun(procedure: Procedure, overrides: Partial<SiteRunView> = {}): SiteRunView {
  const times: Partial<RemoteRun> = { started_at: NOW.toISOString(), completed_at: null };
  return {
    ...buildRemoteRun({ procedure_id: procedure.id, ...times }),
    is_local: false,
    ...overrides,
  };
}

const UNSCHEDULED = buildProcedure({ code: 'PR-1' });
const UPCOMING = buildScheduledProcedure('PR-2', '18:00');
const DUE = buildScheduledProcedure('PR-3', '12:30');
const OVERDUE = buildScheduledProcedure('PR-4', '11:00');

function listLabels(procedures: Procedure[], runs: SiteRunView[] = []): string[] {
  return listProcedureStatuses(procedures, runs, CONTEXT).map(
    (status) => getStatusBadge(status).label,
  );
}

test('procedures sort by urgency, each with its badge', () => {
  expect(listLabels([UNSCHEDULED, UPCOMING, DUE, OVERDUE])).toEqual([
    'Overdue',
    'Due 12:30',
    'Due 18:00',
    'Not started',
  ]);
});

test('the user’s open run sorts above an overdue round', () => {
  const openRun = buildRun(UNSCHEDULED, { is_local: true, user_id: OPERATOR.id });

  expect(listLabels([OVERDUE, UNSCHEDULED], [openRun])).toEqual(['In progress', 'Overdue']);
});

test('a round that another operator completed is no longer overdue', () => {
  const completedRun = buildRun(OVERDUE, { completed_at: NOW.toISOString() });

  expect(listLabels([OVERDUE], [completedRun])).toEqual([
    expect.stringMatching(/^Done \d\d:\d\d$/),
  ]);
});

test('another operator’s open run is named and cannot be resumed', () => {
  const [status] = listProcedureStatuses([DUE], [buildRun(DUE)], CONTEXT);

  expect(status).toMatchObject({ otherOperatorName: 'Night Operator', openRunId: undefined });
});

test.each([
  { outcome: 'completed today', times: { completed_at: NOW.toISOString() }, expected: true },
  {
    outcome: 'completed earlier',
    times: { completed_at: '2026-03-08T12:00:00Z' },
    expected: false,
  },
  { outcome: 'abandoned today', times: { abandoned_at: NOW.toISOString() }, expected: false },
])('a run that was $outcome matches Completed today: $expected', ({ times, expected }) => {
  const status = getProcedureStatus(DUE, [buildRun(DUE, times)], CONTEXT);

  expect(matchesFilter(status, 'completed_today')).toBe(expected);
});
