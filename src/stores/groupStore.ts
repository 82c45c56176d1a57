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

/** By group ID; null unless the user is a member. */
export const joinedGroupStore = createLiveResourceStore<JoinedGroup | null, string>({
  name: 'joinedGroup',
  retention: 'evictable',
  subscribe: watchJoinedGroup,
});

/** By group ID. */
export const groupStore = createLiveResourceStore<Group | null, string>({
  name: 'group',
  retention: 'evictable',
  subscribe: (_uid, groupId, observer) => watchGroup(groupId, observer),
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
