import type { Activity } from '@tornante/core/history/activity';
import type { ActivityChanges } from '@tornante/core/history/activityCallables';

import {
  fetchEncodedStream,
  requestActivityDeletion,
  saveActivityChanges,
  watchActivity,
} from '../services/activityService';
import {
  createLiveResourceStore,
  createResourceStore,
  type ResourceStore,
} from './resources/resourceStore';

export type StreamKey = Pick<Activity, 'id' | 'streamVersion'>;

export function getStreamKey({ id, streamVersion }: StreamKey): StreamKey {
  return { id, streamVersion };
}

/** By activity id. */
export const activityStore = createLiveResourceStore<Activity, string>({
  name: 'activity',
  retention: 'evictable',
  subscribe: watchActivity,
});

/** Streams stay encoded, which is JSON and a fraction of their decoded size. */
export const encodedStreamStore: ResourceStore<string, StreamKey> = createResourceStore({
  name: 'stream',
  retention: 'evictable',
  // A stream version never changes, so one in memory is not read again.
  load: async (uid, key) => encodedStreamStore.getData(key) ?? fetchEncodedStream(uid, key.id),
});

/** Call it before opening an activity from a list: its detail then shows at once, also offline. */
export function primeActivity(activity: Activity): void {
  activityStore.setData(activity.id, activity);
}

export async function updateActivity(activityId: string, changes: ActivityChanges): Promise<void> {
  const previousActivity = activityStore.getData(activityId);
  const activity = await saveActivityChanges(activityId, changes);
  // If the listener delivered first, its copy may already have the recomputed score.
  if (activityStore.getData(activityId) === previousActivity) primeActivity(activity);
}

export async function deleteActivity(activity: Activity): Promise<void> {
  await requestActivityDeletion(activity.id);
  activityStore.removeData(activity.id);
  encodedStreamStore.removeData(getStreamKey(activity));
}
