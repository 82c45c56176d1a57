import type { ScreenComponents } from '../screenComponents';

export type ActivitiesTabParamList = { Activities: undefined };

export type ActivitiesParamList = { ActivityDetail: { activityId: string } };

export const activitiesTabScreens: ScreenComponents<ActivitiesTabParamList> = {};

export const activitiesScreens: ScreenComponents<ActivitiesParamList> = {};
