import type { Activity } from '@tornante/core/history/activity';
import type { Best } from '@tornante/core/history/bests';
import {
  HISTORY_STATUS_ID,
  INITIAL_HISTORY_STATUS,
  type HistoryStatus,
} from '@tornante/core/history/historyStatus';
import type { Medal } from '@tornante/core/history/medal';
import {
  decodeYearSummaries,
  type StoredSummaryRow,
  type YearSummary,
} from '@tornante/core/history/yearSummary';
import { getUserCollectionPath, getUserDocumentPath } from '@tornante/core/paths';

import { listAsAdmin, readAsAdmin } from './testBackend';
import { waitUntil } from './waitUntil';

export interface HistoryState {
  /** Ascending by `startAt`, like `rows`. */
  activities: Activity[];
  rows: StoredSummaryRow[];
  bests: Best[];
  medals: Medal[];
}

export async function readHistoryStatus(uid: string): Promise<HistoryStatus> {
  const path = getUserDocumentPath(uid, 'status', HISTORY_STATUS_ID);
  return { ...INITIAL_HISTORY_STATUS, ...(await readAsAdmin(path)) };
}

export async function readHistoryState(uid: string): Promise<HistoryState> {
  const [activities, summaries, bests, medals] = await Promise.all([
    listAsAdmin<Activity>(getUserCollectionPath(uid, 'activities')),
    listAsAdmin<YearSummary>(getUserCollectionPath(uid, 'yearSummaries')),
    listAsAdmin<Best>(getUserCollectionPath(uid, 'bests')),
    listAsAdmin<Medal>(getUserCollectionPath(uid, 'medals')),
  ]);
  activities.sort((a, b) => a.startAt.localeCompare(b.startAt));
  return { activities, rows: decodeYearSummaries(summaries), bests, medals };
}

/** Waits until scores, bests and medals have caught up with the last write of activities. */
export async function readSettledState(uid: string): Promise<HistoryState> {
  await waitUntil(async () => {
    const { historyVersion, settledVersion } = await readHistoryStatus(uid);
    if (settledVersion !== historyVersion) {
      throw new Error(`settledVersion is ${settledVersion}, expected ${historyVersion}`);
    }
  });
  return readHistoryState(uid);
}
