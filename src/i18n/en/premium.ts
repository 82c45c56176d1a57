import type { PremiumErrorCode } from '@tornante/core/premium/errorCodes';

export const premium = {} as const;

export const premiumErrors = {
  billingUnavailable: 'Purchases aren’t available right now.',
  storeUnreachable:
    'The store didn’t answer. If you paid, choose Restore purchases in a moment: you won’t be charged twice.',
  receiptInvalid: 'The store didn’t confirm that purchase.',
  purchaseOfAnotherUser:
    'That subscription belongs to another Tornante account. Sign in to that account to use it.',
  purchaseEnded: 'That subscription has ended or was refunded.',
} as const satisfies Record<PremiumErrorCode, string>;
