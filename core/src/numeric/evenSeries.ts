import { interpolateSeries } from './sortedSearch';

/** At least two values, evenly spaced from `startX` to `endX`. NaN is a gap. */
export interface EvenSeries {
  startX: number;
  endX: number;
  values: number[];
}

/**
 * Resamples `ys` to `pointCount` points. A point is the mean of the finite samples nearest to it,
 * or an interpolation where it has fewer than two. `xs` must be non-decreasing and not empty.
 */
export function resampleSeries(
  xs: ArrayLike<number>,
  ys: ArrayLike<number>,
  pointCount: number,
): EvenSeries {
  const startX = xs[0];
  const endX = xs[xs.length - 1];
  const stepX = (endX - startX) / (pointCount - 1);
  const sums = new Float64Array(pointCount);
  const sampleCounts = new Uint32Array(pointCount);
  for (let sampleIndex = 0; sampleIndex < xs.length; sampleIndex++) {
    if (!Number.isFinite(ys[sampleIndex])) continue;
    const pointIndex = stepX > 0 ? Math.round((xs[sampleIndex] - startX) / stepX) : 0;
    sums[pointIndex] += ys[sampleIndex];
    sampleCounts[pointIndex] += 1;
  }
  const values = Array.from(sums, (sum, pointIndex) =>
    sampleCounts[pointIndex] >= 2
      ? sum / sampleCounts[pointIndex]
      : interpolateSeries(xs, ys, startX + pointIndex * stepX),
  );
  return { startX, endX, values };
}

export function mapSeries(series: EvenSeries, convert: (value: number) => number): EvenSeries {
  return { ...series, values: series.values.map(convert) };
}

/** The position of `x` from 0 at `startX` to 1 at `endX`, clamped. */
export function getSeriesFraction({ startX, endX }: EvenSeries, x: number): number {
  'worklet';
  return endX > startX ? Math.min(1, Math.max(0, (x - startX) / (endX - startX))) : 0;
}

/** Linear interpolation at `x`, clamped to the ends. NaN beside a gap. */
export function getSeriesValue(series: EvenSeries, x: number): number {
  'worklet';
  const { values } = series;
  const position = getSeriesFraction(series, x) * (values.length - 1);
  const index = Math.min(values.length - 2, Math.floor(position));
  return values[index] + (values[index + 1] - values[index]) * (position - index);
}
