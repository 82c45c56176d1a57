import type { ScreenComponents } from '../screenComponents';

export type CoachTabParamList = { Coach: undefined };

export const coachTabScreens: ScreenComponents<CoachTabParamList> = {};
