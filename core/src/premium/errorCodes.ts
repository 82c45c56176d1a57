export type PremiumErrorCode =
  | 'billingUnavailable'
  | 'storeUnreachable'
  | 'receiptInvalid'
  | 'purchaseOfAnotherUser'
  | 'purchaseEnded';
