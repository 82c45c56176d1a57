import type { RawSample, RawTiming } from '../normalizeSamples';
import { NO_DEVICE_TOTALS, type RecordingFormat, type RecordingMetadata } from '../recording';

export const MAX_UTC_OFFSET_MIN = 14 * 60;

/** What a file states about one activity, before any cleaning. */
export interface ParsedActivity
  extends
    Required<RawTiming>,
    Pick<RecordingMetadata, 'format' | 'name' | 'utcOffsetMin' | 'deviceTotals'> {
  /** The sport in the file's own words; empty if it names none. */
  sportLabel: string;
  /** The device or program that wrote the file. */
  creator: string;
  samples: RawSample[];
}

export function createParsedActivity(format: RecordingFormat): ParsedActivity {
  return {
    format,
    name: null,
    sportLabel: '',
    creator: '',
    utcOffsetMin: null,
    deviceTotals: { ...NO_DEVICE_TOTALS },
    samples: [],
    timerStops: [],
    lapStartsEpochSec: [],
  };
}

/** Lists every field so that all samples share one shape, which keeps the engine's code fast. */
export function createRawSample(): Required<RawSample> {
  return {
    epochSec: NaN,
    lat: null,
    lng: null,
    altM: null,
    distanceM: null,
    speedMPerSec: null,
    powerW: null,
    hr: null,
    cadence: null,
  };
}
