import type { RecordedSpan } from '@tornante/core/history/yearSummary';
import { getUserCollectionPath } from '@tornante/core/paths';
import type { Sport } from '@tornante/core/users/user';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocuments } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import type { StoredActivity } from './activityDocuments';

/** `users/{uid}/tombstones/{activityId}`: keeps a sync from importing a deleted activity again. */
export interface Tombstone {
  recordedSpan: RecordedSpan;
  /** Differs from `recordedSpan.sport` if the user corrected it. */
  sport: Sport;
  sourceKeys: string[];
}

export function buildTombstone({ recordedSpan, sport, sourceKeys }: StoredActivity): Tombstone {
  return { recordedSpan, sport, sourceKeys };
}

/** Every tombstone that may overlap one of `spans`. */
export async function readTombstonesNear(
  uid: string,
  spans: RecordedSpan[],
  transaction: Transaction,
): Promise<Tombstone[]> {
  if (spans.length === 0) return [];
  const earliestSec = Math.min(...spans.map((span) => span.startEpochSec - span.durationSec));
  const latestSec = Math.max(...spans.map((span) => span.startEpochSec + span.durationSec));
  const query = firestore
    .collection(getUserCollectionPath(uid, 'tombstones'))
    .where('recordedSpan.startEpochSec', '>=', earliestSec)
    .where('recordedSpan.startEpochSec', '<=', latestSec);
  return readDocuments<Tombstone>(query, transaction);
}
