import { METERS_PER_DEGREE } from '@tornante/core/geometry/coordinate';
import {
  NO_DEVICE_TOTALS,
  type Recording,
  type Stream,
  type TimeRange,
} from '@tornante/core/imports/recording';
import { findFloorIndex, interpolateSeries } from '@tornante/core/numeric/sortedSearch';
import type { Sport } from '@tornante/core/users/user';

import type { Course } from './courses';
import { advanceHeartRate, advanceRideSpeedMps, computeFootSpeedMps } from './motionModel';
import { convertToPoint } from './projection';
import { createCorrelatedNoise, createSeededRandom, type RandomSource } from './seededRandom';

export interface SimulatedAthlete {
  weightKg: number;
  ftpW: number;
  maxHr: number;
  thresholdPaceSecPerKm: number;
}

export const DEFAULT_ATHLETE: SimulatedAthlete = {
  weightKg: 70,
  ftpW: 250,
  maxHr: 188,
  thresholdPaceSecPerKm: 270,
};

interface CommonOptions {
  athlete?: SimulatedAthlete;
  startAt: string;
  seed: number;
  name?: string;
}

export interface SimulationOptions extends CommonOptions {
  course: Course;
  sport?: Sport;
  /** The effort on flat ground as a fraction of FTP or threshold speed. Climbs are ridden harder. */
  intensity?: number;
  /** The length of a stop, with the timer paused, at 60% of the course. */
  stopDurationSec?: number;
}

export interface WorkoutStep {
  durationSec: number;
  /** A fraction of FTP. */
  intensity: number;
}

type Channel = Exclude<keyof Stream, 'pauses' | 'lapStartsSec'>;
type Sample = Partial<Record<Channel, number>>;

interface CoursePosition {
  slope: number;
  turnRadiusM: number;
}

/** What the athlete does during one second. `effort` is a fraction of threshold. */
interface Motion extends Pick<Sample, 'powerW' | 'cadence'> {
  speedMps: number;
  effort: number;
}
type MotionModel = (speedMps: number, position: CoursePosition) => Motion;

const DEFAULT_INTENSITY: Record<Sport, number> = { ride: 0.7, run: 0.82, walk: 0.38 };
const STOP_FRACTION = 0.6;
const GPS_ERROR_DEGREES = 1.2 / METERS_PER_DEGREE;
const SURGE_PROBABILITY_PER_SEC = 1 / 420;
const COAST_PROBABILITY_PER_SEC = 1 / 200;

/** The slope of each edge of the course, and the radius of the turn at its end. */
function computeCoursePositions({
  coordinates,
  distancesM,
  elevationsM,
}: Course): CoursePosition[] {
  const points = coordinates.map(convertToPoint);
  const headingsRad = points
    .slice(1)
    .map((point, index) => Math.atan2(point.y - points[index].y, point.x - points[index].x));
  return headingsRad.map((headingRad, index) => {
    const lengthM = distancesM[index + 1] - distancesM[index];
    const turnRad = Math.acos(Math.cos((headingsRad[index + 1] ?? headingRad) - headingRad));
    return {
      slope: (elevationsM[index + 1] - elevationsM[index]) / lengthM,
      turnRadiusM: lengthM / turnRad,
    };
  });
}

function createRideModel(
  course: Course,
  { ftpW, weightKg }: SimulatedAthlete,
  intensity: number,
  random: RandomSource,
): MotionModel {
  const samplePacingNoise = createCorrelatedNoise(random, 150);
  const samplePedalNoise = createCorrelatedNoise(random, 3);
  let surge = 0;
  let coastRemainingSec = 0;
  return (speedMps, { slope, turnRadiusM }) => {
    surge = random() < SURGE_PROBABILITY_PER_SEC ? 3.4 * intensity * random() ** 2 : surge * 0.92;
    const startsCoasting = slope < 0.01 && random() < COAST_PROBABILITY_PER_SEC;
    coastRemainingSec = startsCoasting ? 3 + 9 * random() : coastRemainingSec - 1;
    const isCoasting = speedMps > 5 && (coastRemainingSec > 0 || slope < -0.045);
    const pedalNoise = samplePedalNoise();
    const slopeFactor = 1 + Math.min(0.27, Math.max(-0.6, slope * (slope > 0 ? 4 : 12)));
    const variation = 1 + 0.06 * samplePacingNoise() + 0.09 * pedalNoise;
    const effort = isCoasting ? 0 : intensity * slopeFactor * variation + surge;
    const powerW = Math.round(ftpW * effort);
    const cadence = 89 - 170 * Math.max(0, slope) + 2.5 * pedalNoise + 9 * surge;
    const conditions = { powerW, slope, weightKg, kind: course.kind, turnRadiusM };
    return {
      speedMps: advanceRideSpeedMps(speedMps, conditions),
      effort,
      powerW,
      cadence: isCoasting ? 0 : Math.round(cadence),
    };
  };
}

function createFootModel(
  { thresholdPaceSecPerKm }: SimulatedAthlete,
  intensity: number,
  random: RandomSource,
): MotionModel {
  const samplePacingNoise = createCorrelatedNoise(random, 90);
  return (_speedMps, { slope }) => {
    const relativeSpeed = intensity * (1 + 0.025 * samplePacingNoise());
    return {
      speedMps: computeFootSpeedMps((1000 * relativeSpeed) / thresholdPaceSecPerKm, slope),
      effort: relativeSpeed ** 1.6 * (1 + 2.5 * slope),
      cadence: Math.round(Math.min(92, 30 + 68 * relativeSpeed)),
    };
  };
}

function buildStream(samples: Sample[], pauses: TimeRange[], lapStartsSec: number[]): Stream {
  const readChannel = (channel: Channel) =>
    samples[0][channel] === undefined
      ? null
      : new Float64Array(samples.map((sample) => sample[channel] ?? NaN));
  return {
    tSec: new Float64Array(samples.map(({ tSec }, index) => tSec ?? index)),
    distanceM: readChannel('distanceM'),
    lat: readChannel('lat'),
    lng: readChannel('lng'),
    altM: readChannel('altM'),
    powerW: readChannel('powerW'),
    hr: readChannel('hr'),
    cadence: readChannel('cadence'),
    pauses,
    lapStartsSec,
  };
}

function buildRecording(
  fields: Pick<Recording, 'sport' | 'name' | 'startAt' | 'isVirtual' | 'stream'>,
): Recording {
  return {
    format: 'fit',
    utcOffsetMin: null,
    isEBike: false,
    isManual: false,
    isPowerEstimated: false,
    deviceTotals: NO_DEVICE_TOTALS,
    ...fields,
  };
}

/** An outdoor activity along `course` at 1 Hz. Equal options give an equal recording. */
export function simulateRecording(options: SimulationOptions): Recording {
  const { course, startAt, athlete = DEFAULT_ATHLETE, sport = 'ride' } = options;
  const { intensity = DEFAULT_INTENSITY[sport], stopDurationSec = 0, name = course.name } = options;
  const random = createSeededRandom(options.seed);
  const advanceMotion =
    sport === 'ride'
      ? createRideModel(course, athlete, intensity, random)
      : createFootModel(athlete, intensity, random);
  const [sampleLatNoise, sampleLngNoise, sampleAltitudeNoise] = [20, 20, 90].map(
    (timeConstantSec) => createCorrelatedNoise(random, timeConstantSec),
  );
  const { distancesM, elevationsM } = course;
  const lats = course.coordinates.map(({ lat }) => lat);
  const lngs = course.coordinates.map(({ lng }) => lng);
  const positions = computeCoursePositions(course);
  const lengthM = distancesM[distancesM.length - 1];

  const samples: Sample[] = [];
  const pauses: TimeRange[] = [];
  const restingHr = 0.5 * athlete.maxHr;
  let [tSec, distanceM, speedMps, hr] = [0, 0, 0, restingHr];
  while (distanceM < lengthM) {
    const motion = advanceMotion(speedMps, positions[findFloorIndex(distancesM, distanceM)]);
    speedMps = motion.speedMps;
    hr = advanceHeartRate(hr, motion.effort, athlete.maxHr);
    samples.push({
      tSec,
      distanceM,
      lat: interpolateSeries(distancesM, lats, distanceM) + GPS_ERROR_DEGREES * sampleLatNoise(),
      lng: interpolateSeries(distancesM, lngs, distanceM) + GPS_ERROR_DEGREES * sampleLngNoise(),
      altM: interpolateSeries(distancesM, elevationsM, distanceM) + 0.3 * sampleAltitudeNoise(),
      powerW: motion.powerW,
      hr: Math.round(hr),
      cadence: motion.cadence,
    });
    distanceM += speedMps;
    tSec += 1;
    if (stopDurationSec > 0 && pauses.length === 0 && distanceM > STOP_FRACTION * lengthM) {
      pauses.push({ startSec: tSec, endSec: tSec + stopDurationSec });
      [tSec, speedMps, hr] = [tSec + stopDurationSec, 0, restingHr];
    }
  }
  const stream = buildStream(samples, pauses, [0]);
  return buildRecording({ sport, name, startAt, isVirtual: false, stream });
}

/** A warm-up, `repeatCount` efforts with recoveries, and a cool-down. */
export function buildIntervalSteps(repeatCount: number, effort: WorkoutStep): WorkoutStep[] {
  const recovery = { durationSec: Math.min(300, effort.durationSec), intensity: 0.5 };
  return [
    { durationSec: 720, intensity: 0.6 },
    ...Array.from({ length: repeatCount }, () => [effort, recovery]).flat(),
    { durationSec: 300, intensity: 0.45 },
  ];
}

/** A trainer ride without positions, with one lap per step. */
export function simulateIndoorRide(options: CommonOptions & { steps: WorkoutStep[] }): Recording {
  const { startAt, steps, athlete = DEFAULT_ATHLETE, name = 'Indoor intervals' } = options;
  const samplePedalNoise = createCorrelatedNoise(createSeededRandom(options.seed), 3);
  const samples: Sample[] = [];
  const lapStartsSec: number[] = [];
  let hr = 0.5 * athlete.maxHr;
  for (const { durationSec, intensity } of steps) {
    lapStartsSec.push(samples.length);
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
      const pedalNoise = samplePedalNoise();
      hr = advanceHeartRate(hr, intensity, athlete.maxHr);
      samples.push({
        powerW: Math.round(athlete.ftpW * intensity * (1 + 0.03 * pedalNoise)),
        hr: Math.round(hr),
        cadence: Math.round(76 + 18 * intensity + 1.5 * pedalNoise),
      });
    }
  }
  const stream = buildStream(samples, [], lapStartsSec);
  return buildRecording({ sport: 'ride', name, startAt, isVirtual: true, stream });
}
