// A change records its event in its own transaction, and a retrying trigger publishes it. Other
// features therefore always learn that they must remove their copies of a user's data.
import { getGroupPath, SERVER_COLLECTIONS } from '@tornante/core/paths';
import type { Query, Transaction } from 'firebase-admin/firestore';

import { processDocuments, readDocument } from '../common/documents';
import { publishEvent } from '../common/domainEvents';
import { firestore } from '../common/firebaseApp';

/** `uids` lists the users whom the change concerns. */
export type SocialChange =
  | { kind: 'friendship'; uids: [string, string] }
  | { kind: 'membership'; uids: [string]; groupId: string; wasOwner?: boolean }
  | { kind: 'groupDeletion'; uids: string[]; groupId: string };

const outbox = firestore.collection(SERVER_COLLECTIONS.socialOutbox);

export function recordChange(transaction: Transaction, change: SocialChange): void {
  transaction.create(outbox.doc(), change);
}

async function publishChange(change: SocialChange): Promise<void> {
  switch (change.kind) {
    case 'friendship': {
      const [uid, friendUid] = change.uids;
      await publishEvent('friendshipChanged', { uid, friendUid });
      await publishEvent('friendshipChanged', { uid: friendUid, friendUid: uid });
      return;
    }
    case 'membership': {
      const { groupId, uids, wasOwner } = change;
      await publishEvent('membershipChanged', { groupId, uid: uids[0], wasOwner });
      return;
    }
    case 'groupDeletion':
      // Handlers can still read the subcollections; no client can, as the memberships are gone.
      await publishEvent('groupDeleted', { groupId: change.groupId });
      await firestore.recursiveDelete(firestore.doc(getGroupPath(change.groupId)));
  }
}

/** Does nothing if the record at `path` has already been delivered. */
export async function deliverChange(path: string): Promise<void> {
  const change = await readDocument<SocialChange>(path);
  if (!change) return;
  await publishChange(change);
  await firestore.doc(path).delete();
}

function deliverChanges(query: Query): Promise<void> {
  return processDocuments(query, 1, ({ ref }) => deliverChange(ref.path));
}

/** Delivers the undelivered changes that concern `uid` without waiting for the trigger. */
export function deliverChangesOfUser(uid: string): Promise<void> {
  return deliverChanges(outbox.where('uids', 'array-contains', uid));
}

/** A trigger stops retrying after 24 hours, which would leave a former friend's copies in place. */
export function deliverRemainingChanges(): Promise<void> {
  return deliverChanges(outbox);
}
