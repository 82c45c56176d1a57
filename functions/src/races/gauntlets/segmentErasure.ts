// A segment is a piece of its creator's track, so it is erased with them. The other members'
// results hold no coordinates, and stay.
import type { GroupCollection } from '@tornante/core/paths';
import { getGauntletStatus } from '@tornante/core/races/gauntlet';
import type { Transaction } from 'firebase-admin/firestore';

import { CONTENDED_TRANSACTION_OPTIONS, readDocuments } from '../../common/documents';
import { firestore } from '../../common/firebaseApp';
import { readUser } from '../../common/users';
import {
  deleteGauntletDocuments,
  getEntriesReference,
  getGauntletKey,
  getGauntletReference,
  getGauntletsReference,
  readGauntlet,
  type StoredGauntlet,
} from './gauntletDocuments';
import { settleGauntlet } from './settlement';

/** Closes a Gauntlet in which another member has a result, and deletes any other. */
async function eraseSegment(
  transaction: Transaction,
  gauntlet: StoredGauntlet,
  creatorUid: string,
  now: Date,
): Promise<void> {
  const key = getGauntletKey(gauntlet);
  const status = getGauntletStatus(gauntlet, now);
  const entries = await transaction.get(getEntriesReference(key).select().limit(2));
  const hasOtherEntrant = entries.docs.some(({ id }) => id !== creatorUid);
  if (status === 'upcoming' || !hasOtherEntrant) return deleteGauntletDocuments(key, transaction);

  transaction.update(getGauntletReference(key), {
    creatorUid: null,
    segmentPolyline: '',
    altitudesM: null,
    ...(status === 'open' && { endsAt: now.toISOString(), nextUpdateAt: now.toISOString() }),
  } satisfies Partial<StoredGauntlet>);
}

/** In every group, also those that the user has left. */
export async function eraseCreatedSegments(uid: string, now: Date): Promise<void> {
  const gauntlets = await readDocuments<StoredGauntlet>(
    firestore.collectionGroup('gauntlets' satisfies GroupCollection).where('creatorUid', '==', uid),
  );
  for (const key of gauntlets.map(getGauntletKey)) {
    await firestore.runTransaction(async (transaction) => {
      const gauntlet = await readGauntlet(key, transaction);
      if (gauntlet?.creatorUid === uid) await eraseSegment(transaction, gauntlet, uid, now);
    }, CONTENDED_TRANSACTION_OPTIONS);
    await settleGauntlet(key, now);
  }
}

/** Only an owner creates Gauntlets, so those without a `creatorUid` count as the departed owner's. */
export async function attributeLegacyGauntlets(
  groupId: string,
  formerOwnerUid: string,
  now: Date,
): Promise<void> {
  const { docs } = await getGauntletsReference(groupId).select('creatorUid').get();
  for (const { id, ref } of docs.filter((gauntlet) => gauntlet.get('creatorUid') === undefined)) {
    const key = { groupId, gauntletId: id };
    await firestore.runTransaction(async (transaction) => {
      const formerOwner = await readUser(formerOwnerUid, transaction);
      const gauntlet = await readGauntlet(key, transaction);
      if (!gauntlet || gauntlet.creatorUid !== undefined) return;
      // If an erase caused the departure, its own search by `creatorUid` may already have run.
      if (!formerOwner) return eraseSegment(transaction, gauntlet, formerOwnerUid, now);
      transaction.update(ref, { creatorUid: formerOwnerUid } satisfies Partial<StoredGauntlet>);
    }, CONTENDED_TRANSACTION_OPTIONS);
    await settleGauntlet(key, now);
  }
}
