import { isDeepStrictEqual } from 'node:util';

import {
  EMPTY_LEADERBOARD_VALUES,
  type LeaderboardEntry,
  type LeaderboardValues,
} from '@tornante/core/social/leaderboard';
import { computeLeaderboardValues } from '@tornante/core/social/leaderboardValues';
import type { User } from '@tornante/core/users/user';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../common/documents';
import type { DomainEvents } from '../common/domainEvents';
import { firestore } from '../common/firebaseApp';
import { runUserTransaction } from '../common/users';
import { listFriendUids, listGroupIds } from './access';
import {
  buildLeaderboardEntry,
  getFriendEntryPath,
  getMembershipPaths,
  getSharedProfilePath,
  type SharedProfile,
} from './socialDocuments';

function readSharedProfile(uid: string, transaction: Transaction): Promise<SharedProfile | null> {
  return readDocument<SharedProfile>(getSharedProfilePath(uid), transaction);
}

export async function readLeaderboardEntry(
  user: User,
  transaction: Transaction,
): Promise<LeaderboardEntry> {
  const sharedProfile = await readSharedProfile(user.authSubject, transaction);
  return buildLeaderboardEntry(user, sharedProfile?.values);
}

/**
 * Writes `entry` to every board that its user is on. The boards are listed inside `transaction`,
 * so a concurrent unfriending or departure cannot be undone by this write.
 */
export async function distributeEntry(
  entry: LeaderboardEntry,
  transaction: Transaction,
): Promise<void> {
  const uid = entry.userId;
  const [friendUids, groupIds] = await Promise.all([
    listFriendUids(uid, transaction),
    listGroupIds(uid, transaction),
  ]);
  const paths = [
    ...[uid, ...friendUids].map((viewerUid) => getFriendEntryPath(viewerUid, uid)),
    ...groupIds.map((groupId) => getMembershipPaths(groupId, uid).entry),
  ];
  for (const path of paths) transaction.set(firestore.doc(path), entry);
}

/** Ignores expired periods: a write that only dropped them would reveal a private import. */
function hasNewValues(stored: LeaderboardValues, current: LeaderboardValues): boolean {
  return (
    !isDeepStrictEqual(stored.lastFitness, current.lastFitness) ||
    Object.entries(current.periods).some(
      ([periodKey, values]) => !isDeepStrictEqual(stored.periods[periodKey], values),
    )
  );
}

export function updateLeaderboards({
  user,
  rows,
  historyVersion,
}: DomainEvents['historyRecomputed']): Promise<void> {
  const uid = user.authSubject;
  const values = computeLeaderboardValues(rows, new Date());
  return runUserTransaction(user, async (transaction, currentUser) => {
    const stored = await readSharedProfile(uid, transaction);
    if (stored && stored.historyVersion >= historyVersion) return;
    if (hasNewValues(stored?.values ?? EMPTY_LEADERBOARD_VALUES, values)) {
      await distributeEntry(buildLeaderboardEntry(currentUser, values), transaction);
    }
    const sharedProfile: SharedProfile = { historyVersion, values };
    transaction.set(firestore.doc(getSharedProfilePath(uid)), sharedProfile);
  });
}
