import type { Activity } from '@tornante/core/history/activity';
import { getUserCollectionPath } from '@tornante/core/paths';

import { firestore } from '../../functions/src/common/firebaseApp';
import { openScreen, type Scene } from './scene';

export type ActivityPredicate = (activity: Activity) => boolean;

/** Opens the newest matching activity of a demo athlete on `screenName`. */
export function createActivityOpener(
  athlete: 'rider' | 'runner',
  isMatch: ActivityPredicate,
  screenName = 'ActivityDetail',
  params: object = {},
): Scene['open'] {
  return async ({ page, demo }) => {
    const snapshot = await firestore
      .collection(getUserCollectionPath(demo[athlete].uid, 'activities'))
      .orderBy('startAt', 'desc')
      .get();
    const activity = snapshot.docs.find((document) => isMatch(document.data() as Activity));
    await openScreen(page, screenName, { activityId: activity?.id, ...params });
  };
}
