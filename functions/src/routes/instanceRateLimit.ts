import { AppError } from '@tornante/core/api/AppError';

import type { RateLimit } from '../common/rateLimit';

/**
 * A fixed-window limit that counts in this instance's memory, for a function that answers faster
 * than a Firestore counter does. The function's `maxInstances` bounds a user's total.
 */
export function createInstanceRateLimiter({
  maxCallCount,
  windowSec,
}: RateLimit): (uid: string, nowMs: number) => void {
  const callCountByUid = new Map<string, number>();
  let windowEndMs = 0;
  return (uid, nowMs) => {
    if (nowMs >= windowEndMs) {
      callCountByUid.clear();
      windowEndMs = nowMs + windowSec * 1000;
    }
    const callCount = callCountByUid.get(uid) ?? 0;
    if (callCount >= maxCallCount) {
      throw new AppError('rateLimited', `The limit is ${maxCallCount} calls in ${windowSec} s`);
    }
    callCountByUid.set(uid, callCount + 1);
  };
}
