import { randomBytes } from 'node:crypto';

import { AppError } from '@tornante/core/api/AppError';
import { getDocumentPath, getUserDocumentPath, SERVER_COLLECTIONS } from '@tornante/core/paths';
import { ACCESS_CODE_LENGTH, encodeAccessCode } from '@tornante/core/social/accessCode';
import type { Group } from '@tornante/core/social/group';
import type { User } from '@tornante/core/users/user';
import type { Transaction } from 'firebase-admin/firestore';

import { deleteDocuments, readDocument } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { readUser, runUserTransaction } from '../common/users';
import { readGroup } from './access';
import { getInviteCodePath, type InviteCodeLookup } from './socialDocuments';

export const CODE_LOOKUP_LIMIT: RateLimit = { maxCallCount: 40, windowSec: 3600 };

/** `friendCodes/{friendCode}`. */
interface FriendCodeLookup {
  uid: string;
}

function getFriendCodePath(friendCode: string): string {
  return getDocumentPath(SERVER_COLLECTIONS.friendCodes, friendCode);
}

/** One counter covers every call whose outcome reveals whether a code exists. */
export function consumeCodeLookup(uid: string): Promise<void> {
  return consumeRateLimit(uid, 'codeLookup', CODE_LOOKUP_LIMIT);
}

export function generateAccessCode(): string {
  return encodeAccessCode(randomBytes(ACCESS_CODE_LENGTH));
}

export function getOrCreateFriendCode(user: User): Promise<string> {
  const uid = user.authSubject;
  const ownCodePath = getUserDocumentPath(uid, 'serverState', 'friendCode');
  return runUserTransaction(user, async (transaction) => {
    const stored = await readDocument<{ friendCode: string }>(ownCodePath, transaction);
    if (stored) return stored.friendCode;
    let friendCode = generateAccessCode();
    while (await readDocument(getFriendCodePath(friendCode), transaction)) {
      friendCode = generateAccessCode();
    }
    const lookup: FriendCodeLookup = { uid };
    transaction.set(firestore.doc(getFriendCodePath(friendCode)), lookup);
    transaction.set(firestore.doc(ownCodePath), { friendCode });
    return friendCode;
  });
}

export function deleteFriendCode(uid: string): Promise<void> {
  return deleteDocuments(
    firestore.collection(SERVER_COLLECTIONS.friendCodes).where('uid', '==', uid),
  );
}

/** The user who owns `friendCode`. Counts as one look-up by `callerUid`. */
export async function resolveFriendCode(callerUid: string, friendCode: string): Promise<User> {
  await consumeCodeLookup(callerUid);
  const lookup = await readDocument<FriendCodeLookup>(getFriendCodePath(friendCode));
  const owner = lookup && (await readUser(lookup.uid));
  if (!owner) throw new AppError('friendCodeUnknown', 'friendCode matches no user');
  if (owner.authSubject === callerUid) {
    throw new AppError('ownFriendCode', 'friendCode belongs to the caller');
  }
  return owner;
}

/** The group that `inviteCode` opens. The caller counts the look-up. */
export async function resolveInviteCode(
  inviteCode: string,
  transaction?: Transaction,
): Promise<Group> {
  const lookup = await readDocument<InviteCodeLookup>(getInviteCodePath(inviteCode), transaction);
  const group = lookup && (await readGroup(lookup.groupId, transaction));
  if (!group) throw new AppError('inviteCodeUnknown', 'inviteCode matches no group');
  return group;
}

export async function requireUnusedInviteCode(
  inviteCode: string,
  transaction: Transaction,
): Promise<void> {
  if (await readDocument(getInviteCodePath(inviteCode), transaction)) {
    throw new AppError('inviteCodeTaken', 'inviteCode is already in use');
  }
}
