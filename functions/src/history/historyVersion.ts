import { HISTORY_STATUS_ID, type HistoryStatus } from '@tornante/core/history/historyStatus';
import { getUserDocumentPath } from '@tornante/core/paths';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import { runUserTransaction, type UserIdentity } from '../common/users';
import { getLeaseExpiry, type Lease } from './lease';

export const HISTORY_VERSION_ID = 'historyVersion';

/** Each write triggers a recompute. While the lease is held, medals and scores are deferred. */
export interface HistoryVersion extends Lease {
  version: number;
  /** The activities that this version inserted, edited, replaced or deleted. */
  activityIds: string[];
}

export function getHistoryVersionPath(uid: string): string {
  return getUserDocumentPath(uid, 'serverState', HISTORY_VERSION_ID);
}

export async function readHistoryVersion(uid: string, transaction: Transaction): Promise<number> {
  const stored = await readDocument<HistoryVersion>(getHistoryVersionPath(uid), transaction);
  return stored?.version ?? 0;
}

export function writeHistoryStatus(
  transaction: Transaction,
  uid: string,
  fields: Partial<HistoryStatus>,
): void {
  const path = getUserDocumentPath(uid, 'status', HISTORY_STATUS_ID);
  transaction.set(firestore.doc(path), fields, { merge: true });
}

export function writeHistoryVersion(
  transaction: Transaction,
  { id, authSubject }: UserIdentity,
  change: { version: number; activityIds: string[]; isSettlementDeferred: boolean },
): void {
  const historyVersion: HistoryVersion = {
    userId: id,
    version: change.version,
    activityIds: change.activityIds,
    leaseExpiresAt: change.isSettlementDeferred ? getLeaseExpiry() : null,
  };
  transaction.set(firestore.doc(getHistoryVersionPath(authSubject)), historyVersion);
  writeHistoryStatus(transaction, authSubject, { historyVersion: change.version });
}

/**
 * Settles the medals and scores that a history import deferred, if any. Call it when the import
 * ends, pauses or fails; after a crash, `resumeHistoryWork` does.
 */
export function finishHistoryImport(user: UserIdentity): Promise<void> {
  return runUserTransaction(user, async (transaction) => {
    const path = getHistoryVersionPath(user.authSubject);
    const stored = await readDocument<HistoryVersion>(path, transaction);
    if (!stored?.leaseExpiresAt) return;
    writeHistoryVersion(transaction, user, {
      version: stored.version + 1,
      activityIds: [],
      isSettlementDeferred: false,
    });
  });
}
