import type { Stream } from '../imports/recording';
import { listPresentIndexes, selectValues } from '../imports/streamChannels';
import { computeCenteredMeans } from '../numeric/centeredWindows';
import { computeRiddenHeightsM } from './elevation';

export const PROFILE_STEP_M = 10;
const PROFILE_SMOOTHING_RADIUS_STEPS = 5;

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
  const heightsM = computeRiddenHeightsM(timesSec, distancesM, selectValues(altM, indexes));
  const profileM = resampleByDistance(distancesM, heightsM);
  const steps = new Float64Array(profileM.length);
  for (let step = 0; step < steps.length; step++) steps[step] = step;
  return computeCenteredMeans(steps, profileM, PROFILE_SMOOTHING_RADIUS_STEPS);
}
