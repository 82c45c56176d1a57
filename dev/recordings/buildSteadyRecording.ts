import {
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinate,
} from '@tornante/core/geometry/coordinate';
import { normalizeSamples, type RawSample } from '@tornante/core/imports/normalizeSamples';
import {
  NO_DEVICE_TOTALS,
  type Recording,
  type RecordingMetadata,
} from '@tornante/core/imports/recording';
import type { Sport } from '@tornante/core/users/user';

/** A constant, a function of the seconds since the start, or null for a channel that is absent. */
type SensorValue = number | ((tSec: number) => number | null) | null;

export interface SteadyRecordingOptions extends Partial<RecordingMetadata> {
  /** The recording has `durationSec + 1` samples at 1 Hz. */
  durationSec?: number;
  speedMPerSec?: number;
  /** Takes precedence over `speedMPerSec`. */
  distanceM?: number;
  powerW?: SensorValue;
  hr?: SensorValue;
  cadence?: SensorValue;
  start?: Coordinate;
  /** The track is a straight line on this compass bearing. */
  bearingDeg?: number;
  startAltM?: number;
  /** A constant, or a function of the distance since the start. */
  gradePct?: number | ((distanceM: number) => number);
  /** False leaves out position and altitude, as on a trainer. */
  hasGps?: boolean;
  lapStartsSec?: number[];
}

const DEFAULT_SPEEDS_M_PER_SEC: Record<Sport, number> = { ride: 8, run: 3, walk: 1.4 };

function evaluateAt<Value>(source: Value | ((input: number) => Value), input: number): Value {
  return source instanceof Function ? source(input) : source;
}

/** By default a flat one-hour ride northward at 8 m/s, without power, heart rate or cadence. */
export function buildSteadyRecording(options: SteadyRecordingOptions = {}): Recording {
  const {
    sport = 'ride',
    startAt = '2026-05-04T08:00:00.000Z',
    durationSec = 3600,
    speedMPerSec = DEFAULT_SPEEDS_M_PER_SEC[sport],
    distanceM = speedMPerSec * durationSec,
    powerW = null,
    hr = null,
    cadence = null,
    start = { lat: 46, lng: 10 },
    bearingDeg = 0,
    startAltM = 200,
    gradePct = 0,
    hasGps = true,
    lapStartsSec = [],
    ...metadata
  } = options;
  const startEpochSec = Math.floor(Date.parse(startAt) / 1000);
  const stepM = distanceM / durationSec;
  const latPerM = Math.cos(bearingDeg * RADIANS_PER_DEGREE) / METERS_PER_DEGREE;
  const lngPerM =
    Math.sin(bearingDeg * RADIANS_PER_DEGREE) /
    (METERS_PER_DEGREE * Math.cos(start.lat * RADIANS_PER_DEGREE));

  const samples: RawSample[] = [];
  for (let tSec = 0, altM = startAltM; tSec <= durationSec; tSec++) {
    const atM = tSec * stepM;
    samples.push({
      epochSec: startEpochSec + tSec,
      distanceM: atM,
      ...(hasGps && { lat: start.lat + atM * latPerM, lng: start.lng + atM * lngPerM, altM }),
      powerW: evaluateAt(powerW, tSec),
      hr: evaluateAt(hr, tSec),
      cadence: evaluateAt(cadence, tSec),
    });
    altM += (stepM * evaluateAt(gradePct, atM)) / 100;
  }
  return {
    format: 'fit',
    sport,
    name: null,
    utcOffsetMin: null,
    isVirtual: false,
    isEBike: false,
    isManual: false,
    isPowerEstimated: false,
    deviceTotals: NO_DEVICE_TOTALS,
    ...metadata,
    ...normalizeSamples(samples, {
      lapStartsEpochSec: lapStartsSec.map((startSec) => startEpochSec + startSec),
    }),
  };
}
