import { computeCumulativeDistancesM, type Coordinate } from '@tornante/core/geometry/coordinate';
import type { RoutePlan, RouteRequest } from '@tornante/core/routes/route';

import type { RoutingEngine } from '../engine/routingEngine';
import { buildRouteQuery, buildSurfaceQuery } from '../engine/valhallaQueries';
import type { ValhallaEdge, ValhallaLeg } from '../engine/valhallaResponses';
import { buildCues } from './cues';
import { summarizeElevation } from './elevation';
import { buildGeometry } from './geometry';
import {
  checkInsideRegion,
  checkMaxDistance,
  checkMinDistance,
  rethrowWithWaypoint,
} from './routeRefusals';
import { summarizeSurfaces } from './surfaces';

/** The engine adds spurious elevation samples for a waypoint that repeats the previous one. */
function removeRepeats(waypoints: Coordinate[]): Coordinate[] {
  return waypoints.filter(
    ({ lat, lng }, index) =>
      index === 0 || lat !== waypoints[index - 1].lat || lng !== waypoints[index - 1].lng,
  );
}

export async function computeRoutePlan(
  { actor, bounds }: RoutingEngine,
  request: RouteRequest,
): Promise<RoutePlan> {
  checkInsideRegion(request.waypoints, bounds);
  const directDistanceM = computeCumulativeDistancesM(request.waypoints).at(-1) ?? 0;
  checkMinDistance(directDistanceM);
  checkMaxDistance(directDistanceM, request.sport);

  const { trip } = await actor
    .route(buildRouteQuery({ ...request, waypoints: removeRepeats(request.waypoints) }))
    .catch((error: unknown) => rethrowWithWaypoint(error, actor, request));
  const leg: ValhallaLeg = trip.legs[0];
  const { polyline, distanceM, shapeDistancesM } = buildGeometry(leg.shape);
  checkMinDistance(distanceM);
  checkMaxDistance(distanceM, request.sport);

  const trace = await actor.traceAttributes(buildSurfaceQuery(request, leg.shape));
  const edges: ValhallaEdge[] = trace.edges;
  return {
    polyline,
    distanceM,
    ...summarizeElevation(leg.elevation, distanceM),
    ...summarizeSurfaces(edges, distanceM),
    cues: buildCues(leg.maneuvers, shapeDistancesM),
  };
}
