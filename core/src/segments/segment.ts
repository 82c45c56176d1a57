import type { Climb } from '../analysis/activityAnalysis';
import { computeCumulativeDistancesM, type Coordinate } from '../geometry/coordinate';
import { decodePolyline, encodePolyline, simplifyLine } from '../geometry/polyline';
import type { TrackPoint } from '../geometry/track';
import type { Stream } from '../imports/recording';
import { interpolateSeries } from '../numeric/sortedSearch';
import { roundToDecimals } from '../numeric/statistics';

const LINE_TOLERANCE_M = 3;
const MIN_CHECKPOINT_SPACING_M = 10;
const MAX_CHECKPOINT_INTERVAL_COUNT = 200;

/** The course of a climb race or a Gauntlet. */
export interface Segment {
  segmentPolyline: string;
  /** The length of the line, or the recorded length of the climb that the segment is. */
  lengthM: number;
  /** One value per checkpoint; null if the source activity has no altitude. */
  altitudesM: number[] | null;
}

/** One timed pass over a segment. It holds no coordinates. */
export interface Effort {
  /** When the start line was crossed. */
  startAt: string;
  /** Whole seconds. */
  elapsedSec: number;
  /** The time since `startAt` at each checkpoint: non-decreasing, from 0 to `elapsedSec`. */
  checkpointTimesSec: number[];
}

/** When an effort or an activity took place. */
export type TimeSpan = Pick<Effort, 'startAt' | 'elapsedSec'>;

/** Evenly spaced from 0 to `lengthM`. Stored segments and efforts depend on this spacing. */
export function getCheckpointDistancesM(lengthM: number): number[] {
  const intervalCount = Math.min(
    MAX_CHECKPOINT_INTERVAL_COUNT,
    Math.max(1, Math.floor(lengthM / MIN_CHECKPOINT_SPACING_M)),
  );
  return Array.from({ length: intervalCount + 1 }, (_, index) => (lengthM * index) / intervalCount);
}

export function getEndMs({ startAt, elapsedSec }: TimeSpan): number {
  return Date.parse(startAt) + elapsedSec * 1000;
}

/** Whether both were under way at some instant. */
export function areConcurrent(first: TimeSpan, second: TimeSpan): boolean {
  return (
    Date.parse(first.startAt) < getEndMs(second) && Date.parse(second.startAt) < getEndMs(first)
  );
}

type ProfileStream = Pick<Stream, 'altM' | 'distanceM'>;

function sampleAltitudes(
  points: TrackPoint[],
  { altM, distanceM }: ProfileStream,
  lengthM: number,
): number[] | null {
  if (!altM || !distanceM) return null;
  const indexes = points.map(({ index }) => index).filter((index) => !Number.isNaN(altM[index]));
  if (indexes.length < 2) return null;
  const distancesM = indexes.map((index) => distanceM[index]);
  const altitudesM = indexes.map((index) => altM[index]);
  // The recorded distance differs slightly from the length of the simplified line.
  const startM = distanceM[points[0].index];
  const scale = (distanceM[points[points.length - 1].index] - startM) / lengthM;
  return getCheckpointDistancesM(lengthM).map((checkpointM) =>
    roundToDecimals(interpolateSeries(distancesM, altitudesM, startM + checkpointM * scale), 1),
  );
}

/** Spreads the difference between the net rise of `altitudesM` and `riseM` evenly over them. */
function fitAltitudesToRise(altitudesM: number[], riseM: number): number[] {
  const lastIndex = altitudesM.length - 1;
  const errorM = riseM - (altitudesM[lastIndex] - altitudesM[0]);
  return altitudesM.map((altM, index) => roundToDecimals(altM + (errorM * index) / lastIndex, 1));
}

/**
 * `points` are consecutive fixes of `stream`. If they span one of `climbs`, the segment takes that
 * climb's length and gain, so that an activity and its race show the same figures.
 */
export function buildSegment(
  points: TrackPoint[],
  stream: ProfileStream,
  climbs: Climb[] = [],
): Segment {
  const segmentPolyline = encodePolyline(simplifyLine(points, LINE_TOLERANCE_M));
  const climb = climbs.find(
    ({ startIdx, endIdx }) => startIdx === points.at(0)?.index && endIdx === points.at(-1)?.index,
  );
  if (climb) {
    const altitudesM = sampleAltitudes(points, stream, climb.lengthM);
    return {
      segmentPolyline,
      lengthM: climb.lengthM,
      altitudesM: altitudesM && fitAltitudesToRise(altitudesM, climb.gainM),
    };
  }
  const distancesM = computeCumulativeDistancesM(decodePolyline(segmentPolyline));
  const lengthM = roundToDecimals(distancesM[distancesM.length - 1] ?? 0, 1);
  return {
    segmentPolyline,
    lengthM,
    altitudesM: lengthM > 0 ? sampleAltitudes(points, stream, lengthM) : null,
  };
}

/** The average grade between two distances along the segment; null without altitude. */
export function computeGradePct(segment: Segment, startM: number, endM: number): number | null {
  const { altitudesM, lengthM } = segment;
  if (!altitudesM) return null;
  const distancesM = getCheckpointDistancesM(lengthM);
  const riseM =
    interpolateSeries(distancesM, altitudesM, endM) -
    interpolateSeries(distancesM, altitudesM, startM);
  return (100 * roundToDecimals(riseM, 1)) / (endM - startM);
}

/** A line in columns, for lookups by distance on the UI thread. */
export interface MeasuredLine {
  distancesM: number[];
  lats: number[];
  lngs: number[];
}

/** The distances run from 0 to the segment's `lengthM`. */
export function measureSegmentLine({ segmentPolyline, lengthM }: Segment): MeasuredLine {
  const coordinates = decodePolyline(segmentPolyline);
  const lineDistancesM = computeCumulativeDistancesM(coordinates);
  const scale = lengthM / lineDistancesM[lineDistancesM.length - 1];
  return {
    distancesM: lineDistancesM.map((distanceM) => distanceM * scale),
    lats: coordinates.map(({ lat }) => lat),
    lngs: coordinates.map(({ lng }) => lng),
  };
}

export function getLineCoordinate(line: MeasuredLine, distanceM: number): Coordinate {
  'worklet';
  return {
    lat: interpolateSeries(line.distancesM, line.lats, distanceM),
    lng: interpolateSeries(line.distancesM, line.lngs, distanceM),
  };
}

export function sliceLine(line: MeasuredLine, startM: number, endM: number): Coordinate[] {
  const innerDistancesM = line.distancesM.filter((value) => value > startM && value < endM);
  return [startM, ...innerDistancesM, endM].map((distanceM) => getLineCoordinate(line, distanceM));
}
