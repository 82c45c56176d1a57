import type { HistoryErrorCode } from '@tornante/core/history/errorCodes';

export const history = {} as const;

export const historyErrors = {
  yearLimitReached:
    'You already have {{maxCount}} activities in {{year}}, the most a year can hold.',
  streamTooLarge: 'This recording is too long to store. Split it into shorter files.',
  invalidCrop: 'That would leave nothing of the activity. Keep a longer part.',
} as const satisfies Record<HistoryErrorCode, string>;
