import { computePrefixSums, findMaximum, sumValues } from '../numeric/statistics';
import { POWER_CURVE_DURATIONS_SEC } from './activityAnalysis';
import { getPowerHoldSec } from './sampleDurations';

const NORMALIZED_POWER_WINDOW_SEC = 30;

/** Power at 1 Hz: each sample repeated for its duration, and missing samples left out. */
export function resamplePower(powerW: Float64Array, durationsSec: Float64Array): Float64Array {
  const seriesW = new Float64Array(sumValues(durationsSec));
  let length = 0;
  for (let index = 0; index < powerW.length; index++) {
    if (Number.isNaN(powerW[index])) continue;
    for (let second = 0; second < durationsSec[index]; second++) seriesW[length++] = powerW[index];
  }
  return seriesW.subarray(0, length);
}

/** The fourth root of the mean fourth power of the 30 s rolling mean. Null below 30 s. */
export function computeNormalizedPower(seriesW: Float64Array): number | null {
  const windowCount = seriesW.length - NORMALIZED_POWER_WINDOW_SEC + 1;
  if (windowCount < 1) return null;
  const sums = computePrefixSums(seriesW);
  let fourthPowerSum = 0;
  for (let start = 0; start < windowCount; start++) {
    const meanW =
      (sums[start + NORMALIZED_POWER_WINDOW_SEC] - sums[start]) / NORMALIZED_POWER_WINDOW_SEC;
    const squaredMean = meanW * meanW;
    fourthPowerSum += squaredMean * squaredMean;
  }
  return (fourthPowerSum / windowCount) ** 0.25;
}

/**
 * Mean-maximal power in whole watts for the `POWER_CURVE_DURATIONS_SEC` that fit in the recording.
 * Windows run on clock time, in which pauses and missing samples are 0 W.
 */
export function computePowerCurve(tSec: Float64Array, powerW: Float64Array): number[] {
  // Only the seconds with power are listed, so a pause of a month costs nothing.
  const holdsSec = new Float64Array(powerW.length);
  for (let index = 0; index < powerW.length; index++) {
    if (powerW[index] > 0) holdsSec[index] = getPowerHoldSec(tSec, index);
  }
  const workSumsJ = computePrefixSums(resamplePower(powerW, holdsSec));
  const poweredSeconds = new Int32Array(workSumsJ.length - 1);
  for (let index = 0, length = 0; index < tSec.length; index++) {
    for (let second = 0; second < holdsSec[index]; second++) {
      poweredSeconds[length++] = tSec[index] + second;
    }
  }
  const peakW = findMaximum(powerW);
  const coveredSec = tSec[tSec.length - 1] - tSec[0] + 1;
  return POWER_CURVE_DURATIONS_SEC.filter((durationSec) => durationSec <= coveredSec).map(
    (durationSec) =>
      Math.round(findMaxWorkJ(poweredSeconds, workSumsJ, durationSec, peakW) / durationSec),
  );
}

/** The most work in any window of `durationSec`. No second has more than `peakW`. */
function findMaxWorkJ(
  seconds: Int32Array,
  workSumsJ: Float64Array,
  durationSec: number,
  peakW: number,
): number {
  let maxWorkJ = 0;
  for (let start = 0, end = 0; end < seconds.length;) {
    start = Math.max(start, end + 1 - durationSec);
    while (seconds[end] - seconds[start] >= durationSec) start++;
    const workJ = workSumsJ[end + 1] - workSumsJ[start];
    if (workJ > maxWorkJ) maxWorkJ = workJ;
    // Each further second adds at most `peakW`, so the windows in between cannot beat the maximum.
    end += 1 + Math.floor((maxWorkJ - workJ) / peakW);
  }
  return maxWorkJ;
}
