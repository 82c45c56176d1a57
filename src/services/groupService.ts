import { AppError, hasErrorCode } from '@tornante/core/api/AppError';
import {
  getGroupCollectionPath,
  getGroupDocumentPath,
  getGroupPath,
  getUserCollectionPath,
  getUserDocumentPath,
  GROUPS_PATH,
} from '@tornante/core/paths';
import { ACCESS_CODE_LENGTH, encodeAccessCode } from '@tornante/core/social/accessCode';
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
  CREATE_GROUP,
  DELETE_GROUP,
  JOIN_GROUP,
  LEAVE_GROUP,
  PREVIEW_INVITE_CODE,
  REMOVE_GROUP_MEMBER,
  RENEW_INVITE_CODE,
  type GroupPreview,
  type JoinTarget,
} from '@tornante/core/social/socialCallables';
import { getRandomBytes } from 'expo-crypto';
import { limit, orderBy, where } from 'firebase/firestore';

import { callFunction } from './callFunction';
import { fetchDocuments } from './documents';
import { watchDocument, watchDocuments, type Observer, type Unsubscribe } from './listeners';

const MAX_SEARCH_RESULT_COUNT = 30;
const LAST_CODE_POINT = '\u{10ffff}';

export function watchJoinedGroups(uid: string, observer: Observer<JoinedGroup[]>): Unsubscribe {
  const path = getUserCollectionPath(uid, 'groupMemberships');
  return watchDocuments(path, [orderBy('joinedAt')], observer);
}

/**
 * Yields null once the user is not a member. A removal arrives as the deletion of the user's own
 * document or as a denial of their membership document, and the denial can hold back the deletion.
 */
export function watchJoinedGroup(
  uid: string,
  groupId: string,
  observer: Observer<JoinedGroup | null>,
): Unsubscribe {
  const stopWatchingOwnCopy = watchDocument(
    getUserDocumentPath(uid, 'groupMemberships', groupId),
    observer,
  );
  const stopWatchingAccess = watchDocument(getGroupDocumentPath(groupId, 'memberships', uid), {
    onData(membership) {
      if (!membership) observer.onData(null);
    },
    onError: (error) =>
      hasErrorCode(error, 'forbidden') ? observer.onData(null) : observer.onError(error),
  });
  return () => {
    stopWatchingOwnCopy();
    stopWatchingAccess();
  };
}

export function watchGroup(groupId: string, observer: Observer<Group | null>): Unsubscribe {
  return watchDocument(getGroupPath(groupId), observer);
}

export function watchMemberships(groupId: string, observer: Observer<Membership[]>): Unsubscribe {
  const path = getGroupCollectionPath(groupId, 'memberships');
  return watchDocuments(path, [orderBy('joinedAt')], observer);
}

export function watchInviteCode(groupId: string, observer: Observer<string>): Unsubscribe {
  return watchDocument<GroupInvite>(getGroupDocumentPath(groupId, 'invites', GROUP_INVITE_ID), {
    onData: (invite) =>
      invite
        ? observer.onData(invite.inviteCode)
        : observer.onError(new AppError('notFound', `Group ${groupId} has no invite`)),
    onError: observer.onError,
  });
}

/** The public groups whose name starts with `searchText`; the largest ones if it is blank. */
export function searchPublicGroups(searchText: string): Promise<Group[]> {
  const prefix = normalizeSearchText(searchText);
  const constraints = prefix
    ? [where('searchName', '>=', prefix), where('searchName', '<=', prefix + LAST_CODE_POINT)]
    : [orderBy('memberCount', 'desc')];
  return fetchDocuments<Group>(GROUPS_PATH, [
    where('private', '==', false),
    ...constraints,
    limit(MAX_SEARCH_RESULT_COUNT),
  ]);
}

function generateInviteCode(): string {
  return encodeAccessCode(getRandomBytes(ACCESS_CODE_LENGTH));
}

/** Returns the new group's ID. */
export async function createGroup(settings: GroupSettings): Promise<string> {
  const request = { ...settings, inviteCode: generateInviteCode() };
  return (await callFunction(CREATE_GROUP, request)).groupId;
}

export function renewInviteCode(groupId: string): Promise<void> {
  return callFunction(RENEW_INVITE_CODE, { groupId, inviteCode: generateInviteCode() });
}

export function previewInviteCode(inviteCode: string): Promise<GroupPreview> {
  return callFunction(PREVIEW_INVITE_CODE, { inviteCode });
}

export async function joinGroup(target: JoinTarget): Promise<void> {
  await callFunction(JOIN_GROUP, target);
}

export function leaveGroup(groupId: string): Promise<void> {
  return callFunction(LEAVE_GROUP, { groupId });
}

export function removeGroupMember(groupId: string, memberUid: string): Promise<void> {
  return callFunction(REMOVE_GROUP_MEMBER, { groupId, memberUid });
}

export function deleteGroup(groupId: string): Promise<void> {
  return callFunction(DELETE_GROUP, { groupId });
}
