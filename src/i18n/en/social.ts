import type { SocialErrorCode } from '@tornante/core/social/errorCodes';

export const social = {} as const;

export const socialErrors = {
  friendCodeUnknown: 'Nobody has that friend code. Check it and try again.',
  ownFriendCode: 'That’s your own code. Send it to a friend instead.',
  friendLimitReached: 'You’ve reached the limit of {{limit}} friends.',
  otherFriendLimitReached: 'They’ve reached the limit of {{limit}} friends.',
  friendRequestMissing: 'That request has been withdrawn.',
  notFriends: 'Only friends can see that.',
  inviteCodeUnknown: 'No group has that code. The owner may have renewed it.',
  inviteCodeTaken: 'We couldn’t make an invite code. Try again.',
  groupFull: 'This group is full. A group holds up to {{limit}} members.',
  groupLimitReached: 'You can be in up to {{limit}} groups. Leave one first.',
  removedFromGroup: 'The owner removed you from this group. You need a new code to come back.',
  notGroupMember: 'You’re not a member of this group.',
  notGroupOwner: 'Only the group’s owner can do that.',
  profileHidden: 'Only friends and fellow group members can see this profile.',
} as const satisfies Record<SocialErrorCode, string>;
