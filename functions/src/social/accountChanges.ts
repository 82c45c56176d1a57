import type { User } from '@tornante/core/users/user';

import { firestore } from '../common/firebaseApp';
import { runUserTransaction } from '../common/users';
import { listGroupIds, readFriendships } from './access';
import { deleteFriendCode } from './accessCodes';
import { deleteFriendship } from './friends';
import { distributeEntry, readLeaderboardEntry } from './leaderboardEntries';
import { deleteMembership, deleteRemovalRecords } from './memberships';
import { deliverChangesOfUser } from './outbox';
import { getFriendshipPath, getMembershipPaths } from './socialDocuments';

export function copyDisplayName(user: User): Promise<void> {
  const uid = user.authSubject;
  return runUserTransaction(user, async (transaction, currentUser) => {
    const { displayName } = currentUser;
    const [entry, friendships, groupIds] = await Promise.all([
      readLeaderboardEntry(currentUser, transaction),
      readFriendships(uid, transaction),
      listGroupIds(uid, transaction),
    ]);
    await distributeEntry(entry, transaction);
    for (const { friendId } of friendships) {
      const path = getFriendshipPath(friendId, uid);
      transaction.update(firestore.doc(path), { friendName: displayName });
    }
    for (const groupId of groupIds) {
      const path = getMembershipPaths(groupId, uid).membership;
      transaction.update(firestore.doc(path), { displayName });
    }
  });
}

/** Ends every friendship and membership, and returns once other features have reacted to that. */
export async function eraseSocialData(uid: string): Promise<void> {
  await deleteFriendCode(uid);
  for (const { friendId } of await readFriendships(uid)) {
    await firestore.runTransaction((transaction) => deleteFriendship(uid, friendId, transaction));
  }
  for (const groupId of await listGroupIds(uid)) {
    await firestore.runTransaction((transaction) => deleteMembership(groupId, uid, transaction));
  }
  await deleteRemovalRecords(uid);
  await deliverChangesOfUser(uid);
}
