import { AddFriendScreen } from '../../screens/social/friends/AddFriendScreen';
import { FriendsScreen } from '../../screens/social/friends/FriendsScreen';
import { CreateGroupScreen } from '../../screens/social/groups/CreateGroupScreen';
import { GroupLeaderboardScreen } from '../../screens/social/groups/GroupLeaderboardScreen';
import { GroupMembersScreen } from '../../screens/social/groups/GroupMembersScreen';
import { GroupScreen } from '../../screens/social/groups/GroupScreen';
import { GroupSearchScreen } from '../../screens/social/groups/GroupSearchScreen';
import { GroupStoriesScreen } from '../../screens/social/groups/GroupStoriesScreen';
import { JoinGroupScreen } from '../../screens/social/groups/JoinGroupScreen';
import { MemberProfileScreen } from '../../screens/social/profile/MemberProfileScreen';
import { SocialScreen } from '../../screens/social/SocialScreen';
import type { ScreenComponents } from '../screenComponents';

export type SocialTabParamList = { Social: undefined };

export type SocialParamList = {
  Friends: undefined;
  AddFriend: { friendCode: string };
  JoinGroup: { inviteCode: string };
  GroupSearch: undefined;
  CreateGroup: undefined;
  Group: { groupId: string };
  GroupLeaderboard: { groupId: string };
  GroupMembers: { groupId: string };
  GroupStories: { groupId: string };
  MemberProfile: { uid: string };
};

export const socialTabScreens: ScreenComponents<SocialTabParamList> = { Social: SocialScreen };

export const socialScreens: ScreenComponents<SocialParamList> = {
  Friends: FriendsScreen,
  AddFriend: AddFriendScreen,
  JoinGroup: JoinGroupScreen,
  GroupSearch: GroupSearchScreen,
  CreateGroup: CreateGroupScreen,
  Group: GroupScreen,
  GroupLeaderboard: GroupLeaderboardScreen,
  GroupMembers: GroupMembersScreen,
  GroupStories: GroupStoriesScreen,
  MemberProfile: MemberProfileScreen,
};
