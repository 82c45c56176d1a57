// Finds the Gauntlets that a change elsewhere affects, and updates the entry in each.
import { getGroupCollectionPath } from '@tornante/core/paths';
import type { Gauntlet, GauntletKey } from '@tornante/core/races/gauntlet';
import type { User } from '@tornante/core/users/user';
import type { Query } from 'firebase-admin/firestore';

import { readActivity } from '../../activities/activityDocuments';
import { deleteDocuments, readDocuments, splitListQuery } from '../../common/documents';
import { firestore } from '../../common/firebaseApp';
import { ignoreDeletedUser, readUser } from '../../common/users';
import { listGroupIds, readMembership, readMemberships } from '../../social/access';
import { enterEarlierUploads, isCandidate, removeEntry, updateEntry } from './entries';
import {
  getGauntletKey,
  getGauntletReference,
  queryUserAttempts,
  readGauntlet,
  readGauntletsAcceptingUploads,
  type AttemptKey,
} from './gauntletDocuments';

type AffectedAttempt = Omit<AttemptKey, 'userId'>;

interface AffectedGauntlet {
  key: GauntletKey;
  activityIds: string[];
}

function readEffortKeys(query: Query): Promise<AffectedAttempt[]> {
  return readDocuments(query.select('groupId', 'gauntletId', 'activityId'));
}

function groupByGauntlet(attempts: AffectedAttempt[]): AffectedGauntlet[] {
  const gauntletsById = new Map<string, AffectedGauntlet>();
  for (const { groupId, gauntletId, activityId } of attempts) {
    const affected = gauntletsById.get(gauntletId) ?? {
      key: { groupId, gauntletId },
      activityIds: [],
    };
    if (!affected.activityIds.includes(activityId)) affected.activityIds.push(activityId);
    gauntletsById.set(gauntletId, affected);
  }
  return [...gauntletsById.values()];
}

async function findNewAttempts(
  uid: string,
  activityIds: string[],
  now: Date,
): Promise<AffectedAttempt[]> {
  const groupIds = await listGroupIds(uid);
  const gauntlets = (
    await Promise.all(groupIds.map((groupId) => readGauntletsAcceptingUploads(groupId, now)))
  ).flat();
  if (gauntlets.length === 0) return [];
  const activities = await Promise.all(activityIds.map((id) => readActivity(uid, id)));
  return gauntlets.flatMap((gauntlet) =>
    activities.flatMap((activity) =>
      activity && isCandidate(gauntlet, activity)
        ? [{ ...getGauntletKey(gauntlet), activityId: activity.id }]
        : [],
    ),
  );
}

export async function enterChangedActivities(
  user: User,
  activityIds: string[],
  now: Date,
): Promise<void> {
  const uid = user.authSubject;
  const effortQueries = splitListQuery(activityIds, (ids) =>
    queryUserAttempts('gauntletEfforts', uid).where('activityId', 'in', ids),
  );
  const attempts = await Promise.all([
    findNewAttempts(uid, activityIds, now),
    ...effortQueries.map(readEffortKeys),
  ]);
  for (const affected of groupByGauntlet(attempts.flat())) {
    await updateEntry(user, affected.key, affected.activityIds, now);
  }
}

/** Enters a member who joined, and removes one who left. An erased user leaves every group. */
export async function applyMembership(groupId: string, uid: string, now: Date): Promise<void> {
  if (await readMembership(groupId, uid)) {
    const user = await readUser(uid);
    if (!user) return;
    for (const gauntlet of await readGauntletsAcceptingUploads(groupId, now)) {
      await enterEarlierUploads(user, gauntlet, now);
    }
    return;
  }
  const query = firestore
    .collection(getGroupCollectionPath(groupId, 'gauntletEfforts'))
    .where('userId', '==', uid);
  for (const { key } of groupByGauntlet(await readEffortKeys(query))) {
    await removeEntry(uid, key, now);
  }
}

export async function renameEntrant(user: User, now: Date): Promise<void> {
  const attempts = await readEffortKeys(queryUserAttempts('gauntletEfforts', user.authSubject));
  for (const { key } of groupByGauntlet(attempts)) await updateEntry(user, key, [], now);
}

export function deleteDisqualifications(uid: string): Promise<void> {
  return deleteDocuments(queryUserAttempts('disqualifications', uid));
}

/** Enters every member's earlier uploads into a new Gauntlet. */
export async function backfillGauntlet(key: GauntletKey): Promise<void> {
  const gauntlet = await readGauntlet(key);
  if (!gauntlet?.isBackfilling) return;
  // One member at a time, because each entry also writes the Gauntlet's document.
  for (const { userId } of await readMemberships(key.groupId)) {
    const user = await readUser(userId);
    // These uploads preceded the creation, so a delayed trigger must not make them late.
    if (user) {
      await ignoreDeletedUser(enterEarlierUploads(user, gauntlet, new Date(gauntlet.createdAt)));
    }
  }
  await firestore.runTransaction(async (transaction) => {
    if (!(await readGauntlet(key, transaction))) return;
    transaction.update(getGauntletReference(key), {
      isBackfilling: false,
    } satisfies Partial<Gauntlet>);
  });
}
