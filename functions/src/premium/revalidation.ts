import { hasErrorCode } from '@tornante/core/api/AppError';
import type { BillingStore } from '@tornante/core/premium/premiumCallables';
import { addHours } from 'date-fns/addHours';
import { differenceInDays } from 'date-fns/differenceInDays';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';

import { ignoreDeletedUser, readUser, runUserTransaction } from '../common/users';
import { getPurchaseReference, readDuePurchases, type Purchase } from './purchases';
import { applySubscription, CHECK_INTERVAL_HOURS, RETRY_INTERVAL_HOURS } from './receiptValidation';
import { createStoreClient, type StoreClient } from './storeClient';

const MAX_PURCHASES_PER_RUN = 2000;
const CHECK_CONCURRENCY = 10;

/** Both stores stop retrying a failed renewal after 60 days. A later purchase brings a receipt. */
const ENDED_PURCHASE_RETENTION_DAYS = 60;

function isPastRetention({ premiumUntil }: Purchase, now: Date): boolean {
  return !premiumUntil || differenceInDays(now, premiumUntil) > ENDED_PURCHASE_RETENTION_DAYS;
}

async function revalidatePurchase(
  purchase: Purchase,
  getClient: (store: BillingStore) => Promise<StoreClient>,
  now: Date,
): Promise<void> {
  const user = await readUser(purchase.uid);
  // The erase that is running for this uid deletes the purchase.
  if (!user) return;
  const reference = getPurchaseReference(purchase);
  try {
    const client = await getClient(purchase.store);
    const subscription = await client.fetchByReference(purchase);
    const status = await applySubscription(user, purchase.store, subscription, now);
    if (status === 'ended' && isPastRetention(purchase, now)) await reference.delete();
  } catch (error) {
    logger.error(`Re-validating purchase ${reference.id} failed`, error);
    const isRefused = hasErrorCode(error, 'receiptInvalid', 'purchaseOfAnotherUser');
    const nextCheckAt = addHours(now, isRefused ? CHECK_INTERVAL_HOURS : RETRY_INTERVAL_HOURS);
    await runUserTransaction(user, (transaction) => {
      if (isRefused && isPastRetention(purchase, now)) transaction.delete(reference);
      else transaction.update(reference, { nextCheckAt: nextCheckAt.toISOString() });
    });
  }
}

/** Asks the stores about each purchase that is due. A failed check leaves access as it was. */
export async function revalidateDuePurchases(now: Date): Promise<void> {
  const clients: Partial<Record<BillingStore, Promise<StoreClient>>> = {};
  const getClient = (store: BillingStore) => (clients[store] ??= createStoreClient(store));
  await pMap(
    await readDuePurchases(now, MAX_PURCHASES_PER_RUN),
    (purchase) => ignoreDeletedUser(revalidatePurchase(purchase, getClient, now)),
    { concurrency: CHECK_CONCURRENCY, stopOnError: false },
  );
}
