import type { BillingStore } from '@tornante/core/premium/premiumCallables';

export const STAND_IN_APPLICATION_ID = 'app.tornante.dev';
export const STAND_IN_PRODUCT_ID = 'premium.monthly';

/** One subscription as the stand-in stores know it. */
export interface Subscription {
  /** The App Store's `originalTransactionId`, or Google Play's purchase token. */
  id: string;
  store: BillingStore;
  /** The Apple or Google account that paid. */
  storeAccountId: string;
  accountToken: string;
  applicationId: string;
  productId: string;
  isSandbox: boolean;
  /** `gracePeriod` and `onHold` follow a failed renewal, with and without access. */
  state: 'paid' | 'pending' | 'cancelled' | 'gracePeriod' | 'onHold' | 'refunded';
  expiresAt: string;
  isAcknowledged: boolean;
  /** Makes the store's server API answer 503 for this subscription. */
  hasOutage: boolean;
  /** Signs the App Store receipt under a root certificate that the server does not trust. */
  isForged: boolean;
}

export type SubscriptionOrder = Pick<Subscription, 'store' | 'storeAccountId' | 'accountToken'> &
  Partial<Omit<Subscription, 'id'>>;

export function isRunning({ state, expiresAt }: Subscription): boolean {
  return ['paid', 'cancelled', 'gracePeriod'].includes(state) && new Date(expiresAt) > new Date();
}
