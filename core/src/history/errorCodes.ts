export type HistoryErrorCode = never;
