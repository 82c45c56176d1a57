import { AppError } from '@tornante/core/api/AppError';
import type { BillingStore, Receipt } from '@tornante/core/premium/premiumCallables';

export interface PremiumOffer {
  store: BillingStore;
  /** The price of one month, as the store formats it: "€4.99". */
  monthlyPrice: string;
}

export type PurchaseResult =
  | { status: 'purchased'; receipt: Receipt }
  /** The store is waiting for a parent's approval or a slow payment method. */
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'failed' };

/** The device's side of a store. It only yields receipts: the server decides what they grant. */
export interface Billing {
  /** Null where this build or device cannot sell. */
  getOffer(): Promise<PremiumOffer | null>;
  /** `accountToken` is the App Store's `appAccountToken` or Play's `obfuscatedAccountId`. */
  purchase(accountToken: string): Promise<PurchaseResult>;
  /** Every receipt of the store account, newest first. The store may ask the user to sign in. */
  restore(): Promise<Receipt[]>;
  /** The receipt of the subscription that the store considers running. Shows no prompt. */
  getEntitlement(): Promise<Receipt | null>;
}

/** For a build without a store adapter. */
export const unavailableBilling: Billing = {
  getOffer: async () => null,
  purchase: () => Promise.reject(new AppError('billingUnavailable', 'No store adapter is set')),
  restore: async () => [],
  getEntitlement: async () => null,
};
