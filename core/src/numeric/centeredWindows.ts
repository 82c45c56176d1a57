/** `radius`, reduced near the first and last position so that a window stays centered. */
function getCenteredRadius(positions: Float64Array, index: number, radius: number): number {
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

/** Replaces one `oldValue` in `sorted` with `newValue`, and keeps the order. */
function replaceSorted(sorted: Float64Array, oldValue: number, newValue: number): void {
  if (newValue > oldValue) {
    let index = 0;
    while (sorted[index] < oldValue) index++;
    for (; index + 1 < sorted.length && sorted[index + 1] < newValue; index++) {
      sorted[index] = sorted[index + 1];
    }
    sorted[index] = newValue;
  } else if (newValue < oldValue) {
    let index = sorted.length - 1;
    while (sorted[index] > oldValue) index--;
    for (; index > 0 && sorted[index - 1] > newValue; index--) sorted[index] = sorted[index - 1];
    sorted[index] = newValue;
  }
}

/** Like `computeCenteredMeans`, with the upper median. Positions must be at least 1 apart. */
export function computeCenteredMedians(
  positions: Float64Array,
  values: Float64Array,
  maxRadius: number,
): Float64Array {
  const medians = new Float64Array(values.length);
  // Unused slots hold Infinity, which sorts last.
  const sortedWindow = new Float64Array(2 * maxRadius + 1).fill(Infinity);
  for (let index = 0, start = 0, end = 0; index < values.length; index++) {
    const radius = getCenteredRadius(positions, index, maxRadius);
    for (;;) {
      const isLeaving = positions[start] < positions[index] - radius;
      const isEntering = end < values.length && positions[end] <= positions[index] + radius;
      if (!isLeaving && !isEntering) break;
      replaceSorted(
        sortedWindow,
        isLeaving ? values[start++] : Infinity,
        isEntering ? values[end++] : Infinity,
      );
    }
    medians[index] = sortedWindow[(end - start) >> 1];
  }
  return medians;
}
