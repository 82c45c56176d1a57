// A client whose response was lost sends the same request again. The repeats of askCoach,
// deleteActivity, getFriendCode, importActivityFile, joinGroup, postStory and saveRoute are tested
// with their features.
import { DELETE_MY_DATA } from '@tornante/core/account/accountCallables';
import type { CallableContract } from '@tornante/core/api/callableContract';
import { UPDATE_ACTIVITY } from '@tornante/core/history/activityCallables';
import {
  getGroupCollectionPath,
  getUserCollectionPath,
  type UserCollection,
} from '@tornante/core/paths';
import { VALIDATE_RECEIPT } from '@tornante/core/premium/premiumCallables';
import {
  CANCEL_GAUNTLET,
  CREATE_GAUNTLET,
  DISQUALIFY_ENTRY,
  OPEN_CLIMB_RACE,
} from '@tornante/core/races/raceCallables';
import {
  ACCEPT_FRIENDSHIP,
  CREATE_GROUP,
  DELETE_GROUP,
  LEAVE_GROUP,
  REMOVE_FRIENDSHIP,
  REMOVE_GROUP_MEMBER,
  RENEW_INVITE_CODE,
  REQUEST_FRIENDSHIP,
} from '@tornante/core/social/socialCallables';
import {
  COMPLETE_SOURCE_LINK,
  SYNC_SOURCE,
  UNLINK_SOURCE,
} from '@tornante/core/sources/sourceCallables';
import { UPDATE_THRESHOLDS } from '@tornante/core/users/thresholdCallables';
import type { z } from 'zod';

import type { LocalUser } from '../../../dev/backend/localUser';
import { authorizeSourceAccount } from '../../../dev/standIns/sources/controlClient';
import { buildDailyRides } from '../../../dev/standIns/sources/generatedHistories';
import { readUser } from '../../../functions/src/common/users';
import { readGroup } from '../../../functions/src/social/access';
import {
  buildNewGauntlet,
  createTestGauntlet,
  getInstant,
  readTestGauntlet,
} from '../../support/raceFixtures';
import { createFriendship, createTestCode, createTestGroup } from '../../support/socialFixtures';
import {
  createTestSourceAccount,
  linkAndSyncTestSource,
  waitForSourceLink,
} from '../../support/sourceFixtures';
import { createTestUser, listAsAdmin } from '../../support/testBackend';
import { runCallable } from '../deployedFunctions';
import { buyPremium, readPremiumUntil } from '../premium/premiumFixtures';
import { storeRide } from '../races/storeRide';

let user: LocalUser;

beforeEach(async () => {
  user = await createTestUser();
});

/** Fails unless both calls succeed. Returns the second response. */
async function callTwice<Schema extends z.ZodType, Response>(
  contract: CallableContract<Schema, Response>,
  request: z.input<Schema>,
) {
  await runCallable(user, contract, request);
  return runCallable(user, contract, request);
}

function listUserDocuments(collection: UserCollection) {
  return listAsAdmin(getUserCollectionPath(user.uid, collection));
}

describe('the account', () => {
  test('deleteMyData succeeds without the profile', async () => {
    await callTwice(DELETE_MY_DATA, {});

    expect(await readUser(user.uid)).toBeNull();
  });

  test('updateThresholds dates the earlier value once', async () => {
    await callTwice(UPDATE_THRESHOLDS, {
      changes: { ftpW: 300 },
      today: '2026-05-01',
      appliesTo: 'fromToday',
    });

    expect(await readUser(user.uid)).toMatchObject({ ftpW: 300, pastThresholds: [{ ftpW: 250 }] });
  });

  test('validateReceipt does not extend Premium again', async () => {
    const { receipt } = await buyPremium(user, 'googlePlay');
    await runCallable(user, VALIDATE_RECEIPT, receipt);
    const expectedEnd = await readPremiumUntil(user);

    await runCallable(user, VALIDATE_RECEIPT, receipt);

    expect(await readPremiumUntil(user)).toBe(expectedEnd);
  });
});

describe('with a ride', () => {
  let activityId: string;

  beforeEach(async () => {
    activityId = await storeRide(user, { startAt: getInstant(-5) });
  });

  async function buildGauntletRequest() {
    return buildNewGauntlet((await createTestGroup(user)).id, activityId);
  }

  test('updateActivity crops once', async () => {
    const changes = { crop: { startSec: 100, endSec: 400 } };
    const { elapsedSec } = await runCallable(user, UPDATE_ACTIVITY, { activityId, changes });

    const activity = await runCallable(user, UPDATE_ACTIVITY, { activityId, changes });

    expect(activity.elapsedSec).toBe(elapsedSec);
  });

  test('openClimbRace stores one race', async () => {
    await callTwice(OPEN_CLIMB_RACE, { activityId, climbIndex: 0 });

    expect(await listUserDocuments('climbRaces')).toHaveLength(1);
  });

  test('createGauntlet responds with the one Gauntlet', async () => {
    const request = await buildGauntletRequest();

    const { gauntletId } = await callTwice(CREATE_GAUNTLET, request);

    const gauntlets = await listAsAdmin(getGroupCollectionPath(request.groupId, 'gauntlets'));
    expect(gauntlets).toMatchObject([{ id: gauntletId }]);
  });

  test('cancelGauntlet succeeds without the Gauntlet', async () => {
    const key = await createTestGauntlet(user, await buildGauntletRequest());

    await callTwice(CANCEL_GAUNTLET, key);

    expect(await readTestGauntlet(key)).toBeUndefined();
  });

  test('disqualifyGauntletEntry takes the entrant off the count once', async () => {
    const key = await createTestGauntlet(user, await buildGauntletRequest());

    await callTwice(DISQUALIFY_ENTRY, { ...key, memberUid: user.uid, activityId });

    expect(await readTestGauntlet(key)).toMatchObject({ entrantCount: 0 });
  });
});

describe('with another user', () => {
  let other: LocalUser;

  beforeEach(async () => {
    other = await createTestUser();
  });

  test('requestFriendship leaves the request pending', async () => {
    await createTestGroup(user, [other]);

    await callTwice(REQUEST_FRIENDSHIP, { friendUid: other.uid });

    expect(await listUserDocuments('friendships')).toMatchObject([{ status: 'pending' }]);
  });

  test('acceptFriendship succeeds without the request', async () => {
    await createFriendship(other, user, 'pending');

    await callTwice(ACCEPT_FRIENDSHIP, { friendUid: other.uid });

    expect(await listUserDocuments('friendships')).toMatchObject([{ status: 'accepted' }]);
  });

  test('removeFriendship succeeds without the friendship', async () => {
    await createFriendship(other, user);

    await callTwice(REMOVE_FRIENDSHIP, { friendUid: other.uid });

    expect(await listUserDocuments('friendships')).toEqual([]);
  });

  test('leaveGroup takes the member off the count once', async () => {
    const { id: groupId } = await createTestGroup(user, [other]);

    await callTwice(LEAVE_GROUP, { groupId });

    expect(await readGroup(groupId)).toMatchObject({ memberCount: 1 });
  });

  test('removeGroupMember takes the member off the count once', async () => {
    const { id: groupId } = await createTestGroup(user, [other]);

    await callTwice(REMOVE_GROUP_MEMBER, { groupId, memberUid: other.uid });

    expect(await readGroup(groupId)).toMatchObject({ memberCount: 1 });
  });
});

describe('an own group', () => {
  const settings = { name: 'Falco Wheelers', sport: 'ride', private: true } as const;

  test('createGroup responds with the one group, whichever invite code is proposed', async () => {
    await runCallable(user, CREATE_GROUP, { ...settings, inviteCode: createTestCode() });

    const response = await runCallable(user, CREATE_GROUP, {
      ...settings,
      inviteCode: createTestCode(),
    });

    expect(await listUserDocuments('groupMemberships')).toMatchObject([response]);
  });

  test('createGroup does not take a public group for the requested private one', async () => {
    await createTestGroup(user, [], { ...settings, private: false });

    const { groupId } = await callTwice(CREATE_GROUP, {
      ...settings,
      inviteCode: createTestCode(),
    });

    expect(await readGroup(groupId)).toMatchObject({ private: true });
  });

  test('renewInviteCode succeeds with the code that it has set', async () => {
    const { id: groupId } = await createTestGroup(user);
    const inviteCode = createTestCode();

    await callTwice(RENEW_INVITE_CODE, { groupId, inviteCode });

    expect(await listAsAdmin(getGroupCollectionPath(groupId, 'invites'))).toEqual([{ inviteCode }]);
  });

  test('deleteGroup succeeds without the group', async () => {
    const { id: groupId } = await createTestGroup(user);

    await callTwice(DELETE_GROUP, { groupId });

    expect(await readGroup(groupId)).toBeNull();
  });
});

describe('a source', () => {
  const provider = 'activitySourceA';

  test('completeSourceLink refuses the used state, and the link still syncs', async () => {
    const account = await createTestSourceAccount(provider, []);

    const repeatedCall = callTwice(
      COMPLETE_SOURCE_LINK,
      await authorizeSourceAccount(user, account),
    );

    await expect(repeatedCall).rejects.toMatchObject({
      details: { code: 'sourceAuthorizationExpired' },
    });
    await waitForSourceLink(user, provider, { status: 'linked' });
  });

  test('syncSource downloads a new ride once', async () => {
    const account = await linkAndSyncTestSource(user, provider, []);
    await account.setActivities(buildDailyRides(1));

    await callTwice(SYNC_SOURCE, { provider });

    await waitForSourceLink(user, provider, { status: 'linked' });
    expect((await account.readCounters()).downloadCount).toBe(1);
  });

  test('unlinkSource succeeds without the link', async () => {
    await linkAndSyncTestSource(user, provider, []);

    await callTwice(UNLINK_SOURCE, { provider });

    expect(await listUserDocuments('sourceLinks')).toEqual([]);
  });
});
