// Who may see whom. With a `transaction`, the answer holds until that transaction commits.
import { AppError } from '@tornante/core/api/AppError';
import { getGroupCollectionPath, getGroupPath, getUserCollectionPath } from '@tornante/core/paths';
import type { Friendship } from '@tornante/core/social/friendship';
import type { Group, JoinedGroup, Membership } from '@tornante/core/social/group';
import type { Query, Transaction } from 'firebase-admin/firestore';

import { readDocument, readDocuments } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import { getFriendshipPath, getMembershipPaths } from './socialDocuments';

export function readGroup(groupId: string, transaction?: Transaction): Promise<Group | null> {
  return readDocument<Group>(getGroupPath(groupId), transaction);
}

export function readMembership(
  groupId: string,
  uid: string,
  transaction?: Transaction,
): Promise<Membership | null> {
  return readDocument<Membership>(getMembershipPaths(groupId, uid).membership, transaction);
}

export function queryMemberships(groupId: string): Query {
  return firestore.collection(getGroupCollectionPath(groupId, 'memberships')).orderBy('joinedAt');
}

/** The members of a group, longest-standing first. */
export function readMemberships(groupId: string, transaction?: Transaction): Promise<Membership[]> {
  return readDocuments<Membership>(queryMemberships(groupId), transaction);
}

/** Returns the group, or fails with `notGroupMember`. */
export async function requireMembership(
  groupId: string,
  uid: string,
  transaction?: Transaction,
): Promise<Group> {
  const [group, membership] = await Promise.all([
    readGroup(groupId, transaction),
    readMembership(groupId, uid, transaction),
  ]);
  if (!group || !membership) {
    throw new AppError('notGroupMember', `uid ${uid} is not a member of group ${groupId}`);
  }
  return group;
}

/** Returns the group, or fails with `notGroupMember` or `notGroupOwner`. */
export async function requireOwnership(
  groupId: string,
  uid: string,
  transaction?: Transaction,
): Promise<Group> {
  const group = await requireMembership(groupId, uid, transaction);
  if (group.ownerId !== uid) {
    throw new AppError('notGroupOwner', `uid ${uid} is not the owner of group ${groupId}`);
  }
  return group;
}

export function readJoinedGroups(uid: string, transaction?: Transaction): Promise<JoinedGroup[]> {
  const query = firestore.collection(getUserCollectionPath(uid, 'groupMemberships'));
  return readDocuments<JoinedGroup>(query, transaction);
}

export async function listGroupIds(uid: string, transaction?: Transaction): Promise<string[]> {
  return (await readJoinedGroups(uid, transaction)).map(({ groupId }) => groupId);
}

export async function readCommonGroups(uid: string, otherUid: string): Promise<JoinedGroup[]> {
  const [groups, otherGroupIds] = await Promise.all([
    readJoinedGroups(uid),
    listGroupIds(otherUid),
  ]);
  return groups.filter(({ groupId }) => otherGroupIds.includes(groupId));
}

/** Pending or accepted. */
export function readFriendship(
  uid: string,
  friendUid: string,
  transaction?: Transaction,
): Promise<Friendship | null> {
  return readDocument<Friendship>(getFriendshipPath(uid, friendUid), transaction);
}

/** Pending and accepted. */
export function readFriendships(uid: string, transaction?: Transaction): Promise<Friendship[]> {
  const query = firestore.collection(getUserCollectionPath(uid, 'friendships'));
  return readDocuments<Friendship>(query, transaction);
}

export async function areFriends(
  uid: string,
  friendUid: string,
  transaction?: Transaction,
): Promise<boolean> {
  return (await readFriendship(uid, friendUid, transaction))?.status === 'accepted';
}

/** Returns the accepted friendship, or fails with `notFriends`. */
export async function requireFriendship(
  uid: string,
  friendUid: string,
  transaction?: Transaction,
): Promise<Friendship> {
  const friendship = await readFriendship(uid, friendUid, transaction);
  if (friendship?.status !== 'accepted') {
    throw new AppError('notFriends', `uid ${uid} has no accepted friendship with ${friendUid}`);
  }
  return friendship;
}

export function queryFriendships(uid: string, status: Friendship['status']): Query {
  return firestore
    .collection(getUserCollectionPath(uid, 'friendships'))
    .where('status', '==', status);
}

/** Accepted friends only. */
export async function listFriendUids(uid: string, transaction?: Transaction): Promise<string[]> {
  const friendships = await readDocuments<Friendship>(
    queryFriendships(uid, 'accepted'),
    transaction,
  );
  return friendships.map(({ friendId }) => friendId);
}
