import { randomUUID } from 'node:crypto';

import { DELETE_MY_DATA, GET_DELETION_STATE } from '@tornante/core/account/accountCallables';
import { getUserPath } from '@tornante/core/paths';
import { PREPARE_PURCHASE, VALIDATE_RECEIPT } from '@tornante/core/premium/premiumCallables';
import { doc, setDoc } from 'firebase/firestore';

import { createFakeBilling } from '../../../dev/adapters/fakeBilling';
import { buildNewUser, type LocalUser } from '../../../dev/backend/localUser';
import { listSubscriptions, updateSubscription } from '../../../dev/standIns/billing/billingClient';
import type { SubscriptionOrder } from '../../../dev/standIns/billing/subscription';
import {
  preparePurchaseToken,
  validateUserReceipt,
} from '../../../functions/src/premium/receiptValidation';
import { createTestUser, listAsAdmin, testAddresses } from '../../support/testBackend';
import { waitUntil } from '../../support/waitUntil';
import { buyPremium, readPremiumUntil, STORES } from './premiumFixtures';

const REFUSED_ORDERS: [string, Partial<SubscriptionOrder>, string][] = [
  ['an expired subscription', { expiresAt: '2020-01-01T00:00:00.000Z' }, 'purchaseEnded'],
  ['a subscription whose renewal is on hold', { state: 'onHold' }, 'purchaseEnded'],
  ['another app’s receipt', { applicationId: 'com.example.other' }, 'receiptInvalid'],
  ['another product’s receipt', { productId: 'tip.small' }, 'receiptInvalid'],
  ['a sandbox receipt of an ordinary user', { isSandbox: true }, 'receiptInvalid'],
  ['a receipt that the store cannot confirm now', { hasOutage: true }, 'storeUnreachable'],
];

function encodeBase64UrlJson(value: object) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

afterEach(() => jest.restoreAllMocks());

describe.each(STORES)('%s', (store) => {
  test('a purchase with the prepared account token grants premium until its expiry', async () => {
    const user = await createTestUser();
    const { accountToken } = await user.call(PREPARE_PURCHASE, { store });
    const { receipt, expiresAt } = await buyPremium(user, store, { accountToken });

    await user.call(VALIDATE_RECEIPT, receipt);

    expect(await readPremiumUntil(user)).toBe(expiresAt);
  });

  test.each(['cancelled', 'gracePeriod'] as const)(
    'a subscription in state %s still grants premium',
    async (state) => {
      const user = await createTestUser();
      const { receipt, expiresAt } = await buyPremium(user, store, { state });

      await user.call(VALIDATE_RECEIPT, receipt);

      expect(await readPremiumUntil(user)).toBe(expiresAt);
    },
  );

  test.each(REFUSED_ORDERS)('%s grants nothing', async (_name, order, expectedCode) => {
    const user = await createTestUser();
    const { receipt } = await buyPremium(user, store, order);

    await expect(user.call(VALIDATE_RECEIPT, receipt)).rejects.toMatchObject({
      code: expectedCode,
    });

    expect(await readPremiumUntil(user)).toBeNull();
  });

  test('a receipt that was issued before a refund grants nothing', async () => {
    const user = await createTestUser();
    const { id, receipt } = await buyPremium(user, store);
    await updateSubscription(testAddresses, id, { state: 'refunded' });

    await expect(user.call(VALIDATE_RECEIPT, receipt)).rejects.toMatchObject({
      code: 'purchaseEnded',
    });

    expect(await readPremiumUntil(user)).toBeNull();
  });

  test('another user’s receipt grants nothing', async () => {
    const [buyer, otherUser] = await Promise.all([createTestUser(), createTestUser()]);
    const { receipt } = await buyPremium(buyer, store);

    await expect(otherUser.call(VALIDATE_RECEIPT, receipt)).rejects.toMatchObject({
      code: 'purchaseOfAnotherUser',
    });

    expect(await readPremiumUntil(otherUser)).toBeNull();
  });

  test('a running purchase stays with its first user if its account token changes', async () => {
    const [buyer, otherUser] = await Promise.all([createTestUser(), createTestUser()]);
    const { id, receipt } = await buyPremium(buyer, store);
    await buyer.call(VALIDATE_RECEIPT, receipt);
    await updateSubscription(testAddresses, id, await otherUser.call(PREPARE_PURCHASE, { store }));

    await expect(otherUser.call(VALIDATE_RECEIPT, receipt)).rejects.toMatchObject({
      code: 'purchaseOfAnotherUser',
    });
  });

  test('a sandbox receipt counts for a configured uid', async () => {
    const user = await createTestUser();
    jest.replaceProperty(process, 'env', {
      ...process.env,
      BILLING_SANDBOX_UIDS: `reviewer, ${user.uid}`,
    });
    const { receipt, expiresAt } = await buyPremium(user, store, { isSandbox: true });

    await validateUserReceipt(user.profile, receipt);

    expect(await readPremiumUntil(user)).toBe(expiresAt);
  });

  test('no purchase is prepared while the store is not configured', () => {
    jest.replaceProperty(process, 'env', { ...process.env, BILLING_SECRETS: '{}' });

    expect(() => preparePurchaseToken('uid', store)).toThrow(
      expect.objectContaining({ code: 'billingUnavailable' }),
    );
  });

  test('restore works after the user deleted their data and reinstalled', async () => {
    const user = await createTestUser();
    const { receipt, expiresAt, storeAccountId } = await buyPremium(user, store);
    await user.call(VALIDATE_RECEIPT, receipt);
    await user.call(DELETE_MY_DATA, {});
    await waitUntil(async () =>
      expect(await user.call(GET_DELETION_STATE, {})).toEqual({ isErasing: false }),
    );
    expect(await listAsAdmin('purchases')).not.toContainEqual(
      expect.objectContaining({ uid: user.uid }),
    );
    await setDoc(doc(user.firestore, getUserPath(user.uid)), buildNewUser(user.uid));

    const [restoredReceipt] = await createFakeBilling(testAddresses, { storeAccountId }).restore();
    await user.call(VALIDATE_RECEIPT, restoredReceipt);

    expect(await readPremiumUntil(user)).toBe(expiresAt);
  });
});

describe('a forged receipt grants nothing', () => {
  async function forgeWithOtherRoot(user: LocalUser) {
    return (await buyPremium(user, 'appStore', { isForged: true })).receipt.token;
  }

  async function forgePayload(user: LocalUser, changes: object) {
    const { receipt } = await buyPremium(user, 'appStore');
    const [header, payload, signature] = receipt.token.split('.');
    const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
    return [header, encodeBase64UrlJson({ ...claims, ...changes }), signature].join('.');
  }

  test.each<[string, typeof forgeWithOtherRoot]>([
    ['signed under another root certificate', forgeWithOtherRoot],
    ['with an edited expiry', (user) => forgePayload(user, { expiresDate: 4e12 })],
    [
      'that names the unsigned Xcode environment',
      (user) => forgePayload(user, { environment: 'Xcode' }),
    ],
    ['that is not a JWS', async () => 'receipt'],
  ])('an App Store transaction %s', async (_name, forgeToken) => {
    const user = await createTestUser();
    const token = await forgeToken(user);

    await expect(user.call(VALIDATE_RECEIPT, { store: 'appStore', token })).rejects.toMatchObject({
      code: 'receiptInvalid',
    });

    expect(await readPremiumUntil(user)).toBeNull();
  });

  test('a Google Play token that the store never issued', async () => {
    const user = await createTestUser();

    const validation = user.call(VALIDATE_RECEIPT, { store: 'googlePlay', token: randomUUID() });

    await expect(validation).rejects.toMatchObject({ code: 'receiptInvalid' });
  });
});

describe('Google Play', () => {
  test('a validated purchase is acknowledged', async () => {
    const user = await createTestUser();
    const { receipt, storeAccountId } = await buyPremium(user, 'googlePlay');

    await user.call(VALIDATE_RECEIPT, receipt);

    expect(await listSubscriptions(testAddresses, storeAccountId)).toMatchObject([
      { isAcknowledged: true },
    ]);
  });

  test('a pending payment grants nothing yet', async () => {
    const user = await createTestUser();
    const { receipt } = await buyPremium(user, 'googlePlay', { state: 'pending' });

    expect(await user.call(VALIDATE_RECEIPT, receipt)).toEqual({ status: 'pending' });

    expect(await readPremiumUntil(user)).toBeNull();
  });
});
