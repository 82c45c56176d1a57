export type TerritoriesErrorCode = never;
