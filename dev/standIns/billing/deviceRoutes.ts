import { json, Router } from 'express';

import { signTransaction } from './appStoreRoutes';
import type { SoldSubscription } from './billingClient';
import type { TransactionSigner } from './certificateChain';
import type { Subscription } from './subscription';
import type { SubscriptionRegistry } from './subscriptionRegistry';

/** What a store does on the device, and the changes that tests simulate. See `billingClient`. */
export function createDeviceRoutes(
  registry: SubscriptionRegistry,
  trustedSigner: TransactionSigner,
  untrustedSigner: TransactionSigner,
): Router {
  async function attachReceipt(subscription: Subscription): Promise<SoldSubscription> {
    const { store, id, isForged } = subscription;
    const signer = isForged ? untrustedSigner : trustedSigner;
    const token = store === 'appStore' ? await signTransaction(signer, subscription) : id;
    return { ...subscription, receipt: { store, token } };
  }

  return Router()
    .use(json(), (_request, response, next) => {
      // The browser preview calls from another port.
      response.set({ 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' });
      next();
    })
    .post('/subscriptions', async (request, response) => {
      response.json(await attachReceipt(registry.add(request.body)));
    })
    .post('/subscriptions/:id', async (request, response) => {
      const subscription = registry.find(request.params.id);
      if (!subscription) return response.sendStatus(404);
      return response.json(await attachReceipt(registry.update(subscription, request.body)));
    })
    .get('/accounts/:storeAccountId/subscriptions', async (request, response) => {
      const subscriptions = registry
        .list()
        .filter(({ storeAccountId }) => storeAccountId === request.params.storeAccountId);
      response.json(await Promise.all(subscriptions.map(attachReceipt)));
    });
}
