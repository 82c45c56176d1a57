// Paths and contents of the documents that record a friendship or membership. No I/O.
import {
  getGroupDocumentPath,
  getGroupPath,
  getDocumentPath,
  getUserDocumentPath,
  SERVER_COLLECTIONS,
} from '@tornante/core/paths';
import type { Friendship } from '@tornante/core/social/friendship';
import {
  GROUP_INVITE_ID,
  normalizeSearchText,
  type Group,
  type GroupInvite,
  type GroupSettings,
  type JoinedGroup,
  type Membership,
} from '@tornante/core/social/group';
import {
  EMPTY_LEADERBOARD_VALUES,
  type LeaderboardEntry,
  type LeaderboardValues,
} from '@tornante/core/social/leaderboard';
import type { User } from '@tornante/core/users/user';

export type DocumentsByPath = Record<string, object>;

/** The original from which every copy of a user's leaderboard entry is made. */
export interface SharedProfile {
  historyVersion: number;
  values: LeaderboardValues;
}

/** `inviteCodes/{inviteCode}`. */
export interface InviteCodeLookup {
  groupId: string;
}

export function getSharedProfilePath(uid: string): string {
  return getUserDocumentPath(uid, 'sharedProfiles', 'leaderboard');
}

export function getFriendshipPath(uid: string, friendUid: string): string {
  return getUserDocumentPath(uid, 'friendships', friendUid);
}

export function getFriendEntryPath(viewerUid: string, memberUid: string): string {
  return getUserDocumentPath(viewerUid, 'leaderboardRows', memberUid);
}

export function getMembershipPaths(
  groupId: string,
  uid: string,
): { membership: string; joinedGroup: string; entry: string } {
  return {
    membership: getGroupDocumentPath(groupId, 'memberships', uid),
    joinedGroup: getUserDocumentPath(uid, 'groupMemberships', groupId),
    entry: getGroupDocumentPath(groupId, 'leaderboardRows', uid),
  };
}

export function getGroupInvitePath(groupId: string): string {
  return getGroupDocumentPath(groupId, 'invites', GROUP_INVITE_ID);
}

export function getInviteCodePath(inviteCode: string): string {
  return getDocumentPath(SERVER_COLLECTIONS.inviteCodes, inviteCode);
}

export function buildLeaderboardEntry(
  { authSubject, displayName }: Pick<User, 'authSubject' | 'displayName'>,
  values: LeaderboardValues = EMPTY_LEADERBOARD_VALUES,
): LeaderboardEntry {
  return { userId: authSubject, displayName, ...values };
}

export function buildGroup(id: string, ownerId: string, settings: GroupSettings): Group {
  return {
    ...settings,
    id,
    searchName: normalizeSearchText(settings.name),
    ownerId,
    memberCount: 0,
    createdAt: new Date().toISOString(),
  };
}

export function buildInviteDocuments(groupId: string, inviteCode: string): DocumentsByPath {
  return {
    [getGroupInvitePath(groupId)]: { inviteCode } satisfies GroupInvite,
    [getInviteCodePath(inviteCode)]: { groupId } satisfies InviteCodeLookup,
  };
}

/** Everything that changes when `member` joins `group`, the group's `memberCount` included. */
export function buildMembershipDocuments(
  group: Group,
  member: LeaderboardEntry,
  joinedAt: string,
): DocumentsByPath {
  const { userId, displayName } = member;
  const paths = getMembershipPaths(group.id, userId);
  const role = userId === group.ownerId ? 'owner' : 'member';
  const membership: Membership = { groupId: group.id, userId, displayName, role, joinedAt };
  const joinedGroup: JoinedGroup = {
    groupId: group.id,
    name: group.name,
    sport: group.sport,
    private: group.private,
    role,
    joinedAt,
  };
  return {
    [getGroupPath(group.id)]: { ...group, memberCount: group.memberCount + 1 } satisfies Group,
    [paths.membership]: membership,
    [paths.joinedGroup]: joinedGroup,
    [paths.entry]: member,
  };
}

/** Both sides of a friendship and, once it is accepted, both users' entries on both boards. */
export function buildFriendshipDocuments(
  requester: LeaderboardEntry,
  recipient: LeaderboardEntry,
  status: Friendship['status'],
): DocumentsByPath {
  const createdAt = new Date().toISOString();
  const documents: DocumentsByPath = {};
  for (const [owner, friend] of [
    [requester, recipient],
    [recipient, requester],
  ]) {
    documents[getFriendshipPath(owner.userId, friend.userId)] = {
      userId: owner.userId,
      friendId: friend.userId,
      friendName: friend.displayName,
      status,
      requesterId: requester.userId,
      createdAt,
    } satisfies Friendship;
    if (status === 'accepted') {
      documents[getFriendEntryPath(owner.userId, owner.userId)] = owner;
      documents[getFriendEntryPath(owner.userId, friend.userId)] = friend;
    }
  }
  return documents;
}
