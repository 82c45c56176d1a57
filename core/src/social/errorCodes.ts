export type SocialErrorCode =
  | 'friendCodeUnknown'
  | 'ownFriendCode'
  | 'friendLimitReached'
  | 'otherFriendLimitReached'
  | 'friendRequestMissing'
  | 'notFriends'
  | 'inviteCodeUnknown'
  | 'inviteCodeTaken'
  | 'groupFull'
  | 'groupLimitReached'
  | 'removedFromGroup'
  | 'notGroupMember'
  | 'notGroupOwner';
