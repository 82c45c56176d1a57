import { randomUUID, type KeyObject } from 'node:crypto';

import { Router, urlencoded, type Request, type Response } from 'express';

import { isValidJwt } from './jwtValidation';
import { isRunning, type Subscription } from './subscription';
import type { SubscriptionRegistry } from './subscriptionRegistry';

/** The `aud` claim that Google's library puts in its assertion. Nothing is sent there. */
const ASSERTION_AUDIENCE = 'https://oauth2.googleapis.com/token';
const PURCHASES_PATH = '/androidpublisher/v3/applications/:packageName/purchases';

const STATE_NAMES: Record<Subscription['state'], string> = {
  paid: 'ACTIVE',
  pending: 'PENDING',
  cancelled: 'CANCELED',
  gracePeriod: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  refunded: 'EXPIRED',
};

function buildPurchaseResource(subscription: Subscription): object {
  const { state, productId, expiresAt, accountToken, isAcknowledged, isSandbox } = subscription;
  const hasExpired = !['pending', 'onHold'].includes(state) && !isRunning(subscription);
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${hasExpired ? 'EXPIRED' : STATE_NAMES[state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    lineItems: [{ productId, expiryTime: expiresAt }],
    externalAccountIdentifiers: { obfuscatedExternalAccountId: accountToken },
    testPurchase: isSandbox ? {} : undefined,
  };
}

function sendError(response: Response, code: number, message: string): undefined {
  response.status(code).json({ error: { code, message } });
}

/** Google's token endpoint, and the two subscription calls of the Play Developer API. */
export function createGooglePlayRoutes(
  registry: SubscriptionRegistry,
  serviceAccountPublicKey: KeyObject,
): Router {
  const accessToken = randomUUID();

  /** Sends the API's error and returns undefined if the request cannot be served. */
  function findSubscription(request: Request, response: Response): Subscription | undefined {
    if (request.get('Authorization') !== `Bearer ${accessToken}`) {
      return sendError(response, 401, 'Invalid credentials.');
    }
    const subscription = registry.find(String(request.params.token));
    if (subscription?.store !== 'googlePlay') return sendError(response, 400, 'Invalid Value');
    if (subscription.applicationId !== request.params.packageName) {
      return sendError(response, 400, 'The purchase token does not match the package name.');
    }
    if (subscription.hasOutage) return sendError(response, 503, 'The service is unavailable.');
    return subscription;
  }

  return Router()
    .post('/token', urlencoded(), async (request, response) => {
      if (await isValidJwt(request.body?.assertion, serviceAccountPublicKey, ASSERTION_AUDIENCE)) {
        response.json({ access_token: accessToken, token_type: 'Bearer', expires_in: 3600 });
      } else {
        response.status(400).json({ error: 'invalid_grant' });
      }
    })
    .get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (request, response) => {
      const subscription = findSubscription(request, response);
      if (subscription) response.json(buildPurchaseResource(subscription));
    })
    .post(
      `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
      (request, response) => {
        const subscription = findSubscription(request, response);
        if (!subscription) return;
        registry.update(subscription, { isAcknowledged: true });
        response.sendStatus(204);
      },
    );
}
