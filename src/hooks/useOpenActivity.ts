import { useNavigation } from '@react-navigation/native';
import type { Activity } from '@tornante/core/history/activity';

import { primeActivity } from '../stores/activityStore';

/** Opens an activity from a list. Its detail then shows at once, also offline. */
export function useOpenActivity(): (activity: Activity) => void {
  const navigation = useNavigation();
  return (activity) => {
    primeActivity(activity);
    navigation.navigate('ActivityDetail', { activityId: activity.id });
  };
}
