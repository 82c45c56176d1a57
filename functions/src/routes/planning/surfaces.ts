import type { RoutePlan, Surface, SurfaceSection } from '@tornante/core/routes/route';

import type { ValhallaEdge } from '../engine/valhallaResponses';
import type { MeasuredLeg } from './measuredLeg';

const TRAIL_USES = new Set(['path', 'footway', 'mountain_bike', 'bridleway', 'steps']);

/** Valhalla reports an untagged path as compacted, so the kind of way tells gravel from trail. */
function classifyEdge({ unpaved, use }: ValhallaEdge): Surface {
  if (!unpaved) return 'road';
  return TRAIL_USES.has(use) ? 'trail' : 'gravel';
}

/** Edge lengths are rounded, and 0 for a leg within one edge, so they only divide the leg's length. */
function buildLegSections({ edges, startM, endM }: MeasuredLeg): SurfaceSection[] {
  const totalKm = edges.reduce((sumKm, edge) => sumKm + edge.length, 0);
  let coveredKm = 0;
  return edges.map((edge) => {
    coveredKm += edge.length;
    const fraction = totalKm > 0 ? coveredKm / totalKm : 1;
    return { surface: classifyEdge(edge), endM: Math.round(startM + (endM - startM) * fraction) };
  });
}

export function summarizeSurfaces(
  legs: MeasuredLeg[],
): Pick<RoutePlan, 'surfaceBreakdown' | 'surfaceSections'> {
  const surfaceBreakdown = { road: 0, gravel: 0, trail: 0 };
  const surfaceSections: SurfaceSection[] = [];
  for (const section of legs.flatMap(buildLegSections)) {
    const previous = surfaceSections.at(-1);
    const lengthM = section.endM - (previous?.endM ?? 0);
    surfaceBreakdown[section.surface] += lengthM;
    if (previous?.surface === section.surface) previous.endM = section.endM;
    else if (lengthM > 0) surfaceSections.push(section);
  }
  return { surfaceBreakdown, surfaceSections };
}
