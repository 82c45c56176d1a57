import { addYears } from 'date-fns';

import {
  preparePurchaseToken,
  validateUserReceipt,
} from '../../functions/src/premium/receiptValidation';
import { buySubscription } from '../standIns/billing/billingClient';
import type { DemoAthletes, DemoContext } from './demoContext';

/** Buys from the billing stand-in, and has the server validate the receipt. */
export async function seedPremium(
  { addresses }: DemoContext,
  { subscriber }: DemoAthletes,
): Promise<void> {
  const store = 'appStore';
  const { receipt } = await buySubscription(addresses, {
    store,
    storeAccountId: subscriber.email,
    accountToken: preparePurchaseToken(subscriber.uid, store),
    // The stand-in never renews by itself, and the demo data is kept between runs.
    expiresAt: addYears(new Date(), 1).toISOString(),
  });
  await validateUserReceipt(subscriber.profile, receipt);
}
