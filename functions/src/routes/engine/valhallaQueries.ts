import type { Coordinate } from '@tornante/core/geometry/coordinate';
import { MAX_SNAP_DISTANCE_M, type RouteRequest, type Surface } from '@tornante/core/routes/route';
import { isFootSport } from '@tornante/core/users/user';

export const ELEVATION_INTERVAL_M = 30;
export const SHAPE_PRECISION = 6;

// `avoid_bad_surfaces: 1` would exclude unpaved ways outright and make their waypoints unreachable.
const BICYCLE_OPTIONS: Record<Surface, object> = {
  road: { bicycle_type: 'road', use_roads: 0.75, use_hills: 0.5, avoid_bad_surfaces: 0.99 },
  gravel: { bicycle_type: 'hybrid', use_roads: 0, use_hills: 1, avoid_bad_surfaces: 0.9 },
  trail: { bicycle_type: 'mountain', use_roads: 0, use_hills: 1, avoid_bad_surfaces: 0 },
};

const PEDESTRIAN_OPTIONS: Record<Surface, object> = {
  road: { use_tracks: 0, walkway_factor: 3, use_hills: 0.5, max_hiking_difficulty: 3 },
  gravel: { use_tracks: 1, walkway_factor: 1.5, use_hills: 1, max_hiking_difficulty: 3 },
  trail: { use_tracks: 1, walkway_factor: 0.3, use_hills: 1, max_hiking_difficulty: 3 },
};

type CostingOptions = Pick<RouteRequest, 'sport' | 'surface'>;

function buildCosting({ sport, surface }: CostingOptions): object {
  return isFootSport(sport)
    ? { costing: 'pedestrian', costing_options: { pedestrian: PEDESTRIAN_OPTIONS[surface] } }
    : { costing: 'bicycle', costing_options: { bicycle: BICYCLE_OPTIONS[surface] } };
}

/**
 * For `route` and `locate`. `break` locations give a leg per pair of waypoints. One leg through `via`
 * locations would double back mid-edge, which `traceAttributes` matches to the wrong ways.
 */
export function buildRouteQuery(request: RouteRequest): object {
  return {
    ...buildCosting(request),
    locations: request.waypoints.map(({ lat, lng }) => ({
      lat,
      lon: lng,
      type: 'break',
      search_cutoff: MAX_SNAP_DISTANCE_M,
    })),
    elevation_interval: ELEVATION_INTERVAL_M,
  };
}

/** For `locate`, within the engine's default search radius of 35 km. */
export function buildNearestWayQuery(options: CostingOptions, points: Coordinate[]): object {
  return { ...buildCosting(options), locations: points.map(({ lat, lng }) => ({ lat, lon: lng })) };
}

/** For `traceAttributes` on one leg: the route response itself names no surfaces. */
export function buildSurfaceQuery(request: RouteRequest, shape: string): object {
  return {
    ...buildCosting(request),
    encoded_polyline: shape,
    shape_match: 'walk_or_snap',
    filters: {
      action: 'include',
      attributes: ['edge.length', 'edge.use', 'edge.unpaved', 'edge.way_id'],
    },
  };
}
