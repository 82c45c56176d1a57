import { AppError } from '@tornante/core/api/AppError';
import type { Activity } from '@tornante/core/history/activity';
import {
  DELETE_ACTIVITY,
  UPDATE_ACTIVITY,
  type ActivityChanges,
} from '@tornante/core/history/activityCallables';
import type { StreamDocument } from '@tornante/core/history/streamDocument';
import { getUserCollectionPath, getUserDocumentPath } from '@tornante/core/paths';
import type { LocalDate } from '@tornante/core/time/localDate';
import type { Sport } from '@tornante/core/users/user';
import {
  documentId,
  limit,
  orderBy,
  startAfter,
  where,
  type Bytes,
  type QueryConstraint,
} from 'firebase/firestore';

import { callFunction } from './callFunction';
import { fetchDocument, fetchDocuments } from './documents';
import { watchDocument, watchDocuments, type Observer, type Unsubscribe } from './listeners';

/** Null matches everything. Both dates are inclusive. */
export interface ActivityFilter {
  sport: Sport | null;
  startDate: LocalDate | null;
  endDate: LocalDate | null;
}

/** The sort values of the last activity of a page. */
export type ActivityCursor = Pick<Activity, 'localDate' | 'startAt' | 'id'>;

function buildListConstraints({ sport, startDate, endDate }: ActivityFilter): QueryConstraint[] {
  return [
    ...(sport ? [where('sport', '==', sport)] : []),
    ...(startDate ? [where('localDate', '>=', startDate)] : []),
    ...(endDate ? [where('localDate', '<=', endDate)] : []),
    orderBy('localDate', 'desc'),
    orderBy('startAt', 'desc'),
    orderBy(documentId(), 'desc'),
  ];
}

export function watchNewestActivities(
  uid: string,
  filter: ActivityFilter,
  activityCount: number,
  observer: Observer<Activity[]>,
): Unsubscribe {
  const constraints = [...buildListConstraints(filter), limit(activityCount)];
  return watchDocuments(getUserCollectionPath(uid, 'activities'), constraints, observer);
}

export function fetchActivitiesAfter(
  uid: string,
  filter: ActivityFilter,
  { localDate, startAt, id }: ActivityCursor,
  activityCount: number,
): Promise<Activity[]> {
  return fetchDocuments(getUserCollectionPath(uid, 'activities'), [
    ...buildListConstraints(filter),
    startAfter(localDate, startAt, id),
    limit(activityCount),
  ]);
}

/** Reports `notFound` if the activity does not exist, or once it is deleted. */
export function watchActivity(
  uid: string,
  activityId: string,
  observer: Observer<Activity>,
): Unsubscribe {
  return watchDocument<Activity>(getUserDocumentPath(uid, 'activities', activityId), {
    onData: (activity) =>
      activity
        ? observer.onData(activity)
        : observer.onError(new AppError('notFound', `Activity ${activityId} does not exist`)),
    onError: observer.onError,
  });
}

/** The output of `encodeStream`, in base64. */
export async function fetchEncodedStream(uid: string, activityId: string): Promise<string> {
  const path = getUserDocumentPath(uid, 'streams', activityId);
  const document = await fetchDocument<StreamDocument<Bytes>>(path);
  if (!document) throw new AppError('notFound', `Activity ${activityId} has no stream`);
  return document.data.toBase64();
}

export function saveActivityChanges(
  activityId: string,
  changes: ActivityChanges,
): Promise<Activity> {
  return callFunction(UPDATE_ACTIVITY, { activityId, changes });
}

export async function requestActivityDeletion(activityId: string): Promise<void> {
  await callFunction(DELETE_ACTIVITY, { activityId });
}
