import { AppError } from '@tornante/core/api/AppError';
import { extractTrack } from '@tornante/core/geometry/track';
import { trimTrack } from '@tornante/core/privacy/privacyZones';
import {
  getGauntletStatus,
  MAX_ACTIVE_GAUNTLET_COUNT,
  MAX_GAUNTLET_LENGTH_M,
  MIN_GAUNTLET_LENGTH_M,
  type Gauntlet,
  type GauntletKey,
} from '@tornante/core/races/gauntlet';
import type { NewGauntlet } from '@tornante/core/races/raceCallables';
import { matchSegment } from '@tornante/core/segments/matchSegment';
import { buildSegment, type Segment } from '@tornante/core/segments/segment';
import type { User } from '@tornante/core/users/user';

import { runUserTransaction } from '../../common/users';
import { getPrivacyOffset } from '../../privacy/privacyOffset';
import { readMembership, requireOwnership } from '../../social/access';
import { requireRankedTrack } from '../activityTracks';
import {
  getAttemptReference,
  getEntriesReference,
  getGauntletReference,
  getGauntletsReference,
  queryAttempts,
  readGauntlet,
  readMemberAttempts,
  type AttemptKey,
  type Disqualification,
} from './gauntletDocuments';
import { getSchedule, settleGauntlet } from './settlement';
import { buildEntry, saveEntry } from './standings';

async function cutSegment(
  owner: User,
  { activityId, startIdx, endIdx }: NewGauntlet,
): Promise<Segment> {
  const { activity, stream } = await requireRankedTrack(owner.authSubject, activityId);
  if (activity.isPrivate)
    throw new AppError('activityPrivate', `Activity ${activityId} is private`);

  const points = extractTrack(stream, activity.edits.crop).filter(
    ({ index }) => index >= startIdx && index <= endIdx,
  );
  const segment = buildSegment(points, stream);
  const { lengthM } = segment;
  if (lengthM < MIN_GAUNTLET_LENGTH_M || lengthM > MAX_GAUNTLET_LENGTH_M) {
    throw new AppError(
      lengthM < MIN_GAUNTLET_LENGTH_M ? 'segmentTooShort' : 'segmentTooLong',
      `lengthM must be ${MIN_GAUNTLET_LENGTH_M} to ${MAX_GAUNTLET_LENGTH_M}, got ${lengthM}`,
    );
  }

  const [firstPoint, lastPoint] = [points[0], points[points.length - 1]];
  const visiblePiece = trimTrack(stream, activity.edits.crop, await getPrivacyOffset(owner)).find(
    (piece) =>
      piece[0].index <= firstPoint.index && piece[piece.length - 1].index >= lastPoint.index,
  );
  if (!visiblePiece) {
    throw new AppError(
      'segmentInPrivacyZone',
      `Samples ${startIdx} to ${endIdx} enter a privacy zone`,
    );
  }
  if (matchSegment(segment, visiblePiece, activity.recording.startAt).length === 0) {
    throw new AppError(
      'segmentNotTimeable',
      `Samples ${startIdx} to ${endIdx} do not match their own track`,
    );
  }
  return segment;
}

/** Returns the new Gauntlet's ID. */
export async function startGauntlet(owner: User, request: NewGauntlet, now: Date): Promise<string> {
  const { groupId, name, startsAt, endsAt } = request;
  await requireOwnership(groupId, owner.authSubject);
  if (getGauntletStatus(request, now) === 'closed') {
    throw new AppError('gauntletEndsInPast', `endsAt ${endsAt} is not after ${now.toISOString()}`);
  }
  const segment = await cutSegment(owner, request);

  const gauntlets = getGauntletsReference(groupId);
  const reference = gauntlets.doc();
  await runUserTransaction(owner, async (transaction) => {
    const { sport } = await requireOwnership(groupId, owner.authSubject, transaction);
    const active = await transaction.get(
      gauntlets.where('endsAt', '>', now.toISOString()).select(),
    );
    if (active.size >= MAX_ACTIVE_GAUNTLET_COUNT) {
      throw new AppError(
        'gauntletLimitReached',
        `Group ${groupId} has ${active.size} active Gauntlets`,
        {
          maxCount: MAX_ACTIVE_GAUNTLET_COUNT,
        },
      );
    }
    transaction.create(reference, {
      id: reference.id,
      groupId,
      name,
      sport,
      startsAt,
      endsAt,
      ...segment,
      ...getSchedule(request, now),
      createdAt: now.toISOString(),
      isBackfilling: true,
      entrantCount: 0,
      leaders: [],
      formerLeaderUids: [],
    } satisfies Gauntlet);
  });
  return reference.id;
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
    const queries = [
      getEntriesReference(key),
      queryAttempts('gauntletEfforts', key),
      queryAttempts('disqualifications', key),
    ];
    const snapshots = await Promise.all(queries.map((query) => transaction.get(query.select())));
    for (const { ref } of snapshots.flatMap(({ docs }) => docs)) transaction.delete(ref);
    transaction.delete(getGauntletReference(key));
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
