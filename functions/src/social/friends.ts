import { AppError } from '@tornante/core/api/AppError';
import {
  getFriendRelation,
  MAX_FRIEND_COUNT,
  type FriendRelation,
  type Friendship,
} from '@tornante/core/social/friendship';
import {
  MAX_PENDING_REQUEST_COUNT,
  type FriendTarget,
} from '@tornante/core/social/socialCallables';
import type { User } from '@tornante/core/users/user';
import type { Transaction } from 'firebase-admin/firestore';

import { readUser, runUserTransaction } from '../common/users';
import { queryFriendships, readCommonGroups, readFriendship } from './access';
import { resolveFriendCode } from './accessCodes';
import { readLeaderboardEntry } from './leaderboardEntries';
import { recordChange } from './outbox';
import { buildFriendshipDocuments, getFriendEntryPath, getFriendshipPath } from './socialDocuments';
import { deletePaths, setDocuments } from './transactionWrites';

const FRIENDSHIP_LIMITS = {
  accepted: {
    limit: MAX_FRIEND_COUNT,
    ownCode: 'friendLimitReached',
    otherCode: 'otherFriendLimitReached',
  },
  pending: {
    limit: MAX_PENDING_REQUEST_COUNT,
    ownCode: 'requestLimitReached',
    otherCode: 'otherRequestLimitReached',
  },
} as const;

/** Fails unless both users can have one more friendship of this status. */
async function requireCapacity(
  uid: string,
  friendUid: string,
  status: Friendship['status'],
  transaction: Transaction,
): Promise<void> {
  const { limit, ownCode, otherCode } = FRIENDSHIP_LIMITS[status];
  for (const countedUid of [uid, friendUid]) {
    const { count } = (await transaction.get(queryFriendships(countedUid, status).count())).data();
    if (count >= limit) {
      const message = `uid ${countedUid} has ${count} ${status} friendships`;
      throw new AppError(countedUid === uid ? ownCode : otherCode, message, { limit });
    }
  }
}

/** `user` sends the request if `status` is pending, and accepts it otherwise. */
async function writeFriendship(
  user: User,
  friendUid: string,
  status: Friendship['status'],
  transaction: Transaction,
): Promise<void> {
  const friend = await readUser(friendUid, transaction);
  if (!friend) throw new AppError('notFound', `friendUid ${friendUid} has no profile`);
  await requireCapacity(user.authSubject, friendUid, 'accepted', transaction);
  const ownEntry = await readLeaderboardEntry(user, transaction);
  const friendEntry = await readLeaderboardEntry(friend, transaction);
  if (status === 'pending') {
    await requireCapacity(user.authSubject, friendUid, 'pending', transaction);
    setDocuments(transaction, buildFriendshipDocuments(ownEntry, friendEntry, status));
  } else {
    setDocuments(transaction, buildFriendshipDocuments(friendEntry, ownEntry, status));
    recordChange(transaction, { kind: 'friendship', uids: [user.authSubject, friendUid] });
  }
}

async function resolveFriendTarget(uid: string, target: FriendTarget): Promise<string> {
  if ('friendCode' in target) return (await resolveFriendCode(uid, target.friendCode)).authSubject;
  const { friendUid } = target;
  if (friendUid === uid || (await readCommonGroups(uid, friendUid)).length === 0) {
    throw new AppError('forbidden', `friendUid ${friendUid} is not a fellow member of ${uid}`);
  }
  return friendUid;
}

export async function sendFriendRequest(user: User, target: FriendTarget): Promise<FriendRelation> {
  const uid = user.authSubject;
  const friendUid = await resolveFriendTarget(uid, target);
  return runUserTransaction(user, async (transaction, currentUser) => {
    const relation = getFriendRelation(await readFriendship(uid, friendUid, transaction));
    if (relation === 'none') {
      await writeFriendship(currentUser, friendUid, 'pending', transaction);
      return 'requestSent';
    }
    if (relation === 'requestReceived') {
      await writeFriendship(currentUser, friendUid, 'accepted', transaction);
      return 'friends';
    }
    return relation;
  });
}

export function acceptFriendRequest(user: User, friendUid: string): Promise<void> {
  const uid = user.authSubject;
  return runUserTransaction(user, async (transaction, currentUser) => {
    const relation = getFriendRelation(await readFriendship(uid, friendUid, transaction));
    if (relation === 'friends') return;
    if (relation !== 'requestReceived') {
      throw new AppError('friendRequestMissing', `uid ${uid} has no request from ${friendUid}`);
    }
    await writeFriendship(currentUser, friendUid, 'accepted', transaction);
  });
}

/** Removes a pending or accepted friendship from both sides. Does nothing if there is none. */
export async function deleteFriendship(
  uid: string,
  friendUid: string,
  transaction: Transaction,
): Promise<void> {
  const friendship = await readFriendship(uid, friendUid, transaction);
  if (!friendship) return;
  deletePaths(transaction, [
    getFriendshipPath(uid, friendUid),
    getFriendshipPath(friendUid, uid),
    getFriendEntryPath(uid, friendUid),
    getFriendEntryPath(friendUid, uid),
  ]);
  if (friendship.status === 'accepted') {
    recordChange(transaction, { kind: 'friendship', uids: [uid, friendUid] });
  }
}

export function endFriendship(user: User, friendUid: string): Promise<void> {
  return runUserTransaction(user, (transaction) =>
    deleteFriendship(user.authSubject, friendUid, transaction),
  );
}
