import { PREPARE_PURCHASE, VALIDATE_RECEIPT } from '@tornante/core/premium/premiumCallables';
import { onSchedule } from 'firebase-functions/scheduler';

import { createUserCallable } from '../common/callables';
import { subscribeToEvent } from '../common/domainEvents';
import { BILLING_SECRETS } from '../common/secrets';
import { deleteUserPurchases } from './purchases';
import { preparePurchaseToken, validateUserReceipt } from './receiptValidation';
import { revalidateDuePurchases } from './revalidation';

export const preparePurchase = createUserCallable(
  PREPARE_PURCHASE,
  { secrets: [BILLING_SECRETS] },
  async (user, { store }) => ({ accountToken: preparePurchaseToken(user.authSubject, store) }),
);

export const validateReceipt = createUserCallable(
  VALIDATE_RECEIPT,
  { secrets: [BILLING_SECRETS], rateLimit: { maxCallCount: 30, windowSec: 3600 } },
  validateUserReceipt,
);

export const revalidatePurchases = onSchedule(
  { schedule: 'every 15 minutes', secrets: [BILLING_SECRETS], timeoutSeconds: 840 },
  () => revalidateDuePurchases(new Date()),
);

subscribeToEvent('userErasing', ({ uid }) => deleteUserPurchases(uid));
