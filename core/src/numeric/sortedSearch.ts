/** The index of the last element that is at most `target`, or 0 if none is. O(log n). */
export function findFloorIndex(ascendingValues: ArrayLike<number>, target: number): number {
  'worklet';
  let low = 0;
  let high = ascendingValues.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (ascendingValues[middle] <= target) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Linear interpolation of `ys` at `x`, clamped to the first and last value. */
export function interpolateSeries(xs: ArrayLike<number>, ys: ArrayLike<number>, x: number): number {
  'worklet';
  const index = findFloorIndex(xs, x);
  if (index === xs.length - 1 || x <= xs[index]) return ys[index];
  return ys[index] + ((ys[index + 1] - ys[index]) * (x - xs[index])) / (xs[index + 1] - xs[index]);
}
