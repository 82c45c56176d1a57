import { getUserPath } from '@tornante/core/paths';

import { DEMO_EMAILS } from '../../dev/demo/demoLogins';
import type { SubscriptionOrder } from '../../dev/standIns/billing/subscription';
import { firestore } from '../../functions/src/common/firebaseApp';
import { clickControl, openScreen, waitForText, type Scene, type SceneContext } from './scene';

function openPremium({ page }: SceneContext): Promise<void> {
  return openScreen(page, 'Premium');
}

/** Subscribes with `changes` applied to the order that the stand-in store receives. */
async function subscribeWith(
  { page }: SceneContext,
  changes: Partial<SubscriptionOrder>,
  expectedText: string,
): Promise<void> {
  await page.route(
    '**/subscriptions',
    (route) =>
      route.continue({
        postData: { ...route.request().postDataJSON(), storeAccountId: 'scenes', ...changes },
      }),
    { times: 1 },
  );
  await clickControl(page, /^Subscribe/);
  await waitForText(page, expectedText);
}

async function expireSubscription({ page, demo }: SceneContext): Promise<void> {
  const premiumUntil = '2026-03-05T12:00:00.000Z';
  await firestore.doc(getUserPath(demo.newcomer.uid)).update({ premiumUntil });
  await waitForText(page, /^Your Premium ended/);
}

export const scenes: Scene[] = [
  {
    name: 'premium',
    email: DEMO_EMAILS.rider,
    hasAllStates: true,
    open: openPremium,
    prepare: ({ page }) => waitForText(page, /^Subscribe/),
  },
  {
    name: 'premium-active',
    email: DEMO_EMAILS.subscriber,
    open: openPremium,
    prepare: ({ page }) => waitForText(page, 'You’re Premium'),
  },
  {
    name: 'premium-pending',
    email: DEMO_EMAILS.runner,
    open: ({ page }) => openScreen(page, 'Premium', { reason: 'coach' }),
    prepare: (context) =>
      subscribeWith(context, { store: 'googlePlay', state: 'pending' }, 'Waiting for the store'),
  },
  {
    name: 'premium-failed',
    email: DEMO_EMAILS.rider,
    open: ({ page }) => openScreen(page, 'Premium', { reason: 'friendReplay' }),
    prepare: (context) => subscribeWith(context, { hasOutage: true }, 'Premium isn’t unlocked yet'),
  },
  {
    name: 'premium-expired',
    email: DEMO_EMAILS.newcomer,
    open: openPremium,
    prepare: expireSubscription,
  },
];
