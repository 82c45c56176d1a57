import { randomInt, randomUUID } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { addMonths } from 'date-fns';

import {
  STAND_IN_APPLICATION_ID,
  STAND_IN_PRODUCT_ID,
  type Subscription,
  type SubscriptionOrder,
} from './subscription';

export interface SubscriptionRegistry {
  /** Newest first. */
  list(): Subscription[];
  find(subscriptionId: string): Subscription | undefined;
  add(order: SubscriptionOrder): Subscription;
  update(subscription: Subscription, changes: Partial<Subscription>): Subscription;
}

/** Keeps the subscriptions in `filePath`, so that they last as long as the emulator's data. */
export function openSubscriptionRegistry(filePath: string): SubscriptionRegistry {
  const subscriptions: Subscription[] = existsSync(filePath)
    ? JSON.parse(readFileSync(filePath, 'utf8'))
    : [];
  const saveSubscriptions = () => writeFileSync(filePath, JSON.stringify(subscriptions));

  return {
    list: () => subscriptions,
    find: (subscriptionId) => subscriptions.find(({ id }) => id === subscriptionId),
    add(order) {
      const subscription: Subscription = {
        id: order.store === 'appStore' ? String(randomInt(2 ** 47)) : randomUUID(),
        applicationId: STAND_IN_APPLICATION_ID,
        productId: STAND_IN_PRODUCT_ID,
        isSandbox: false,
        state: 'paid',
        expiresAt: addMonths(new Date(), 1).toISOString(),
        isAcknowledged: false,
        hasOutage: false,
        isForged: false,
        ...order,
      };
      subscriptions.unshift(subscription);
      saveSubscriptions();
      return subscription;
    },
    update(subscription, changes) {
      Object.assign(subscription, changes);
      saveSubscriptions();
      return subscription;
    },
  };
}
