export type CoachErrorCode = never;
