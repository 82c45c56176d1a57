export type RoutesErrorCode = never;
