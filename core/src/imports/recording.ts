import type { Sport } from '../users/user';

export interface TimeRange {
  startSec: number;
  endSec: number;
}

/**
 * Samples in columns of equal length. A channel that was not recorded is null, and a missing
 * sample within a channel is NaN.
 */
export interface Stream {
  /** Whole seconds since the recording's `startAt`, strictly ascending. */
  tSec: Float64Array;
  /** Cumulative and non-decreasing, without NaN. */
  distanceM: Float64Array | null;
  lat: Float64Array | null;
  lng: Float64Array | null;
  altM: Float64Array | null;
  powerW: Float64Array | null;
  hr: Float64Array | null;
  /** Revolutions or strides per minute. A stride is two steps. */
  cadence: Float64Array | null;
  /** Periods in which the timer was stopped: ascending and disjoint. */
  pauses: TimeRange[];
  /** The start of each lap after the first. */
  lapStartsSec: number[];
}

/** In descending order of preference between duplicates. */
export const RECORDING_FORMATS = ['fit', 'tcx', 'gpx', 'sourceStreams'] as const;
export type RecordingFormat = (typeof RECORDING_FORMATS)[number];

export interface DeviceTotals {
  distanceM: number | null;
  movingSec: number | null;
  elevGainM: number | null;
}

export const NO_DEVICE_TOTALS: DeviceTotals = { distanceM: null, movingSec: null, elevGainM: null };

export interface RecordingMetadata {
  format: RecordingFormat;
  sport: Sport;
  name: string | null;
  startAt: string;
  /** Null if the file does not state its time zone. */
  utcOffsetMin: number | null;
  isVirtual: boolean;
  isEBike: boolean;
  /** Entered by hand at a source: the stream has no samples and the totals are all there is. */
  isManual: boolean;
  isPowerEstimated: boolean;
  deviceTotals: DeviceTotals;
}

/** One decoded and normalized ride, run or walk: the input of the analysis. */
export interface Recording extends RecordingMetadata {
  stream: Stream;
}
