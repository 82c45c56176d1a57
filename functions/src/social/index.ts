import { getDocumentPath, SERVER_COLLECTIONS } from '@tornante/core/paths';
import { GET_MEMBER_PROFILE } from '@tornante/core/social/memberProfile';
import {
  ACCEPT_FRIENDSHIP,
  CREATE_GROUP,
  DELETE_GROUP,
  GET_FRIEND_CODE,
  JOIN_GROUP,
  LEAVE_GROUP,
  PREVIEW_FRIEND_CODE,
  PREVIEW_INVITE_CODE,
  REMOVE_FRIENDSHIP,
  REMOVE_GROUP_MEMBER,
  RENEW_INVITE_CODE,
  REQUEST_FRIENDSHIP,
} from '@tornante/core/social/socialCallables';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { createUserCallable } from '../common/callables';
import { subscribeToEvent } from '../common/domainEvents';
import { EVENT_PUBLISHER_OPTIONS, STREAM_READER_OPTIONS } from '../common/runtimeOptions';
import {
  consumeCodeLookup,
  getOrCreateFriendCode,
  resolveFriendCode,
  resolveInviteCode,
} from './accessCodes';
import { copyDisplayName, eraseSocialData } from './accountChanges';
import { acceptFriendRequest, endFriendship, sendFriendRequest } from './friends';
import { createOwnedGroup, deleteOwnedGroup, replaceInviteCode } from './groups';
import { updateLeaderboards } from './leaderboardEntries';
import { readMemberProfile } from './memberProfile';
import { beginMembership, endMembership, removeMember } from './memberships';
import { deliverChange, deliverRemainingChanges } from './outbox';

subscribeToEvent('historyRecomputed', updateLeaderboards);
subscribeToEvent('displayNameChanged', ({ user }) => copyDisplayName(user));
subscribeToEvent('userErasing', ({ uid }) => eraseSocialData(uid));

export const onSocialChangeRecorded = onDocumentCreated(
  {
    ...EVENT_PUBLISHER_OPTIONS,
    document: getDocumentPath(SERVER_COLLECTIONS.socialOutbox, '{changeId}'),
    retry: true,
  },
  ({ document }) => deliverChange(document),
);

export const flushSocialOutbox = onSchedule(
  { ...EVENT_PUBLISHER_OPTIONS, schedule: 'every 60 minutes' },
  deliverRemainingChanges,
);

export const getFriendCode = createUserCallable(GET_FRIEND_CODE, {}, async (user) => ({
  friendCode: await getOrCreateFriendCode(user),
}));

export const previewFriendCode = createUserCallable(
  PREVIEW_FRIEND_CODE,
  {},
  async (user, { friendCode }) => {
    const { authSubject, displayName } = await resolveFriendCode(user.authSubject, friendCode);
    return { uid: authSubject, displayName };
  },
);

export const requestFriendship = createUserCallable(
  REQUEST_FRIENDSHIP,
  { rateLimit: { maxCallCount: 100, windowSec: 3600 } },
  async (user, target) => ({ relation: await sendFriendRequest(user, target) }),
);

export const acceptFriendship = createUserCallable(ACCEPT_FRIENDSHIP, {}, (user, { friendUid }) =>
  acceptFriendRequest(user, friendUid),
);

export const removeFriendship = createUserCallable(REMOVE_FRIENDSHIP, {}, (user, { friendUid }) =>
  endFriendship(user, friendUid),
);

export const createGroup = createUserCallable(CREATE_GROUP, {}, async (user, newGroup) => ({
  groupId: await createOwnedGroup(user, newGroup),
}));

export const previewInviteCode = createUserCallable(
  PREVIEW_INVITE_CODE,
  {},
  async (user, { inviteCode }) => {
    await consumeCodeLookup(user.authSubject);
    const group = await resolveInviteCode(inviteCode);
    const { id, name, sport, memberCount } = group;
    return { id, name, sport, private: group.private, memberCount };
  },
);

export const joinGroup = createUserCallable(
  JOIN_GROUP,
  { rateLimit: { maxCallCount: 60, windowSec: 3600 } },
  async (user, target) => ({ groupId: await beginMembership(user, target) }),
);

export const leaveGroup = createUserCallable(LEAVE_GROUP, {}, (user, { groupId }) =>
  endMembership(user, groupId),
);

export const removeGroupMember = createUserCallable(
  REMOVE_GROUP_MEMBER,
  {},
  (user, { groupId, memberUid }) => removeMember(user, groupId, memberUid),
);

export const renewInviteCode = createUserCallable(
  RENEW_INVITE_CODE,
  {},
  (user, { groupId, inviteCode }) => replaceInviteCode(user, groupId, inviteCode),
);

export const deleteGroup = createUserCallable(DELETE_GROUP, {}, (user, { groupId }) =>
  deleteOwnedGroup(user, groupId),
);

export const getMemberProfile = createUserCallable(
  GET_MEMBER_PROFILE,
  { ...STREAM_READER_OPTIONS, rateLimit: { maxCallCount: 120, windowSec: 600 } },
  (viewer, { uid }) => readMemberProfile(viewer, uid),
);
