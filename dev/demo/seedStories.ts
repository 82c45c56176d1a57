import type { Activity } from '@tornante/core/history/activity';
import { getUserCollectionPath } from '@tornante/core/paths';
import { addSeconds, min } from 'date-fns';

import { readDocuments } from '../../functions/src/common/documents';
import { firestore } from '../../functions/src/common/firebaseApp';
import { listGroupIds } from '../../functions/src/social/access';
import { createStories } from '../../functions/src/stories/reconcileStories';
import type { LocalUser } from '../backend/localUser';
import type { DemoAthletes } from './demoContext';

const RECENT_ACTIVITY_COUNT = 7;

async function readRecentActivities({ uid }: LocalUser): Promise<Activity[]> {
  const activities = await readDocuments<Activity>(
    firestore
      .collection(getUserCollectionPath(uid, 'activities'))
      .orderBy('startAt', 'desc')
      .limit(RECENT_ACTIVITY_COUNT),
  );
  return activities.filter(({ isPrivate }) => !isPrivate);
}

/** Each athlete posts their newest activity that nobody else has, so that the feeds vary. */
export async function seedStories({
  rider,
  subscriber,
  runner,
  members,
}: DemoAthletes): Promise<void> {
  const postedNames = new Set<string | null>();
  for (const author of [subscriber, rider, runner, ...members]) {
    const activities = await readRecentActivities(author);
    const { id, name, startAt, elapsedSec } =
      activities.find((activity) => !postedNames.has(activity.name)) ??
      activities[activities.length - 1];
    postedNames.add(name);
    const postedAt = min([new Date(), addSeconds(startAt, elapsedSec)]);
    await createStories(author.profile, id, [null, ...(await listGroupIds(author.uid))], postedAt);
  }
}
