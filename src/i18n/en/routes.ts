import type { RoutesErrorCode } from '@tornante/core/routes/errorCodes';

export const routes = {} as const;

export const routesErrors = {
  waypointOffRoad:
    'Point {{waypointNumber}} is too far from any road or path. Move it closer to one.',
  waypointOutsideRegion: 'Point {{waypointNumber}} is outside the area that the planner covers.',
  routeNoPath:
    'There is no way from point {{previousNumber}} to point {{waypointNumber}}. Move one of them or try another surface.',
  routeTooShort: 'These points are too close together. Move one further away.',
  routeTooLong: 'This route is too long. Split it into stages.',
  routeLimitReached: 'A free account keeps {{maxRouteCount}} routes.',
  routingUnavailable: 'Route planning is not available right now.',
} as const satisfies Record<RoutesErrorCode, string>;
