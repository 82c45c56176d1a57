import { AppError } from '@tornante/core/api/AppError';
import type { BillingStore, Receipt, ReceiptStatus } from '@tornante/core/premium/premiumCallables';
import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';

import type { UserIdentity } from '../common/users';
import { getAccountToken } from './accountToken';
import { readPurchasePolicy } from './billingConfig';
import { recordPurchaseCheck } from './purchases';
import { CONFIG_READERS, createStoreClient, type StoreSubscription } from './storeClient';

export const CHECK_INTERVAL_HOURS = 24;
export const RETRY_INTERVAL_HOURS = 1;

/** Checks the configuration first, so that nobody pays for what the server could not validate. */
export function preparePurchaseToken(uid: string, store: BillingStore): string {
  readPurchasePolicy(uid);
  CONFIG_READERS[store]();
  return getAccountToken(uid);
}

function checkEligibility(uid: string, subscription: StoreSubscription): void {
  const { productIds, isSandboxAllowed } = readPurchasePolicy(uid);
  if (!productIds.includes(subscription.productId)) {
    throw new AppError('receiptInvalid', `productId ${subscription.productId} is not premium`);
  }
  if (subscription.isSandbox && !isSandboxAllowed) {
    throw new AppError('receiptInvalid', `uid ${uid} is not in BILLING_SANDBOX_UIDS`);
  }
  if (subscription.accountToken?.toLowerCase() !== getAccountToken(uid)) {
    throw new AppError('purchaseOfAnotherUser', `The account token is not that of uid ${uid}`);
  }
}

/** Daily, and at the expiry, so that a renewal is seen without a day's gap in access. */
function getNextCheckDate(premiumUntil: Date | null, isUnsettled: boolean, now: Date): Date {
  const regularDate = addHours(now, isUnsettled ? RETRY_INTERVAL_HOURS : CHECK_INTERVAL_HOURS);
  return premiumUntil ? min([regularDate, premiumUntil]) : regularDate;
}

/** Grants or ends access as the store says. `now` must precede the request to the store. */
export async function applySubscription(
  user: UserIdentity,
  store: BillingStore,
  subscription: StoreSubscription,
  now: Date,
): Promise<ReceiptStatus | 'ended'> {
  checkEligibility(user.authSubject, subscription);
  const { subscriptionId, isSandbox, isPending, entitledUntil, acknowledge } = subscription;
  const premiumUntil = entitledUntil && entitledUntil > now ? entitledUntil : null;
  const isUnsettled = isPending || (premiumUntil !== null && acknowledge !== undefined);
  await recordPurchaseCheck(user, {
    store,
    subscriptionId,
    isSandbox,
    premiumUntil: premiumUntil?.toISOString() ?? null,
    checkedAt: now.toISOString(),
    nextCheckAt: getNextCheckDate(premiumUntil, isUnsettled, now).toISOString(),
  });
  if (!premiumUntil) return isPending ? 'pending' : 'ended';
  // Only after the grant: Google refunds a purchase that stays unacknowledged for three days.
  await acknowledge?.();
  return 'active';
}

export async function validateUserReceipt(
  user: UserIdentity,
  { store, token }: Receipt,
): Promise<{ status: ReceiptStatus }> {
  const now = new Date();
  const client = await createStoreClient(store);
  const subscription = await client.fetchByReceipt(token, readPurchasePolicy(user.authSubject));
  const status = await applySubscription(user, store, subscription, now);
  if (status === 'ended') throw new AppError('purchaseEnded', `${store} grants no access`);
  return { status };
}
