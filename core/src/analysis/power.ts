import { findFloorIndex } from '../numeric/sortedSearch';
import { findMaximum, sumValues } from '../numeric/statistics';
import { POWER_CURVE_DURATIONS_SEC } from './activityAnalysis';
import { computePowerHoldsSec } from './sampleDurations';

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
  let windowSumW = sumValues(seriesW.subarray(0, NORMALIZED_POWER_WINDOW_SEC - 1));
  let fourthPowerSum = 0;
  for (let start = 0; start < windowCount; start++) {
    windowSumW += seriesW[start + NORMALIZED_POWER_WINDOW_SEC - 1];
    const meanW = windowSumW / NORMALIZED_POWER_WINDOW_SEC;
    const squaredMean = meanW * meanW;
    fourthPowerSum += squaredMean * squaredMean;
    windowSumW -= seriesW[start];
  }
  return (fourthPowerSum / windowCount) ** 0.25;
}

/** Only the seconds with power are listed, so a pause of a month costs nothing. */
interface PoweredSeconds {
  seconds: Int32Array;
  /** Element `i` is the work of the first `i` listed seconds. */
  workSumsJ: Float64Array;
  peakW: number;
}

function listPoweredSeconds(tSec: Float64Array, powerW: Float64Array): PoweredSeconds {
  const holdsSec = computePowerHoldsSec(tSec, powerW);
  const secondCount = sumValues(holdsSec);
  const seconds = new Int32Array(secondCount);
  const workSumsJ = new Float64Array(secondCount + 1);
  for (let index = 0, length = 0; index < powerW.length; index++) {
    for (let second = 0; second < holdsSec[index]; second++, length++) {
      seconds[length] = tSec[index] + second;
      workSumsJ[length + 1] = workSumsJ[length] + powerW[index];
    }
  }
  return { seconds, workSumsJ, peakW: findMaximum(powerW) };
}

/** The most work in any window of `durationSec`. */
function findMaxWorkJ({ seconds, workSumsJ, peakW }: PoweredSeconds, durationSec: number): number {
  if (durationSec === 1) return peakW;
  let maxWorkJ = 0;
  let start = 0;
  let end = findFloorIndex(seconds, seconds[0] + durationSec - 1);
  while (end < seconds.length) {
    const firstSec = seconds[end] - durationSec + 1;
    // This overshoots by the number of unlisted seconds on the way, which is usually 0.
    start = Math.min(end, start + Math.max(0, firstSec - seconds[start]));
    while (start > 0 && seconds[start - 1] >= firstSec) start--;
    const workJ = workSumsJ[end + 1] - workSumsJ[start];
    if (workJ > maxWorkJ) maxWorkJ = workJ;
    // Each further second adds at most `peakW`, so the windows in between cannot beat the maximum.
    end += 1 + Math.floor((maxWorkJ - workJ) / peakW);
  }
  return maxWorkJ;
}

/**
 * Mean-maximal power in whole watts for the `POWER_CURVE_DURATIONS_SEC` that fit in the recording.
 * Windows run on clock time, in which pauses and missing samples are 0 W.
 */
export function computePowerCurve(tSec: Float64Array, powerW: Float64Array): number[] {
  const poweredSeconds = listPoweredSeconds(tSec, powerW);
  const coveredSec = tSec[tSec.length - 1] - tSec[0] + 1;
  return POWER_CURVE_DURATIONS_SEC.filter((durationSec) => durationSec <= coveredSec).map(
    (durationSec) => Math.round(findMaxWorkJ(poweredSeconds, durationSec) / durationSec),
  );
}
