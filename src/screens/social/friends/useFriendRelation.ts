import { getFriendRelation, type FriendRelation } from '@tornante/core/social/friendship';

import { useResource } from '../../../hooks/useResource';
import { friendshipsStore } from '../../../stores/friendStore';

/** Live. Null until the user's friendships have loaded. */
export function useFriendRelation(uid: string | null): FriendRelation | null {
  const friendships = useResource(friendshipsStore);
  if (friendships.status !== 'ready') return null;
  return getFriendRelation(friendships.data.find(({ friendId }) => friendId === uid));
}
