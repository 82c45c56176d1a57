export type SourcesErrorCode = never;
