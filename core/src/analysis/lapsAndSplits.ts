import type { Stream } from '../imports/recording';
import { findFloorIndex, interpolateSeries } from '../numeric/sortedSearch';
import { computePrefixSums } from '../numeric/statistics';
import { createRangeSummarizer, type RangeSummary } from './rangeSummary';
import { computeSampleDurationsSec } from './sampleDurations';

/** A shorter remainder has no meaningful pace. */
const MIN_LAST_SPLIT_M = 20;

/** The device's laps; empty if it recorded only one. */
export function computeLaps(stream: Stream): RangeSummary[] {
  const startIndexes = stream.lapStartsSec.map((startSec) => findFloorIndex(stream.tSec, startSec));
  const boundaries = [...new Set([0, ...startIndexes, stream.tSec.length - 1])];
  if (startIndexes.length === 0 || boundaries.length < 3) return [];
  const summarizeRange = createRangeSummarizer(stream);
  return boundaries.slice(1).map((endIdx, index) => summarizeRange(boundaries[index], endIdx));
}

/** One split per `splitLengthM` and one for the remainder, timed between interpolated crossings. */
export function computeSplits(stream: Stream, splitLengthM: number): RangeSummary[] {
  const { distanceM } = stream;
  if (!distanceM) return [];
  const summarizeRange = createRangeSummarizer(stream);
  const timerSec = computePrefixSums(computeSampleDurationsSec(stream));
  const getTimerSec = (atM: number) => (atM > 0 ? interpolateSeries(distanceM, timerSec, atM) : 0);
  const getIndex = (atM: number) => (atM > 0 ? findFloorIndex(distanceM, atM) : 0);

  const totalM = distanceM[distanceM.length - 1];
  const splits: RangeSummary[] = [];
  for (let startM = 0; totalM - startM >= MIN_LAST_SPLIT_M; startM += splitLengthM) {
    const lengthM = Math.min(splitLengthM, totalM - startM);
    const movingSec = getTimerSec(startM + lengthM) - getTimerSec(startM);
    splits.push({
      ...summarizeRange(getIndex(startM), getIndex(startM + lengthM)),
      distanceM: lengthM,
      movingSec,
      avgSpeedMPerSec: movingSec > 0 ? lengthM / movingSec : null,
    });
  }
  return splits;
}
