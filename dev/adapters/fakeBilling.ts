import { AppError } from '@tornante/core/api/AppError';
import type { BillingStore } from '@tornante/core/premium/premiumCallables';

import type { Billing, PurchaseResult } from '../../src/adapters/billing';
import type { LocalAddresses } from '../backend/localAddresses';
import { buySubscription, listSubscriptions } from '../standIns/billing/billingClient';
import { isRunning } from '../standIns/billing/subscription';

export interface FakeBillingOptions {
  store?: BillingStore;
  /** Two fakes with the same value behave like one device before and after a reinstall. */
  storeAccountId?: string;
  /** How the store answers the request for the price. */
  offerStatus?: 'available' | 'pending' | 'failed';
  /** How the store's payment sheet ends. */
  purchaseStatus?: PurchaseResult['status'];
}

/** Buys from the billing stand-in, whose receipts go through the server's real validation. */
export function createFakeBilling(
  addresses: LocalAddresses,
  {
    store = 'appStore',
    storeAccountId = 'dev-device',
    offerStatus = 'available',
    purchaseStatus = 'purchased',
  }: FakeBillingOptions = {},
): Billing {
  return {
    async getOffer() {
      if (offerStatus === 'pending') return new Promise(() => {});
      if (offerStatus === 'failed')
        throw new AppError('billingUnavailable', 'offerStatus is failed');
      return { store, monthlyPrice: '€4.99' };
    },

    async purchase(accountToken) {
      if (purchaseStatus !== 'purchased') return { status: purchaseStatus };
      const { receipt } = await buySubscription(addresses, { store, storeAccountId, accountToken });
      return { status: 'purchased', receipt };
    },

    async restore() {
      const subscriptions = await listSubscriptions(addresses, storeAccountId);
      return subscriptions.map(({ receipt }) => receipt);
    },

    async getEntitlement() {
      const subscriptions = await listSubscriptions(addresses, storeAccountId);
      return subscriptions.find(isRunning)?.receipt ?? null;
    },
  };
}
