import type { Receipt } from '@tornante/core/premium/premiumCallables';

import type { LocalAddresses } from '../../backend/localAddresses';
import { requestStandIn } from '../standInClient';
import type { Subscription, SubscriptionOrder } from './subscription';

export interface SoldSubscription extends Subscription {
  receipt: Receipt;
}

export function buySubscription(
  addresses: LocalAddresses,
  order: SubscriptionOrder,
): Promise<SoldSubscription> {
  return requestStandIn(addresses, 'billing', 'POST', '/subscriptions', order);
}

/** Newest first. */
export function listSubscriptions(
  addresses: LocalAddresses,
  storeAccountId: string,
): Promise<SoldSubscription[]> {
  const path = `/accounts/${encodeURIComponent(storeAccountId)}/subscriptions`;
  return requestStandIn(addresses, 'billing', 'GET', path);
}

/** Simulates a renewal, a refund or any other change on the store's side. */
export function updateSubscription(
  addresses: LocalAddresses,
  subscriptionId: string,
  changes: Partial<Subscription>,
): Promise<SoldSubscription> {
  return requestStandIn(addresses, 'billing', 'POST', `/subscriptions/${subscriptionId}`, changes);
}
