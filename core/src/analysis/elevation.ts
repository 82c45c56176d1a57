import { findRuns, isAltitudeJump } from '../imports/outliers';
import type { Stream } from '../imports/recording';
import { listPresentIndexes, selectValues } from '../imports/streamChannels';
import { computeRises } from '../numeric/rises';
import { computeCenteredMeans } from '../numeric/statistics';

export const ALTITUDE_SMOOTHING_RADIUS_SEC = 5;
/** A change of altitude across a longer gap was not climbed. */
export const MAX_ALTITUDE_GAP_SEC = 60;
const REVERSAL_THRESHOLD_M = 2;

/** The ascent since the previous sample, for each sample. */
export function computeSampleGainsM({ tSec, altM }: Stream): Float64Array {
  const gainsM = new Float64Array(tSec.length);
  if (!altM) return gainsM;
  const presentIndexes = listPresentIndexes(altM);
  const runs = findRuns(presentIndexes, (from, to) => {
    const intervalSec = tSec[to] - tSec[from];
    return intervalSec > MAX_ALTITUDE_GAP_SEC || isAltitudeJump(altM[to] - altM[from], intervalSec);
  });
  for (const { start, end } of runs) {
    const indexes = presentIndexes.subarray(start, end);
    const smoothedM = computeCenteredMeans(
      selectValues(tSec, indexes),
      selectValues(altM, indexes),
      ALTITUDE_SMOOTHING_RADIUS_SEC,
    );
    const risesM = computeRises(smoothedM, REVERSAL_THRESHOLD_M);
    for (let position = 0; position < indexes.length; position++) {
      gainsM[indexes[position]] = risesM[position];
    }
  }
  return gainsM;
}
