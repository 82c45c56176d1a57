/**
 * The rise that each value adds, with hysteresis: a change of direction counts only once it reaches
 * `reversalThreshold`, and is then counted in full.
 */
export function computeRises(values: ArrayLike<number>, reversalThreshold: number): Float64Array {
  const rises = new Float64Array(values.length);
  let isRising = false;
  let extreme = values[0];
  for (let index = 1; index < values.length; index++) {
    const change = values[index] - extreme;
    if (Math.abs(change) >= reversalThreshold) isRising = change > 0;
    if (isRising && change > 0) rises[index] = change;
    if (isRising === change > 0) extreme = values[index];
  }
  return rises;
}
