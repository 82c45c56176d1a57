import { computeDistanceM, type Coordinate } from '@tornante/core/geometry/coordinate';
import { decodePolyline } from '@tornante/core/geometry/polyline';
import type { RouteRequest } from '@tornante/core/routes/route';
import type { Actor } from '@valhallajs/valhallajs';

import { buildRouteQuery, SHAPE_PRECISION } from '../engine/valhallaQueries';
import type { ValhallaLeg } from '../engine/valhallaResponses';
import { createNoPathError, rethrowWithWaypoint } from './routeRefusals';

/** The engine moves a waypoint this far to put it on a junction. Less is no gap and no leg. */
const JOIN_TOLERANCE_M = 5;

export interface RoutedLeg extends ValhallaLeg {
  points: Coordinate[];
}

async function requestLegs(actor: Actor, request: RouteRequest): Promise<RoutedLeg[]> {
  const { trip } = await actor
    .route(buildRouteQuery(request))
    .catch((error: unknown) => rethrowWithWaypoint(error, actor, request));
  const legs: ValhallaLeg[] = trip.legs;
  return legs.map((leg) => ({ ...leg, points: decodePolyline(leg.shape, SHAPE_PRECISION) }));
}

/** Where the route arrives at and leaves a waypoint, if these are not the same spot. */
function findGap(legs: RoutedLeg[], waypointIndex: number): [Coordinate, Coordinate] | null {
  const arrival = legs[waypointIndex - 1]?.points.at(-1);
  const departure = legs[waypointIndex]?.points[0];
  const hasGap = arrival && departure && computeDistanceM(arrival, departure) > JOIN_TOLERANCE_M;
  return hasGap ? [arrival, departure] : null;
}

function findGapIndex(legs: RoutedLeg[]): number {
  return legs.findIndex((_, index) => findGap(legs, index));
}

/**
 * If the way nearest to a waypoint is a dead end or an island, the engine also tries the nearest
 * well-connected one, and may arrive on one and leave on the other. This pins it to the latter.
 */
function moveToConnectedWays(waypoints: Coordinate[], legs: RoutedLeg[]): Coordinate[] {
  return waypoints.map((waypoint, index) => {
    const gap = findGap(legs, index);
    if (!gap) return waypoint;
    const [arrival, departure] = gap;
    const isArrivalFarther =
      computeDistanceM(waypoint, arrival) > computeDistanceM(waypoint, departure);
    return isArrivalFarther ? arrival : departure;
  });
}

/** One leg for each pair of consecutive waypoints. Each begins where the previous one ends. */
export async function findRouteLegs(actor: Actor, request: RouteRequest): Promise<RoutedLeg[]> {
  let legs = await requestLegs(actor, request);
  if (findGapIndex(legs) >= 0) {
    const waypoints = moveToConnectedWays(request.waypoints, legs);
    legs = await requestLegs(actor, { ...request, waypoints });
  }
  const gapIndex = findGapIndex(legs);
  if (gapIndex >= 0) throw createNoPathError(gapIndex);
  return legs;
}

/** False for the leg between two waypoints on one spot. */
export function hasLength({ summary }: RoutedLeg): boolean {
  return summary.length * 1000 > JOIN_TOLERANCE_M;
}

export function listSnappedWaypoints(legs: RoutedLeg[]): Coordinate[] {
  return [legs[0].points[0], ...legs.map(({ points }) => points[points.length - 1])];
}
