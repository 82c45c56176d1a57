import { computePercentile } from '../numeric/statistics';
import type { TimeRange } from './recording';

const MAX_INTERVAL_AT_1_HZ_SEC = 5;
const MAX_SMART_INTERVAL_SEC = 30;
const SPARSE_INTERVAL_FACTOR = 4;
/** Even when the timer reports no stop, a device that is silent for longer was not recording. */
const MAX_INTERVAL_WITH_TIMER_SEC = 600;

function getTypicalIntervalSec(tSec: Float64Array): number {
  const intervalsSec = tSec.subarray(1).map((timeSec, index) => timeSec - tSec[index]);
  return computePercentile(intervalsSec, 50);
}

/** The longest interval between two samples that is not a gap in the recording. */
export function getMaxIntervalSec(tSec: Float64Array): number {
  const typicalIntervalSec = getTypicalIntervalSec(tSec);
  if (typicalIntervalSec === 1) return MAX_INTERVAL_AT_1_HZ_SEC;
  return Math.max(MAX_SMART_INTERVAL_SEC, SPARSE_INTERVAL_FACTOR * typicalIntervalSec);
}

/** A gap counts as 1 s of recording, followed by a pause. */
function findGaps(tSec: Float64Array, maxIntervalSec: number): TimeRange[] {
  const gaps: TimeRange[] = [];
  for (let index = 1; index < tSec.length; index++) {
    if (tSec[index] - tSec[index - 1] > maxIntervalSec) {
      gaps.push({ startSec: tSec[index - 1] + 1, endSec: tSec[index] });
    }
  }
  return gaps;
}

function mergeTimeRanges(ranges: TimeRange[]): TimeRange[] {
  const merged: TimeRange[] = [];
  for (const range of [...ranges].sort((a, b) => a.startSec - b.startSec)) {
    const last = merged[merged.length - 1];
    if (last && range.startSec <= last.endSec) last.endSec = Math.max(last.endSec, range.endSec);
    else merged.push({ ...range });
  }
  return merged;
}

/** Ascending, disjoint pauses: the device's timer stops if it reports any, otherwise the gaps. */
export function findPauses(tSec: Float64Array, timerStops: TimeRange[]): TimeRange[] {
  if (timerStops.length === 0) return findGaps(tSec, getMaxIntervalSec(tSec));
  return mergeTimeRanges([...timerStops, ...findGaps(tSec, MAX_INTERVAL_WITH_TIMER_SEC)]);
}
