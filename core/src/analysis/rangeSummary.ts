import type { IndexRange } from '../imports/cropStream';
import type { Stream } from '../imports/recording';
import { sumValues } from '../numeric/statistics';
import { computeSampleGainsM } from './elevation';
import { computePowerDurationsSec, computeSampleDurationsSec } from './sampleDurations';

/** Totals and time-weighted averages between two samples. Null where nothing was recorded. */
export interface RangeSummary extends IndexRange {
  movingSec: number;
  elapsedSec: number;
  distanceM: number;
  elevGainM: number;
  /** The altitude at the end minus that at the start. */
  elevChangeM: number | null;
  avgGradePct: number | null;
  avgSpeedMPerSec: number | null;
  avgPowerW: number | null;
  avgHr: number | null;
  /** Leaves out coasting and standing. */
  avgCadence: number | null;
}

export type RangeSummarizer = (startIdx: number, endIdx: number) => RangeSummary;

function computeWeightedMean(
  values: Float64Array | null,
  weights: Float64Array,
  { startIdx, endIdx }: IndexRange,
  minValue = 0,
): number | null {
  if (!values) return null;
  let weightedSum = 0;
  let weightSum = 0;
  for (let index = startIdx; index < endIdx; index++) {
    // False for NaN too.
    if (values[index] >= minValue) {
      weightedSum += values[index] * weights[index];
      weightSum += weights[index];
    }
  }
  return weightSum > 0 ? weightedSum / weightSum : null;
}

function computeNetChange(values: Float64Array | null, range: IndexRange): number | null {
  if (!values) return null;
  let { startIdx, endIdx } = range;
  while (startIdx <= endIdx && Number.isNaN(values[startIdx])) startIdx++;
  while (startIdx <= endIdx && Number.isNaN(values[endIdx])) endIdx--;
  return startIdx <= endIdx ? values[endIdx] - values[startIdx] : null;
}

/** Does the work for the whole stream once, so that each range costs only its own length. */
export function createRangeSummarizer(
  stream: Stream,
  durationsSec = computeSampleDurationsSec(stream),
  powerDurationsSec = computePowerDurationsSec(stream.tSec, durationsSec),
): RangeSummarizer {
  const gainsM = computeSampleGainsM(stream);
  return (startIdx, endIdx) => {
    const range = { startIdx, endIdx };
    const movingSec = sumValues(durationsSec.subarray(startIdx, endIdx));
    const distanceM = computeNetChange(stream.distanceM, range);
    const elevChangeM = computeNetChange(stream.altM, range);
    return {
      ...range,
      movingSec,
      elapsedSec: computeNetChange(stream.tSec, range) ?? 0,
      distanceM: distanceM ?? 0,
      elevGainM: sumValues(gainsM.subarray(startIdx + 1, endIdx + 1)),
      elevChangeM,
      avgGradePct: elevChangeM !== null && distanceM ? (100 * elevChangeM) / distanceM : null,
      avgSpeedMPerSec: distanceM !== null && movingSec > 0 ? distanceM / movingSec : null,
      avgPowerW: computeWeightedMean(stream.powerW, powerDurationsSec, range),
      avgHr: computeWeightedMean(stream.hr, durationsSec, range),
      avgCadence: computeWeightedMean(stream.cadence, durationsSec, range, 1),
    };
  };
}
