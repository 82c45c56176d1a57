import type { Medal } from './medal';

export const HISTORY_STATUS_ID = 'history';

/** `users/{uid}/status/history`. It changes whenever an activity, score, best or medal does. */
export interface HistoryStatus {
  /** Rises with every write of activities. */
  historyVersion: number;
  /** The `historyVersion` that the stored scores, bests and medals belong to. */
  settledVersion: number;
  /** The medals of the latest activities that earned any, so that Home needs no query for them. */
  recentMedals: Medal[];
}

/** The values of the fields that have not been written yet. */
export const INITIAL_HISTORY_STATUS: HistoryStatus = {
  historyVersion: 0,
  settledVersion: 0,
  recentMedals: [],
};

/** Changes with every write of activities, and again when their scores and medals follow. */
export function getHistoryRevision({ historyVersion, settledVersion }: HistoryStatus): string {
  return `${historyVersion}.${settledVersion}`;
}
