import { useResource } from '../../../hooks/useResource';
import { joinedGroupsStore } from '../../../stores/groupStore';

/** Live. False until the user's groups have loaded. */
export function useIsMember(groupId: string): boolean {
  const groups = useResource(joinedGroupsStore);
  return groups.status === 'ready' && groups.data.some((group) => group.groupId === groupId);
}
