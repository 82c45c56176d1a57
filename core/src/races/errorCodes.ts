export type RacesErrorCode = never;
