import { findAltitudeRuns } from '../imports/outliers';
import type { Stream } from '../imports/recording';
import { listPresentIndexes, selectValues } from '../imports/streamChannels';
import { computeCenteredMeans, computeCenteredMedians } from '../numeric/centeredWindows';
import { computeRises } from '../numeric/rises';

const ALTITUDE_SMOOTHING_RADIUS_SEC = 5;
/** A change of altitude across a longer gap was not climbed. */
const MAX_ALTITUDE_GAP_SEC = 60;
const REVERSAL_THRESHOLD_M = 2;
/** An altitude step above `STEP_TOLERANCE_M + MAX_GRADE × distance` is a sensor correction. */
const STEP_TOLERANCE_M = 3;
const MAX_GRADE = 0.5;

/** The ascent since the previous sample, for each sample. */
export function computeSampleGainsM({ tSec, altM }: Stream): Float64Array {
  const gainsM = new Float64Array(tSec.length);
  if (!altM) return gainsM;
  const presentIndexes = listPresentIndexes(altM);
  const timesSec = selectValues(tSec, presentIndexes);
  const altitudesM = selectValues(altM, presentIndexes);
  for (const { start, end } of findAltitudeRuns(timesSec, altitudesM, MAX_ALTITUDE_GAP_SEC)) {
    const smoothedM = computeCenteredMeans(
      timesSec.subarray(start, end),
      altitudesM.subarray(start, end),
      ALTITUDE_SMOOTHING_RADIUS_SEC,
    );
    const risesM = computeRises(smoothedM, REVERSAL_THRESHOLD_M);
    for (let position = start; position < end; position++) {
      gainsM[presentIndexes[position]] = risesM[position - start];
    }
  }
  return gainsM;
}

/** Altitude relative to the first sample, without spikes and the steps that were not ridden. */
export function computeRiddenHeightsM(
  timesSec: Float64Array,
  distancesM: Float64Array,
  recordedAltM: Float64Array,
): Float64Array {
  const altM = computeCenteredMedians(timesSec, recordedAltM, ALTITUDE_SMOOTHING_RADIUS_SEC);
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
