import type { JoinedGroup } from '@tornante/core/social/group';

import { joinedGroupsStore } from '../stores/groupStore';
import { useResource } from './useResource';

/** Live. Undefined if the user is not a member, and until their groups have loaded. */
export function useJoinedGroup(groupId: string): JoinedGroup | undefined {
  const groups = useResource(joinedGroupsStore);
  if (groups.status !== 'ready') return undefined;
  return groups.data.find((group) => group.groupId === groupId);
}
