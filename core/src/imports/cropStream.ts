import { findFloorIndex } from '../numeric/sortedSearch';
import type { Stream, TimeRange } from './recording';
import { buildChannels } from './streamChannels';

/** Both ends are inclusive. */
export interface IndexRange {
  startIdx: number;
  endIdx: number;
}

/** The samples inside `crop`, or the next sample if it holds none. Null selects every sample. */
export function findCropIndexes({ tSec }: Stream, crop: TimeRange | null): IndexRange {
  const lastIdx = tSec.length - 1;
  if (crop === null || lastIdx < 0) return { startIdx: 0, endIdx: lastIdx };
  const floorIdx = findFloorIndex(tSec, crop.startSec);
  const startIdx = tSec[floorIdx] < crop.startSec ? Math.min(floorIdx + 1, lastIdx) : floorIdx;
  return { startIdx, endIdx: Math.max(startIdx, findFloorIndex(tSec, crop.endSec)) };
}

/** The parts of `ranges` that lie inside `bounds`, relative to `bounds.startSec`. */
export function clipTimeRanges(ranges: TimeRange[], bounds: TimeRange): TimeRange[] {
  return ranges
    .map(({ startSec, endSec }) => ({
      startSec: Math.max(startSec, bounds.startSec) - bounds.startSec,
      endSec: Math.min(endSec, bounds.endSec) - bounds.startSec,
    }))
    .filter(({ startSec, endSec }) => endSec > startSec);
}

/** The lap starts strictly inside `bounds`, relative to `bounds.startSec`. */
export function clipLapStarts(lapStartsSec: number[], bounds: TimeRange): number[] {
  return lapStartsSec
    .filter((startSec) => startSec > bounds.startSec && startSec < bounds.endSec)
    .map((startSec) => startSec - bounds.startSec);
}

/**
 * The part of a stored stream that an activity covers. Its time and distance restart at 0, so
 * `tSec` counts from the activity's `startAt`. Index `i` of the result is index
 * `findCropIndexes(stream, crop).startIdx + i` of `stream`.
 */
export function cropStream(stream: Stream, crop: TimeRange | null): Stream {
  if (crop === null || stream.tSec.length === 0) return stream;
  const { startIdx, endIdx } = findCropIndexes(stream, crop);
  const bounds = { startSec: stream.tSec[startIdx], endSec: stream.tSec[endIdx] };
  const sliceValues = (values: Float64Array) => values.slice(startIdx, endIdx + 1);
  const rebaseValues = (values: Float64Array) =>
    sliceValues(values).map((value) => value - values[startIdx]);
  return {
    tSec: rebaseValues(stream.tSec),
    ...buildChannels((channel) => {
      const values = stream[channel];
      return values && (channel === 'distanceM' ? rebaseValues(values) : sliceValues(values));
    }),
    pauses: clipTimeRanges(stream.pauses, bounds),
    lapStartsSec: clipLapStarts(stream.lapStartsSec, bounds),
  };
}
