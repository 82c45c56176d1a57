import type { ScreenComponents } from '../screenComponents';

export type RacesParamList = {
  Replay: { activityId: string };
  FriendReplay: { friendUid: string; activityId: string };
  ClimbRace: { activityId: string; climbIndex: number };
  Gauntlet: { groupId: string; gauntletId: string };
};

export const racesScreens: ScreenComponents<RacesParamList> = {};
