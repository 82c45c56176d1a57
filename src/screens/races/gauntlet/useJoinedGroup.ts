import { useResource } from '../../../hooks/useResource';
import { joinedGroupsStore } from '../../../stores/groupStore';

/** The group's name and whether the viewer owns it. Unknown until their groups have loaded. */
export function useJoinedGroup(groupId: string): { name?: string; isOwner: boolean } {
  const groups = useResource(joinedGroupsStore);
  const group =
    groups.status === 'ready' && groups.data.find((joined) => joined.groupId === groupId);
  return group ? { name: group.name, isOwner: group.role === 'owner' } : { isOwner: false };
}
