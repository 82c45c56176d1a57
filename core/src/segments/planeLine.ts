import { computeCumulativeDistancesM, type Coordinate } from '../geometry/coordinate';
import { projectToPlane, type PlanePoint } from '../geometry/localPlane';
import { findFloorIndex } from '../numeric/sortedSearch';

/** How far a fix may lie beside the segment: GPS error of two devices plus the road's width. */
export const CORRIDOR_HALF_WIDTH_M = 30;

/** Separates the legs of a hairpin or an out-and-back, which position alone cannot. */
const OPPOSITE_HEADING_PENALTY_M = 15;

/** A line on the plane whose origin is its first vertex. */
export interface PlaneLine {
  origin: Coordinate;
  vertices: PlanePoint[];
  distancesM: number[];
  lengthM: number;
}

export function buildPlaneLine(coordinates: Coordinate[]): PlaneLine {
  const [origin] = coordinates;
  const distancesM = computeCumulativeDistancesM(coordinates);
  return {
    origin,
    vertices: coordinates.map((coordinate) => projectToPlane(origin, coordinate)),
    distancesM,
    lengthM: distancesM[distancesM.length - 1],
  };
}

export function subtractPoints(to: PlanePoint, from: PlanePoint): PlanePoint {
  return { eastM: to.eastM - from.eastM, northM: to.northM - from.northM };
}

function computeDotProduct(first: PlanePoint, second: PlanePoint): number {
  return first.eastM * second.eastM + first.northM * second.northM;
}

export function computePlaneDistanceM(from: PlanePoint, to: PlanePoint): number {
  return Math.sqrt((to.eastM - from.eastM) ** 2 + (to.northM - from.northM) ** 2);
}

/** The position on the edge nearest to `point`, as a fraction of the edge within the bounds. */
function projectOntoEdge(
  point: PlanePoint,
  from: PlanePoint,
  to: PlanePoint,
  minFraction = 0,
  maxFraction = 1,
): { fraction: number; offsetM: number } {
  const edge = subtractPoints(to, from);
  const squaredLength = computeDotProduct(edge, edge);
  const freeFraction =
    squaredLength === 0 ? 0 : computeDotProduct(subtractPoints(point, from), edge) / squaredLength;
  const fraction = Math.min(maxFraction, Math.max(minFraction, freeFraction));
  const nearestPoint = {
    eastM: from.eastM + fraction * edge.eastM,
    northM: from.northM + fraction * edge.northM,
  };
  return { fraction, offsetM: computePlaneDistanceM(point, nearestPoint) };
}

export function computeEdgeOffsetM(point: PlanePoint, from: PlanePoint, to: PlanePoint): number {
  return projectOntoEdge(point, from, to).offsetM;
}

/**
 * The distance along `line`, between `minM` and `maxM`, that best fits a fix moving along
 * `heading`; null if the fix is outside the corridor there. The first and last edge extend beyond
 * the line, so the result is negative before the start and exceeds `lengthM` after the finish.
 */
export function findProgressM(
  { vertices, distancesM, lengthM }: PlaneLine,
  point: PlanePoint,
  heading: PlanePoint,
  minM: number,
  maxM: number,
): number | null {
  const lastEdgeIndex = vertices.length - 2;
  let bestProgressM: number | null = null;
  let bestCostM = Infinity;
  const firstEdgeIndex = Math.min(lastEdgeIndex, findFloorIndex(distancesM, minM));
  for (let index = firstEdgeIndex; index <= lastEdgeIndex && distancesM[index] <= maxM; index++) {
    const edgeLengthM = distancesM[index + 1] - distancesM[index];
    if (edgeLengthM === 0) continue;
    const [from, to] = [vertices[index], vertices[index + 1]];
    const { fraction, offsetM } = projectOntoEdge(
      point,
      from,
      to,
      index === 0 ? -Infinity : 0,
      index === lastEdgeIndex ? Infinity : 1,
    );
    const progressM = distancesM[index] + fraction * edgeLengthM;
    // The road may bend beyond the ends of the segment, so the corridor widens there.
    const overshootM = Math.max(0, -progressM, progressM - lengthM);
    if (progressM < minM || progressM > maxM || offsetM > CORRIDOR_HALF_WIDTH_M + overshootM) {
      continue;
    }
    const isOpposite = computeDotProduct(heading, subtractPoints(to, from)) < 0;
    const costM = offsetM + (isOpposite ? OPPOSITE_HEADING_PENALTY_M : 0);
    if (costM < bestCostM) {
      bestCostM = costM;
      bestProgressM = progressM;
    }
  }
  return bestProgressM;
}
