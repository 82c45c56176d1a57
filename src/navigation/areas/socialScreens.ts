import type { ScreenComponents } from '../screenComponents';

export type SocialTabParamList = { Social: undefined };

export type SocialParamList = {
  Friends: undefined;
  AddFriend: { friendCode: string };
  JoinGroup: { inviteCode: string };
  Group: { groupId: string };
  MemberProfile: { uid: string };
};

export const socialTabScreens: ScreenComponents<SocialTabParamList> = {};

export const socialScreens: ScreenComponents<SocialParamList> = {};
