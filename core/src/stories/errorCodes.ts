export type StoriesErrorCode = 'activityIsPrivate';
