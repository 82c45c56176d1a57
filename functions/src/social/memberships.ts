import { AppError } from '@tornante/core/api/AppError';
import { getGroupDocumentPath, getGroupPath, type GroupCollection } from '@tornante/core/paths';
import type { Group, Membership } from '@tornante/core/social/group';
import type { JoinTarget } from '@tornante/core/social/socialCallables';
import type { User } from '@tornante/core/users/user';
import type { Transaction } from 'firebase-admin/firestore';

import { deleteDocuments, readDocument, readDocuments } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import { runUserTransaction } from '../common/users';
import { queryMemberships, readGroup, readMembership, requireOwnership } from './access';
import { consumeCodeLookup, resolveInviteCode } from './accessCodes';
import { addMember, deleteGroupDocuments, readInviteCode } from './groups';
import { recordChange } from './outbox';
import { getMembershipPaths } from './socialDocuments';
import { deletePaths } from './transactionWrites';

const REMOVED_MEMBERS: GroupCollection = 'removedMembers';

/** `groups/{groupId}/removedMembers/{userId}`. Only a later invite code readmits the user. */
interface RemovedMember {
  userId: string;
  /** The group's code at the time of the removal. */
  inviteCode: string;
}

function getRemovedMemberPath(groupId: string, uid: string): string {
  return getGroupDocumentPath(groupId, REMOVED_MEMBERS, uid);
}

async function resolveJoinTarget(target: JoinTarget, transaction: Transaction): Promise<Group> {
  if ('inviteCode' in target) return resolveInviteCode(target.inviteCode, transaction);
  const group = await readGroup(target.groupId, transaction);
  if (!group || group.private) {
    throw new AppError('notFound', `groupId ${target.groupId} matches no public group`);
  }
  return group;
}

/** Returns the group's ID. Does nothing for an existing member. */
export async function beginMembership(user: User, target: JoinTarget): Promise<string> {
  const uid = user.authSubject;
  const inviteCode = 'inviteCode' in target ? target.inviteCode : null;
  if (inviteCode) await consumeCodeLookup(uid);
  return runUserTransaction(user, async (transaction, currentUser) => {
    const group = await resolveJoinTarget(target, transaction);
    if (await readMembership(group.id, uid, transaction)) return group.id;
    const removalPath = getRemovedMemberPath(group.id, uid);
    const removal = await readDocument<RemovedMember>(removalPath, transaction);
    if (removal && (inviteCode === null || inviteCode === removal.inviteCode)) {
      throw new AppError('removedFromGroup', `uid ${uid} was removed from group ${group.id}`);
    }
    await addMember(group, currentUser, transaction);
    if (removal) deletePaths(transaction, [removalPath]);
    return group.id;
  });
}

async function findSuccessorUid(group: Group, transaction: Transaction): Promise<string | null> {
  const earliest = await readDocuments<Membership>(
    queryMemberships(group.id).limit(2),
    transaction,
  );
  return earliest.find(({ userId }) => userId !== group.ownerId)?.userId ?? null;
}

/** Passes an owner's group on, or deletes it if it becomes empty. Does nothing for a non-member. */
export async function deleteMembership(
  groupId: string,
  uid: string,
  transaction: Transaction,
): Promise<void> {
  const group = await readGroup(groupId, transaction);
  if (!group || !(await readMembership(groupId, uid, transaction))) return;
  const wasOwner = group.ownerId === uid;
  const ownerId = wasOwner ? await findSuccessorUid(group, transaction) : group.ownerId;
  if (ownerId === null) return deleteGroupDocuments(groupId, transaction);

  if (wasOwner) {
    const { membership, joinedGroup } = getMembershipPaths(groupId, ownerId);
    transaction.update(firestore.doc(membership), { role: 'owner' });
    transaction.update(firestore.doc(joinedGroup), { role: 'owner' });
  }
  const memberCount = group.memberCount - 1;
  transaction.update(firestore.doc(getGroupPath(groupId)), { ownerId, memberCount });
  deletePaths(transaction, Object.values(getMembershipPaths(groupId, uid)));
  recordChange(transaction, { kind: 'membership', uids: [uid], groupId, wasOwner });
}

export function endMembership(user: User, groupId: string): Promise<void> {
  return runUserTransaction(user, (transaction) =>
    deleteMembership(groupId, user.authSubject, transaction),
  );
}

export function removeMember(owner: User, groupId: string, memberUid: string): Promise<void> {
  return runUserTransaction(owner, async (transaction) => {
    await requireOwnership(groupId, owner.authSubject, transaction);
    if (memberUid === owner.authSubject) {
      throw new AppError('invalidRequest', 'memberUid must not be the owner; use leaveGroup');
    }
    if (!(await readMembership(groupId, memberUid, transaction))) return;
    const inviteCode = await readInviteCode(groupId, transaction);
    await deleteMembership(groupId, memberUid, transaction);
    const removal: RemovedMember = { userId: memberUid, inviteCode };
    transaction.set(firestore.doc(getRemovedMemberPath(groupId, memberUid)), removal);
  });
}

export function deleteRemovalRecords(uid: string): Promise<void> {
  return deleteDocuments(firestore.collectionGroup(REMOVED_MEMBERS).where('userId', '==', uid));
}
