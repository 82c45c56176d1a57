import { ActivitiesScreen } from '../../screens/activities/ActivitiesScreen';
import { ActivityDetailScreen } from '../../screens/activities/ActivityDetailScreen';
import { ActivityMapScreen } from '../../screens/activities/ActivityMapScreen';
import { CropActivityScreen } from '../../screens/activities/CropActivityScreen';
import type { ScreenComponents } from '../screenComponents';

export type ActivitiesTabParamList = { Activities: undefined };

export type ActivitiesParamList = {
  ActivityDetail: { activityId: string };
  ActivityMap: { activityId: string };
  CropActivity: { activityId: string };
};

export const activitiesTabScreens: ScreenComponents<ActivitiesTabParamList> = {
  Activities: ActivitiesScreen,
};

export const activitiesScreens: ScreenComponents<ActivitiesParamList> = {
  ActivityDetail: ActivityDetailScreen,
  ActivityMap: ActivityMapScreen,
  CropActivity: CropActivityScreen,
};
