import type { Coordinate } from '@tornante/core/geometry/coordinate';
import { displaceCoordinate, projectToPlane } from '@tornante/core/geometry/localPlane';

/** Meters east and north of `REGION_CENTER`. */
export interface Point {
  x: number;
  y: number;
}

/** The whole region lies in the SRTM cell N45E010. */
export const REGION_CENTER: Coordinate = { lat: 45.7, lng: 10.35 };

export function convertToCoordinate({ x, y }: Point): Coordinate {
  return displaceCoordinate(REGION_CENTER, { eastM: x, northM: y });
}

export function convertToPoint(coordinate: Coordinate): Point {
  const { eastM, northM } = projectToPlane(REGION_CENTER, coordinate);
  return { x: eastM, y: northM };
}

export function computePointDistanceM(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
