import type { ScreenComponents } from '../screenComponents';

export type HistoryTabParamList = { Home: undefined };

export type HistoryParamList = { PowerBests: undefined; Medals: undefined };

export const historyTabScreens: ScreenComponents<HistoryTabParamList> = {};

export const historyScreens: ScreenComponents<HistoryParamList> = {};
