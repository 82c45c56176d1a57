import { randomUUID } from 'node:crypto';

import { DELETE_MY_DATA, REPORT_CRASH } from '@tornante/core/account/accountCallables';
import { ASK_COACH } from '@tornante/core/coach/coachCallables';
import { getGroupCollectionPath, getGroupPath, getUserCollectionPath } from '@tornante/core/paths';
import { VALIDATE_RECEIPT } from '@tornante/core/premium/premiumCallables';
import type { GauntletKey } from '@tornante/core/races/gauntlet';
import { OPEN_CLIMB_RACE } from '@tornante/core/races/raceCallables';
import { SAVE_ROUTE } from '@tornante/core/routes/routeCallables';
import { GET_FRIEND_CODE } from '@tornante/core/social/socialCallables';
import { POST_STORY } from '@tornante/core/stories/storyCallables';
import { getOverviewPath } from '@tornante/core/territories/territory';

import type { LocalUser } from '../../../dev/backend/localUser';
import { generateRegion } from '../../../dev/region/generateRegion';
import type { SourceAccount } from '../../../dev/standIns/sources/controlClient';
import { buildDailyRides } from '../../../dev/standIns/sources/generatedHistories';
import {
  buildNewGauntlet,
  createTestGauntlet,
  getInstant,
  waitForEntryTimes,
} from '../../support/raceFixtures';
import { createFriendship, createTestGroup } from '../../support/socialFixtures';
import { linkTestSource, listActivities } from '../../support/sourceFixtures';
import { createTestUser, listAsAdmin, readAsAdmin, testAddresses } from '../../support/testBackend';
import { waitUntil } from '../../support/waitUntil';
import { buyPremium } from '../premium/premiumFixtures';
import { storeRide } from '../races/storeRide';

const DELETED_NAME = `Deleted ${randomUUID().slice(0, 8)}`;

let user: LocalUser;
let friend: LocalUser;
let gauntletKey: GauntletKey;
let sourceAccount: SourceAccount;
let pathsBeforeDeletion: string[];

async function exerciseSocialFeatures() {
  await createFriendship(user, friend);
  const { id: groupId } = await createTestGroup(user, [friend]);
  await createTestGroup(user);
  const activityId = await storeRide(user, { startAt: getInstant(-5) });
  const friendActivityId = await storeRide(friend, { startAt: getInstant(-4), delaySec: 20 });
  gauntletKey = await createTestGauntlet(user, buildNewGauntlet(groupId, activityId));
  await waitForEntryTimes(gauntletKey, { [DELETED_NAME]: 500, Friend: 520 });
  await user.call(GET_FRIEND_CODE, {});
  await user.call(POST_STORY, { activityId, groupIds: [null, groupId] });
  await friend.call(OPEN_CLIMB_RACE, { activityId: friendActivityId, climbIndex: 0 });
  await waitUntil(async () =>
    expect(JSON.stringify(await readAsAdmin(getOverviewPath(groupId)))).toContain(user.uid),
  );
}

async function exercisePersonalFeatures() {
  const waypoints = generateRegion()
    .villages.slice(0, 2)
    .map(({ lat, lng }) => ({ lat, lng }));
  await user.call(SAVE_ROUTE, {
    routeId: 'route',
    name: 'Route',
    waypoints,
    surface: 'road',
    sport: 'ride',
  });
  await user.call(VALIDATE_RECEIPT, (await buyPremium(user, 'googlePlay')).receipt);
  await user.call(ASK_COACH, { questionId: randomUUID(), text: 'Should I rest?' });
  await user.call(REPORT_CRASH, {
    origin: 'action',
    isFatal: false,
    message: '',
    stack: '',
    platform: 'ios',
    appVersion: '1',
  });
}

/** The paths of all documents, in any collection, whose path or content holds one of `texts`. */
async function findDocumentPaths(texts: string[]): Promise<string[]> {
  const { host, ports, projectId } = testAddresses;
  // A query without a collection ID, which only the REST API offers, returns every document.
  const response = await fetch(
    `http://${host}:${ports.firestore}/v1/projects/${projectId}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  const results: { document?: { name: string } }[] = await response.json();
  return results
    .flatMap(({ document }) => document ?? [])
    .filter((document) => texts.some((text) => JSON.stringify(document).includes(text)))
    .map(({ name }) => name.split('/documents/')[1]);
}

beforeAll(async () => {
  [user, friend] = await Promise.all([
    createTestUser({ displayName: DELETED_NAME }),
    createTestUser({ displayName: 'Friend' }),
  ]);
  await exerciseSocialFeatures();
  await exercisePersonalFeatures();
  sourceAccount = await linkTestSource(user, 'activitySourceA', buildDailyRides(25), {
    holdAfterDownloadCount: 20,
  });
  await waitUntil(async () => expect((await listActivities(user)).length).toBeGreaterThan(15));

  pathsBeforeDeletion = await findDocumentPaths([user.uid]);

  await user.call(DELETE_MY_DATA, {});
  await waitUntil(async () =>
    expect(await readAsAdmin(`deletionRequests/${user.uid}`)).toMatchObject({ state: 'erased' }),
  );
  await sourceAccount.setFaults({});
}, 400_000);

test.each([
  'climbRaces',
  'feed',
  'entries',
  'territoryTiles',
  'purchases',
  'friendCodes',
  'sourceTokens',
  'routes',
])('the user had a trace in %s', (collection) => {
  expect(pathsBeforeDeletion).toContainEqual(expect.stringContaining(`${collection}/`));
});

test('the source sees a revocation', async () => {
  await waitUntil(async () =>
    expect(await sourceAccount.readCounters()).toMatchObject({ revocationCount: 1 }),
  );
});

test('the group passes to the remaining member', async () => {
  expect(await readAsAdmin(getGroupPath(gauntletKey.groupId))).toMatchObject({
    ownerId: friend.uid,
    memberCount: 1,
  });
});

test('the boards keep only the remaining member', async () => {
  const paths = [
    getGroupCollectionPath(gauntletKey.groupId, 'leaderboardRows'),
    getUserCollectionPath(friend.uid, 'leaderboardRows'),
  ];

  for (const path of paths) expect(await listAsAdmin(path)).toMatchObject([{ userId: friend.uid }]);
});

test('the standings keep only the remaining member', () =>
  waitForEntryTimes(gauntletKey, { Friend: 520 }));

test('the tiles pass to the remaining member', async () => {
  await waitUntil(async () => {
    const blocks = await listAsAdmin(getGroupCollectionPath(gauntletKey.groupId, 'territoryTiles'));
    const holderUids = blocks.flatMap(({ cells }) =>
      cells.map(({ holderUserId }: { holderUserId: string }) => holderUserId),
    );
    expect(new Set(holderUids)).toEqual(new Set([friend.uid]));
  });
});

test('the whole database holds no trace of the user but the deletion request', async () => {
  const traces = [user.uid, user.profile.id, DELETED_NAME];

  await waitUntil(async () =>
    expect(await findDocumentPaths(traces)).toEqual([`deletionRequests/${user.uid}`]),
  );
});
