import type { HistoryErrorCode } from '@tornante/core/history/errorCodes';

export const history = {} as const;

export const historyErrors = {} as const satisfies Record<HistoryErrorCode, string>;
