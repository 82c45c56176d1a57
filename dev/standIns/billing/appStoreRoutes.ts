import type { KeyObject } from 'node:crypto';

import { Router } from 'express';

import type { TransactionSigner } from './certificateChain';
import { isValidJwt } from './jwtValidation';
import { isRunning, type Subscription } from './subscription';
import type { SubscriptionRegistry } from './subscriptionRegistry';

const STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 };
const TRANSACTION_NOT_FOUND = { errorCode: 4040010, errorMessage: 'Transaction id not found.' };

function getEnvironmentName({ isSandbox }: Subscription): string {
  return isSandbox ? 'Sandbox' : 'Production';
}

function getStatus(subscription: Subscription): number {
  if (subscription.state === 'refunded') return STATUS.revoked;
  if (subscription.state === 'onHold') return STATUS.billingRetry;
  if (!isRunning(subscription)) return STATUS.expired;
  return subscription.state === 'gracePeriod' ? STATUS.gracePeriod : STATUS.active;
}

export function signTransaction(
  signer: TransactionSigner,
  subscription: Subscription,
): Promise<string> {
  const { id, state } = subscription;
  const nowMs = Date.now();
  return signer.signPayload({
    transactionId: id,
    originalTransactionId: id,
    bundleId: subscription.applicationId,
    productId: subscription.productId,
    type: 'Auto-Renewable Subscription',
    environment: getEnvironmentName(subscription),
    appAccountToken: subscription.accountToken,
    signedDate: nowMs,
    // In a grace period the paid period is over, and the renewal info holds the end of access.
    expiresDate: state === 'gracePeriod' ? nowMs - 1 : Date.parse(subscription.expiresAt),
    revocationDate: state === 'refunded' ? nowMs : undefined,
  });
}

function signRenewalInfo(signer: TransactionSigner, subscription: Subscription): Promise<string> {
  const { id, state, expiresAt } = subscription;
  return signer.signPayload({
    originalTransactionId: id,
    environment: getEnvironmentName(subscription),
    signedDate: Date.now(),
    autoRenewStatus: state === 'cancelled' ? 0 : 1,
    gracePeriodExpiresDate: state === 'gracePeriod' ? Date.parse(expiresAt) : undefined,
  });
}

/** The App Store Server API's "Get All Subscription Statuses", under a path per environment. */
export function createAppStoreRoutes(
  registry: SubscriptionRegistry,
  signer: TransactionSigner,
  apiPublicKey: KeyObject,
): Router {
  return Router().get('/:environment/inApps/v1/subscriptions/:id', async (request, response) => {
    const jwt = request.get('Authorization')?.replace('Bearer ', '');
    if (!(await isValidJwt(jwt, apiPublicKey, 'appstoreconnect-v1'))) {
      return response.sendStatus(401);
    }
    const { environment, id } = request.params;
    const subscription = registry.find(id);
    if (subscription?.store !== 'appStore' || getEnvironmentName(subscription) !== environment) {
      return response.status(404).json(TRANSACTION_NOT_FOUND);
    }
    if (subscription.hasOutage) return response.sendStatus(503);
    const lastTransaction = {
      originalTransactionId: id,
      status: getStatus(subscription),
      signedTransactionInfo: await signTransaction(signer, subscription),
      signedRenewalInfo: await signRenewalInfo(signer, subscription),
    };
    return response.json({
      environment,
      bundleId: subscription.applicationId,
      data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction] }],
    });
  });
}
