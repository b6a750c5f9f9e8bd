import { WEEKDAY_NAMES } from '@gaugewalk/domain';
import { DEFAULT_SCHEDULE, type DraftSchedule } from '@gaugewalk/domain/console/procedure-draft';

import { splitList, type ProcedureCells, type ReportError } from './procedure-columns';
import { normalizeKeyword } from './spreadsheet/read-table';

const SEPARATORS = /[|;,\n]/;
const TIME_PATTERN = /^(\d{1,2}):(\d\d)(?::00)?\s*([ap]m)?$/i;
const EVERY_DAY_KEYWORDS = ['', 'daily', 'everyday', 'all'];

export function parseSchedule(
  cells: ProcedureCells,
  reportError: ReportError,
): DraftSchedule | null {
  if (!cells.times && !cells.weekdays && !cells.minutes_before && !cells.minutes_after) return null;
  return {
    times: splitList(cells.times, SEPARATORS).map(parseTime),
    weekdays: parseWeekdays(cells.weekdays ?? '', reportError),
    minutes_before: removeZeroFraction(cells.minutes_before) || DEFAULT_SCHEDULE.minutes_before,
    minutes_after: removeZeroFraction(cells.minutes_after) || DEFAULT_SCHEDULE.minutes_after,
  };
}

function removeZeroFraction(cell = ''): string {
  return cell.replace(/[.,]00?$/, '');
}

/** Returns `HH:mm`, or `text` unchanged for `validateDraft` to reject. */
function parseTime(text: string): string {
  const [, hours, minutes, meridiem] = TIME_PATTERN.exec(text) ?? [];
  if (hours === undefined || (meridiem && Number(hours) > 12)) return text;
  const offset = meridiem?.toLowerCase() === 'pm' ? 12 : 0;
  const hour = meridiem ? (Number(hours) % 12) + offset : Number(hours);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

function parseWeekdays(cell: string, reportError: ReportError): number[] {
  if (EVERY_DAY_KEYWORDS.includes(normalizeKeyword(cell))) return DEFAULT_SCHEDULE.weekdays;

  return splitList(cell, SEPARATORS).flatMap((range) => {
    const [first = 0, last = first, ...rest] = range.split(/[-–]/).map(parseWeekday);
    if (first === 0 || last === 0 || rest.length > 0) {
      reportError('weekdays', `“${range}” is not a day. Use Mon, Tue, Mon-Fri or Daily.`);
      return [];
    }
    const dayCount = ((last - first + 7) % 7) + 1;
    return Array.from({ length: dayCount }, (_, index) => ((first - 1 + index) % 7) + 1);
  });
}

/** Returns the ISO weekday, or 0. Numbers are not accepted: programs disagree on which day is 1. */
function parseWeekday(text: string): number {
  const prefix = text.trim().toLowerCase();
  if (prefix.length < 2) return 0;
  return WEEKDAY_NAMES.findIndex((name) => name.toLowerCase().startsWith(prefix)) + 1;
}
