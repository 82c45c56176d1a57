import { DELETE_ACTIVITY, UPDATE_ACTIVITY } from '@tornante/core/history/activityCallables';
import { MAX_FRIEND_COUNT } from '@tornante/core/social/friendship';
import { EMPTY_LEADERBOARD_VALUES, type LeaderboardEntry } from '@tornante/core/social/leaderboard';
import { getPeriodRange } from '@tornante/core/social/leaderboardPeriod';
import { rankLeaderboardRows } from '@tornante/core/social/ranking';
import { getLocalDate } from '@tornante/core/time/localDate';

import type { LocalUser } from '../../../dev/backend/localUser';
import { buildSteadyRecording } from '../../../dev/recordings/buildSteadyRecording';
import { firestore } from '../../../functions/src/common/firebaseApp';
import { endFriendship } from '../../../functions/src/social/friends';
import { updateLeaderboards } from '../../../functions/src/social/leaderboardEntries';
import { beginMembership, endMembership } from '../../../functions/src/social/memberships';
import {
  getFriendEntryPath,
  getFriendshipPath,
  getMembershipPaths,
} from '../../../functions/src/social/socialDocuments';
import { buildTestRow } from '../../support/buildTestRow';
import { importRecording } from '../../support/importRecording';
import { createFriendship, createTestGroup, writeAsAdmin } from '../../support/socialFixtures';
import { createTestUser, readAsAdmin } from '../../support/testBackend';
import { waitUntil } from '../../support/waitUntil';

const TODAY = getLocalDate(new Date(), 0);
const START_AT = `${TODAY}T00:00:00.000Z`;

let rider: LocalUser;
let viewer: LocalUser;
let friendEntryPath: string;

beforeEach(async () => {
  [rider, viewer] = await Promise.all([createTestUser(), createTestUser()]);
  friendEntryPath = getFriendEntryPath(viewer.uid, rider.uid);
});

/** This week's ride distance in the entry at `path`; undefined if there is no entry. */
async function readDistanceM(path: string) {
  const entry = await readAsAdmin<LeaderboardEntry>(path);
  const range = getPeriodRange('week', TODAY);
  return (
    entry && rankLeaderboardRows([entry], { sport: 'ride', metric: 'distance', range })[0].value
  );
}

function publishDistance(distanceM: number, historyVersion: number) {
  const rows = [buildTestRow({ localDate: TODAY, distanceM })];
  return updateLeaderboards({ user: rider.profile, rows, historyVersion });
}

describe('after an import', () => {
  let activityId: string;

  beforeEach(async () => {
    await createFriendship(rider, viewer);
    const recording = buildSteadyRecording({ startAt: START_AT, durationSec: 1250, powerW: 250 });
    ({ activityId } = await importRecording(rider, recording));
    await waitUntil(async () => expect(await readDistanceM(friendEntryPath)).toBe(10_000));
  });

  test('deleting the activity takes it off the board', async () => {
    await rider.call(DELETE_ACTIVITY, { activityId });

    await waitUntil(async () => expect(await readDistanceM(friendEntryPath)).toBe(0));
  });

  test('making the activity private leaves nothing of it in the entry', async () => {
    await rider.call(UPDATE_ACTIVITY, { activityId, changes: { isPrivate: true } });

    await waitUntil(async () =>
      expect(await readAsAdmin(friendEntryPath)).toEqual({
        userId: rider.uid,
        displayName: 'Test Rider',
        ...EMPTY_LEADERBOARD_VALUES,
      }),
    );
  });
});

test('a recompute reaches the boards of groups', async () => {
  const group = await createTestGroup(viewer, [rider]);

  await publishDistance(42_000, 1);

  expect(await readDistanceM(getMembershipPaths(group.id, rider.uid).entry)).toBe(42_000);
});

test('a recompute reaches all of 500 friends', async () => {
  const friendUids = Array.from({ length: MAX_FRIEND_COUNT }, (_, index) => `friend-${index}`);
  await writeAsAdmin(
    Object.fromEntries(
      friendUids.map((friendId) => [
        getFriendshipPath(rider.uid, friendId),
        { friendId, status: 'accepted' },
      ]),
    ),
  );

  await publishDistance(42_000, 1);

  const references = friendUids.map((uid) => firestore.doc(getFriendEntryPath(uid, rider.uid)));
  const entries = await firestore.getAll(...references);
  expect(entries.filter((entry) => entry.exists)).toHaveLength(500);
});

test('a new member brings their earlier results', async () => {
  const { id, inviteCode } = await createTestGroup(viewer);
  await publishDistance(42_000, 1);

  await beginMembership(rider.profile, { inviteCode });

  expect(await readDistanceM(getMembershipPaths(id, rider.uid).entry)).toBe(42_000);
});

test('an older history version does not overwrite a newer one', async () => {
  await createFriendship(rider, viewer);
  await publishDistance(42_000, 2);

  await publishDistance(10_000, 1);

  expect(await readDistanceM(friendEntryPath)).toBe(42_000);
});

test('a private import does not write to the entry that friends listen to', async () => {
  await createFriendship(rider, viewer);
  await publishDistance(42_000, 1);
  const { updateTime } = await firestore.doc(friendEntryPath).get();

  await updateLeaderboards({
    user: rider.profile,
    historyVersion: 2,
    rows: [
      buildTestRow({ localDate: TODAY, distanceM: 42_000 }),
      buildTestRow({ localDate: TODAY, tss: 300, isPrivate: true }),
    ],
  });

  expect((await firestore.doc(friendEntryPath).get()).updateTime).toEqual(updateTime);
});

test('a pending friend gets no entry', async () => {
  await createFriendship(viewer, rider, 'pending');

  await publishDistance(42_000, 1);

  expect(await readAsAdmin(friendEntryPath)).toBeUndefined();
});

test('a recompute that races with unfriending leaves no entry', async () => {
  await createFriendship(rider, viewer);

  await Promise.all([publishDistance(42_000, 1), endFriendship(viewer.profile, rider.uid)]);

  expect(await readAsAdmin(friendEntryPath)).toBeUndefined();
});

test('a recompute after leaving a group leaves no entry', async () => {
  const group = await createTestGroup(viewer, [rider]);
  await endMembership(rider.profile, group.id);

  await publishDistance(42_000, 1);

  expect(await readAsAdmin(getMembershipPaths(group.id, rider.uid).entry)).toBeUndefined();
});
