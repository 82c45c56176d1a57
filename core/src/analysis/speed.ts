import type { Stream } from '../imports/recording';
import { listPresentIndexes, selectValues } from '../imports/streamChannels';
import { computePrefixSums } from '../numeric/statistics';
import { computeSampleDurationsSec } from './sampleDurations';

const SPEED_RADIUS_SEC = 5;
const GRADE_RADIUS_M = 50;
const MIN_GRADE_SPAN_M = 10;

/** Timer time and distance at each sample, leaving out the pauses and any transport during them. */
export interface Movement {
  timerSec: Float64Array;
  distanceM: Float64Array;
}

export function computeMovement(
  stream: Stream,
  durationsSec = computeSampleDurationsSec(stream),
): Movement | null {
  const { tSec, distanceM } = stream;
  if (!distanceM) return null;
  const movedM = new Float64Array(tSec.length);
  for (let index = 0; index + 1 < tSec.length; index++) {
    const stepM = distanceM[index + 1] - distanceM[index];
    const timerShare = durationsSec[index] / (tSec[index + 1] - tSec[index]);
    movedM[index + 1] = movedM[index] + stepM * timerShare;
  }
  return { timerSec: computePrefixSums(durationsSec.subarray(0, -1)), distanceM: movedM };
}

/** The slope of `ys` over `xs` around each sample: across `radius`, and at least its neighbors. */
function computeSlopes(
  xs: Float64Array,
  ys: Float64Array,
  radius: number,
  minSpan: number,
): Float64Array {
  const slopes = new Float64Array(xs.length);
  for (let index = 0, start = 0, end = 0; index < xs.length; index++) {
    while (start + 1 < index && xs[start + 1] <= xs[index] - radius) start++;
    while (end + 1 < xs.length && xs[end] < xs[index] + radius) end++;
    const span = xs[end] - xs[start];
    slopes[index] = span >= minSpan ? (ys[end] - ys[start]) / span : 0;
  }
  return slopes;
}

/** Speed in m/s at each sample, over about 10 s of timer time. Null without distance. */
export function computeSpeedSeries(stream: Stream): Float64Array | null {
  const movement = computeMovement(stream);
  return movement && computeSlopes(movement.timerSec, movement.distanceM, SPEED_RADIUS_SEC, 1);
}

/** Grade in percent at each sample, over about 100 m; NaN where the altitude is missing. */
export function computeGradeSeries({ distanceM, altM }: Stream): Float64Array | null {
  if (!distanceM || !altM) return null;
  const indexes = listPresentIndexes(altM);
  const slopes = computeSlopes(
    selectValues(distanceM, indexes),
    selectValues(altM, indexes),
    GRADE_RADIUS_M,
    MIN_GRADE_SPAN_M,
  );
  const gradesPct = new Float64Array(altM.length).fill(NaN);
  indexes.forEach((index, position) => (gradesPct[index] = 100 * slopes[position]));
  return gradesPct;
}
