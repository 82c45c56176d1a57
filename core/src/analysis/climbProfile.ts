import type { Stream } from '../imports/recording';
import { listPresentIndexes } from '../imports/streamChannels';
import { computeCenteredMeans } from '../numeric/statistics';
import { ALTITUDE_SMOOTHING_RADIUS_SEC, MAX_ALTITUDE_GAP_SEC } from './elevation';

export const PROFILE_STEP_M = 10;
const PROFILE_SMOOTHING_RADIUS_STEPS = 5;
/** An altitude step above `STEP_TOLERANCE_M + MAX_GRADE × distance` is a sensor correction. */
const STEP_TOLERANCE_M = 3;
const MAX_GRADE = 0.5;

function computeCenteredMedians(timesSec: number[], values: number[]): number[] {
  const sortedWindow: number[] = [];
  let start = 0;
  let end = 0;
  return timesSec.map((timeSec) => {
    while (end < values.length && timesSec[end] <= timeSec + ALTITUDE_SMOOTHING_RADIUS_SEC) {
      insertSorted(sortedWindow, values[end++]);
    }
    while (timesSec[start] < timeSec - ALTITUDE_SMOOTHING_RADIUS_SEC) {
      removeValue(sortedWindow, values[start++]);
    }
    return sortedWindow[sortedWindow.length >> 1];
  });
}

// These two shift in place: `splice` allocates an array on each call.
function insertSorted(sorted: number[], value: number): void {
  let index = sorted.length;
  for (; index > 0 && sorted[index - 1] > value; index--) sorted[index] = sorted[index - 1];
  sorted[index] = value;
}

function removeValue(values: number[], value: number): void {
  for (let index = values.indexOf(value) + 1; index < values.length; index++) {
    values[index - 1] = values[index];
  }
  values.pop();
}

/** Altitude relative to the first sample, without the steps that were not ridden. */
function removeFalseSteps(timesSec: number[], distancesM: number[], altM: number[]): number[] {
  let heightM = 0;
  return altM.map((altitudeM, index) => {
    if (index === 0) return 0;
    const stepM = altitudeM - altM[index - 1];
    const maxStepM = STEP_TOLERANCE_M + MAX_GRADE * (distancesM[index] - distancesM[index - 1]);
    const isAfterGap = timesSec[index] - timesSec[index - 1] > MAX_ALTITUDE_GAP_SEC;
    if (!isAfterGap && Math.abs(stepM) <= maxStepM) heightM += stepM;
    return heightM;
  });
}

function resampleByDistance(distancesM: number[], heightsM: number[]): Float64Array {
  const lastIndex = distancesM.length - 1;
  let index = 0;
  return new Float64Array(Math.floor(distancesM[lastIndex] / PROFILE_STEP_M) + 1).map((_, step) => {
    const atM = step * PROFILE_STEP_M;
    while (index < lastIndex && distancesM[index + 1] <= atM) index++;
    if (index === lastIndex || atM <= distancesM[index]) return heightsM[index];
    const fraction = (atM - distancesM[index]) / (distancesM[index + 1] - distancesM[index]);
    return heightsM[index] + fraction * (heightsM[index + 1] - heightsM[index]);
  });
}

/** Smoothed relative altitude at every `PROFILE_STEP_M` of distance. */
export function buildClimbProfile({ tSec, distanceM, altM }: Stream): Float64Array {
  const indexes = altM ? listPresentIndexes(altM) : [];
  if (!distanceM || !altM || indexes.length === 0) return new Float64Array();
  const selectValues = (values: Float64Array) => indexes.map((index) => values[index]);
  const timesSec = selectValues(tSec);
  const distancesM = selectValues(distanceM);
  const medianAltM = computeCenteredMedians(timesSec, selectValues(altM));
  const profileM = resampleByDistance(
    distancesM,
    removeFalseSteps(timesSec, distancesM, medianAltM),
  );
  const steps = profileM.map((_, step) => step);
  return computeCenteredMeans(steps, profileM, PROFILE_SMOOTHING_RADIUS_STEPS);
}
