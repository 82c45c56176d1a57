import { DELETE_MY_DATA, GET_DELETION_STATE } from '@tornante/core/account/accountCallables';
import { DELETE_ACTIVITY, UPDATE_ACTIVITY } from '@tornante/core/history/activityCallables';
import { getGroupCollectionPath, getUserPath } from '@tornante/core/paths';
import { JOIN_GROUP, LEAVE_GROUP } from '@tornante/core/social/socialCallables';
import {
  getOverviewPath,
  type TerritoryBlock,
  type TerritoryOverview,
  type TerritoryTile,
} from '@tornante/core/territories/territory';
import { subDays } from 'date-fns';
import { doc, updateDoc } from 'firebase/firestore';
import { latLngToCell } from 'h3-js';

import type { LocalUser } from '../../../dev/backend/localUser';
import { runScheduledFunction } from '../../../dev/backend/scheduledFunctions';
import type { SteadyRecordingOptions } from '../../../dev/recordings/buildSteadyRecording';
import {
  getMemberPassesPath,
  type MemberPasses,
} from '../../../functions/src/territories/memberPasses';
import { updateActivityPasses } from '../../../functions/src/territories/passUpdates';
import { rebuildTerritory } from '../../../functions/src/territories/territoryRebuild';
import { createTestGroup } from '../../support/socialFixtures';
import { storeTestActivity } from '../../support/storeTestRecordings';
import {
  createTestUser,
  listAsAdmin,
  mergeAsAdmin,
  readAsAdmin,
  testAddresses,
} from '../../support/testBackend';
import { waitUntil } from '../../support/waitUntil';

/** Every ride goes 4.8 km north from 46° N, 10° E, and this tile lies halfway. */
const MIDWAY_HEX_ID = latLngToCell(46.02, 10, 8);

async function importRide(user: LocalUser, ageDays: number, options?: SteadyRecordingOptions) {
  const startAt = subDays(new Date(), ageDays).toISOString();
  return (await storeTestActivity(user, { startAt, durationSec: 600, ...options })).id;
}

async function readTiles(groupId: string) {
  const blocks = await listAsAdmin<TerritoryBlock>(
    getGroupCollectionPath(groupId, 'territoryTiles'),
  );
  return blocks.flatMap(({ cells }) => cells as TerritoryTile[]);
}

function waitForPassCounts(groupId: string, expectedCounts: [LocalUser, number][]) {
  return waitUntil(async () => {
    const tile = (await readTiles(groupId)).find(({ hexId }) => hexId === MIDWAY_HEX_ID);
    expect(tile?.passCountsByUid).toEqual(
      Object.fromEntries(expectedCounts.map(([{ uid }, count]) => [uid, count])),
    );
    return tile;
  });
}

/** The holder rode 20 days ago, and the challenger drew level yesterday. */
async function createContestedTile() {
  const [holder, challenger] = await Promise.all([createTestUser(), createTestUser()]);
  const { id: groupId } = await createTestGroup(challenger, [holder]);
  const [activityId, challengerActivityId] = await Promise.all([
    importRide(holder, 20),
    importRide(challenger, 1),
  ]);
  // In this process, which saves waiting for the emulator's trigger and task queue.
  await updateActivityPasses(holder.profile, [activityId]);
  await updateActivityPasses(challenger.profile, [challengerActivityId]);
  await rebuildTerritory(groupId, new Date());
  const tile = await waitForPassCounts(groupId, [
    [holder, 1],
    [challenger, 1],
  ]);
  expect(tile?.holderUserId).toBe(holder.uid);
  return { holder, challenger, groupId, activityId };
}

async function expectSoleHolder(groupId: string, user: LocalUser) {
  expect(await waitForPassCounts(groupId, [[user, 1]])).toMatchObject({ holderUserId: user.uid });
}

test('one pass more takes a tile', async () => {
  const { holder, challenger, groupId } = await createContestedTile();

  await importRide(challenger, 2);

  const tile = await waitForPassCounts(groupId, [
    [holder, 1],
    [challenger, 2],
  ]);
  expect(tile).toMatchObject({ holderUserId: challenger.uid, passCount: 2 });
});

test('deleting an activity gives up its passes', async () => {
  const { holder, challenger, groupId, activityId } = await createContestedTile();

  await holder.call(DELETE_ACTIVITY, { activityId });

  await expectSoleHolder(groupId, challenger);
});

test('making an activity private gives up its passes', async () => {
  const { holder, challenger, groupId, activityId } = await createContestedTile();

  await holder.call(UPDATE_ACTIVITY, { activityId, changes: { isPrivate: true } });

  await expectSoleHolder(groupId, challenger);
});

test('leaving the group gives up every tile', async () => {
  const { holder, challenger, groupId } = await createContestedTile();

  await holder.call(LEAVE_GROUP, { groupId });

  await expectSoleHolder(groupId, challenger);
});

test('no territory document names a member once their erase has finished', async () => {
  const { holder, groupId } = await createContestedTile();

  await holder.call(DELETE_MY_DATA, {});
  await waitUntil(async () =>
    expect(await holder.call(GET_DELETION_STATE, {})).toEqual({ isErasing: false }),
  );

  const collections = ['territoryTiles', 'territorySummaries', 'territoryPasses'] as const;
  const documents = await Promise.all(
    collections.map((name) => listAsAdmin(getGroupCollectionPath(groupId, name))),
  );
  expect(JSON.stringify(documents)).not.toContain(holder.uid);
});

test('the daily job expires a pass without a new activity', async () => {
  const user = await createTestUser();
  const { id: groupId } = await createTestGroup(user);
  const startAt = subDays(new Date(), 31).toISOString();
  await mergeAsAdmin(getMemberPassesPath(groupId, user.uid), {
    uid: user.uid,
    displayName: user.profile.displayName,
    activities: [{ activityId: 'ride', startAt, hexIds: [MIDWAY_HEX_ID], entrySec: [0] }],
  } satisfies MemberPasses);
  await rebuildTerritory(groupId, subDays(new Date(), 2));
  await expectSoleHolder(groupId, user);

  await runScheduledFunction(testAddresses, 'expireTerritoryPasses');

  await waitUntil(async () => expect(await readTiles(groupId)).toEqual([]));
});

test('a new member brings their recent activities', async () => {
  const [owner, newMember] = await Promise.all([createTestUser(), createTestUser()]);
  const { id: groupId, inviteCode } = await createTestGroup(owner);
  await importRide(newMember, 3);

  await newMember.call(JOIN_GROUP, { inviteCode });

  await expectSoleHolder(groupId, newMember);
});

test('the standings follow a new display name', async () => {
  const { holder, groupId } = await createContestedTile();

  await updateDoc(doc(holder.firestore, getUserPath(holder.uid)), { displayName: 'Renamed Rider' });

  await waitUntil(async () => {
    const overview = await readAsAdmin<TerritoryOverview>(getOverviewPath(groupId));
    expect(overview?.standings).toContainEqual(
      expect.objectContaining({ displayName: 'Renamed Rider' }),
    );
  });
});

test('a repeated event counts an activity once', async () => {
  const { holder, groupId, activityId } = await createContestedTile();

  await updateActivityPasses(holder.profile, [activityId]);

  const passes = await readAsAdmin<MemberPasses>(getMemberPassesPath(groupId, holder.uid));
  expect(passes?.activities).toHaveLength(1);
});

test.each<[string, number, SteadyRecordingOptions]>([
  ['an activity older than 30 days', 31, {}],
  ['a run in a ride group', 1, { sport: 'run' }],
  ['a virtual ride', 1, { isVirtual: true }],
  ['a ride without GPS', 1, { hasGps: false }],
  ['a ride that stays inside its privacy zones', 1, { durationSec: 120, distanceM: 280 }],
])('%s claims nothing', async (_name, ageDays, options) => {
  const user = await createTestUser();
  const { id: groupId } = await createTestGroup(user);
  const activityId = await importRide(user, ageDays, options);

  await updateActivityPasses(user.profile, [activityId]);

  expect(await readAsAdmin(getMemberPassesPath(groupId, user.uid))).toBeUndefined();
});
