import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

import type { ActivitiesParamList, ActivitiesTabParamList } from './areas/activitiesScreens';
import type { CoachTabParamList } from './areas/coachScreens';
import type { HistoryParamList, HistoryTabParamList } from './areas/historyScreens';
import type { ImportsParamList } from './areas/importsScreens';
import type { PremiumParamList } from './areas/premiumScreens';
import type { RacesParamList } from './areas/racesScreens';
import type { RoutesParamList, RoutesTabParamList } from './areas/routesScreens';
import type { SettingsParamList } from './areas/settingsScreens';
import type { SocialParamList, SocialTabParamList } from './areas/socialScreens';
import type { StoriesParamList } from './areas/storiesScreens';
import type { TerritoriesParamList } from './areas/territoriesScreens';

export type TabParamList = {
  HomeTab: NavigatorScreenParams<HistoryTabParamList> | undefined;
  ActivitiesTab: NavigatorScreenParams<ActivitiesTabParamList> | undefined;
  RoutesTab: NavigatorScreenParams<RoutesTabParamList> | undefined;
  SocialTab: NavigatorScreenParams<SocialTabParamList> | undefined;
  CoachTab: NavigatorScreenParams<CoachTabParamList> | undefined;
};

export type DrawerParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined };

/** Screens that several tabs open. They cover the tab bar, and each is registered once. */
export type SharedParamList = ActivitiesParamList &
  HistoryParamList &
  ImportsParamList &
  PremiumParamList &
  RacesParamList &
  RoutesParamList &
  SettingsParamList &
  SocialParamList &
  StoriesParamList &
  TerritoriesParamList;

export type AppParamList = SharedParamList & {
  Main: NavigatorScreenParams<DrawerParamList> | undefined;
};

/** A screen inside a tab's stack can be opened by name only from that tab. */
export type ScreenParamList = AppParamList &
  HistoryTabParamList &
  ActivitiesTabParamList &
  RoutesTabParamList &
  SocialTabParamList &
  CoachTabParamList;

export interface ScreenProps<Name extends keyof ScreenParamList> {
  route: RouteProp<ScreenParamList, Name>;
}
