import { randomUUID } from 'node:crypto';

import { getUserPath } from '@tornante/core/paths';
import type { BillingStore } from '@tornante/core/premium/premiumCallables';
import type { UserDocument } from '@tornante/core/users/user';

import type { LocalUser } from '../../../dev/backend/localUser';
import { buySubscription } from '../../../dev/standIns/billing/billingClient';
import type { SubscriptionOrder } from '../../../dev/standIns/billing/subscription';
import { getAccountToken } from '../../../functions/src/premium/accountToken';
import { readAsAdmin, testAddresses } from '../../support/testBackend';

export const STORES: BillingStore[] = ['appStore', 'googlePlay'];

export function buyPremium(
  user: LocalUser,
  store: BillingStore,
  order: Partial<SubscriptionOrder> = {},
) {
  return buySubscription(testAddresses, {
    store,
    storeAccountId: randomUUID(),
    accountToken: getAccountToken(user.uid),
    ...order,
  });
}

export async function readPremiumUntil(user: LocalUser) {
  return (await readAsAdmin<UserDocument>(getUserPath(user.uid)))?.premiumUntil ?? null;
}
