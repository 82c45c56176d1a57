// Keeps stored races free of what their viewer may no longer see. New ghosts come from `openRace`.
import { getUserCollectionPath, type UserCollection } from '@tornante/core/paths';
import { getActivityKey, type ClimbRace, type Ghost } from '@tornante/core/races/climbRace';
import { findOwnEfforts } from '@tornante/core/segments/activityEfforts';
import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { readActivity, readStream } from '../../activities/activityDocuments';
import { readDocument, splitListQuery } from '../../common/documents';
import { firestore } from '../../common/firebaseApp';
import { areFriends } from '../../social/access';
import { replaceGhosts, selectCurrentGhosts, timeGhost } from './ghosts';

const UPDATE_CONCURRENCY = 8;

const allRaces = firestore.collectionGroup('climbRaces' satisfies UserCollection);

interface StoredRace {
  reference: DocumentReference;
  viewerUid: string;
  race: ClimbRace;
}

async function updateRaces(
  query: Query,
  update: (stored: StoredRace) => Promise<void>,
): Promise<void> {
  const storedRaces = (await query.get()).docs.map((document) => {
    const race = document.data() as ClimbRace;
    return { reference: document.ref, viewerUid: race.racerUids[0], race };
  });
  await pMap(storedRaces, update, { concurrency: UPDATE_CONCURRENCY });
}

function updateGhosts(
  { reference, viewerUid }: StoredRace,
  getGhosts: (race: ClimbRace, transaction: Transaction) => Promise<Ghost[]> | Ghost[],
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const race = await readDocument<ClimbRace>(reference.path, transaction);
    if (!race) return;
    transaction.set(reference, replaceGhosts(viewerUid, race, await getGhosts(race, transaction)));
  });
}

function excludeRacer({ ghosts }: ClimbRace, racerUid: string): Ghost[] {
  return ghosts.filter(({ userId }) => userId !== racerUid);
}

export function removeFormerFriend(viewerUid: string, friendUid: string): Promise<void> {
  const query = firestore
    .collection(getUserCollectionPath(viewerUid, 'climbRaces'))
    .where('racerUids', 'array-contains', friendUid);
  return updateRaces(query, (stored) =>
    updateGhosts(stored, async (race, transaction) =>
      (await areFriends(viewerUid, friendUid, transaction))
        ? race.ghosts
        : excludeRacer(race, friendUid),
    ),
  );
}

export function removeRacer(uid: string): Promise<void> {
  const query = allRaces.where('racerUids', 'array-contains', uid);
  return updateRaces(query, (stored) => updateGhosts(stored, (race) => excludeRacer(race, uid)));
}

async function holdsOwnEffort({ viewerUid, race }: StoredRace): Promise<boolean> {
  const activity = await readActivity(viewerUid, race.activityId);
  if (activity?.sport !== race.sport || activity.unrankedReason) return false;
  const stream = await readStream(viewerUid, race.activityId);
  const efforts = stream ? findOwnEfforts(race, activity, stream) : [];
  return efforts.some(({ startAt }) => startAt === race.ownEffort.startAt);
}

async function retimeRace(stored: StoredRace, changedKeys: string[]): Promise<void> {
  const { reference, viewerUid, race } = stored;
  const isOwnActivityChanged = changedKeys.includes(getActivityKey(viewerUid, race.activityId));
  if (isOwnActivityChanged && !(await holdsOwnEffort(stored))) {
    await reference.delete();
    return;
  }

  const changedGhosts = race.ghosts.filter(({ id }) => changedKeys.includes(id));
  if (changedGhosts.length === 0) return;
  const timedGhosts = await Promise.all(
    changedGhosts.map(async ({ userId, activityId }) => {
      const activity = await readActivity(userId, activityId);
      return activity && timeGhost(viewerUid, race, activity);
    }),
  );
  await updateGhosts(stored, async (current, transaction) => {
    // A race that was rebuilt on another segment meanwhile has been timed afresh.
    if (current.segmentPolyline !== race.segmentPolyline) return current.ghosts;
    return [
      ...current.ghosts.filter(({ id }) => !changedGhosts.some((ghost) => ghost.id === id)),
      ...(await selectCurrentGhosts(viewerUid, timedGhosts, transaction)),
    ];
  });
}

/** Times the changed activities again in every race that copies one of them. */
export async function retimeActivities(uid: string, activityIds: string[]): Promise<void> {
  const changedKeys = activityIds.map((activityId) => getActivityKey(uid, activityId));
  const queries = splitListQuery(changedKeys, (keys) =>
    allRaces.where('activityKeys', 'array-contains-any', keys),
  );
  for (const query of queries) {
    await updateRaces(query, (stored) => retimeRace(stored, changedKeys));
  }
}
