import {
  decodeYearSummaries,
  type StoredSummaryRow,
  type YearSummary,
} from '@tornante/core/history/yearSummary';
import { getUserCollectionPath } from '@tornante/core/paths';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocuments } from '../common/documents';
import { firestore } from '../common/firebaseApp';

export interface HistorySnapshot {
  /** The user's whole history, ascending by `startAt`. */
  rows: StoredSummaryRow[];
  /** The version that last changed an activity; 0 before the first import. */
  historyVersion: number;
}

/** One query, so the rows and their version are consistent. Costs a read per year. */
export async function readSummaryRows(
  uid: string,
  transaction?: Transaction,
): Promise<HistorySnapshot> {
  const summaries = await readDocuments<YearSummary>(
    firestore.collection(getUserCollectionPath(uid, 'yearSummaries')),
    transaction,
  );
  return {
    rows: decodeYearSummaries(summaries),
    historyVersion: Math.max(0, ...summaries.map((summary) => summary.historyVersion)),
  };
}
