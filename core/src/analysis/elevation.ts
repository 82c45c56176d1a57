import { isAltitudeJump, splitIntoRuns } from '../imports/outliers';
import type { Stream } from '../imports/recording';
import { listPresentIndexes } from '../imports/streamChannels';
import { computeCenteredMeans } from '../numeric/statistics';

export const ALTITUDE_SMOOTHING_RADIUS_SEC = 5;
/** A change of altitude across a longer gap was not climbed. */
export const MAX_ALTITUDE_GAP_SEC = 60;
const REVERSAL_THRESHOLD_M = 2;

/** Adds to `gainsM` at `indexes` each rise, once it is confirmed by `REVERSAL_THRESHOLD_M`. */
function recordGains(smoothedM: Float64Array, indexes: number[], gainsM: Float64Array): void {
  let isRising = false;
  let extremeM = smoothedM[0];
  smoothedM.forEach((altitudeM, position) => {
    const changeM = altitudeM - extremeM;
    if (Math.abs(changeM) >= REVERSAL_THRESHOLD_M) isRising = changeM > 0;
    if (isRising && changeM > 0) gainsM[indexes[position]] = changeM;
    if (isRising === changeM > 0) extremeM = altitudeM;
  });
}

/** The ascent since the previous sample, for each sample. */
export function computeSampleGainsM({ tSec, altM }: Stream): Float64Array {
  const gainsM = new Float64Array(tSec.length);
  if (!altM) return gainsM;
  const runs = splitIntoRuns(listPresentIndexes(altM), (from, to) => {
    const intervalSec = tSec[to] - tSec[from];
    return intervalSec > MAX_ALTITUDE_GAP_SEC || isAltitudeJump(altM[to] - altM[from], intervalSec);
  });
  for (const indexes of runs) {
    const smoothedM = computeCenteredMeans(
      indexes.map((index) => tSec[index]),
      indexes.map((index) => altM[index]),
      ALTITUDE_SMOOTHING_RADIUS_SEC,
    );
    recordGains(smoothedM, indexes, gainsM);
  }
  return gainsM;
}
