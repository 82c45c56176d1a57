import { millisecondsInSecond } from 'date-fns/constants';

import { AppError } from '../api/AppError';
import { computeHaversineM } from '../geometry/coordinate';
import { clipLapStarts, clipTimeRanges } from './cropStream';
import { computeCumulativeDistance } from './cumulativeDistance';
import { assertSampleCount } from './importLimits';
import { findOutliers, isAltitudeJump, isDistanceJump } from './outliers';
import { findPauses } from './pauses';
import type { Recording, TimeRange } from './recording';
import { orderSamples } from './sampleOrder';
import {
  buildChannels,
  CHANNEL_SCALES,
  listPresentIndexes,
  type StreamChannel,
} from './streamChannels';

export type RawField = StreamChannel | 'speedMPerSec';

/** One sample as a file or a source states it. Any value may be missing or wrong. */
export type RawSample = { epochSec: number } & Partial<Record<RawField, number | null>>;

export interface RawTiming {
  /** In epoch seconds. Without any, the pauses are inferred from the gaps between samples. */
  timerStops?: TimeRange[];
  lapStartsEpochSec?: number[];
}

/** A value outside its inclusive range is a sensor fault and counts as missing. */
const VALID_RANGES: Record<RawField, [min: number, max: number]> = {
  distanceM: [0, Number.MAX_SAFE_INTEGER],
  lat: [-90, 90],
  lng: [-180, 180],
  altM: [-499, 9000],
  powerW: [0, 2500],
  hr: [1, 250],
  cadence: [0, 250],
  speedMPerSec: [0, 70],
};

/** One row per whole second: some devices split a second's values over several samples. */
function assignRows(samples: RawSample[]): { epochSec: number[]; rowIndexes: number[] } {
  const epochSec: number[] = [];
  const rowIndexes = samples.map((sample) => {
    const second = Math.floor(sample.epochSec);
    if (second !== epochSec[epochSec.length - 1]) epochSec.push(second);
    return epochSec.length - 1;
  });
  return { epochSec, rowIndexes };
}

function removePositionFaults(tSec: Float64Array, lat: Float64Array, lng: Float64Array): void {
  const clearPosition = (index: number) => (lat[index] = lng[index] = NaN);
  for (let index = 0; index < tSec.length; index++) {
    // Devices write (0, 0) before they have a fix.
    const isPlaceholder = lat[index] === 0 && lng[index] === 0;
    if (isPlaceholder || Number.isNaN(lat[index] + lng[index])) clearPosition(index);
  }
  findOutliers(listPresentIndexes(lat), (from, to) =>
    isDistanceJump(
      computeHaversineM(lat[from], lng[from], lat[to], lng[to]),
      tSec[to] - tSec[from],
    ),
  ).forEach(clearPosition);
}

function removeAltitudeFaults(tSec: Float64Array, altM: Float64Array): void {
  const outlierIndexes = findOutliers(listPresentIndexes(altM), (from, to) =>
    isAltitudeJump(altM[to] - altM[from], tSec[to] - tSec[from]),
  );
  for (const index of outlierIndexes) altM[index] = NaN;
}

/** Rounds in place to the stored precision. A sensor that reported nothing but 0 was not connected. */
function finishChannel(channel: StreamChannel, values: Float64Array | null): Float64Array | null {
  if (!values) return null;
  const scale = CHANNEL_SCALES[channel];
  const isZeroData = channel === 'lat' || channel === 'lng';
  let hasData = false;
  for (let index = 0; index < values.length; index++) {
    // Adding 0 turns -0 into 0.
    values[index] = Math.round(values[index] * scale) / scale + 0;
    hasData ||= !Number.isNaN(values[index]) && (isZeroData || values[index] !== 0);
  }
  return hasData ? values : null;
}

/** Turns raw samples into a clean Stream that starts at its first sample. */
export function normalizeSamples(
  rawSamples: RawSample[],
  { timerStops = [], lapStartsEpochSec = [] }: RawTiming = {},
): Pick<Recording, 'startAt' | 'stream'> {
  assertSampleCount(rawSamples.length);
  const samples = orderSamples(rawSamples);
  const { epochSec, rowIndexes } = assignRows(samples);
  if (epochSec.length < 2) {
    throw new AppError('noSamples', `Expected at least 2 timed samples, got ${epochSec.length}`);
  }
  const bounds = { startSec: epochSec[0], endSec: epochSec[epochSec.length - 1] };
  const tSec = new Float64Array(epochSec).map((second) => second - bounds.startSec);

  const readColumn = (field: RawField) => {
    const [min, max] = VALID_RANGES[field];
    const values = new Float64Array(tSec.length).fill(NaN);
    samples.forEach((sample, index) => {
      const value = sample[field];
      if (typeof value === 'number' && value >= min && value <= max) {
        values[rowIndexes[index]] = value;
      }
    });
    return values;
  };
  const [lat, lng, altM] = [readColumn('lat'), readColumn('lng'), readColumn('altM')];
  removePositionFaults(tSec, lat, lng);
  removeAltitudeFaults(tSec, altM);
  const odometerM = readColumn('distanceM');
  const speedMPerSec = readColumn('speedMPerSec');
  const columns = {
    distanceM: computeCumulativeDistance({ tSec, odometerM, lat, lng, speedMPerSec }),
    lat,
    lng,
    altM,
    powerW: readColumn('powerW'),
    hr: readColumn('hr'),
    cadence: readColumn('cadence'),
  };

  const lapStartsSec = [...new Set(lapStartsEpochSec.map(Math.floor))].sort((a, b) => a - b);
  const wholeSecondStops = timerStops.map(({ startSec, endSec }) => ({
    startSec: Math.floor(startSec),
    endSec: Math.floor(endSec),
  }));
  return {
    startAt: new Date(bounds.startSec * millisecondsInSecond).toISOString(),
    stream: {
      tSec,
      ...buildChannels((channel) => finishChannel(channel, columns[channel])),
      pauses: findPauses(tSec, clipTimeRanges(wholeSecondStops, bounds)),
      lapStartsSec: clipLapStarts(lapStartsSec, bounds),
    },
  };
}
