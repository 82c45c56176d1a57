import type { Coordinate } from '@tornante/core/geometry/coordinate';
import { encodePolyline } from '@tornante/core/geometry/polyline';
import type { Route } from '@tornante/core/routes/route';

/** 0.01° north (1,112 m), then 0.01° east (786 m), then 0.01° north again. */
export const ZIGZAG_COORDINATES: Coordinate[] = [
  { lat: 45, lng: 10 },
  { lat: 45.01, lng: 10 },
  { lat: 45.01, lng: 10.01 },
  { lat: 45.02, lng: 10.01 },
];

/** A saved route along `ZIGZAG_COORDINATES` that climbs evenly from 100 to 200 m. */
export function buildZigzagRoute(overrides: Partial<Route> = {}): Route {
  const polyline = encodePolyline(ZIGZAG_COORDINATES);
  const waypoints = [ZIGZAG_COORDINATES[0], ZIGZAG_COORDINATES[3]];
  return {
    id: 'zigzag',
    userId: 'user',
    name: 'Zigzag',
    sport: 'ride',
    surface: 'gravel',
    waypoints,
    snappedWaypoints: waypoints,
    polyline,
    previewPolyline: polyline,
    distanceM: 3010,
    elevGainM: 100,
    elevLossM: 0,
    elevationProfile: { distanceM: [0, 3010], altM: [100, 200] },
    surfaceBreakdown: { road: 1112, gravel: 1898, trail: 0 },
    surfaceSections: [
      { surface: 'road', endM: 1112 },
      { surface: 'gravel', endM: 3010 },
    ],
    cues: [
      { distM: 0, maneuver: 'start', text: 'Head north', label: 'Start' },
      { distM: 1112, maneuver: 'right', text: 'Turn right onto Via Roma', label: 'Via Roma' },
      { distM: 1898, maneuver: 'slightLeft', text: 'Bear left', label: 'Bear left' },
      { distM: 3010, maneuver: 'finish', text: 'Arrive at the finish', label: 'Finish' },
    ],
    createdAt: '2026-05-01T08:00:00.000Z',
    updatedAt: '2026-05-01T08:00:00.000Z',
    ...overrides,
  };
}
