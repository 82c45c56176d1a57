import type { BillingStore } from '@tornante/core/premium/premiumCallables';

import { readAppStoreConfig, readGooglePlayConfig, type PurchasePolicy } from './billingConfig';

export interface SubscriptionReference {
  /** The App Store's `originalTransactionId`, or Google Play's purchase token. */
  subscriptionId: string;
  isSandbox: boolean;
}

/** What a store says about a subscription right now. */
export interface StoreSubscription extends SubscriptionReference {
  productId: string;
  accountToken: string | null;
  isPending: boolean;
  /** The end of the paid or grace period; null while the store grants no access. */
  entitledUntil: Date | null;
  /** Set while the store is waiting for the server to confirm delivery. */
  acknowledge?: () => Promise<void>;
}

/** Both methods fail with `receiptInvalid` or `storeUnreachable`. */
export interface StoreClient {
  fetchByReceipt(token: string, policy: PurchasePolicy): Promise<StoreSubscription>;
  fetchByReference(reference: SubscriptionReference): Promise<StoreSubscription>;
}

export const CONFIG_READERS = { appStore: readAppStoreConfig, googlePlay: readGooglePlayConfig };

/** The stores' libraries take long to load, so only a function that validates loads them. */
export async function createStoreClient(store: BillingStore): Promise<StoreClient> {
  if (store === 'appStore') {
    const { createAppStoreClient } = await import('./appStoreClient');
    return createAppStoreClient(readAppStoreConfig());
  }
  const { createGooglePlayClient } = await import('./googlePlayClient');
  return createGooglePlayClient(readGooglePlayConfig());
}
