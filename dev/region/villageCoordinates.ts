import type { Coordinate } from '@tornante/core/geometry/coordinate';

import { convertToCoordinate } from './projection';
import { VILLAGE_POINTS, type VillageName } from './regionLayout';

export function getVillageCoordinates(...names: VillageName[]): Coordinate[] {
  return names.map((name) => convertToCoordinate(VILLAGE_POINTS[name]));
}
