import type { Stream } from '../imports/recording';
import { listPresentIndexes, selectValues } from '../imports/streamChannels';
import { computeCenteredMeans, getCenteredRadius } from '../numeric/statistics';
import { ALTITUDE_SMOOTHING_RADIUS_SEC, MAX_ALTITUDE_GAP_SEC } from './elevation';

export const PROFILE_STEP_M = 10;
const PROFILE_SMOOTHING_RADIUS_STEPS = 5;
/** An altitude step above `STEP_TOLERANCE_M + MAX_GRADE × distance` is a sensor correction. */
const STEP_TOLERANCE_M = 3;
const MAX_GRADE = 0.5;

function computeCenteredMedians(timesSec: Float64Array, values: Float64Array): Float64Array {
  const maxRadiusSec = ALTITUDE_SMOOTHING_RADIUS_SEC;
  const medians = new Float64Array(values.length);
  // Samples are at least 1 s apart, which bounds the window.
  const sortedWindow = new Float64Array(2 * maxRadiusSec + 1);
  for (let index = 0, start = 0, end = 0; index < values.length; index++) {
    const radiusSec = getCenteredRadius(timesSec, index, maxRadiusSec);
    for (; timesSec[start] < timesSec[index] - radiusSec; start++) {
      removeSorted(sortedWindow, end - start, values[start]);
    }
    const endSec = timesSec[index] + radiusSec;
    for (; end < values.length && timesSec[end] <= endSec; end++) {
      insertSorted(sortedWindow, end - start, values[end]);
    }
    medians[index] = sortedWindow[(end - start) >> 1];
  }
  return medians;
}

function insertSorted(sorted: Float64Array, count: number, value: number): void {
  let index = count;
  for (; index > 0 && sorted[index - 1] > value; index--) sorted[index] = sorted[index - 1];
  sorted[index] = value;
}

function removeSorted(sorted: Float64Array, count: number, value: number): void {
  let index = 0;
  while (sorted[index] < value) index++;
  for (; index + 1 < count; index++) sorted[index] = sorted[index + 1];
}

/** Altitude relative to the first sample, without the steps that were not ridden. */
function removeFalseSteps(
  timesSec: Float64Array,
  distancesM: Float64Array,
  altM: Float64Array,
): Float64Array {
  const heightsM = new Float64Array(altM.length);
  for (let index = 1; index < altM.length; index++) {
    const stepM = altM[index] - altM[index - 1];
    const maxStepM = STEP_TOLERANCE_M + MAX_GRADE * (distancesM[index] - distancesM[index - 1]);
    const isAfterGap = timesSec[index] - timesSec[index - 1] > MAX_ALTITUDE_GAP_SEC;
    const isRidden = !isAfterGap && Math.abs(stepM) <= maxStepM;
    heightsM[index] = heightsM[index - 1] + (isRidden ? stepM : 0);
  }
  return heightsM;
}

function resampleByDistance(distancesM: Float64Array, heightsM: Float64Array): Float64Array {
  const lastIndex = distancesM.length - 1;
  const profileM = new Float64Array(Math.floor(distancesM[lastIndex] / PROFILE_STEP_M) + 1);
  for (let step = 0, index = 0; step < profileM.length; step++) {
    const atM = step * PROFILE_STEP_M;
    while (index < lastIndex && distancesM[index + 1] <= atM) index++;
    profileM[step] = heightsM[index];
    if (index === lastIndex || atM <= distancesM[index]) continue;
    const fraction = (atM - distancesM[index]) / (distancesM[index + 1] - distancesM[index]);
    profileM[step] += fraction * (heightsM[index + 1] - heightsM[index]);
  }
  return profileM;
}

/** Smoothed relative altitude at every `PROFILE_STEP_M` of distance. */
export function buildClimbProfile({ tSec, distanceM, altM }: Stream): Float64Array {
  const indexes = altM ? listPresentIndexes(altM) : [];
  if (!distanceM || !altM || indexes.length === 0) return new Float64Array();
  const timesSec = selectValues(tSec, indexes);
  const distancesM = selectValues(distanceM, indexes);
  const medianAltM = computeCenteredMedians(timesSec, selectValues(altM, indexes));
  const profileM = resampleByDistance(
    distancesM,
    removeFalseSteps(timesSec, distancesM, medianAltM),
  );
  const steps = new Float64Array(profileM.length);
  for (let step = 0; step < steps.length; step++) steps[step] = step;
  return computeCenteredMeans(steps, profileM, PROFILE_SMOOTHING_RADIUS_STEPS);
}
