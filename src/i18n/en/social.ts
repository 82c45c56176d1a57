import type { SocialErrorCode } from '@tornante/core/social/errorCodes';

export const social = {
  ranking: {
    item: 'Rank {{rank}}, {{name}}, {{valueText}}',
    ownItem: 'Rank {{rank}}, you, {{valueText}}',
    ownRank: 'You’re #{{rank}} of {{entrantCount}}',
    unranked: 'You’re not ranked yet',
  },
} as const;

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
} as const satisfies Record<SocialErrorCode, string>;
