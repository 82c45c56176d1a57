import type { Stream } from '../imports/recording';
import { computePercentile } from '../numeric/statistics';
import type { Sport } from '../users/user';
import { computeSampleDurationsSec } from './sampleDurations';
import { computeMovement, type Movement } from './speed';

interface SpeedLimit {
  windowSec: number;
  maxKmPerHour: number;
  isWaivedDownhill: boolean;
}

const SPEED_LIMITS: Record<Sport, SpeedLimit[]> = {
  ride: [
    { windowSec: 300, maxKmPerHour: 62, isWaivedDownhill: true },
    { windowSec: 1200, maxKmPerHour: 65, isWaivedDownhill: false },
  ],
  run: [{ windowSec: 300, maxKmPerHour: 26, isWaivedDownhill: false }],
  walk: [{ windowSec: 300, maxKmPerHour: 16, isWaivedDownhill: false }],
};
const KM_PER_HOUR_PER_M_PER_SEC = 3.6;
const DOWNHILL_GRADE = -0.02;
const WINDOW_STEP_SEC = 5;

const CLASSIFICATION_WINDOW_SEC = 60;
const CLASSIFICATION_PERCENTILE = 85;
const MIN_MOVING_KM_PER_HOUR = 1.8;
const MIN_RIDE_KM_PER_HOUR = 17;
const MIN_RUN_KM_PER_HOUR = 6.5;

/** Visits the shortest window of at least `windowSec` from one sample in each `WINDOW_STEP_SEC`. */
function forEachWindow(
  { timerSec, distanceM }: Movement,
  windowSec: number,
  visitWindow: (kmPerHour: number, startIdx: number, endIdx: number) => void,
): void {
  for (let start = 0, end = 0, nextStartSec = 0; start < timerSec.length; start++) {
    if (timerSec[start] < nextStartSec) continue;
    nextStartSec = timerSec[start] + WINDOW_STEP_SEC;
    while (end < timerSec.length && timerSec[end] - timerSec[start] < windowSec) end++;
    if (end === timerSec.length) return;
    const speedMPerSec = (distanceM[end] - distanceM[start]) / (timerSec[end] - timerSec[start]);
    visitWindow(speedMPerSec * KM_PER_HOUR_PER_M_PER_SEC, start, end);
  }
}

/** True if part of the recording was too fast for the sport, such as a drive home. */
export function hasImplausibleSpeed(
  stream: Stream,
  sport: Sport,
  durationsSec = computeSampleDurationsSec(stream),
): boolean {
  const movement = computeMovement(stream, durationsSec);
  if (!movement) return false;
  const { altM } = stream;
  const isDownhill = (start: number, end: number) =>
    altM !== null &&
    altM[end] - altM[start] <=
      DOWNHILL_GRADE * (movement.distanceM[end] - movement.distanceM[start]);

  let isImplausible = false;
  for (const { windowSec, maxKmPerHour, isWaivedDownhill } of SPEED_LIMITS[sport]) {
    forEachWindow(movement, windowSec, (kmPerHour, start, end) => {
      isImplausible ||= kmPerHour > maxKmPerHour && !(isWaivedDownhill && isDownhill(start, end));
    });
  }
  return isImplausible;
}

/** The sport of a recording that names none. Without movement, power or cadence mean a trainer. */
export function classifySport(stream: Stream): Sport {
  const movement = computeMovement(stream);
  const stationarySport = stream.powerW || stream.cadence ? 'ride' : 'walk';
  if (!movement) return stationarySport;
  const totalSec = movement.timerSec[movement.timerSec.length - 1];
  const speedsKmPerHour: number[] = [];
  forEachWindow(movement, Math.min(CLASSIFICATION_WINDOW_SEC, totalSec), (kmPerHour) => {
    if (kmPerHour > MIN_MOVING_KM_PER_HOUR) speedsKmPerHour.push(kmPerHour);
  });
  if (speedsKmPerHour.length === 0) return stationarySport;
  const fastKmPerHour = computePercentile(speedsKmPerHour, CLASSIFICATION_PERCENTILE);
  if (fastKmPerHour >= MIN_RIDE_KM_PER_HOUR) return 'ride';
  return fastKmPerHour >= MIN_RUN_KM_PER_HOUR ? 'run' : 'walk';
}
