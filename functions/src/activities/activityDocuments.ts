import { AppError } from '@tornante/core/api/AppError';
import type { Activity } from '@tornante/core/history/activity';
import type { RecordingQuality } from '@tornante/core/history/duplicates';
import type { StreamDocument } from '@tornante/core/history/streamDocument';
import type { RecordedSpan } from '@tornante/core/history/yearSummary';
import type { Stream } from '@tornante/core/imports/recording';
import { decodeStream } from '@tornante/core/imports/streamCodec';
import { getUserCollectionPath, getUserDocumentPath } from '@tornante/core/paths';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../common/documents';
import { firestore } from '../common/firebaseApp';

/** An activity with the fields that only duplicate detection needs. */
export interface StoredActivity extends Activity {
  recordedSpan: RecordedSpan;
  recordingQuality: RecordingQuality;
  /** One per source activity that was merged into this one; see `getSourceKey`. */
  sourceKeys: string[];
}

export function queryActivities(uid: string): CollectionReference {
  return firestore.collection(getUserCollectionPath(uid, 'activities'));
}

export function readActivity(
  uid: string,
  activityId: string,
  transaction?: Transaction,
): Promise<StoredActivity | null> {
  return readDocument(getUserDocumentPath(uid, 'activities', activityId), transaction);
}

export function assertShareable(
  activity: Activity | null,
  activityId: string,
): asserts activity is Activity {
  if (!activity) throw new AppError('notFound', `Activity ${activityId} does not exist`);
  if (activity.isPrivate) {
    throw new AppError('activityIsPrivate', `Activity ${activityId} is private`);
  }
}

/** The whole recording: the activity's crop is not applied. */
export async function readStream(
  uid: string,
  activityId: string,
  transaction?: Transaction,
): Promise<Stream | null> {
  const document = await readDocument<StreamDocument<Uint8Array>>(
    getUserDocumentPath(uid, 'streams', activityId),
    transaction,
  );
  return document && decodeStream(document.data);
}
