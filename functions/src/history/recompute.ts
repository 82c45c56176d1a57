import { publishEvent } from '../common/domainEvents';
import { ignoreDeletedUser, readUser } from '../common/users';
import type { HistoryVersion } from './historyVersion';
import { settleHistory } from './settlement';
import { readSummaryRows } from './summaryRows';

/** Derives everything that follows from one history version. Safe to repeat and to reorder. */
export async function recomputeHistory(
  uid: string,
  change: HistoryVersion,
  changedAt = new Date(),
): Promise<void> {
  const { userId, version, activityIds, leaseExpiresAt } = change;
  const [user, history] = await Promise.all([readUser(uid), readSummaryRows(uid)]);
  if (user?.id !== userId) return;

  const hasChangedActivities = activityIds.length > 0;
  // Leaderboards go first, as friends may be watching. A failed step does not hold up the others.
  const boardResults = await Promise.allSettled([
    hasChangedActivities && publishEvent('historyRecomputed', { user, ...history }),
  ]);
  const otherResults = await Promise.allSettled([
    leaseExpiresAt === null && ignoreDeletedUser(settleHistory(user, version, history)),
    hasChangedActivities && publishEvent('activitiesChanged', { user, activityIds, changedAt }),
  ]);
  const failure = [...boardResults, ...otherResults].find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
