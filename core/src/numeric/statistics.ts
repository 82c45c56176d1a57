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
