import { AppError } from '@tornante/core/api/AppError';
import { getGroupPath, getUserCollectionPath, GROUPS_PATH } from '@tornante/core/paths';
import {
  MAX_GROUP_MEMBER_COUNT,
  MAX_GROUPS_PER_USER,
  type Group,
  type GroupInvite,
  type GroupSettings,
} from '@tornante/core/social/group';
import type { NewGroup } from '@tornante/core/social/socialCallables';
import type { User } from '@tornante/core/users/user';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import { runUserTransaction } from '../common/users';
import { readGroup, readJoinedGroups, readMemberships, requireOwnership } from './access';
import { consumeCodeLookup, requireUnusedInviteCode } from './accessCodes';
import { readLeaderboardEntry } from './leaderboardEntries';
import { recordChange } from './outbox';
import {
  buildGroup,
  buildInviteDocuments,
  buildMembershipDocuments,
  getGroupInvitePath,
  getInviteCodePath,
  getMembershipPaths,
} from './socialDocuments';
import { deletePaths, setDocuments } from './transactionWrites';

export async function readInviteCode(groupId: string, transaction: Transaction): Promise<string> {
  const invite = await readDocument<GroupInvite>(getGroupInvitePath(groupId), transaction);
  if (!invite) throw new Error(`Group ${groupId} has no invite document`);
  return invite.inviteCode;
}

/** `group` must have been read in `transaction`, which serializes racing joins on its count. */
export async function addMember(group: Group, user: User, transaction: Transaction): Promise<void> {
  const uid = user.authSubject;
  if (group.memberCount >= MAX_GROUP_MEMBER_COUNT) {
    throw new AppError('groupFull', `Group ${group.id} has ${group.memberCount} members`, {
      limit: MAX_GROUP_MEMBER_COUNT,
    });
  }
  const joinedGroups = firestore.collection(getUserCollectionPath(uid, 'groupMemberships'));
  const { count } = (await transaction.get(joinedGroups.count())).data();
  if (count >= MAX_GROUPS_PER_USER) {
    throw new AppError('groupLimitReached', `uid ${uid} is in ${count} groups`, {
      limit: MAX_GROUPS_PER_USER,
    });
  }
  const entry = await readLeaderboardEntry(user, transaction);
  setDocuments(transaction, buildMembershipDocuments(group, entry, new Date().toISOString()));
  recordChange(transaction, { kind: 'membership', uids: [uid], groupId: group.id });
}

async function findOwnedGroupId(
  uid: string,
  settings: GroupSettings,
  transaction: Transaction,
): Promise<string | undefined> {
  return (await readJoinedGroups(uid, transaction)).find(
    (group) =>
      group.role === 'owner' &&
      group.name === settings.name &&
      group.sport === settings.sport &&
      group.private === settings.private,
  )?.groupId;
}

/** Returns the group's ID. A repeated request finds the group that the first one created. */
export async function createOwnedGroup(
  owner: User,
  { inviteCode, ...settings }: NewGroup,
): Promise<string> {
  const uid = owner.authSubject;
  await consumeCodeLookup(uid);
  return runUserTransaction(owner, async (transaction, currentUser) => {
    const existingId = await findOwnedGroupId(uid, settings, transaction);
    if (existingId) return existingId;
    await requireUnusedInviteCode(inviteCode, transaction);
    const group = buildGroup(firestore.collection(GROUPS_PATH).doc().id, uid, settings);
    await addMember(group, currentUser, transaction);
    setDocuments(transaction, buildInviteDocuments(group.id, inviteCode));
    return group.id;
  });
}

export async function replaceInviteCode(
  owner: User,
  groupId: string,
  inviteCode: string,
): Promise<void> {
  await consumeCodeLookup(owner.authSubject);
  await runUserTransaction(owner, async (transaction) => {
    await requireOwnership(groupId, owner.authSubject, transaction);
    const currentCode = await readInviteCode(groupId, transaction);
    if (currentCode === inviteCode) return;
    await requireUnusedInviteCode(inviteCode, transaction);
    deletePaths(transaction, [getInviteCodePath(currentCode)]);
    setDocuments(transaction, buildInviteDocuments(groupId, inviteCode));
  });
}

/** Ends all access at once. The delivery of the recorded change deletes the subcollections. */
export async function deleteGroupDocuments(
  groupId: string,
  transaction: Transaction,
): Promise<void> {
  const uids = (await readMemberships(groupId, transaction)).map(({ userId }) => userId);
  const inviteCode = await readInviteCode(groupId, transaction);
  deletePaths(transaction, [
    getGroupPath(groupId),
    getInviteCodePath(inviteCode),
    ...uids.flatMap((uid) => Object.values(getMembershipPaths(groupId, uid))),
  ]);
  recordChange(transaction, { kind: 'groupDeletion', uids, groupId });
}

export function deleteOwnedGroup(owner: User, groupId: string): Promise<void> {
  return runUserTransaction(owner, async (transaction) => {
    if (!(await readGroup(groupId, transaction))) return;
    await requireOwnership(groupId, owner.authSubject, transaction);
    await deleteGroupDocuments(groupId, transaction);
  });
}
