import { getUserPath } from '@tornante/core/paths';
import type { Page } from 'playwright-core';

import { DEMO_EMAILS } from '../../dev/demo/demoLogins';
import type { SubscriptionOrder } from '../../dev/standIns/billing/subscription';
import { firestore } from '../../functions/src/common/firebaseApp';
import type { PremiumParamList } from '../../src/navigation/areas/premiumScreens';
import { clickControl, openScreen, waitForText, type Scene, type SceneContext } from './scene';

type BillingSetup = Parameters<Window['previewControls']['setBilling']>[0];

async function openPremium(
  page: Page,
  billing: BillingSetup = {},
  params?: PremiumParamList['Premium'],
): Promise<void> {
  await page.evaluate((options) => window.previewControls.setBilling(options), billing);
  await openScreen(page, 'Premium', params);
}

async function subscribeAndWait(page: Page, expectedText: string): Promise<void> {
  await clickControl(page, /^Subscribe/);
  await waitForText(page, expectedText);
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
  await subscribeAndWait(page, expectedText);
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
    open: ({ page }) => openPremium(page),
    prepare: ({ page }) => waitForText(page, /^Subscribe/),
  },
  {
    name: 'premium-price-loading',
    email: DEMO_EMAILS.rider,
    open: ({ page }) => openPremium(page, { offerStatus: 'pending' }, { reason: 'routeLimit' }),
    prepare: ({ page }) => waitForText(page, 'What you get'),
  },
  {
    name: 'premium-price-error',
    email: DEMO_EMAILS.rider,
    open: ({ page }) => openPremium(page, { offerStatus: 'failed' }),
    prepare: ({ page }) => waitForText(page, 'We couldn’t get the price'),
  },
  {
    name: 'premium-unavailable',
    email: DEMO_EMAILS.rider,
    open: ({ page }) => openPremium(page, 'unavailable'),
    prepare: ({ page }) => waitForText(page, /^Purchases are unavailable/),
  },
  {
    name: 'premium-cancelled',
    email: DEMO_EMAILS.rider,
    open: ({ page }) => openPremium(page, { purchaseStatus: 'cancelled' }),
    prepare: ({ page }) => subscribeAndWait(page, 'Purchase cancelled'),
  },
  {
    name: 'premium-payment-failed',
    email: DEMO_EMAILS.rider,
    open: ({ page }) => openPremium(page, { purchaseStatus: 'failed' }),
    prepare: ({ page }) => subscribeAndWait(page, 'The payment didn’t go through'),
  },
  {
    name: 'premium-pending',
    email: DEMO_EMAILS.runner,
    open: ({ page }) => openPremium(page, {}, { reason: 'coach' }),
    prepare: (context) =>
      subscribeWith(context, { store: 'googlePlay', state: 'pending' }, 'Waiting for the store'),
  },
  {
    name: 'premium-unconfirmed',
    email: DEMO_EMAILS.rider,
    open: ({ page }) => openPremium(page, {}, { reason: 'friendReplay' }),
    prepare: (context) => subscribeWith(context, { hasOutage: true }, 'Confirming your payment'),
  },
  {
    name: 'premium-expired',
    email: DEMO_EMAILS.newcomer,
    open: ({ page }) => openPremium(page),
    prepare: expireSubscription,
  },
  {
    name: 'premium-active',
    email: DEMO_EMAILS.subscriber,
    open: ({ page }) => openPremium(page),
    prepare: ({ page }) => waitForText(page, 'You’re Premium'),
  },
];
