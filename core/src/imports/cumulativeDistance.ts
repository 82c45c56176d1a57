import { computeHaversineM } from '../geometry/coordinate';
import { isDistanceJump } from './outliers';
import { getMaxIntervalSec } from './pauses';
import { listPresentIndexes } from './streamChannels';

/** A straight line across a longer gap is not distance that the activity covered. */
const MIN_UNBRIDGED_GAP_SEC = 30;
/** An odometer that falls by more has restarted, as some do with each lap. */
const MAX_ODOMETER_JITTER_M = 100;
const MAX_TOTAL_DISTANCE_M = 10_000_000;

export interface DistanceSources {
  tSec: Float64Array;
  /** The device's own cumulative distance, which may restart or jump. */
  odometerM: Float64Array;
  lat: Float64Array;
  lng: Float64Array;
  speedMPerSec: Float64Array;
}

/** Distance that arrives at once after a tunnel was covered during the samples `from` to `to`. */
function spreadStep(
  stepsM: Float64Array,
  tSec: Float64Array,
  from: number,
  to: number,
  stepM: number,
): void {
  for (let index = from + 1; index <= to; index++) {
    stepsM[index] = stepM * ((tSec[index] - tSec[index - 1]) / (tSec[to] - tSec[from]));
  }
}

function computeOdometerSteps({ tSec, odometerM }: DistanceSources): Float64Array {
  const stepsM = new Float64Array(tSec.length);
  const indexes = listPresentIndexes(odometerM);
  let referenceIndex = indexes[0];
  for (let position = 1; position < indexes.length; position++) {
    const previousIndex = indexes[position - 1];
    const index = indexes[position];
    const stepM = odometerM[index] - odometerM[referenceIndex];
    const isJump = isDistanceJump(stepM, tSec[index] - tSec[referenceIndex]);
    const isRestart = stepM < -MAX_ODOMETER_JITTER_M;
    if (stepM > 0 && !isJump) {
      const wasStalled = isDistanceJump(stepM, tSec[index] - tSec[previousIndex]);
      spreadStep(stepsM, tSec, wasStalled ? referenceIndex : previousIndex, index, stepM);
    }
    if (stepM > 0 || isRestart) referenceIndex = index;
  }
  return stepsM;
}

function computePositionSteps({ tSec, lat, lng }: DistanceSources): Float64Array {
  const stepsM = new Float64Array(tSec.length);
  const maxIntervalSec = Math.max(MIN_UNBRIDGED_GAP_SEC, getMaxIntervalSec(tSec));
  const indexes = listPresentIndexes(lat);
  for (let position = 1; position < indexes.length; position++) {
    const from = indexes[position - 1];
    const to = indexes[position];
    const stepM = computeHaversineM(lat[from], lng[from], lat[to], lng[to]);
    const isAfterGap = tSec[to] - tSec[to - 1] > maxIntervalSec;
    if (!isAfterGap && !isDistanceJump(stepM, tSec[to] - tSec[from])) {
      spreadStep(stepsM, tSec, from, to, stepM);
    }
  }
  return stepsM;
}

function computeSpeedSteps({ tSec, speedMPerSec }: DistanceSources): Float64Array {
  const maxIntervalSec = getMaxIntervalSec(tSec);
  return speedMPerSec.map((speed, index) => {
    const intervalSec = index === 0 ? 0 : tSec[index] - tSec[index - 1];
    return speed > 0 && intervalSec <= maxIntervalSec ? speed * intervalSec : 0;
  });
}

/** From the first source that shows movement: the odometer, the positions, then the speed. */
export function computeCumulativeDistance(sources: DistanceSources): Float64Array | null {
  for (const computeSteps of [computeOdometerSteps, computePositionSteps, computeSpeedSteps]) {
    let totalM = 0;
    const distanceM = computeSteps(sources).map((stepM) => (totalM += stepM));
    if (totalM >= 1 && totalM <= MAX_TOTAL_DISTANCE_M) return distanceM;
  }
  return null;
}
