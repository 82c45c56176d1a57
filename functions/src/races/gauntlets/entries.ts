import type { Activity } from '@tornante/core/history/activity';
import type { PrivacyOffset } from '@tornante/core/privacy/privacyZones';
import {
  hasSegment,
  isAcceptingUploads,
  type Gauntlet,
  type GauntletKey,
} from '@tornante/core/races/gauntlet';
import { evaluateActivity, overlapsWindow } from '@tornante/core/races/gauntletRules';
import { passesSegmentStart } from '@tornante/core/segments/matchSegment';
import { getEndMs } from '@tornante/core/segments/segment';
import type { User } from '@tornante/core/users/user';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import type { Transaction } from 'firebase-admin/firestore';

import { queryActivities, readActivity, readStream } from '../../activities/activityDocuments';
import { CONTENDED_TRANSACTION_OPTIONS, readDocuments } from '../../common/documents';
import { firestore } from '../../common/firebaseApp';
import { runUserTransaction } from '../../common/users';
import { getPrivacyOffset } from '../../privacy/privacyOffset';
import { readMembership } from '../../social/access';
import {
  getAttemptReference,
  getGauntletKey,
  readGauntlet,
  readMemberAttempts,
  type AttemptKey,
  type StoredEffort,
} from './gauntletDocuments';
import { settleGauntlet } from './settlement';
import { buildEntry, saveEntry } from './standings';

/** An activity that started this long before a window can still reach into it. */
const WINDOW_MARGIN_HOURS = 48;

/** The activities in and just around the window that pass the segment's start, newest first. */
export async function findNearbyActivities(uid: string, gauntlet: Gauntlet): Promise<Activity[]> {
  if (!hasSegment(gauntlet)) return [];
  const query = queryActivities(uid)
    .where('startAt', '>=', subHours(gauntlet.startsAt, WINDOW_MARGIN_HOURS).toISOString())
    .where('startAt', '<', addHours(gauntlet.endsAt, WINDOW_MARGIN_HOURS).toISOString())
    .orderBy('startAt', 'desc');
  const activities = await readDocuments<Activity>(query);
  return activities.filter(({ polyline }) => passesSegmentStart(gauntlet, polyline));
}

/** Whether the activity's stream is worth reading. */
export function isCandidate(gauntlet: Gauntlet, activity: Activity): boolean {
  return overlapsWindow(activity, gauntlet) && passesSegmentStart(gauntlet, activity.polyline);
}

async function matchActivity(
  gauntlet: Gauntlet,
  key: AttemptKey,
  offset: PrivacyOffset,
  transaction: Transaction,
): Promise<StoredEffort | null> {
  const [activity, stream] = await Promise.all([
    readActivity(key.userId, key.activityId, transaction),
    readStream(key.userId, key.activityId, transaction),
  ]);
  const effort = activity && stream && evaluateActivity(gauntlet, activity, stream, offset).effort;
  return effort && { ...key, ...effort };
}

/** Without a segment to match, an effort stays for as long as its activity shares that stretch. */
async function confirmEffort(
  gauntlet: Gauntlet,
  effort: StoredEffort | undefined,
  transaction: Transaction,
): Promise<StoredEffort | null> {
  const activity = effort && (await readActivity(effort.userId, effort.activityId, transaction));
  if (!activity || activity.isPrivate || activity.unrankedReason !== null) return null;
  const isInsideCrop = activity.startAt <= effort.startAt && getEndMs(effort) <= getEndMs(activity);
  return isInsideCrop && activity.sport === gauntlet.sport ? effort : null;
}

/**
 * Matches these activities of a member again, and derives the entry from all of their efforts.
 * Past the upload deadline an effort can still change or go, but no new one enters.
 */
export async function updateEntry(
  user: User,
  { groupId, gauntletId }: GauntletKey,
  activityIds: string[],
  now: Date,
): Promise<void> {
  const key = { groupId, gauntletId };
  const userId = user.authSubject;
  const offset = await getPrivacyOffset(user);
  await runUserTransaction(user, async (transaction, { displayName }) => {
    const [gauntlet, membership, stored] = await Promise.all([
      readGauntlet(key, transaction),
      readMembership(groupId, userId, transaction),
      readMemberAttempts(key, userId, transaction),
    ]);
    if (!gauntlet || !membership) return;

    const findEffort = (activityId: string): StoredEffort | undefined =>
      stored.efforts.find((effort) => effort.activityId === activityId);
    const attemptKeys = activityIds
      .filter((activityId) => isAcceptingUploads(gauntlet, now) || findEffort(activityId))
      .map((activityId) => ({ ...key, userId, activityId }));
    const matches = await Promise.all(
      attemptKeys.map((attemptKey) =>
        hasSegment(gauntlet)
          ? matchActivity(gauntlet, attemptKey, offset, transaction)
          : confirmEffort(gauntlet, findEffort(attemptKey.activityId), transaction),
      ),
    );
    const efforts = [
      ...stored.efforts.filter(({ activityId }) => !activityIds.includes(activityId)),
      ...matches.filter((effort) => effort !== null),
    ];

    await saveEntry(transaction, gauntlet, userId, buildEntry({ ...stored, efforts }, displayName));
    attemptKeys.forEach((attemptKey, index) => {
      const reference = getAttemptReference('gauntletEfforts', attemptKey);
      const effort = matches[index];
      if (effort) transaction.set(reference, effort);
      else if (findEffort(attemptKey.activityId)) transaction.delete(reference);
    });
  });
  await settleGauntlet(key, now);
}

/** Enters what a member uploaded before the Gauntlet existed, or before they joined its group. */
export async function enterEarlierUploads(
  user: User,
  gauntlet: Gauntlet,
  now: Date,
): Promise<void> {
  const activities = await findNearbyActivities(user.authSubject, gauntlet);
  const activityIds = activities
    .filter((activity) => overlapsWindow(activity, gauntlet))
    .map(({ id }) => id);
  if (activityIds.length > 0) await updateEntry(user, getGauntletKey(gauntlet), activityIds, now);
}

/** Removes the entry and efforts of someone who is no longer a member. */
export async function removeEntry(uid: string, key: GauntletKey, now: Date): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const [gauntlet, membership, { efforts }] = await Promise.all([
      readGauntlet(key, transaction),
      readMembership(key.groupId, uid, transaction),
      readMemberAttempts(key, uid, transaction),
    ]);
    if (membership) return;
    if (gauntlet) await saveEntry(transaction, gauntlet, uid, null);
    for (const effort of efforts) {
      transaction.delete(getAttemptReference('gauntletEfforts', effort));
    }
  }, CONTENDED_TRANSACTION_OPTIONS);
  await settleGauntlet(key, now);
}
