/** The points that a series is resampled to: about one per two pixels of a phone. */
export const CHART_POINT_COUNT = 160;

/** The travel that decides between scrubbing the chart and scrolling the page. */
export const GESTURE_THRESHOLD = 8;

const MAX_TICK_INTERVAL_COUNT = 3.5;
/** Each is at most twice the one before, which leaves an axis at least two ticks. */
const TICK_STEP_FACTORS = [1, 2, 3, 5];
const DOMAIN_PADDING_FRACTION = 0.08;

export interface ChartRange {
  startX: number;
  endX: number;
}

export interface ValueAxis {
  /** The values at the bottom and top edges of the plot. */
  bottom: number;
  top: number;
  ticks: number[];
}

export interface AxisOptions {
  /** The least range to show, so that noise in a flat series is not magnified. */
  minSpan?: number;
  startsAtZero?: boolean;
  /** Draws lower values higher, as for pace. */
  isInverted?: boolean;
}

/** The least round number from `minStep` up. */
export function getTickStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return (TICK_STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10) * magnitude;
}

export function listMultiples(step: number, min: number, max: number): number[] {
  const firstMultiple = Math.ceil(min / step);
  const count = Math.floor(max / step) - firstMultiple + 1;
  return Array.from({ length: count }, (_, index) => (firstMultiple + index) * step);
}

/** Fits the finite `values`, with ticks at round numbers. */
export function computeValueAxis(
  values: number[],
  { minSpan = 1, startsAtZero = false, isInverted = false }: AxisOptions,
): ValueAxis {
  const finiteValues = values.filter(Number.isFinite);
  if (finiteValues.length === 0) return { bottom: 0, top: minSpan, ticks: [] };
  const min = startsAtZero ? 0 : Math.min(...finiteValues);
  const dataSpan = Math.max(...finiteValues) - min;
  const span = Math.max(minSpan, dataSpan);
  const padding = span * DOMAIN_PADDING_FRACTION;
  const low = startsAtZero ? 0 : min - padding - (span - dataSpan) / 2;
  const high = low + span + 2 * padding;

  const step = getTickStep(span / MAX_TICK_INTERVAL_COUNT);
  const ticks = listMultiples(step, low, high);
  return isInverted ? { bottom: high, top: low, ticks } : { bottom: low, top: high, ticks };
}

/** The distance of `x` from the left edge of a plot. */
export function getPlotX({ startX, endX }: ChartRange, x: number, width: number): number {
  return endX > startX ? ((x - startX) / (endX - startX)) * width : 0;
}

/** The distance of `value` below the top edge of a plot. */
export function getPlotY({ bottom, top }: ValueAxis, value: number, height: number): number {
  'worklet';
  return ((top - value) / (top - bottom)) * height;
}

/** SVG paths for a line and the area under it. Both break at values that are not finite. */
export function buildSeriesPaths(
  values: number[],
  axis: ValueAxis,
  width: number,
  height: number,
): { linePath: string; areaPath: string } {
  let linePath = '';
  let areaPath = '';
  values.forEach((value, index) => {
    if (!Number.isFinite(value)) return;
    const x = ((index / (values.length - 1)) * width).toFixed(1);
    const point = `${x} ${getPlotY(axis, value, height).toFixed(1)}`;
    const isRunStart = !Number.isFinite(values[index - 1]);
    linePath += isRunStart ? `M${point}` : `L${point}`;
    areaPath += isRunStart ? `M${x} ${height}L${point}` : `L${point}`;
    if (!Number.isFinite(values[index + 1])) areaPath += `V${height}Z`;
  });
  return { linePath, areaPath };
}
