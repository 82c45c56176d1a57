export type ImportsErrorCode = never;
