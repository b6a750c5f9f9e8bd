import { getChartDomain, type ChartDomain, type Limits } from '@gaugewalk/domain';

/** The positions of the limits on a range bar, as fractions of its width. */
const MIN_POSITION = 0.2;
const MAX_POSITION = 0.8;

interface Point {
  x: number;
  y: number;
}

interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Returns the position of `value` in `domain`, clamped to 0–1. An empty domain gives 0. */
export function getFraction(value: number, { min, max }: ChartDomain): number {
  if (max <= min) return 0;
  return Math.min(1, Math.max(0, (value - min) / (max - min)));
}

/** Returns the allowed range as fractions of the bar. A missing limit extends it to that end. */
export function getRangeBand({ min, max }: Limits): { start: number; end: number } {
  return { start: min === null ? 0 : MIN_POSITION, end: max === null ? 1 : MAX_POSITION };
}

/**
 * Returns the position of `value` as a fraction of the bar. The scale depends on `limits` only,
 * so the band does not move while a value is being typed.
 */
export function getRangePosition(value: number, limits: Limits): number {
  const { min, max } = fillMissingLimits(limits);
  if (min === max) return value === min ? 0.5 : Number(value > max);
  const position = MIN_POSITION + ((value - min) / (max - min)) * (MAX_POSITION - MIN_POSITION);
  return getFraction(position, { min: 0, max: 1 });
}

/** Replaces a missing limit with one as far from the other as that is from zero, and at least 1. */
function fillMissingLimits({ min, max }: Limits): ChartDomain {
  const limit = min ?? max ?? 0;
  const span = Math.max(Math.abs(limit), 1);
  return { min: min ?? limit - span, max: max ?? limit + span };
}

interface Plot {
  points: Point[];
  getY: (value: number) => number;
}

/** Spaces `values` evenly across `area`, with a single value in the centre. */
export function buildPlot(values: readonly number[], limits: Limits, area: PlotArea): Plot {
  const domain = getChartDomain(values, limits);
  const getY = (value: number): number =>
    area.bottom - getFraction(value, domain) * (area.bottom - area.top);
  const points = values.map((value, index) => {
    const fraction = values.length === 1 ? 0.5 : index / (values.length - 1);
    return { x: area.left + fraction * (area.right - area.left), y: getY(value) };
  });
  return { points, getY };
}

/** Returns the `points` attribute of an SVG polyline. */
export function formatPolyline(points: readonly Point[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

/**
 * Returns the values that label the y-axis: the limits, then the extremes of `values` where a
 * limit is missing. A value within `minDistance` points of an earlier one is omitted.
 */
export function getAxisTicks(
  values: readonly number[],
  limits: Limits,
  getY: Plot['getY'],
  minDistance: number,
): number[] {
  const candidates = [limits.max, limits.min].filter((limit) => limit !== null);
  if (values.length > 0 && limits.max === null) candidates.push(Math.max(...values));
  if (values.length > 0 && limits.min === null) candidates.push(Math.min(...values));

  const ticks: number[] = [];
  for (const candidate of candidates) {
    const overlapsTick = ticks.some((tick) => Math.abs(getY(tick) - getY(candidate)) < minDistance);
    if (!overlapsTick) ticks.push(candidate);
  }
  return ticks;
}
