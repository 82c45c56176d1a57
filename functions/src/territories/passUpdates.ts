import { isDeepStrictEqual } from 'node:util';

import type { Activity } from '@tornante/core/history/activity';
import { trimTrack } from '@tornante/core/privacy/privacyZones';
import type { JoinedGroup } from '@tornante/core/social/group';
import { getPassCutoff } from '@tornante/core/territories/territory';
import type { User } from '@tornante/core/users/user';
import pMap, { pMapSkip } from 'p-map';

import { queryActivities, readActivity, readStream } from '../activities/activityDocuments';
import { readDocument } from '../common/documents';
import { firestore } from '../common/firebaseApp';
import { readUser, runUserTransaction } from '../common/users';
import { getPrivacyOffset } from '../privacy/privacyOffset';
import { readJoinedGroups, readMembership } from '../social/access';
import { getMemberPassesPath, type MemberPasses, type StoredActivityPasses } from './memberPasses';
import { enqueueRebuild, rebuildTerritory } from './territoryRebuild';

/** About 25,000 km in 30 days. It keeps a member's document within Firestore's 1 MiB. */
const MAX_MEMBER_PASS_COUNT = 30_000;
const STREAM_CONCURRENCY = 4;

interface ActivityChange {
  activityId: string;
  /** Null once deleted. */
  activity: Activity | null;
  /** Null if the activity claims nothing. */
  passes: StoredActivityPasses | null;
}

function isEligible({ isPrivate, unrankedReason, polyline }: Activity): boolean {
  return !isPrivate && unrankedReason === null && polyline !== '';
}

/** Everything that an activity's passes depend on. */
function getPassInputs(activity: Activity | null): unknown[] {
  if (!activity) return [];
  return [activity.streamVersion, activity.sport, activity.edits.crop, isEligible(activity)];
}

async function computePasses(user: User, activity: Activity): Promise<StoredActivityPasses | null> {
  const stream = await readStream(user.authSubject, activity.id);
  if (!stream) return null;
  const { findCrossedTiles } = await import('./trackTiles');
  const pieces = trimTrack(stream, activity.edits.crop, await getPrivacyOffset(user));
  const startSec = (Date.parse(activity.startAt) - Date.parse(activity.recording.startAt)) / 1000;
  const tiles = findCrossedTiles(pieces, startSec);
  if (tiles.hexIds.length === 0) return null;
  return { activityId: activity.id, startAt: activity.startAt, ...tiles };
}

/** Skips the activities that are too old to matter. */
function readChanges(
  user: User,
  groups: JoinedGroup[],
  activityIds: string[],
): Promise<ActivityChange[]> {
  const cutoff = getPassCutoff(new Date());
  return pMap(
    activityIds,
    async (activityId) => {
      const activity = await readActivity(user.authSubject, activityId);
      if (activity && activity.startAt <= cutoff) return pMapSkip;
      const isCounted =
        activity && isEligible(activity) && groups.some(({ sport }) => sport === activity.sport);
      return {
        activityId,
        activity,
        passes: isCounted ? await computePasses(user, activity) : null,
      };
    },
    { concurrency: STREAM_CONCURRENCY },
  );
}

function keepNewestPasses(activities: StoredActivityPasses[]): StoredActivityPasses[] {
  const cutoff = getPassCutoff(new Date());
  let passCount = 0;
  return activities
    .filter(({ startAt }) => startAt > cutoff)
    .sort((a, b) => b.startAt.localeCompare(a.startAt))
    .filter(({ hexIds }) => (passCount += hexIds.length) <= MAX_MEMBER_PASS_COUNT);
}

/** Returns whether the member has or had passes in the group. */
function writeMemberPasses(
  user: User,
  { groupId, sport }: JoinedGroup,
  changes: ActivityChange[],
): Promise<boolean> {
  const uid = user.authSubject;
  const path = getMemberPassesPath(groupId, uid);
  return runUserTransaction(user, async (transaction, { displayName }) => {
    const [membership, stored, currentActivities] = await Promise.all([
      readMembership(groupId, uid, transaction),
      readDocument<MemberPasses>(path, transaction),
      Promise.all(changes.map(({ activityId }) => readActivity(uid, activityId, transaction))),
    ]);
    if (!membership) return false;

    const passesById = new Map(stored?.activities.map((passes) => [passes.activityId, passes]));
    changes.forEach(({ activityId, activity, passes }, index) => {
      // The activity has changed again, and the event of that change decides.
      if (!isDeepStrictEqual(getPassInputs(activity), getPassInputs(currentActivities[index]))) {
        return;
      }
      if (passes && activity?.sport === sport) passesById.set(activityId, passes);
      else passesById.delete(activityId);
    });
    const activities = keepNewestPasses([...passesById.values()]);
    if (!stored && activities.length === 0) return false;
    transaction.set(firestore.doc(path), { uid, displayName, activities } satisfies MemberPasses);
    return true;
  });
}

async function applyChanges(
  user: User,
  groups: JoinedGroup[],
  changes: ActivityChange[],
): Promise<void> {
  for (const group of groups) {
    // Also without a difference: an earlier delivery may have failed between the two steps.
    if (await writeMemberPasses(user, group, changes)) await enqueueRebuild(group.groupId);
  }
}

export async function updateActivityPasses(user: User, activityIds: string[]): Promise<void> {
  const groups = await readJoinedGroups(user.authSubject);
  if (groups.length === 0) return;
  const changes = await readChanges(user, groups, activityIds);
  if (changes.length > 0) await applyChanges(user, groups, changes);
}

export async function updateStandingName(user: User): Promise<void> {
  await applyChanges(user, await readJoinedGroups(user.authSubject), []);
}

async function addMemberPasses(user: User, groupId: string): Promise<void> {
  const uid = user.authSubject;
  const groups = (await readJoinedGroups(uid)).filter((group) => group.groupId === groupId);
  const recentActivities = await queryActivities(uid)
    .where('startAt', '>', getPassCutoff(new Date()))
    .select()
    .get();
  const activityIds = recentActivities.docs.map(({ id }) => id);
  await applyChanges(user, groups, await readChanges(user, groups, activityIds));
}

/** A new member brings their recent activities, and a departed one loses every tile. */
export async function updateMembershipPasses(groupId: string, uid: string): Promise<void> {
  const isMember = await firestore.runTransaction(async (transaction) => {
    const membership = await readMembership(groupId, uid, transaction);
    if (!membership) transaction.delete(firestore.doc(getMemberPassesPath(groupId, uid)));
    return membership !== null;
  });
  // Not queued: an erase must not finish while a tile still names the user.
  if (!isMember) return rebuildTerritory(groupId, new Date());
  const user = await readUser(uid);
  if (user) await addMemberPasses(user, groupId);
}
