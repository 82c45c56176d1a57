import type { JoinedGroup } from '@tornante/core/social/group';
import { useState } from 'react';

import { useResource } from '../../hooks/useResource';
import { friendshipsStore } from '../../stores/friendStore';
import { joinedGroupsStore } from '../../stores/groupStore';

/** Whose leaderboards and stories the Social tab shows. */
export interface Scope {
  groups: JoinedGroup[];
  /** Undefined for the user's friends. */
  selectedGroup: JoinedGroup | undefined;
  /** Null selects the user's friends. */
  selectGroup: (groupId: string | null) => void;
}

/** Starts at the friends or, for a user who has none, at their first group. */
export function useScope(): Scope {
  const joinedGroups = useResource(joinedGroupsStore);
  const friendships = useResource(friendshipsStore);
  const [chosenGroupId, selectGroup] = useState<string | null>();
  const groups = joinedGroups.status === 'ready' ? joinedGroups.data : [];
  const hasNoFriends =
    friendships.status === 'ready' && !friendships.data.some(({ status }) => status === 'accepted');
  const selectedGroup =
    chosenGroupId === undefined && hasNoFriends
      ? groups.at(0)
      : groups.find(({ groupId }) => groupId === chosenGroupId);
  return { groups, selectedGroup, selectGroup };
}
