import { createHash } from 'node:crypto';

import { AppError } from '@tornante/core/api/AppError';
import { getUserPath, SERVER_COLLECTIONS } from '@tornante/core/paths';
import type { BillingStore } from '@tornante/core/premium/premiumCallables';
import { isPremium } from '@tornante/core/users/user';
import type { DocumentReference, Query } from 'firebase-admin/firestore';

import { deleteDocuments, readDocument, readDocuments } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import { runUserTransaction, type UserIdentity } from '../common/users';
import type { SubscriptionReference } from './storeClient';

/** `purchases/{hash}`: one subscription, bound to one user. */
export interface Purchase extends SubscriptionReference {
  uid: string;
  store: BillingStore;
  /** In the past once access has ended; null if it never began. */
  premiumUntil: string | null;
  checkedAt: string;
  nextCheckAt: string;
}

export type PurchaseCheck = Omit<Purchase, 'uid'>;

const purchasesCollection = firestore.collection(SERVER_COLLECTIONS.purchases);

/** A purchase token can be longer than a document ID may be. */
export function getPurchaseReference({
  store,
  subscriptionId,
}: Pick<Purchase, 'store' | 'subscriptionId'>): DocumentReference {
  const hash = createHash('sha256').update(`${store}:${subscriptionId}`).digest('hex');
  return purchasesCollection.doc(hash);
}

function queryUserPurchases(uid: string): Query {
  return purchasesCollection.where('uid', '==', uid);
}

export function readDuePurchases(now: Date, maxCount: number): Promise<Purchase[]> {
  return readDocuments<Purchase>(
    purchasesCollection.where('nextCheckAt', '<=', now.toISOString()).limit(maxCount),
  );
}

export function deleteUserPurchases(uid: string): Promise<void> {
  return deleteDocuments(queryUserPurchases(uid));
}

/** When access ended, given that the store no longer grants it: at its expiry, or at the check. */
function getAccessEnd(stored: Purchase | null, checkedAt: string): string | null {
  if (!stored?.premiumUntil) return null;
  return stored.premiumUntil < checkedAt ? stored.premiumUntil : checkedAt;
}

/**
 * Stores the result of a check and sets the user's `premiumUntil` to the latest end among their
 * purchases. A `check.premiumUntil` of null ends this purchase's access.
 */
export function recordPurchaseCheck(user: UserIdentity, check: PurchaseCheck): Promise<void> {
  const uid = user.authSubject;
  const reference = getPurchaseReference(check);
  return runUserTransaction(user, async (transaction) => {
    const stored = await readDocument<Purchase>(reference.path, transaction);
    if (stored && stored.uid !== uid && isPremium(stored, new Date(check.checkedAt))) {
      throw new AppError('purchaseOfAnotherUser', `Purchase ${reference.id} has another uid`);
    }
    const ownStored = stored?.uid === uid ? stored : null;
    // A slow validation must not undo the refund that a later one has recorded.
    if (ownStored && ownStored.checkedAt > check.checkedAt) return;

    const premiumUntil = check.premiumUntil ?? getAccessEnd(ownStored, check.checkedAt);
    const userPurchases = await readDocuments<Purchase>(queryUserPurchases(uid), transaction);
    const latestEnd = userPurchases
      .filter((purchase) => purchase.subscriptionId !== check.subscriptionId)
      .map((purchase) => purchase.premiumUntil)
      .concat(premiumUntil)
      .filter((end) => end !== null)
      .sort()
      .at(-1);
    transaction.set(reference, { ...check, uid, premiumUntil } satisfies Purchase);
    if (latestEnd) transaction.update(firestore.doc(getUserPath(uid)), { premiumUntil: latestEnd });
  });
}
