// The choice of a Gauntlet's segment on one of the owner's activities.
import type { Climb } from '../analysis/activityAnalysis';
import {
  computeCumulativeDistancesM,
  computeDistanceM,
  type Coordinate,
} from '../geometry/coordinate';
import type { TrackPoint } from '../geometry/track';
import { findFloorIndex } from '../numeric/sortedSearch';
import { MAX_HIDDEN_DISTANCE_M } from '../privacy/privacyZones';
import { MIN_GAUNTLET_LENGTH_M } from './gauntlet';

/** Passes this much further from a tap than the nearest one are the same road. */
const SAME_ROAD_TOLERANCE_M = 20;
const MAX_DEFAULT_LENGTH_M = 3000;

export interface MeasuredTrack {
  /** At least one. */
  points: TrackPoint[];
  distancesM: number[];
  lengthM: number;
}

/** Distances along a track. */
export interface Stretch {
  startM: number;
  endM: number;
}

export type StretchEdge = keyof Stretch;

export function measureTrack(points: TrackPoint[]): MeasuredTrack {
  const distancesM = computeCumulativeDistancesM(points);
  return { points, distancesM, lengthM: distancesM[distancesM.length - 1] };
}

export function getStretchPoints(track: MeasuredTrack, { startM, endM }: Stretch): TrackPoint[] {
  const { points, distancesM } = track;
  return points.slice(findFloorIndex(distancesM, startM), findFloorIndex(distancesM, endM) + 1);
}

export function getClimbStretch({ points, distancesM }: MeasuredTrack, climb: Climb): Stretch {
  const sampleIndexes = points.map(({ index }) => index);
  return {
    startM: distancesM[findFloorIndex(sampleIndexes, climb.startIdx)],
    endM: distancesM[findFloorIndex(sampleIndexes, climb.endIdx)],
  };
}

/** Whether the stretch may enter a privacy zone. Only the server knows where those end. */
export function isNearTrackEnds(track: MeasuredTrack, stretch: Stretch): boolean {
  const endPoints = [track.points[0], track.points[track.points.length - 1]];
  return getStretchPoints(track, stretch).some((point) =>
    endPoints.some((endPoint) => computeDistanceM(endPoint, point) < MAX_HIDDEN_DISTANCE_M),
  );
}

/** The hardest climb clear of the track's ends, or else the middle of the track. */
export function suggestStretch(track: MeasuredTrack, climbs: Climb[]): Stretch {
  const halfLengthM = Math.min(MAX_DEFAULT_LENGTH_M, track.lengthM / 3) / 2;
  const middle = { startM: track.lengthM / 2 - halfLengthM, endM: track.lengthM / 2 + halfLengthM };
  const climbStretch = [...climbs]
    .sort((first, second) => second.climbScore - first.climbScore)
    .map((climb) => getClimbStretch(track, climb))
    .find(
      (stretch) =>
        stretch.endM - stretch.startM >= MIN_GAUNTLET_LENGTH_M && !isNearTrackEnds(track, stretch),
    );
  return climbStretch ?? middle;
}

/** Moves one edge. If it passes the other, that one follows and keeps the stretch's length. */
export function moveStretchEdge(
  track: MeasuredTrack,
  stretch: Stretch,
  edge: StretchEdge,
  targetM: number,
): Stretch {
  const clampDistance = (distanceM: number): number =>
    Math.min(track.lengthM, Math.max(0, distanceM));
  const moved = { ...stretch, [edge]: clampDistance(targetM) };
  if (moved.startM < moved.endM) return moved;
  const lengthM = stretch.endM - stretch.startM;
  return edge === 'startM'
    ? { ...moved, endM: clampDistance(moved.startM + lengthM) }
    : { ...moved, startM: clampDistance(moved.endM - lengthM) };
}

/** The distance along the track under a tap. Of several passes, the one nearest to `currentM`. */
export function findTappedDistanceM(
  track: MeasuredTrack,
  tap: Coordinate,
  currentM: number,
): number {
  const offsetsM = track.points.map((point) => computeDistanceM(point, tap));
  const maxOffsetM =
    offsetsM.reduce((min, offsetM) => Math.min(min, offsetM)) + SAME_ROAD_TOLERANCE_M;

  // The nearest point of each pass, which is a run of points within `maxOffsetM`.
  const passIndexes: number[] = [];
  offsetsM.forEach((offsetM, index) => {
    if (offsetM > maxOffsetM) return;
    const lastPassIndex = passIndexes.length - 1;
    if (index === 0 || offsetsM[index - 1] > maxOffsetM) passIndexes.push(index);
    else if (offsetM < offsetsM[passIndexes[lastPassIndex]]) passIndexes[lastPassIndex] = index;
  });
  return passIndexes
    .map((index) => track.distancesM[index])
    .sort((first, second) => Math.abs(first - currentM) - Math.abs(second - currentM))[0];
}
