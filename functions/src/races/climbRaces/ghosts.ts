import { isDeepStrictEqual } from 'node:util';

import type { Activity } from '@tornante/core/history/activity';
import { getActivityKey, type ClimbRace, type Ghost } from '@tornante/core/races/climbRace';
import { findOwnEfforts, findSharedEfforts } from '@tornante/core/segments/activityEfforts';
import { compareEfforts, findBestEffort } from '@tornante/core/segments/matchSegment';
import { areConcurrent } from '@tornante/core/segments/segment';
import type { Transaction } from 'firebase-admin/firestore';

import { readActivity, readStream } from '../../activities/activityDocuments';
import { readUser } from '../../common/users';
import { getPrivacyOffset } from '../../privacy/privacyOffset';
import { areFriends } from '../../social/access';

/** A ghost with the state of the activity that it was timed on. */
export interface TimedGhost {
  ghost: Ghost;
  activity: Activity;
}

/** The activity's effort beside the viewer if it has one, else its best; null if it has none. */
export async function timeGhost(
  viewerUid: string,
  race: ClimbRace,
  activity: Activity,
): Promise<TimedGhost | null> {
  const { id: activityId, userId } = activity;
  const isOwn = userId === viewerUid;
  if (activity.sport !== race.sport || activity.unrankedReason || (activity.isPrivate && !isOwn)) {
    return null;
  }
  const [racer, stream] = await Promise.all([readUser(userId), readStream(userId, activityId)]);
  if (!racer || !stream) return null;

  const efforts = isOwn
    ? findOwnEfforts(race, activity, stream)
    : findSharedEfforts(race, activity, stream, await getPrivacyOffset(racer));
  const effort =
    efforts.find((lap) => areConcurrent(lap, race.ownEffort)) ?? findBestEffort(efforts);
  if (!effort) return null;
  const id = getActivityKey(userId, activityId);
  return { ghost: { ...effort, id, userId, displayName: racer.displayName, activityId }, activity };
}

/** Whether the stored activity would still give the efforts that `activity` gave. */
export async function isActivityUnchanged(
  activity: Activity,
  transaction: Transaction,
): Promise<boolean> {
  const stored = await readActivity(activity.userId, activity.id, transaction);
  const fields = ['streamVersion', 'edits', 'isPrivate', 'unrankedReason'] as const;
  return (
    stored !== null && fields.every((field) => isDeepStrictEqual(stored[field], activity[field]))
  );
}

/** Drops the ghosts whose activity changed, or whose friendship ended, while they were timed. */
export async function selectCurrentGhosts(
  viewerUid: string,
  timedGhosts: (TimedGhost | null)[],
  transaction: Transaction,
): Promise<Ghost[]> {
  const currentGhosts = await Promise.all(
    timedGhosts.map(async (timed) => {
      if (!timed || !(await isActivityUnchanged(timed.activity, transaction))) return [];
      const { userId } = timed.ghost;
      const isVisible = userId === viewerUid || (await areFriends(viewerUid, userId, transaction));
      return isVisible ? [timed.ghost] : [];
    }),
  );
  return currentGhosts.flat();
}

/** `race` with these ghosts, and with the fields that find it when one of them must go. */
export function replaceGhosts(viewerUid: string, race: ClimbRace, ghosts: Ghost[]): ClimbRace {
  return {
    ...race,
    ghosts: [...ghosts].sort(compareEfforts),
    racerUids: [...new Set([viewerUid, ...ghosts.map(({ userId }) => userId)])],
    activityKeys: [getActivityKey(viewerUid, race.activityId), ...ghosts.map(({ id }) => id)],
  };
}
