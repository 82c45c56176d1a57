import { DELETE_MY_DATA } from '@tornante/core/account/accountCallables';
import type { Medal } from '@tornante/core/history/medal';
import { getGauntletEntriesPath, getUserDocumentPath, getUserPath } from '@tornante/core/paths';
import type { GauntletKey } from '@tornante/core/races/gauntlet';
import {
  CANCEL_GAUNTLET,
  DISQUALIFY_ENTRY,
  LIST_GAUNTLET_ATTEMPTS,
  type NewGauntlet,
} from '@tornante/core/races/raceCallables';
import { JOIN_GROUP, REMOVE_GROUP_MEMBER } from '@tornante/core/social/socialCallables';
import { Timestamp } from 'firebase-admin/firestore';
import { collection, doc, getDocsFromServer, updateDoc } from 'firebase/firestore';

import type { LocalUser } from '../../../dev/backend/localUser';
import { runScheduledFunction } from '../../../dev/backend/scheduledFunctions';
import { editActivity, removeActivity } from '../../../functions/src/activities/activityEdits';
import { getHistoryVersionPath } from '../../../functions/src/history/historyVersion';
import { enterChangedActivities } from '../../../functions/src/races/gauntlets/entryEvents';
import { startGauntlet } from '../../../functions/src/races/gauntlets/ownerActions';
import {
  buildNewGauntlet,
  getInstant,
  readEntryTimes,
  readTestGauntlet,
  waitForBackfill,
  waitForEntryTimes,
} from '../../support/raceFixtures';
import { createTestGroup } from '../../support/socialFixtures';
import { createTestUser, listAsAdmin, readAsAdmin, testAddresses } from '../../support/testBackend';
import { waitUntil } from '../../support/waitUntil';
import { runFunction } from '../deployedFunctions';
import { storeRide } from './storeRide';

let owner: LocalUser;
let segmentActivityId: string;

beforeAll(async () => {
  owner = await createTestUser({ displayName: 'Olga' });
  segmentActivityId = await storeRide(owner, { startAt: getInstant(-1000) });
});

function createMember(displayName = 'Max') {
  return createTestUser({ displayName });
}

/** Created when its window opened, so that a window in the past is allowed. */
async function setUpGauntlet(members: LocalUser[], window: Partial<NewGauntlet> = {}) {
  const { id: groupId, inviteCode } = await createTestGroup(owner, members);
  const request = buildNewGauntlet(groupId, segmentActivityId, window);
  const gauntletId = await startGauntlet(owner.profile, request, new Date(request.startsAt));
  await waitForBackfill({ groupId, gauntletId });
  return { groupId, gauntletId, inviteCode };
}

/** An open Gauntlet in which Max has a time of 500 s, from an upload before its creation. */
async function setUpEntry() {
  const member = await createMember();
  const activityId = await storeRide(member, { startAt: getInstant(-5) });
  return { member, activityId, key: await setUpGauntlet([member]) };
}

function disqualifyEntry(key: GauntletKey, member: LocalUser, activityId: string) {
  return owner.call(DISQUALIFY_ENTRY, { ...key, memberUid: member.uid, activityId });
}

/** Stores a ride and returns once it has been matched, for tests that expect no change. */
async function storeAndEnterRide(member: LocalUser, startAt: string) {
  const activityId = await storeRide(member, { startAt });
  await enterChangedActivities(member.profile, [activityId], new Date());
}

async function listOutcomes(member: LocalUser, key: GauntletKey) {
  const { attempts } = await member.call(LIST_GAUNTLET_ATTEMPTS, key);
  return attempts.map(({ outcome }) => outcome);
}

describe('an open Gauntlet', () => {
  test('enters an earlier upload', async () => {
    const { key } = await setUpEntry();

    expect(await readEntryTimes(key)).toEqual({ Max: 500 });
  });

  test('replaces the entry with a faster upload', async () => {
    const { member, key } = await setUpEntry();

    await storeRide(member, { startAt: getInstant(-3), delaySec: -20 });

    await waitForEntryTimes(key, { Max: 480 });
  });

  test('counts an entrant once when an event repeats', async () => {
    const { member, activityId, key } = await setUpEntry();

    await enterChangedActivities(member.profile, [activityId], new Date());

    expect((await readTestGauntlet(key))?.entrantCount).toBe(1);
  });

  test('falls back to the next best effort when the best is deleted', async () => {
    const { member, activityId, key } = await setUpEntry();
    await storeRide(member, { startAt: getInstant(-3), delaySec: 20 });

    await removeActivity(member.profile, activityId);

    await waitForEntryTimes(key, { Max: 520 });
  });

  test('drops an activity that is made private', async () => {
    const { member, activityId, key } = await setUpEntry();

    await editActivity(member.profile, activityId, { isPrivate: true });

    await waitForEntryTimes(key, {});
  });

  test('enters the earlier upload of someone who joins', async () => {
    const [newcomer, key] = await Promise.all([createMember('Nina'), setUpGauntlet([])]);
    await storeRide(newcomer, { startAt: getInstant(-5) });

    await newcomer.call(JOIN_GROUP, { inviteCode: key.inviteCode });

    await waitForEntryTimes(key, { Nina: 500 });
  });

  test('follows a change of name', async () => {
    const { member, key } = await setUpEntry();

    await updateDoc(doc(member.firestore, getUserPath(member.uid)), { displayName: 'Maxine' });

    await waitForEntryTimes(key, { Maxine: 500 });
  });

  test('explains to a member what became of each ride', async () => {
    const { member, key } = await setUpEntry();
    await storeRide(member, { startAt: getInstant(-3), startM: 800 });
    await storeRide(member, { startAt: getInstant(25) });

    expect(await listOutcomes(member, key)).toEqual(['outsideWindow', 'privacyZone', 'counted']);
  });
});

describe('a removed member', () => {
  let entry: Awaited<ReturnType<typeof setUpEntry>>;

  beforeAll(async () => {
    entry = await setUpEntry();
    await owner.call(REMOVE_GROUP_MEMBER, {
      groupId: entry.key.groupId,
      memberUid: entry.member.uid,
    });
  });

  test('loses the entry', () => waitForEntryTimes(entry.key, {}));

  test('no longer leads', () =>
    waitUntil(async () =>
      expect(await readTestGauntlet(entry.key)).toMatchObject({ leaders: [], entrantCount: 0 }),
    ));

  test('cannot read the entries', async () => {
    const path = getGauntletEntriesPath(entry.key.groupId, entry.key.gauntletId);

    await expect(getDocsFromServer(collection(entry.member.firestore, path))).rejects.toMatchObject(
      {
        code: 'permission-denied',
      },
    );
  });
});

describe('a disqualification', () => {
  test('gives way to the next best effort', async () => {
    const { member, activityId, key } = await setUpEntry();
    await storeRide(member, { startAt: getInstant(-3), delaySec: 20 });

    await disqualifyEntry(key, member, activityId);

    await waitForEntryTimes(key, { Max: 520 });
  });

  test('survives deleting the activity and importing it again', async () => {
    const { member, activityId, key } = await setUpEntry();
    await disqualifyEntry(key, member, activityId);
    await removeActivity(member.profile, activityId);

    await storeAndEnterRide(member, getInstant(-5));

    expect(await readEntryTimes(key)).toEqual({});
  });

  test('is erased with its member, like their efforts', async () => {
    const { member, activityId, key } = await setUpEntry();
    await disqualifyEntry(key, member, activityId);

    await member.call(DELETE_MY_DATA, {});

    await waitUntil(async () => {
      expect(await listAsAdmin(`groups/${key.groupId}/disqualifications`)).toEqual([]);
      expect(await listAsAdmin(`groups/${key.groupId}/gauntletEfforts`)).toEqual([]);
    });
  });
});

describe('a Gauntlet whose window has ended', () => {
  const ENDED_YESTERDAY = { startsAt: getInstant(-48), endsAt: getInstant(-24) };

  function readWinMedal({ uid }: LocalUser, { gauntletId }: GauntletKey) {
    return readAsAdmin<Medal>(getUserDocumentPath(uid, 'medals', `gauntletWin_${gauntletId}`));
  }

  async function setUpWinner() {
    const [winner, rival] = await Promise.all([createMember('Wanda'), createMember('Rico')]);
    await storeRide(winner, { startAt: getInstant(-30) });
    const key = await setUpGauntlet([winner, rival], ENDED_YESTERDAY);
    await runScheduledFunction(testAddresses, 'updateGauntletStatuses');
    return { winner, rival, key };
  }

  describe('after the scheduled run', () => {
    let result: Awaited<ReturnType<typeof setUpWinner>>;

    beforeAll(async () => {
      result = await setUpWinner();
    });

    test('is closed', async () => {
      expect(await readTestGauntlet(result.key)).toMatchObject({
        status: 'closed',
        nextUpdateAt: null,
      });
    });

    test('has given the winner a medal', async () => {
      expect(await readWinMedal(result.winner, result.key)).toMatchObject({
        gauntletName: 'Hairpin hunt',
        elapsedSec: 500,
      });
    });

    test('cannot be cancelled', async () => {
      await expect(owner.call(CANCEL_GAUNTLET, result.key)).rejects.toMatchObject({
        code: 'gauntletClosed',
      });
    });
  });

  test('moves the medal to a faster upload within 48 hours', async () => {
    const { winner, rival, key } = await setUpWinner();

    await storeRide(rival, { startAt: getInstant(-30), delaySec: -20 });

    await waitUntil(async () => {
      expect(await readWinMedal(rival, key)).toMatchObject({ elapsedSec: 480 });
      expect(await readWinMedal(winner, key)).toBeUndefined();
    });
  });

  test('refuses an upload after 48 hours', async () => {
    const member = await createMember();
    const key = await setUpGauntlet([member], {
      startsAt: getInstant(-72),
      endsAt: getInstant(-49),
    });

    await storeAndEnterRide(member, getInstant(-60));

    expect(await listOutcomes(member, key)).toEqual(['uploadedLate']);
  });

  test('enters an upload from before the deadline whose trigger runs after it', async () => {
    const member = await createMember();
    const key = await setUpGauntlet([member], {
      startsAt: getInstant(-72),
      endsAt: getInstant(-49),
    });
    await storeRide(member, { startAt: getInstant(-60) });
    const change = await readAsAdmin(getHistoryVersionPath(member.uid));
    const updateTime = Timestamp.fromDate(new Date(getInstant(-2)));

    await runFunction('onHistoryVersionWritten', {
      params: { uid: member.uid },
      data: { after: { data: () => change, updateTime } },
    });

    expect(await readEntryTimes(key)).toEqual({ Max: 500 });
  });

  test('still drops an activity that is deleted after 48 hours', async () => {
    const member = await createMember();
    const activityId = await storeRide(member, { startAt: getInstant(-60) });
    const key = await setUpGauntlet([member], {
      startsAt: getInstant(-72),
      endsAt: getInstant(-49),
    });
    await waitForEntryTimes(key, { Max: 500 });

    await removeActivity(member.profile, activityId);

    await waitForEntryTimes(key, {});
  });
});

test('the scheduled run opens a Gauntlet whose start has passed', async () => {
  const { id: groupId } = await createTestGroup(owner);
  const request = buildNewGauntlet(groupId, segmentActivityId);
  const gauntletId = await startGauntlet(owner.profile, request, new Date(getInstant(-30)));

  await runScheduledFunction(testAddresses, 'updateGauntletStatuses');

  expect((await readTestGauntlet({ groupId, gauntletId }))?.status).toBe('open');
});
