import { AppError } from '@tornante/core/api/AppError';
import type { Activity } from '@tornante/core/history/activity';
import type { Stream } from '@tornante/core/imports/recording';

import { readActivity, readStream } from '../activities/activityDocuments';

export interface ActivityWithStream {
  activity: Activity;
  stream: Stream;
}

export async function requireActivityWithStream(
  uid: string,
  activityId: string,
): Promise<ActivityWithStream> {
  const [activity, stream] = await Promise.all([
    readActivity(uid, activityId),
    readStream(uid, activityId),
  ]);
  if (!activity || !stream) throw new AppError('notFound', `Activity ${activityId} does not exist`);
  return { activity, stream };
}

/** An activity that a segment can be cut from. */
export async function requireRankedTrack(
  uid: string,
  activityId: string,
): Promise<ActivityWithStream> {
  const { activity, stream } = await requireActivityWithStream(uid, activityId);
  if (activity.polyline === '') {
    throw new AppError('activityHasNoTrack', `Activity ${activityId} has no positions`);
  }
  if (activity.unrankedReason !== null) {
    throw new AppError('activityUnranked', `Activity ${activityId} is ${activity.unrankedReason}`);
  }
  return { activity, stream };
}
