import { AppError } from '@tornante/core/api/AppError';
import type { Activity } from '@tornante/core/history/activity';
import type { Stream } from '@tornante/core/imports/recording';
import { getUserCollectionPath } from '@tornante/core/paths';
import type { CollectionReference, Query } from 'firebase-admin/firestore';

import { readActivity, readStream } from '../activities/activityDocuments';
import { firestore } from '../common/firebaseApp';

/** Firestore's limit on the values of an `in` or `array-contains-any` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

export interface ActivityWithStream {
  activity: Activity;
  stream: Stream;
}

export function queryActivities(uid: string): CollectionReference {
  return firestore.collection(getUserCollectionPath(uid, 'activities'));
}

/** One query per chunk of `values` that a list filter can hold. */
export function splitListQuery(values: string[], buildQuery: (chunk: string[]) => Query): Query[] {
  const queries: Query[] = [];
  for (let index = 0; index < values.length; index += MAX_FILTER_VALUE_COUNT) {
    queries.push(buildQuery(values.slice(index, index + MAX_FILTER_VALUE_COUNT)));
  }
  return queries;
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
