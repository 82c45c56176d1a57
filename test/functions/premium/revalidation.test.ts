import { VALIDATE_RECEIPT, type BillingStore } from '@tornante/core/premium/premiumCallables';
import { addDays, addHours } from 'date-fns';

import { runScheduledFunction } from '../../../dev/backend/scheduledFunctions';
import { updateSubscription } from '../../../dev/standIns/billing/billingClient';
import type { Subscription, SubscriptionOrder } from '../../../dev/standIns/billing/subscription';
import { getPurchaseReference, type Purchase } from '../../../functions/src/premium/purchases';
import { createTestUser, testAddresses } from '../../support/testBackend';
import { buyPremium, readPremiumUntil, STORES } from './premiumFixtures';

async function createSubscriber(store: BillingStore, order?: Partial<SubscriptionOrder>) {
  const user = await createTestUser();
  const subscription = await buyPremium(user, store, order);
  await user.call(VALIDATE_RECEIPT, subscription.receipt);
  return {
    user,
    subscription,
    reference: getPurchaseReference({ store, subscriptionId: subscription.id }),
  };
}

/** Changes the subscription at the store, makes its purchase due and runs the job. */
async function revalidateAfter({ id, store }: Subscription, changes: Partial<Subscription>) {
  await updateSubscription(testAddresses, id, changes);
  await getPurchaseReference({ store, subscriptionId: id }).update({
    nextCheckAt: new Date(0).toISOString(),
  });
  await runScheduledFunction(testAddresses, 'revalidatePurchases');
}

describe.each(STORES)('%s', (store) => {
  test('a renewal extends premium', async () => {
    const { user, subscription } = await createSubscriber(store);
    const expiresAt = addDays(new Date(), 60).toISOString();

    await revalidateAfter(subscription, { expiresAt });

    expect(await readPremiumUntil(user)).toBe(expiresAt);
  });

  test('a refund ends premium', async () => {
    const { user, subscription } = await createSubscriber(store);

    await revalidateAfter(subscription, { state: 'refunded' });

    expect(Date.parse(String(await readPremiumUntil(user)))).toBeLessThanOrEqual(Date.now());
  });
});

test('a store outage leaves premium as it was', async () => {
  const { user, subscription } = await createSubscriber('appStore');

  await revalidateAfter(subscription, { hasOutage: true });

  expect(await readPremiumUntil(user)).toBe(subscription.expiresAt);
});

test('a refund in one store leaves the subscription in the other', async () => {
  const { user, subscription } = await createSubscriber('appStore');
  const expiresAt = addDays(new Date(), 5).toISOString();
  await user.call(VALIDATE_RECEIPT, (await buyPremium(user, 'googlePlay', { expiresAt })).receipt);

  await revalidateAfter(subscription, { state: 'refunded' });

  expect(await readPremiumUntil(user)).toBe(expiresAt);
});

test('a pending payment that clears grants premium without the app', async () => {
  const { user, subscription } = await createSubscriber('googlePlay', { state: 'pending' });

  await revalidateAfter(subscription, { state: 'paid' });

  expect(await readPremiumUntil(user)).toBe(subscription.expiresAt);
});

test('a purchase is due again after 24 hours', async () => {
  const { reference } = await createSubscriber('appStore');

  const { checkedAt, nextCheckAt } = (await reference.get()).data() as Purchase;

  expect(Date.parse(nextCheckAt) - Date.parse(checkedAt)).toBe(86_400_000);
});

test('a purchase that expires sooner is due at its expiry', async () => {
  const expiresAt = addHours(new Date(), 3).toISOString();

  const { reference } = await createSubscriber('appStore', { expiresAt });

  expect((await reference.get()).get('nextCheckAt')).toBe(expiresAt);
});

test('a purchase that ended over 60 days ago is no longer checked', async () => {
  const { subscription, reference } = await createSubscriber('appStore');
  const expiresAt = addDays(new Date(), -62).toISOString();
  await reference.update({ premiumUntil: expiresAt });

  await revalidateAfter(subscription, { expiresAt });

  expect((await reference.get()).exists).toBe(false);
});
