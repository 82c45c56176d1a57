// A segment is a piece of its creator's track, so it is erased with them. The other members'
// results hold no coordinates, and stay.
import type { GroupCollection } from '@tornante/core/paths';
import { getGauntletStatus, type GauntletKey } from '@tornante/core/races/gauntlet';

import { readDocuments } from '../../common/documents';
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
async function eraseSegment(key: GauntletKey, now: Date): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const gauntlet = await readGauntlet(key, transaction);
    if (!gauntlet?.creatorUid) return;
    const status = getGauntletStatus(gauntlet, now);
    const entries = await transaction.get(getEntriesReference(key).select().limit(2));
    const hasOtherEntrant = entries.docs.some(({ id }) => id !== gauntlet.creatorUid);
    if (status === 'upcoming' || !hasOtherEntrant) return deleteGauntletDocuments(key, transaction);

    transaction.update(getGauntletReference(key), {
      creatorUid: null,
      segmentPolyline: '',
      altitudesM: null,
      ...(status === 'open' && { endsAt: now.toISOString(), nextUpdateAt: now.toISOString() }),
    } satisfies Partial<StoredGauntlet>);
  });
  await settleGauntlet(key, now);
}

/** In every group, also those that the user has left. */
export async function eraseCreatedSegments(uid: string, now: Date): Promise<void> {
  const gauntlets = await readDocuments<StoredGauntlet>(
    firestore.collectionGroup('gauntlets' satisfies GroupCollection).where('creatorUid', '==', uid),
  );
  for (const gauntlet of gauntlets) await eraseSegment(getGauntletKey(gauntlet), now);
}

/** Only an owner creates Gauntlets, so those without a `creatorUid` count as the departed owner's. */
export async function attributeLegacyGauntlets(
  groupId: string,
  formerOwnerUid: string,
  now: Date,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(getGauntletsReference(groupId).select('creatorUid'));
    for (const { ref } of docs.filter((gauntlet) => gauntlet.get('creatorUid') === undefined)) {
      transaction.update(ref, { creatorUid: formerOwnerUid } satisfies Partial<StoredGauntlet>);
    }
  });
  // If an erase caused the departure, its own search may have run before these writes.
  if (!(await readUser(formerOwnerUid))) await eraseCreatedSegments(formerOwnerUid, now);
}
