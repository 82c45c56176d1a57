import { z } from 'zod';

import { defineCallable } from '../api/callableContract';
import { documentIdSchema } from '../api/fieldSchemas';
import { accessCodeSchema } from './accessCode';
import type { FriendRelation } from './friendship';
import { groupSettingsSchema, type Group } from './group';

const friendRequestSchema = z.object({ friendUid: documentIdSchema });
const friendCodeRequestSchema = z.object({ friendCode: accessCodeSchema });
const groupRequestSchema = z.object({ groupId: documentIdSchema });
const inviteCodeRequestSchema = z.object({ inviteCode: accessCodeSchema });

/** The caller's friend code, created on first use. */
export const GET_FRIEND_CODE = defineCallable<{ friendCode: string }>()(
  'getFriendCode',
  z.object({}),
);

export interface FriendCodePreview {
  uid: string;
  displayName: string;
}

export const PREVIEW_FRIEND_CODE = defineCallable<FriendCodePreview>()(
  'previewFriendCode',
  friendCodeRequestSchema,
);

const friendTargetSchema = z.union([friendCodeRequestSchema, friendRequestSchema]);
export type FriendTarget = z.output<typeof friendTargetSchema>;

/** Per user, sent and received together. */
export const MAX_PENDING_REQUEST_COUNT = 200;

/** By code, or by the uid of a fellow group member. Two opposite requests make a friendship. */
export const REQUEST_FRIENDSHIP = defineCallable<{ relation: FriendRelation }>()(
  'requestFriendship',
  friendTargetSchema,
);

export const ACCEPT_FRIENDSHIP = defineCallable()('acceptFriendship', friendRequestSchema);

/** Declines or withdraws a request, or ends a friendship. */
export const REMOVE_FRIENDSHIP = defineCallable()('removeFriendship', friendRequestSchema);

const newGroupSchema = groupSettingsSchema.extend(inviteCodeRequestSchema.shape);
export type NewGroup = z.output<typeof newGroupSchema>;

/**
 * The app proposes `inviteCode`; one that is in use fails with `inviteCodeTaken`. If the caller
 * already owns a group with these settings, the response names that group.
 */
export const CREATE_GROUP = defineCallable<{ groupId: string }>()('createGroup', newGroupSchema);

export type GroupPreview = Pick<Group, 'id' | 'name' | 'sport' | 'private' | 'memberCount'>;

export const PREVIEW_INVITE_CODE = defineCallable<GroupPreview>()(
  'previewInviteCode',
  inviteCodeRequestSchema,
);

const joinTargetSchema = z.union([inviteCodeRequestSchema, groupRequestSchema]);
export type JoinTarget = z.output<typeof joinTargetSchema>;

/** By invite code, or by the ID of a public group. */
export const JOIN_GROUP = defineCallable<{ groupId: string }>()('joinGroup', joinTargetSchema);

/** An owner's group passes to the longest-standing member, or is deleted if there is none. */
export const LEAVE_GROUP = defineCallable()('leaveGroup', groupRequestSchema);

export const REMOVE_GROUP_MEMBER = defineCallable()(
  'removeGroupMember',
  groupRequestSchema.extend({ memberUid: documentIdSchema }),
);

export const RENEW_INVITE_CODE = defineCallable()(
  'renewInviteCode',
  groupRequestSchema.extend(inviteCodeRequestSchema.shape),
);

/** Succeeds if the group is already gone. */
export const DELETE_GROUP = defineCallable()('deleteGroup', groupRequestSchema);
