export type StoriesErrorCode = never;
