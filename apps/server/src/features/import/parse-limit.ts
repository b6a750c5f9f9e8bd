import { formatRoundedDecimal } from '@gaugewalk/domain/console/procedure-normalization';

import type { ProcedureCells, ProcedureColumnKey, ReportError } from './procedure-columns';
import type { Table } from './spreadsheet/read-table';

const EXPONENT_PATTERN = /^[+-]?\d+([.,]\d+)?e[+-]?\d{1,2}$/i;
/** Separators that cannot be decimal marks: `1 200`, `1,200.5` and `1.200,5`. */
const GROUPED_PATTERNS = [
  { pattern: /^-?\d{1,3}(\s\d{3})+([.,]\d+)?$/, separator: /\s/g },
  { pattern: /^-?\d{1,3}(,\d{3})+\.\d+$/, separator: /,/g },
  { pattern: /^-?\d{1,3}(\.\d{3})+,\d+$/, separator: /\./g },
];
const AMBIGUOUS_POINT_PATTERN = /^[+\-−]?[1-9]\d{0,2}\.\d{3}$/;
const LIMIT_KEYS = ['min', 'max'] as const;

/** Rewrites a spreadsheet's notations as a reading. `validateDraft` judges the result. */
export function parseLimit(cell = '', unit = ''): string {
  const text = unit.startsWith('%') ? cell.replace(/\s*%$/, '') : cell;
  if (EXPONENT_PATTERN.test(text)) return formatRoundedDecimal(Number(text.replace(',', '.')));
  const grouping = GROUPED_PATTERNS.find(({ pattern }) => pattern.test(text));
  if (grouping === undefined) return text;
  return text.replace(grouping.separator, '').replace(',', '.');
}

/** Where the decimal mark is a comma, as is usual with semicolons, `2.500` may mean 2500. */
export function reportAmbiguousPoints(
  { rows, delimiter }: Table<ProcedureColumnKey>,
  createReporter: (row: number) => ReportError,
): void {
  const isAmbiguous = (limit: string): boolean => AMBIGUOUS_POINT_PATTERN.test(limit);
  const getLimit = (cells: ProcedureCells, key: 'min' | 'max'): string => cells[key] ?? '';
  const limits = rows.flatMap(({ cells }) => LIMIT_KEYS.map((key) => getLimit(cells, key)));
  const hasDecimalComma = limits.some((limit) => /,\d+$/.test(limit));
  const hasDecimalPoint = limits.some((limit) => /\.\d+$/.test(limit) && !isAmbiguous(limit));
  const mayUseDecimalComma = hasDecimalComma || (delimiter === ';' && !hasDecimalPoint);
  if (delimiter === undefined || !mayUseDecimalComma) return;

  for (const { rowNumber, cells } of rows) {
    for (const key of LIMIT_KEYS) {
      const limit = getLimit(cells, key);
      if (!isAmbiguous(limit)) continue;
      createReporter(rowNumber)(
        key,
        `In this file “${limit}” could be a whole number or a decimal. Enter ${limit.replace('.', '')} or ${limit}0.`,
      );
    }
  }
}
