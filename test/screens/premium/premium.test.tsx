import { screen } from '@testing-library/react-native';
import { getUserPath } from '@tornante/core/paths';
import { PREPARE_PURCHASE, VALIDATE_RECEIPT } from '@tornante/core/premium/premiumCallables';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';

import { createFakeBilling, type FakeBillingOptions } from '../../../dev/adapters/fakeBilling';
import type { LocalUser } from '../../../dev/backend/localUser';
import { unavailableBilling, type Billing } from '../../../src/adapters/billing';
import { dropNextRequest } from '../../support/networkFaults';
import { openScreen, pressControl, renderApp } from '../../support/renderApp';
import { createTestUser, mergeAsAdmin, testAddresses } from '../../support/testBackend';

function createBilling(options?: FakeBillingOptions) {
  return createFakeBilling(testAddresses, { storeAccountId: randomUUID(), ...options });
}

async function openPremium(billing: Billing, user?: LocalUser) {
  const device = await renderApp({ user: user ?? (await createTestUser()), adapters: { billing } });
  await openScreen('Premium');
  return device;
}

/** A purchase whose receipt has not reached the server. */
async function purchaseOutsideApp(billing: Billing, user: LocalUser) {
  const { accountToken } = await user.call(PREPARE_PURCHASE, { store: 'appStore' });
  await billing.purchase(accountToken);
}

test('subscribing unlocks premium', async () => {
  await openPremium(createBilling({ store: 'googlePlay' }));

  await pressControl('Subscribe for €4.99 a month');

  expect(await screen.findByText('You’re Premium')).toBeOnTheScreen();
});

test.each([
  ['pending', 'Waiting for the store'],
  ['cancelled', 'Purchase cancelled'],
  ['failed', 'The payment didn’t go through'],
] as const)('a %s purchase is explained', async (purchaseStatus, expectedText) => {
  await openPremium(createBilling({ purchaseStatus }));

  await pressControl(/^Subscribe/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('a payment whose receipt is lost on the way to the server', () => {
  async function subscribeAndDropReceipt() {
    const device = await openPremium(createBilling());
    dropNextRequest(VALIDATE_RECEIPT);
    await pressControl(/^Subscribe/);
    await screen.findByText('Confirming your payment');
    return device;
  }

  test('cannot be made twice', async () => {
    await subscribeAndDropReceipt();

    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeDisabled();
  });

  test('unlocks premium when the network returns', async () => {
    const device = await subscribeAndDropReceipt();

    device.setConnected(false);
    device.setConnected(true);

    expect(await screen.findByText('You’re Premium')).toBeOnTheScreen();
  });
});

test('restore finds the user’s subscription among those of the store account', async () => {
  const [user, otherUser] = await Promise.all([createTestUser(), createTestUser()]);
  const billing = createBilling();
  await purchaseOutsideApp(billing, user);
  await purchaseOutsideApp(billing, otherUser);
  await openPremium(billing, user);

  await pressControl('Restore purchases');

  expect(await screen.findByText('You’re Premium')).toBeOnTheScreen();
});

test('a payment that cleared while the app was closed unlocks premium at the start', async () => {
  const user = await createTestUser();
  const billing = createBilling();
  await purchaseOutsideApp(billing, user);

  await openPremium(billing, user);

  expect(await screen.findByText('You’re Premium')).toBeOnTheScreen();
});

test('a subscriber can open the store’s subscriptions page', async () => {
  const user = await createTestUser();
  await mergeAsAdmin(getUserPath(user.uid), { premiumUntil: '2999-01-01T00:00:00.000Z' });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openPremium(createBilling(), user);

  await pressControl('Manage subscription');

  expect(openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

test('an expired subscription shows when it ended', async () => {
  const user = await createTestUser();
  await mergeAsAdmin(getUserPath(user.uid), { premiumUntil: '2020-03-05T12:00:00.000Z' });

  await openPremium(createBilling(), user);

  expect(await screen.findByText(/^Your Premium ended on .*2020/)).toBeOnTheScreen();
});

test('a build without a store adapter says that purchases are unavailable', async () => {
  await openPremium(unavailableBilling);

  expect(await screen.findByText('Purchases are unavailable in this build')).toBeOnTheScreen();
});

test('the offer links to the terms of use', async () => {
  const { adapters } = await openPremium(createBilling());

  await pressControl('Terms of use', 'link');

  expect(adapters.legalPages.openUrl).toHaveBeenCalledWith('https://example.com/terms');
});
