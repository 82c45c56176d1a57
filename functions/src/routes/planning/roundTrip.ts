import { hasErrorCode } from '@tornante/core/api/AppError';
import {
  computeDistanceM,
  RADIANS_PER_DEGREE,
  type Coordinate,
} from '@tornante/core/geometry/coordinate';
import { displaceCoordinate } from '@tornante/core/geometry/localPlane';
import type { RoundTripDirection, RoundTripRequest } from '@tornante/core/routes/roundTrip';
import type { Actor } from '@valhallajs/valhallajs';

import type { RoutingEngine } from '../engine/routingEngine';
import { buildNearestWayQuery } from '../engine/valhallaQueries';
import { measureLoop, removeSpurs, type LoopLengths } from './loopShape';
import { findRouteLegs } from './routeLegs';
import { checkInsideRegion } from './routeRefusals';

/** Degrees clockwise from north, from the start to the center of each circle that is tried. */
const BEARINGS_BY_DIRECTION: Record<RoundTripDirection, number[]> = {
  any: [0, 90, 180, 270],
  north: [0, -30, 30],
  east: [90, 60, 120],
  south: [180, 150, 210],
  west: [270, 240, 300],
};
/** The angles of the waypoints on the circle, from the start. */
const WAYPOINT_ANGLES_DEG = [90, 180, 270];
const MAX_RADIUS_ATTEMPT_COUNT = 4;
const MAX_RADIUS_GROWTH = 2;

// Shares of the requested distance.
const GOOD_DISTANCE_ERROR = 0.05;
const MAX_DISTANCE_ERROR = 0.5;
const MAX_SPUR_LENGTH = 0.05;

/** A loop that returns the way it came costs as much as one that misses the distance by 25%. */
const REPETITION_WEIGHT = 0.5;

interface Loop extends LoopLengths {
  waypoints: Coordinate[];
}

interface LocatedPoint {
  edges: { correlated_lat: number; correlated_lon: number }[] | null;
}

function displaceByBearing(origin: Coordinate, bearingDeg: number, distanceM: number): Coordinate {
  const angle = bearingDeg * RADIANS_PER_DEGREE;
  return displaceCoordinate(origin, {
    eastM: distanceM * Math.sin(angle),
    northM: distanceM * Math.cos(angle),
  });
}

/** Drops a point without a way in reach. */
async function snapToConnectedWays(
  actor: Actor,
  request: RoundTripRequest,
  points: Coordinate[],
): Promise<Coordinate[]> {
  const located = (await actor.locate(buildNearestWayQuery(request, points))) as LocatedPoint[];
  // The engine lists nearer islands and dead ends too. The farthest way is the well-connected one.
  return points.flatMap((point, index) =>
    (located[index].edges ?? [])
      .map((edge) => ({ lat: edge.correlated_lat, lng: edge.correlated_lon }))
      .sort((a, b) => computeDistanceM(point, a) - computeDistanceM(point, b))
      .slice(-1),
  );
}

/** Follows the ways nearest to a circle through the start. Null if they do not connect. */
async function routeCircle(
  actor: Actor,
  request: RoundTripRequest,
  bearingDeg: number,
  radiusM: number,
): Promise<Loop | null> {
  const { start } = request;
  const center = displaceByBearing(start, bearingDeg, radiusM);
  const circlePoints = WAYPOINT_ANGLES_DEG.map((angleDeg) =>
    displaceByBearing(center, bearingDeg + 180 + angleDeg, radiusM),
  );
  const waypoints = [start, ...(await snapToConnectedWays(actor, request, circlePoints)), start];
  try {
    const legs = await findRouteLegs(actor, { ...request, waypoints });
    const lines = removeSpurs(
      legs.map(({ points }) => points),
      MAX_SPUR_LENGTH * request.distanceM,
    );
    const innerWaypoints = lines.slice(1).map(([firstPoint]) => firstPoint);
    return { waypoints: [start, ...innerWaypoints, start], ...measureLoop(lines.flat()) };
  } catch (error) {
    if (hasErrorCode(error, 'routeNoPath', 'waypointOffRoad')) return null;
    throw error;
  }
}

function computeDistanceError(loop: Loop, { distanceM }: RoundTripRequest): number {
  return Math.abs(loop.distanceM - distanceM) / distanceM;
}

/** Scales one circle towards the requested distance, and returns the loop of every attempt. */
async function listLoops(
  actor: Actor,
  request: RoundTripRequest,
  bearingDeg: number,
): Promise<Loop[]> {
  const loops: Loop[] = [];
  let radiusM = request.distanceM / (2 * Math.PI);
  for (let attempt = 0; attempt < MAX_RADIUS_ATTEMPT_COUNT; attempt++) {
    const loop = await routeCircle(actor, request, bearingDeg, radiusM);
    if (!loop) {
      radiusM /= 2;
      continue;
    }
    loops.push(loop);
    if (computeDistanceError(loop, request) <= GOOD_DISTANCE_ERROR) break;
    radiusM *= Math.min(MAX_RADIUS_GROWTH, request.distanceM / loop.distanceM);
  }
  return loops;
}

/** The waypoints of a loop of about `request.distanceM`, or null if no loop comes near it. */
export async function findRoundTrip(
  { actor, bounds }: RoutingEngine,
  request: RoundTripRequest,
): Promise<Coordinate[] | null> {
  checkInsideRegion([request.start], bounds);
  const loopsByBearing = await Promise.all(
    BEARINGS_BY_DIRECTION[request.direction].map((bearingDeg) =>
      listLoops(actor, request, bearingDeg),
    ),
  );
  const computeCost = (loop: Loop): number =>
    computeDistanceError(loop, request) + (REPETITION_WEIGHT * loop.repeatedM) / loop.distanceM;
  const usableLoops = loopsByBearing
    .flat()
    .filter((loop) => computeDistanceError(loop, request) <= MAX_DISTANCE_ERROR)
    .sort((a, b) => computeCost(a) - computeCost(b));
  return usableLoops.at(0)?.waypoints ?? null;
}
