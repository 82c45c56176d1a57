import { z } from 'zod';

import { coordinateSchema } from '../api/fieldSchemas';
import type { Coordinate } from '../geometry/coordinate';
import { sportSchema, type Sport } from '../users/user';

export const MIN_WAYPOINT_COUNT = 2;
export const MAX_WAYPOINT_COUNT = 100;
export const MAX_FREE_ROUTE_COUNT = 5;
export const MAX_ROUTE_NAME_LENGTH = 80;

/** A waypoint farther than this from every usable road or path is refused. */
export const MAX_SNAP_DISTANCE_M = 500;

export const MIN_ROUTE_DISTANCE_M = 30;
export const MAX_ROUTE_DISTANCE_M: Record<Sport, number> = {
  ride: 500_000,
  run: 100_000,
  walk: 100_000,
};

/** Routes derive from OpenStreetMap, whose licence asks for a credit with this link. */
export const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export const SURFACES = ['road', 'gravel', 'trail'] as const;
export type Surface = (typeof SURFACES)[number];

export const routeNameSchema = z.string().trim().min(1).max(MAX_ROUTE_NAME_LENGTH);

export const routeRequestSchema = z.object({
  waypoints: z.array(coordinateSchema).min(MIN_WAYPOINT_COUNT).max(MAX_WAYPOINT_COUNT),
  /** A preference: the plan's `surfaceBreakdown` says what the route really uses. */
  surface: z.enum(SURFACES),
  sport: sportSchema,
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;

export type Maneuver =
  | 'start'
  | 'straight'
  | 'slightLeft'
  | 'left'
  | 'sharpLeft'
  | 'slightRight'
  | 'right'
  | 'sharpRight'
  | 'uTurn'
  | 'roundabout'
  | 'ferry'
  | 'finish';

export interface Cue {
  /** From the start of the route. */
  distM: number;
  maneuver: Maneuver;
  text: string;
  /** A few words for a head unit's prompt: the street, the roundabout exit or the direction. */
  label: string;
}

/** Parallel arrays, ascending by distance and unevenly spaced. */
export interface RouteProfile {
  distanceM: number[];
  altM: number[];
}

/** A stretch of one surface. It begins where the previous section ends. */
export interface SurfaceSection {
  surface: Surface;
  endM: number;
}

export interface RoutePlan {
  polyline: string;
  /** The length of `polyline`. */
  distanceM: number;
  elevGainM: number;
  elevLossM: number;
  elevationProfile: RouteProfile;
  /** Meters of each surface: `road` is any paved way. */
  surfaceBreakdown: Record<Surface, number>;
  surfaceSections: SurfaceSection[];
  cues: Cue[];
  /** For each waypoint of the request, the spot on a way that the route passes through. */
  snappedWaypoints: Coordinate[];
}

/** The document at `users/{uid}/routes/{id}`. */
export interface Route extends RouteRequest, RoutePlan {
  id: string;
  userId: string;
  name: string;
  /** A simplified `polyline` for thumbnails. */
  previewPolyline: string;
  createdAt: string;
  /** When the path was last saved. Renaming leaves it as it is. */
  updatedAt: string;
}

/** What a list shows of a route. */
export type RouteSummary = Omit<
  Route,
  'waypoints' | 'snappedWaypoints' | 'polyline' | 'elevationProfile' | 'surfaceSections' | 'cues'
>;

export function summarizeRoute(route: Route): RouteSummary {
  const {
    waypoints,
    snappedWaypoints,
    polyline,
    elevationProfile,
    surfaceSections,
    cues,
    ...summary
  } = route;
  return summary;
}
