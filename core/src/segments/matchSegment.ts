import type { Coordinate } from '../geometry/coordinate';
import { projectToPlane } from '../geometry/localPlane';
import { decodePolyline } from '../geometry/polyline';
import type { TrackPoint } from '../geometry/track';
import { roundToDecimals } from '../numeric/statistics';
import { followSegment, type PlaneFix } from './followSegment';
import {
  buildPlaneLine,
  computeEdgeOffsetM,
  computePlaneDistanceM,
  CORRIDOR_HALF_WIDTH_M,
} from './planeLine';
import {
  getCheckpointDistancesM,
  getEndMs,
  type Effort,
  type Segment,
  type TimeSpan,
} from './segment';
import { timeCheckpoints } from './timeProgress';

/** Below this length the GPS error at the two lines outweighs the time. */
export const MIN_SEGMENT_LENGTH_M = 100;

/** Covers the corridor and the simplification of an activity's stored polyline. */
const NEARBY_DISTANCE_M = 250;
/** A fix that would need a higher speed to reach is a position spike. */
const MAX_SPEED_M_PER_SEC = 60;
const SAME_FINISH_TOLERANCE_MS = 2000;
const PLANE_ORIGIN = { eastM: 0, northM: 0 };

function projectTrack(origin: Coordinate, track: TrackPoint[]): PlaneFix[] {
  const fixes: PlaneFix[] = [];
  let previousFix: PlaneFix | null = null;
  for (const point of track) {
    const { eastM, northM } = projectToPlane(origin, point);
    const fix = { eastM, northM, tSec: point.tSec };
    const isSpike =
      previousFix !== null &&
      computePlaneDistanceM(previousFix, fix) > MAX_SPEED_M_PER_SEC * (fix.tSec - previousFix.tSec);
    if (!isSpike) fixes.push(fix);
    previousFix = fix;
  }
  return fixes;
}

/** The index of the last fix before each pass of the segment's start, the plane's origin. */
function findStartIndexes(fixes: PlaneFix[]): number[] {
  const startIndexes: number[] = [];
  let wasNearStart = false;
  for (let index = 0; index < fixes.length - 1; index++) {
    const offsetM = computeEdgeOffsetM(PLANE_ORIGIN, fixes[index], fixes[index + 1]);
    const isNearStart = offsetM <= CORRIDOR_HALF_WIDTH_M;
    if (isNearStart && !wasNearStart) startIndexes.push(index);
    wasNearStart = isNearStart;
  }
  return startIndexes;
}

function buildEffort(timesSec: number[], recordingStartAt: string): Effort {
  const startSec = timesSec[0];
  const exactElapsedSec = timesSec[timesSec.length - 1] - startSec;
  const elapsedSec = Math.max(1, Math.round(exactElapsedSec));
  // Scaled to the rounded result, so that a replay ends on the gap that the standings show.
  const scale = elapsedSec / exactElapsedSec;
  return {
    startAt: new Date(Date.parse(recordingStartAt) + Math.round(startSec * 1000)).toISOString(),
    elapsedSec,
    checkpointTimesSec: timesSec.map((tSec) => roundToDecimals((tSec - startSec) * scale, 1)),
  };
}

/**
 * Every complete pass of `track` over `segment` in its direction, in order of time.
 * `recordingStartAt` is the instant of `tSec` 0. docs/races.md describes the method.
 */
export function matchSegment(
  segment: Segment,
  track: TrackPoint[],
  recordingStartAt: string,
): Effort[] {
  if (segment.lengthM < MIN_SEGMENT_LENGTH_M) return [];
  const line = buildPlaneLine(decodePolyline(segment.segmentPolyline));
  if (line.lengthM < MIN_SEGMENT_LENGTH_M) return [];
  const checkpointDistancesM = getCheckpointDistancesM(segment.lengthM).map(
    (distanceM) => (distanceM * line.lengthM) / segment.lengthM,
  );
  const fixes = projectTrack(line.origin, track);

  const efforts = findStartIndexes(fixes).flatMap((startIndex) => {
    const timesSec = timeCheckpoints(followSegment(line, fixes, startIndex), checkpointDistancesM);
    return timesSec ? [buildEffort(timesSec, recordingStartAt)] : [];
  });
  // An abandoned attempt runs on into the next one. Of those that share a finish, the last counts.
  return efforts.filter(
    (effort, index) =>
      index === efforts.length - 1 ||
      getEndMs(efforts[index + 1]) - getEndMs(effort) > SAME_FINISH_TOLERANCE_MS,
  );
}

/** The earliest of the fastest efforts; undefined if there are none. */
export function findBestEffort<Item extends TimeSpan>(efforts: Item[]): Item | undefined {
  return [...efforts].sort(compareEfforts)[0];
}

export function compareEfforts(first: TimeSpan, second: TimeSpan): number {
  return (
    first.elapsedSec - second.elapsedSec || Date.parse(first.startAt) - Date.parse(second.startAt)
  );
}

function passesNear(line: Coordinate[], target: Coordinate): boolean {
  const points = line.map((coordinate) => projectToPlane(target, coordinate));
  return points.some(
    (point, index) =>
      index > 0 && computeEdgeOffsetM(PLANE_ORIGIN, points[index - 1], point) <= NEARBY_DISTANCE_M,
  );
}

/** A cheap filter on an activity's simplified polyline, which saves reading most streams. */
export function passesSegmentStart(segment: Segment, activityPolyline: string): boolean {
  return passesNear(decodePolyline(activityPolyline), decodePolyline(segment.segmentPolyline)[0]);
}
