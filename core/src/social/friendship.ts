export const MAX_FRIEND_COUNT = 500;

/** `users/{userId}/friendships/{friendId}`. Both users have one, with the uids swapped. */
export interface Friendship {
  userId: string;
  friendId: string;
  friendName: string;
  status: 'pending' | 'accepted';
  /** The uid that sent the request. */
  requesterId: string;
  createdAt: string;
}

/** A friendship as the owner of the document sees it. */
export type FriendRelation = 'none' | 'requestSent' | 'requestReceived' | 'friends';

export function getFriendRelation(friendship: Friendship | null | undefined): FriendRelation {
  if (!friendship) return 'none';
  if (friendship.status === 'accepted') return 'friends';
  return friendship.requesterId === friendship.userId ? 'requestSent' : 'requestReceived';
}
