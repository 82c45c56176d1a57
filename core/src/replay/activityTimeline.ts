import { computeGradeSeries, computeSpeedSeries } from '../analysis/speed';
import type { Coordinate } from '../geometry/coordinate';
import type { Stream } from '../imports/recording';
import { selectValues } from '../imports/streamChannels';
import { findFloorIndex, interpolateSeries } from '../numeric/sortedSearch';

/** A stop or pause plays for at most this long. */
const MAX_STOP_SEC = 5;
const MIN_MOVING_SPEED_M_PER_SEC = 0.3;

/**
 * An activity on the replay clock, which skips long stops. Columns have equal length, and only
 * `gradePct` and the sensor channels contain NaN.
 */
export interface ActivityTimeline {
  durationSec: number;
  /** Strictly ascending from 0. */
  replaySec: Float64Array;
  /** The activity's own clock, from 0. */
  elapsedSec: Float64Array;
  /** From 0. Null if the activity covers no distance. */
  distanceM: Float64Array | null;
  lat: Float64Array | null;
  lng: Float64Array | null;
  altM: Float64Array | null;
  speedMPerSec: Float64Array | null;
  gradePct: Float64Array | null;
  powerW: Float64Array | null;
  hr: Float64Array | null;
  cadence: Float64Array | null;
}

export interface ActivityReadout {
  elapsedSec: number;
  distanceM: number | null;
  speedMPerSec: number | null;
  gradePct: number | null;
  altM: number | null;
  powerW: number | null;
  hr: number | null;
  cadence: number | null;
}

function getMovingDistancesM({ distanceM }: Stream): Float64Array | null {
  return distanceM && distanceM[distanceM.length - 1] > distanceM[0] ? distanceM : null;
}

/** The samples that play, with their replay time. */
function selectFrames(stream: Stream): { indexes: number[]; replaySec: number[] } {
  const { tSec, pauses, powerW } = stream;
  const distanceM = getMovingDistancesM(stream);
  const frames = { indexes: [0], replaySec: [0] };
  let replaySec = 0;
  let stoppedSec = 0;
  let pauseIndex = 0;
  for (let index = 1; index < tSec.length; index++) {
    const intervalSec = tSec[index] - tSec[index - 1];
    while (pauseIndex < pauses.length && pauses[pauseIndex].endSec <= tSec[index - 1]) pauseIndex++;
    const isPaused = pauseIndex < pauses.length && pauses[pauseIndex].startSec < tSec[index];
    const isStationary =
      distanceM !== null &&
      distanceM[index] - distanceM[index - 1] < MIN_MOVING_SPEED_M_PER_SEC * intervalSec &&
      !(powerW && powerW[index] > 0);

    const isStopped = isPaused || isStationary;
    const playedSec = isStopped ? Math.min(intervalSec, MAX_STOP_SEC - stoppedSec) : intervalSec;
    stoppedSec = isStopped ? stoppedSec + playedSec : 0;
    if (playedSec === 0) continue;
    replaySec += playedSec;
    frames.indexes.push(index);
    frames.replaySec.push(replaySec);
  }
  return frames;
}

/** Interpolates over missing samples; null if the channel has no value at all. */
function fillGaps(times: number[], values: Float64Array | null): Float64Array | null {
  if (!values) return null;
  const knownTimes = times.filter((_, index) => !Number.isNaN(values[index]));
  if (knownTimes.length === 0) return null;
  const knownValues = values.filter((value) => !Number.isNaN(value));
  return values.map((value, index) =>
    Number.isNaN(value) ? interpolateSeries(knownTimes, knownValues, times[index]) : value,
  );
}

/** Null if `stream` has fewer than two samples, as a manual activity does. */
export function buildActivityTimeline(stream: Stream): ActivityTimeline | null {
  if (stream.tSec.length < 2) return null;
  const { indexes, replaySec } = selectFrames(stream);
  const selectChannel = (values: Float64Array | null): Float64Array | null =>
    values && selectValues(values, indexes);
  const selectOffsets = (values: Float64Array): Float64Array =>
    selectValues(values, indexes).map((value) => value - values[0]);
  const distanceM = getMovingDistancesM(stream);
  return {
    durationSec: replaySec[replaySec.length - 1],
    replaySec: Float64Array.from(replaySec),
    elapsedSec: selectOffsets(stream.tSec),
    distanceM: distanceM && selectOffsets(distanceM),
    lat: fillGaps(replaySec, selectChannel(stream.lat)),
    lng: fillGaps(replaySec, selectChannel(stream.lng)),
    altM: fillGaps(replaySec, selectChannel(stream.altM)),
    speedMPerSec: distanceM && selectChannel(computeSpeedSeries(stream)),
    gradePct: distanceM && selectChannel(computeGradeSeries(stream)),
    powerW: selectChannel(stream.powerW),
    hr: selectChannel(stream.hr),
    cadence: selectChannel(stream.cadence),
  };
}

/** The columns that the UI thread needs to place the marker. */
export interface PositionTimeline {
  replaySec: Float64Array;
  lat: Float64Array;
  lng: Float64Array;
}

export function getTimelineCoordinate(timeline: PositionTimeline, timeSec: number): Coordinate {
  'worklet';
  return {
    lat: interpolateSeries(timeline.replaySec, timeline.lat, timeSec),
    lng: interpolateSeries(timeline.replaySec, timeline.lng, timeSec),
  };
}

/** The live values at `timeSec` on the replay clock. O(log n). */
export function getActivityReadout(timeline: ActivityTimeline, timeSec: number): ActivityReadout {
  const { replaySec, distanceM } = timeline;
  const index = findFloorIndex(replaySec, timeSec);
  const getSample = (values: Float64Array | null): number | null =>
    values && !Number.isNaN(values[index]) ? values[index] : null;
  return {
    elapsedSec: interpolateSeries(replaySec, timeline.elapsedSec, timeSec),
    distanceM: distanceM && interpolateSeries(replaySec, distanceM, timeSec),
    speedMPerSec: getSample(timeline.speedMPerSec),
    gradePct: getSample(timeline.gradePct),
    altM: getSample(timeline.altM),
    powerW: getSample(timeline.powerW),
    hr: getSample(timeline.hr),
    cadence: getSample(timeline.cadence),
  };
}
