import type { User } from '@tornante/core/users/user';

import { firestore } from '../common/firebaseApp';
import { runUserTransaction } from '../common/users';
import { listGroupIds, readFriendships } from './access';
import { deleteFriendCode } from './accessCodes';
import { deleteFriendship } from './friends';
import { readLeaderboardEntry } from './leaderboardEntries';
import { deleteMembership, deleteRemovalRecords } from './memberships';
import { deliverChangesOfUser } from './outbox';
import { getFriendEntryPath, getFriendshipPath, getMembershipPaths } from './socialDocuments';

export function copyDisplayName(user: User): Promise<void> {
  const uid = user.authSubject;
  return runUserTransaction(user, async (transaction, currentUser) => {
    const { displayName } = currentUser;
    const [entry, friendships, groupIds] = await Promise.all([
      readLeaderboardEntry(currentUser, transaction),
      readFriendships(uid, transaction),
      listGroupIds(uid, transaction),
    ]);
    transaction.set(firestore.doc(getFriendEntryPath(uid, uid)), entry);
    for (const { friendId, status } of friendships) {
      const friendshipReference = firestore.doc(getFriendshipPath(friendId, uid));
      transaction.update(friendshipReference, { friendName: displayName });
      if (status === 'accepted') {
        transaction.set(firestore.doc(getFriendEntryPath(friendId, uid)), entry);
      }
    }
    for (const groupId of groupIds) {
      const paths = getMembershipPaths(groupId, uid);
      transaction.update(firestore.doc(paths.membership), { displayName });
      transaction.set(firestore.doc(paths.entry), entry);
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
