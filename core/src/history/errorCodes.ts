export type HistoryErrorCode = 'yearLimitReached' | 'streamTooLarge' | 'invalidCrop';
