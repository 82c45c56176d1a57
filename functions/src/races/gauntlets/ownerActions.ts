import { AppError } from '@tornante/core/api/AppError';
import {
  getGauntletStatus,
  MAX_ACTIVE_GAUNTLET_COUNT,
  type Gauntlet,
  type GauntletKey,
} from '@tornante/core/races/gauntlet';
import type { NewGauntlet } from '@tornante/core/races/raceCallables';
import type { User } from '@tornante/core/users/user';

import { readDocuments } from '../../common/documents';
import { runUserTransaction } from '../../common/users';
import { readMembership, requireOwnership } from '../../social/access';
import { cutSegment } from './cutSegment';
import {
  deleteGauntletDocuments,
  getAttemptReference,
  getGauntletsReference,
  readGauntlet,
  readMemberAttempts,
  type AttemptKey,
  type Disqualification,
  type StoredGauntlet,
} from './gauntletDocuments';
import { getSchedule, settleGauntlet } from './settlement';
import { buildEntry, saveEntry } from './standings';

/** Returns the Gauntlet's ID. A repeated request finds the Gauntlet that the first one created. */
export async function startGauntlet(owner: User, request: NewGauntlet, now: Date): Promise<string> {
  const { groupId, name, startsAt, endsAt } = request;
  await requireOwnership(groupId, owner.authSubject);
  if (getGauntletStatus(request, now) === 'closed') {
    throw new AppError('gauntletEndsInPast', `endsAt ${endsAt} is not after ${now.toISOString()}`);
  }
  const segment = await cutSegment(owner, request);
  const isRequested = (gauntlet: Gauntlet): boolean =>
    gauntlet.name === name &&
    gauntlet.startsAt === startsAt &&
    gauntlet.endsAt === endsAt &&
    gauntlet.segmentPolyline === segment.segmentPolyline;

  const gauntlets = getGauntletsReference(groupId);
  return runUserTransaction(owner, async (transaction) => {
    const { sport } = await requireOwnership(groupId, owner.authSubject, transaction);
    const activeQuery = gauntlets.where('endsAt', '>', now.toISOString());
    const activeGauntlets = await readDocuments<Gauntlet>(activeQuery, transaction);
    const existing = activeGauntlets.find(isRequested);
    if (existing) return existing.id;
    if (activeGauntlets.length >= MAX_ACTIVE_GAUNTLET_COUNT) {
      const message = `Group ${groupId} has ${activeGauntlets.length} active Gauntlets`;
      throw new AppError('gauntletLimitReached', message, { maxCount: MAX_ACTIVE_GAUNTLET_COUNT });
    }
    const reference = gauntlets.doc();
    transaction.create(reference, {
      id: reference.id,
      groupId,
      name,
      sport,
      startsAt,
      endsAt,
      ...segment,
      ...getSchedule(request, now),
      creatorUid: owner.authSubject,
      createdAt: now.toISOString(),
      isBackfilling: true,
      entrantCount: 0,
      leaders: [],
      formerLeaderUids: [],
    } satisfies StoredGauntlet);
    return reference.id;
  });
}

/** Deletes an upcoming or open Gauntlet with everything in it. A closed one has awarded its medal. */
export function deleteGauntlet(owner: User, key: GauntletKey, now: Date): Promise<void> {
  return runUserTransaction(owner, async (transaction) => {
    await requireOwnership(key.groupId, owner.authSubject, transaction);
    const gauntlet = await readGauntlet(key, transaction);
    if (!gauntlet) return;
    if (getGauntletStatus(gauntlet, now) === 'closed') {
      throw new AppError(
        'gauntletClosed',
        `Gauntlet ${key.gauntletId} ended at ${gauntlet.endsAt}`,
      );
    }
    await deleteGauntletDocuments(key, transaction);
  });
}

export async function disqualifyAttempt(owner: User, key: AttemptKey, now: Date): Promise<void> {
  const { groupId, userId, activityId } = key;
  await runUserTransaction(owner, async (transaction) => {
    await requireOwnership(groupId, owner.authSubject, transaction);
    const [gauntlet, membership, { efforts, disqualifications }] = await Promise.all([
      readGauntlet(key, transaction),
      readMembership(groupId, userId, transaction),
      readMemberAttempts(key, userId, transaction),
    ]);
    const effort = efforts.find((candidate) => candidate.activityId === activityId);
    if (!gauntlet || !membership || !effort) {
      throw new AppError('notFound', `Activity ${activityId} has no effort in ${key.gauntletId}`);
    }
    const disqualification: Disqualification = {
      ...key,
      startAt: effort.startAt,
      elapsedSec: effort.elapsedSec,
    };
    const attempts = { efforts, disqualifications: [...disqualifications, disqualification] };
    await saveEntry(transaction, gauntlet, userId, buildEntry(attempts, membership.displayName));
    transaction.set(getAttemptReference('disqualifications', key), disqualification);
  });
  await settleGauntlet(key, now);
}
