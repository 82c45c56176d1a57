import { computeCumulativeDistancesM } from '@tornante/core/geometry/coordinate';
import type { RoutePlan, RouteRequest } from '@tornante/core/routes/route';

import type { RoutingEngine } from '../engine/routingEngine';
import { buildSurfaceQuery } from '../engine/valhallaQueries';
import { buildCues } from './cues';
import { summarizeElevation } from './elevation';
import { buildGeometry } from './geometry';
import type { MeasuredLeg } from './measuredLeg';
import { findRouteLegs, hasLength, listSnappedWaypoints } from './routeLegs';
import { checkInsideRegion, checkMaxDistance, checkMinDistance } from './routeRefusals';
import { summarizeSurfaces } from './surfaces';

export async function computeRoutePlan(
  { actor, bounds }: RoutingEngine,
  request: RouteRequest,
): Promise<RoutePlan> {
  checkInsideRegion(request.waypoints, bounds);
  checkMaxDistance(computeCumulativeDistancesM(request.waypoints).at(-1) ?? 0, request.sport);

  const allLegs = await findRouteLegs(actor, request);
  const routedLegs = allLegs.filter(hasLength);
  const { polyline, distanceM, shapeDistancesM } = buildGeometry(
    routedLegs.flatMap(({ points }) => points),
  );
  checkMinDistance(distanceM);
  checkMaxDistance(distanceM, request.sport);

  const traces = await Promise.all(
    routedLegs.map(({ shape }) => actor.traceAttributes(buildSurfaceQuery(request, shape))),
  );
  let pointOffset = 0;
  const legs = routedLegs.map(({ points, maneuvers, elevation }, index): MeasuredLeg => {
    const pointDistancesM = shapeDistancesM.slice(pointOffset, pointOffset + points.length);
    pointOffset += points.length;
    const [startM, endM] = [pointDistancesM[0], pointDistancesM[points.length - 1]];
    return { maneuvers, elevation, edges: traces[index].edges, pointDistancesM, startM, endM };
  });

  return {
    polyline,
    distanceM,
    ...summarizeElevation(legs, distanceM),
    ...summarizeSurfaces(legs),
    cues: buildCues(legs),
    snappedWaypoints: listSnappedWaypoints(allLegs),
  };
}
