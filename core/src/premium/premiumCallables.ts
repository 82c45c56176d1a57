import { z } from 'zod';

import { defineCallable } from '../api/callableContract';

const billingStoreSchema = z.enum(['appStore', 'googlePlay']);
export type BillingStore = z.infer<typeof billingStoreSchema>;

const MAX_RECEIPT_LENGTH = 16_000;

const receiptSchema = z.object({
  store: billingStoreSchema,
  /** The App Store's signed transaction (JWS), or Google Play's purchase token. */
  token: z
    .string()
    .max(MAX_RECEIPT_LENGTH)
    .regex(/^\w[\w.-]*$/),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** Fails with `billingUnavailable` if the server could not validate a purchase from `store`. */
export const PREPARE_PURCHASE = defineCallable<{ accountToken: string }>()(
  'preparePurchase',
  z.object({ store: billingStoreSchema }),
);

/** `pending`: the store is still waiting for the payment. Any other receipt is refused. */
export type ReceiptStatus = 'active' | 'pending';

export const VALIDATE_RECEIPT = defineCallable<{ status: ReceiptStatus }>()(
  'validateReceipt',
  receiptSchema,
);
