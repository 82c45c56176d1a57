import { getUserCollectionPath } from '@tornante/core/paths';
import type { CollectionReference, Query } from 'firebase-admin/firestore';

import { firestore } from '../common/firebaseApp';

export function getStoriesCollection(uid: string): CollectionReference {
  return firestore.collection(getUserCollectionPath(uid, 'stories'));
}

/** The copies of a user's stories in every user's and group's feed. */
export function queryCopies(uid: string): Query {
  return firestore.collectionGroup('feed').where('userId', '==', uid);
}
