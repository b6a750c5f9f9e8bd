import type { Limits } from '../rules/limits';

export interface ChartDomain {
  min: number;
  max: number;
}

/** The margin above and below the data, as a fraction of its span. */
const MARGIN_RATIO = 0.15;

/** Returns a non-empty y-axis range that contains `values` and `limits`, with a margin. */
export function getChartDomain(values: readonly number[], limits: Limits): ChartDomain {
  const extent = [...values, limits.min, limits.max].filter((value) => value !== null);
  if (extent.length === 0) return { min: 0, max: 1 };

  const min = extent.reduce((lowest, value) => Math.min(lowest, value));
  const max = extent.reduce((highest, value) => Math.max(highest, value));
  const span = max - min || Math.abs(max) || 1;
  return { min: min - span * MARGIN_RATIO, max: max + span * MARGIN_RATIO };
}
