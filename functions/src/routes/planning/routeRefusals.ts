import { AppError } from '@tornante/core/api/AppError';
import { computeDistanceM, type Bounds, type Coordinate } from '@tornante/core/geometry/coordinate';
import {
  MAX_ROUTE_DISTANCE_M,
  MAX_SNAP_DISTANCE_M,
  MIN_ROUTE_DISTANCE_M,
  type RouteRequest,
} from '@tornante/core/routes/route';
import type { Sport } from '@tornante/core/users/user';
import type { Actor } from '@valhallajs/valhallajs';

import { buildRouteQuery } from '../engine/valhallaQueries';
import { hasValhallaCode, VALHALLA_ERROR } from '../engine/valhallaResponses';

const NO_PATH_CODES = [VALHALLA_ERROR.noPath, VALHALLA_ERROR.disconnectedRegions];

function computeDistanceToBoundsM(point: Coordinate, { south, west, north, east }: Bounds): number {
  return computeDistanceM(point, {
    lat: Math.min(Math.max(point.lat, south), north),
    lng: Math.min(Math.max(point.lng, west), east),
  });
}

export function checkInsideRegion(waypoints: Coordinate[], bounds: Bounds): void {
  const index = waypoints.findIndex(
    (waypoint) => computeDistanceToBoundsM(waypoint, bounds) > MAX_SNAP_DISTANCE_M,
  );
  if (index < 0) return;
  throw new AppError('waypointOutsideRegion', `waypoints[${index}] is outside the routing tiles`, {
    waypointNumber: index + 1,
  });
}

export function checkMaxDistance(distanceM: number, sport: Sport): void {
  const maxDistanceM = MAX_ROUTE_DISTANCE_M[sport];
  if (distanceM <= maxDistanceM) return;
  throw new AppError(
    'routeTooLong',
    `distanceM must be at most ${maxDistanceM} for sport ${sport}, got ${Math.round(distanceM)}`,
    { maxDistanceM },
  );
}

export function checkMinDistance(distanceM: number): void {
  if (distanceM >= MIN_ROUTE_DISTANCE_M) return;
  throw new AppError(
    'routeTooShort',
    `distanceM must be at least ${MIN_ROUTE_DISTANCE_M}, got ${Math.round(distanceM)}`,
  );
}

export function createNoPathError(waypointIndex: number): AppError {
  return new AppError(
    'routeNoPath',
    `No path from waypoints[${waypointIndex - 1}] to waypoints[${waypointIndex}]`,
    { previousNumber: waypointIndex, waypointNumber: waypointIndex + 1 },
  );
}

async function findOffRoadIndex(actor: Actor, request: RouteRequest): Promise<number> {
  const locations = await actor.locate(buildRouteQuery(request));
  return (locations as { edges: unknown[] | null }[]).findIndex(({ edges }) => !edges?.length);
}

/** The index of the first waypoint that its predecessor cannot reach; the last if each leg works. */
async function findUnreachableIndex(actor: Actor, request: RouteRequest): Promise<number> {
  const lastIndex = request.waypoints.length - 1;
  for (let index = 1; index < lastIndex; index++) {
    const waypoints = request.waypoints.slice(index - 1, index + 1);
    try {
      await actor.route(buildRouteQuery({ ...request, waypoints }));
    } catch (error) {
      if (hasValhallaCode(error, ...NO_PATH_CODES)) return index;
      throw error;
    }
  }
  return lastIndex;
}

/** Valhalla's errors name no waypoint, so this finds the one at fault. */
export async function rethrowWithWaypoint(
  error: unknown,
  actor: Actor,
  request: RouteRequest,
): Promise<never> {
  if (!hasValhallaCode(error, VALHALLA_ERROR.noRoadNearby, ...NO_PATH_CODES)) throw error;
  const offRoadIndex = await findOffRoadIndex(actor, request);
  if (offRoadIndex >= 0) {
    throw new AppError(
      'waypointOffRoad',
      `waypoints[${offRoadIndex}] has no usable way within ${MAX_SNAP_DISTANCE_M} m`,
      { waypointNumber: offRoadIndex + 1 },
    );
  }
  throw createNoPathError(await findUnreachableIndex(actor, request));
}
