import { ClimbRaceScreen } from '../../screens/races/ClimbRaceScreen';
import { CreateGauntletScreen } from '../../screens/races/CreateGauntletScreen';
import { FriendReplayScreen } from '../../screens/races/FriendReplayScreen';
import { GauntletReplayScreen } from '../../screens/races/GauntletReplayScreen';
import { GauntletScreen } from '../../screens/races/GauntletScreen';
import { GauntletStandingsScreen } from '../../screens/races/GauntletStandingsScreen';
import { ReplayScreen } from '../../screens/races/ReplayScreen';
import type { ScreenComponents } from '../screenComponents';

export type RacesParamList = {
  Replay: { activityId: string };
  FriendReplay: { friendUid: string; activityId: string };
  ClimbRace: { activityId: string; climbIndex: number };
  Gauntlet: { groupId: string; gauntletId: string };
  GauntletStandings: { groupId: string; gauntletId: string };
  GauntletReplay: { groupId: string; gauntletId: string; rivalUid?: string };
  CreateGauntlet: { groupId: string };
};

export const racesScreens: ScreenComponents<RacesParamList> = {
  Replay: ReplayScreen,
  FriendReplay: FriendReplayScreen,
  ClimbRace: ClimbRaceScreen,
  Gauntlet: GauntletScreen,
  GauntletStandings: GauntletStandingsScreen,
  GauntletReplay: GauntletReplayScreen,
  CreateGauntlet: CreateGauntletScreen,
};
