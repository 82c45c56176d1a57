import type { SummaryRow } from '@tornante/core/history/summaryRow';
import type { User } from '@tornante/core/users/user';

import { ignoreDeletedUser } from './users';

/**
 * Events that one feature publishes and others react to, within one invocation. Publishers are
 * triggers and tasks that retry, so an event can repeat or arrive late: a handler reads the stored
 * state and is idempotent.
 */
export interface DomainEvents {
  /** `rows` is the user's whole history at `historyVersion`, ascending by `startAt`. */
  historyRecomputed: { user: User; rows: SummaryRow[]; historyVersion: number };
  /** These activities were inserted, edited, replaced or deleted at `changedAt`. */
  activitiesChanged: { user: User; activityIds: string[]; changedAt: Date };
  /** The user joined or left the group, or was removed from it. `wasOwner` if they left as owner. */
  membershipChanged: { groupId: string; uid: string; wasOwner?: boolean };
  groupDeleted: { groupId: string };
  /** The friendship of `uid` with `friendUid` began or ended. Published for each direction. */
  friendshipChanged: { uid: string; friendUid: string };
  displayNameChanged: { user: User };
  /**
   * The profile is gone and the subcollections of `users/{uid}` are deleted next. Handlers revoke
   * outside access and remove what their feature stores about the user anywhere else.
   */
  userErasing: { uid: string };
}

type EventHandler<Name extends keyof DomainEvents> = (
  event: DomainEvents[Name],
) => Promise<unknown>;

const handlersByName: { [Name in keyof DomainEvents]: EventHandler<Name>[] } = {
  historyRecomputed: [],
  activitiesChanged: [],
  membershipChanged: [],
  groupDeleted: [],
  friendshipChanged: [],
  displayNameChanged: [],
  userErasing: [],
};

/** Called from a feature's `index.ts`, beside its triggers. */
export function subscribeToEvent<Name extends keyof DomainEvents>(
  name: Name,
  handler: EventHandler<Name>,
): void {
  handlersByName[name].push(handler);
}

/** Runs every handler to its end, then fails if any of them did. */
export async function publishEvent<Name extends keyof DomainEvents>(
  name: Name,
  event: DomainEvents[Name],
): Promise<void> {
  const results = await Promise.allSettled(
    handlersByName[name].map(async (handler) => ignoreDeletedUser(handler(event))),
  );
  const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  if (errors.length > 0) {
    throw new AggregateError(errors, `Handlers of ${name} failed: ${errors.join('; ')}`);
  }
}
