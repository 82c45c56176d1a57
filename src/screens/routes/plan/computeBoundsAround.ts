import { computeBounds, type Bounds, type Coordinate } from '@tornante/core/geometry/coordinate';
import { displaceCoordinate } from '@tornante/core/geometry/localPlane';

export function computeBoundsAround(center: Coordinate, radiusM: number): Bounds {
  return computeBounds([
    displaceCoordinate(center, { eastM: -radiusM, northM: -radiusM }),
    displaceCoordinate(center, { eastM: radiusM, northM: radiusM }),
  ]);
}
