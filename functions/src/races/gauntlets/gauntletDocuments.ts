import { AppError } from '@tornante/core/api/AppError';
import {
  getGauntletEntriesPath,
  getGroupCollectionPath,
  getGroupDocumentPath,
} from '@tornante/core/paths';
import {
  hasSegment,
  UPLOAD_GRACE_MS,
  type Gauntlet,
  type GauntletKey,
} from '@tornante/core/races/gauntlet';
import { areConcurrent, type Effort, type TimeSpan } from '@tornante/core/segments/segment';
import type {
  CollectionReference,
  DocumentReference,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

import { readDocument, readDocuments } from '../../common/documents';
import { firestore } from '../../common/firebaseApp';

export interface StoredGauntlet extends Gauntlet {
  /**
   * Whose track the segment was cut from; null once that user has been erased. Release 1.0 did not
   * store it, so `attributeLegacyGauntlets` adds it when the group's owner leaves.
   */
  creatorUid?: string | null;
}

/** One member's activity in one Gauntlet. */
export interface AttemptKey extends GauntletKey {
  userId: string;
  activityId: string;
}

/** `groups/{groupId}/gauntletEfforts/{id}`: an activity's best effort inside the window. */
export interface StoredEffort extends AttemptKey, Effort {}

/** `groups/{groupId}/disqualifications/{id}`. It outlives the activity and the membership. */
export interface Disqualification extends AttemptKey, TimeSpan {}

type AttemptCollection = 'gauntletEfforts' | 'disqualifications';

export function getGauntletKey({ id, groupId }: Gauntlet): GauntletKey {
  return { groupId, gauntletId: id };
}

export function getGauntletsReference(groupId: string): CollectionReference {
  return firestore.collection(getGroupCollectionPath(groupId, 'gauntlets'));
}

export function getGauntletReference({ groupId, gauntletId }: GauntletKey): DocumentReference {
  return getGauntletsReference(groupId).doc(gauntletId);
}

export function getEntriesReference({ groupId, gauntletId }: GauntletKey): CollectionReference {
  return firestore.collection(getGauntletEntriesPath(groupId, gauntletId));
}

export function getAttemptReference(
  collection: AttemptCollection,
  { groupId, gauntletId, userId, activityId }: AttemptKey,
): DocumentReference {
  const id = `${gauntletId}_${userId}_${activityId}`;
  return firestore.doc(getGroupDocumentPath(groupId, collection, id));
}

function queryAttempts(collection: AttemptCollection, key: GauntletKey): Query {
  return firestore
    .collection(getGroupCollectionPath(key.groupId, collection))
    .where('gauntletId', '==', key.gauntletId);
}

/** In every group. */
export function queryUserAttempts(collection: AttemptCollection, uid: string): Query {
  return firestore.collectionGroup(collection).where('userId', '==', uid);
}

export function readGauntlet(
  key: GauntletKey,
  transaction?: Transaction,
): Promise<StoredGauntlet | null> {
  return readDocument(getGauntletReference(key).path, transaction);
}

export async function requireGauntlet(key: GauntletKey): Promise<Gauntlet> {
  const gauntlet = await readGauntlet(key);
  if (!gauntlet) throw new AppError('notFound', `Gauntlet ${key.gauntletId} does not exist`);
  return gauntlet;
}

export async function readGauntletsAcceptingUploads(
  groupId: string,
  now: Date,
): Promise<Gauntlet[]> {
  const minEndsAt = new Date(now.getTime() - UPLOAD_GRACE_MS).toISOString();
  const query = getGauntletsReference(groupId).where('endsAt', '>=', minEndsAt);
  return (await readDocuments<Gauntlet>(query)).filter(hasSegment);
}

/** Deletes the Gauntlet with its entries, efforts and disqualifications. */
export async function deleteGauntletDocuments(
  key: GauntletKey,
  transaction: Transaction,
): Promise<void> {
  const queries = [
    getEntriesReference(key),
    queryAttempts('gauntletEfforts', key),
    queryAttempts('disqualifications', key),
  ];
  const snapshots = await Promise.all(queries.map((query) => transaction.get(query.select())));
  for (const { ref } of snapshots.flatMap(({ docs }) => docs)) transaction.delete(ref);
  transaction.delete(getGauntletReference(key));
}

export interface MemberAttempts {
  efforts: StoredEffort[];
  disqualifications: Disqualification[];
}

export async function readMemberAttempts(
  key: GauntletKey,
  uid: string,
  transaction?: Transaction,
): Promise<MemberAttempts> {
  const read = <Data>(collection: AttemptCollection): Promise<Data[]> =>
    readDocuments<Data>(queryAttempts(collection, key).where('userId', '==', uid), transaction);
  const [efforts, disqualifications] = await Promise.all([
    read<StoredEffort>('gauntletEfforts'),
    read<Disqualification>('disqualifications'),
  ]);
  return { efforts, disqualifications };
}

/** The time also identifies an effort, because importing a deleted file again gives a new ID. */
export function isDisqualified(
  effort: TimeSpan & Pick<AttemptKey, 'activityId'>,
  disqualifications: Disqualification[],
): boolean {
  return disqualifications.some(
    (disqualification) =>
      disqualification.activityId === effort.activityId || areConcurrent(disqualification, effort),
  );
}
