import { MAX_ROUTE_DISTANCE_M, MAX_WAYPOINT_COUNT } from '@tornante/core/routes/route';

// The output of the package's `valhalla_build_config`, without its servers, file paths and logging.
// The engine requires nearly every key, and the package's own `getConfig` fails in 3.9.2.
import defaults from './valhallaDefaults.json';

/** Each of the four libuv threads keeps a tile cache of this size. */
const TILE_CACHE_BYTES = 128 * 2 ** 20;

/** Far above the point count of the longest allowed route. */
const MAX_TRACE_POINT_COUNT = 200_000;

/** The surface look-up gives up between points that lie farther apart, as on a long straight road. */
const MAX_TRACE_POINT_SPACING_M = 100_000;

export function buildValhallaConfig(tileDirectory: string): object {
  const limits = defaults.service_limits;
  return {
    ...defaults,
    mjolnir: { ...defaults.mjolnir, tile_dir: tileDirectory, max_cache_size: TILE_CACHE_BYTES },
    meili: {
      ...defaults.meili,
      default: { ...defaults.meili.default, breakage_distance: MAX_TRACE_POINT_SPACING_M },
    },
    service_limits: {
      ...limits,
      bicycle: { ...limits.bicycle, max_locations: MAX_WAYPOINT_COUNT },
      pedestrian: { ...limits.pedestrian, max_locations: MAX_WAYPOINT_COUNT },
      trace: {
        ...limits.trace,
        max_distance: MAX_ROUTE_DISTANCE_M.ride,
        max_shape: MAX_TRACE_POINT_COUNT,
      },
    },
  };
}
