export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  // Adding 0 turns -0 into 0.
  return Math.round(value * scale) / scale + 0;
}

export function sumValues(values: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum;
}

/** The largest value, or 0 if none is positive. NaN is ignored. */
export function findMaximum(values: Float64Array): number {
  let maximum = 0;
  for (let index = 0; index < values.length; index++) {
    if (values[index] > maximum) maximum = values[index];
  }
  return maximum;
}

/** Element `i` is the sum of the first `i` values, so the result is one longer than `values`. */
export function computePrefixSums(values: ArrayLike<number>): Float64Array {
  const sums = new Float64Array(values.length + 1);
  for (let index = 0; index < values.length; index++) sums[index + 1] = sums[index] + values[index];
  return sums;
}

/** The nearest-rank percentile. `values` must not be empty. */
export function computePercentile(values: ArrayLike<number>, percentile: number): number {
  const rank = Math.max(1, Math.ceil((percentile / 100) * values.length));
  return new Float64Array(values).sort()[rank - 1];
}

/** `radius`, reduced near the first and last position so that a window stays centered. */
export function getCenteredRadius(positions: Float64Array, index: number, radius: number): number {
  const position = positions[index];
  return Math.min(radius, position - positions[0], positions[positions.length - 1] - position);
}

/** The mean of the `values` within the centered radius of each ascending position. */
export function computeCenteredMeans(
  positions: Float64Array,
  values: Float64Array,
  maxRadius: number,
): Float64Array {
  const means = new Float64Array(values.length);
  for (let index = 0, start = 0, end = 0, sum = 0; index < means.length; index++) {
    const radius = getCenteredRadius(positions, index, maxRadius);
    while (positions[start] < positions[index] - radius) sum -= values[start++];
    while (end < means.length && positions[end] <= positions[index] + radius) sum += values[end++];
    means[index] = sum / (end - start);
  }
  return means;
}
