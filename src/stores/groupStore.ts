import { hasErrorCode } from '@tornante/core/api/AppError';
import type { Group, JoinedGroup, Membership } from '@tornante/core/social/group';
import type { GroupPreview } from '@tornante/core/social/socialCallables';

import {
  previewInviteCode,
  searchPublicGroups,
  watchGroup,
  watchInviteCode,
  watchJoinedGroup,
  watchJoinedGroups,
  watchMemberships,
} from '../services/groupService';
import type { Observer } from '../services/listeners';
import { createLiveResourceStore, createResourceStore } from './resources/resourceStore';

export {
  createGroup,
  deleteGroup,
  joinGroup,
  leaveGroup,
  removeGroupMember,
  renewInviteCode,
} from '../services/groupService';

/** The user's groups, in the order of joining. */
export const joinedGroupsStore = createLiveResourceStore<JoinedGroup[]>({
  name: 'joinedGroups',
  retention: 'evictable',
  subscribe: (uid, _key, observer) => watchJoinedGroups(uid, observer),
});

function removeJoinedGroup(groupId: string): void {
  const otherGroups = joinedGroupsStore.getData()?.filter((group) => group.groupId !== groupId);
  if (otherGroups) joinedGroupsStore.setData(undefined, otherGroups);
}

/**
 * For a listener on data that only members can read. Its denial removes the group from
 * `joinedGroupsStore`, whose own listener may be detached, or held back by that denial.
 */
export function observeAsMember<Data>(
  groupId: string | null,
  observer: Observer<Data>,
): Observer<Data> {
  if (groupId === null) return observer;
  return {
    onData: observer.onData,
    onError(error) {
      if (hasErrorCode(error, 'forbidden')) removeJoinedGroup(groupId);
      observer.onError(error);
    },
  };
}

/** By group ID; null unless the user is a member. */
export const joinedGroupStore = createLiveResourceStore<JoinedGroup | null, string>({
  name: 'joinedGroup',
  retention: 'evictable',
  subscribe: (uid, groupId, observer) =>
    watchJoinedGroup(uid, groupId, {
      onData(joinedGroup) {
        if (!joinedGroup) removeJoinedGroup(groupId);
        observer.onData(joinedGroup);
      },
      onError: observer.onError,
    }),
});

/** By group ID. */
export const groupStore = createLiveResourceStore<Group | null, string>({
  name: 'group',
  retention: 'evictable',
  subscribe: (_uid, groupId, observer) => watchGroup(groupId, observeAsMember(groupId, observer)),
});

/** By group ID; longest-standing member first. */
export const groupMembersStore = createLiveResourceStore<Membership[], string>({
  name: 'groupMembers',
  retention: 'evictable',
  subscribe: (_uid, groupId, observer) => watchMemberships(groupId, observer),
});

/** By group ID. */
export const inviteCodeStore = createLiveResourceStore<string, string>({
  name: 'inviteCode',
  retention: 'evictable',
  subscribe: (_uid, groupId, observer) => watchInviteCode(groupId, observer),
});

/** By search text. */
export const groupSearchStore = createResourceStore<Group[], string>({
  name: 'groupSearch',
  retention: 'none',
  load: (_uid, searchText) => searchPublicGroups(searchText),
});

/** By invite code. */
export const invitePreviewStore = createResourceStore<GroupPreview, string>({
  name: 'invitePreview',
  retention: 'none',
  load: (_uid, inviteCode) => previewInviteCode(inviteCode),
});
