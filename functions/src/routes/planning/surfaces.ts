import type { RoutePlan, Surface, SurfaceSection } from '@tornante/core/routes/route';

import type { ValhallaEdge } from '../engine/valhallaResponses';

const TRAIL_USES = new Set(['path', 'footway', 'mountain_bike', 'bridleway', 'steps']);

/** Valhalla reports an untagged path as compacted, so the kind of way tells gravel from trail. */
function classifyEdge({ unpaved, use }: ValhallaEdge): Surface {
  if (!unpaved) return 'road';
  return TRAIL_USES.has(use) ? 'trail' : 'gravel';
}

/** Edge lengths are rounded, so they are scaled to add up to `distanceM`. */
export function summarizeSurfaces(
  edges: ValhallaEdge[],
  distanceM: number,
): Pick<RoutePlan, 'surfaceBreakdown' | 'surfaceSections'> {
  const totalKm = edges.reduce((sumKm, edge) => sumKm + edge.length, 0);
  const surfaceBreakdown = { road: 0, gravel: 0, trail: 0 };
  const surfaceSections: SurfaceSection[] = [];
  let coveredKm = 0;
  for (const edge of edges) {
    coveredKm += edge.length;
    const surface = classifyEdge(edge);
    const endM = Math.round((coveredKm / totalKm) * distanceM);
    const previous = surfaceSections.at(-1);
    surfaceBreakdown[surface] += endM - (previous?.endM ?? 0);
    if (previous?.surface === surface) previous.endM = endM;
    else surfaceSections.push({ surface, endM });
  }
  return { surfaceBreakdown, surfaceSections };
}
