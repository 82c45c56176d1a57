import { AppError } from '@tornante/core/api/AppError';
import { getDocumentPath, SERVER_COLLECTIONS } from '@tornante/core/paths';
import { Timestamp } from 'firebase-admin/firestore';

import { CONTENDED_TRANSACTION_OPTIONS, readDocument } from './documents';
import { firestore } from './firebaseApp';

export interface RateLimit {
  maxCallCount: number;
  windowSec: number;
}

interface RateCounter {
  uid: string;
  callCount: number;
  /** The end of the window. A TTL policy on this field removes old counters. */
  expiresAt: Timestamp;
}

/** Counts one call in a fixed window, and fails with `rateLimited` past `maxCallCount`. */
export async function consumeRateLimit(
  uid: string,
  counterName: string,
  { maxCallCount, windowSec }: RateLimit,
): Promise<void> {
  const path = getDocumentPath(SERVER_COLLECTIONS.rateCounters, `${uid}_${counterName}`);
  await firestore.runTransaction(async (transaction) => {
    const nowMs = Date.now();
    const stored = await readDocument<RateCounter>(path, transaction);
    const counter =
      stored && stored.expiresAt.toMillis() > nowMs
        ? stored
        : { uid, callCount: 0, expiresAt: Timestamp.fromMillis(nowMs + windowSec * 1000) };
    if (counter.callCount >= maxCallCount) {
      throw new AppError(
        'rateLimited',
        `${counterName} allows ${maxCallCount} calls in ${windowSec} s`,
      );
    }
    transaction.set(firestore.doc(path), { ...counter, callCount: counter.callCount + 1 });
  }, CONTENDED_TRANSACTION_OPTIONS);
}
