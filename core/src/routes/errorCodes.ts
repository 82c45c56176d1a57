export type RoutesErrorCode =
  | 'waypointOffRoad'
  | 'waypointOutsideRegion'
  | 'routeNoPath'
  | 'routeTooShort'
  | 'routeTooLong'
  | 'routeLimitReached'
  | 'routingUnavailable';
