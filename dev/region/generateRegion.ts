import type { Bounds, Coordinate } from '@tornante/core/geometry/coordinate';

import { convertToCoordinate, convertToPoint, REGION_CENTER } from './projection';
import { VILLAGE_POINTS } from './regionLayout';
import { buildShoreline, computeElevationM, LAKE_SHAPES } from './terrain';
import { buildWayNetwork, type RegionNode, type RegionWay } from './wayNetwork';

export interface Village extends Coordinate {
  name: string;
}

export interface Lake {
  name: string;
  /** The first vertex is not repeated at the end. */
  polygon: Coordinate[];
}

export interface Region {
  bounds: Bounds;
  center: Coordinate;
  /** Defined for every coordinate, also outside `bounds`. */
  getElevationM: (lat: number, lng: number) => number;
  lakes: Lake[];
  villages: Village[];
  /** Every node of `ways` once, in ascending order of id. */
  nodes: RegionNode[];
  ways: RegionWay[];
}

const HALF_WIDTH_M = 12_500;
const HALF_HEIGHT_M = 10_000;

/** An invented alpine-foothill region of 25 by 20 km. Every call returns the same data. */
export function generateRegion(): Region {
  const southWest = convertToCoordinate({ x: -HALF_WIDTH_M, y: -HALF_HEIGHT_M });
  const northEast = convertToCoordinate({ x: HALF_WIDTH_M, y: HALF_HEIGHT_M });
  return {
    bounds: {
      south: southWest.lat,
      west: southWest.lng,
      north: northEast.lat,
      east: northEast.lng,
    },
    center: REGION_CENTER,
    getElevationM: (lat, lng) => computeElevationM(convertToPoint({ lat, lng })),
    lakes: LAKE_SHAPES.map((lake) => ({
      name: lake.name,
      polygon: buildShoreline(lake).map(convertToCoordinate),
    })),
    villages: Object.entries(VILLAGE_POINTS).map(([name, point]) => ({
      name,
      ...convertToCoordinate(point),
    })),
    ...buildWayNetwork(),
  };
}
