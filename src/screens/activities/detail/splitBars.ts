/** Leaves room for the pace that is written on the bar. */
const MIN_BAR_FRACTION = 0.45;
/** The least range of the scale, as a share of the fastest speed, so that an even run looks even. */
const MIN_SPEED_SPAN_FRACTION = 0.22;

/** The width of each split's bar, which is 1 for the fastest. */
export function computeBarFractions(speedsMps: number[]): number[] {
  const fastestMps = Math.max(...speedsMps);
  const spanMps = Math.max(
    fastestMps - Math.min(...speedsMps),
    fastestMps * MIN_SPEED_SPAN_FRACTION,
  );
  return speedsMps.map(
    (speedMps) => 1 - ((1 - MIN_BAR_FRACTION) * (fastestMps - speedMps)) / spanMps,
  );
}
