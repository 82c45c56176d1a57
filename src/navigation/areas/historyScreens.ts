import { HomeScreen } from '../../screens/history/home/HomeScreen';
import { MedalsScreen } from '../../screens/history/medals/MedalsScreen';
import { PowerBestsScreen } from '../../screens/history/powerBests/PowerBestsScreen';
import type { ScreenComponents } from '../screenComponents';

export type HistoryTabParamList = { Home: undefined };

export type HistoryParamList = { PowerBests: undefined; Medals: undefined };

export const historyTabScreens: ScreenComponents<HistoryTabParamList> = { Home: HomeScreen };

export const historyScreens: ScreenComponents<HistoryParamList> = {
  PowerBests: PowerBestsScreen,
  Medals: MedalsScreen,
};
