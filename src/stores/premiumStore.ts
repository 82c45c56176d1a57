import { hasErrorCode } from '@tornante/core/api/AppError';
import type { BillingStore, ReceiptStatus } from '@tornante/core/premium/premiumCallables';

import { getAdapters } from '../adapters/adapters';
import type { PremiumOffer } from '../adapters/billing';
import { fetchAccountToken, validateReceipt } from '../services/premiumService';
import { createResourceStore } from './resources/resourceStore';

/** `unconfirmed`: the store has charged the user, but the server's validation did not finish. */
export type BillingOutcome =
  ReceiptStatus | 'unconfirmed' | 'cancelled' | 'failed' | 'nothingToRestore';

/** Null where purchases are unavailable. */
export const premiumOfferStore = createResourceStore<PremiumOffer | null>({
  name: 'premiumOffer',
  retention: 'none',
  load: () => getAdapters().billing.getOffer(),
});

export async function purchasePremium(store: BillingStore): Promise<BillingOutcome> {
  const result = await getAdapters().billing.purchase(await fetchAccountToken(store));
  if (result.status !== 'purchased') return result.status;
  try {
    return await validateReceipt(result.receipt);
  } catch (error) {
    if (hasErrorCode(error, 'offline', 'timeout', 'serviceUnavailable', 'storeUnreachable'))
      return 'unconfirmed';
    throw error;
  }
}

/** Stops at the first receipt that counts. If none does, fails with the newest one's refusal. */
export async function restorePremium(): Promise<BillingOutcome> {
  let firstRefusal: Error | undefined;
  for (const receipt of await getAdapters().billing.restore()) {
    try {
      return await validateReceipt(receipt);
    } catch (error) {
      if (!hasErrorCode(error, 'purchaseEnded', 'purchaseOfAnotherUser', 'receiptInvalid'))
        throw error;
      firstRefusal ??= error;
    }
  }
  if (firstRefusal) throw firstRefusal;
  return 'nothingToRestore';
}

/** Reports a running subscription that the server may have missed, such as one approved later. */
export async function syncEntitlement(): Promise<void> {
  const receipt = await getAdapters().billing.getEntitlement();
  if (receipt) await validateReceipt(receipt);
}
