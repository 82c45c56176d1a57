import { getGauntletEntriesPath } from '@tornante/core/paths';
import type { GauntletKey } from '@tornante/core/races/gauntlet';
import {
  CANCEL_GAUNTLET,
  CREATE_GAUNTLET,
  DISQUALIFY_ENTRY,
  LIST_GAUNTLET_ATTEMPTS,
  type NewGauntlet,
} from '@tornante/core/races/raceCallables';
import { collection, getDocsFromServer } from 'firebase/firestore';

import type { LocalUser } from '../../../dev/backend/localUser';
import { editActivity } from '../../../functions/src/activities/activityEdits';
import {
  buildNewGauntlet,
  createTestGauntlet,
  getInstant,
  readEntryTimes,
  readTestGauntlet,
} from '../../support/raceFixtures';
import { createTestGroup, writeAsAdmin } from '../../support/socialFixtures';
import { createTestUser, listAsAdmin } from '../../support/testBackend';
import { storeRide } from './storeRide';

let owner: LocalUser;
let member: LocalUser;
let stranger: LocalUser;
let activityId: string;
let key: GauntletKey;

beforeAll(async () => {
  [owner, member, stranger] = await Promise.all(
    ['Olga', 'Max', 'Stella'].map((displayName) => createTestUser({ displayName })),
  );
  const group = await createTestGroup(owner, [member]);
  activityId = await storeRide(owner, { startAt: getInstant(-3) });
  key = await createTestGauntlet(owner, buildNewGauntlet(group.id, activityId));
});

function createGauntlet(user: LocalUser, overrides?: Partial<NewGauntlet>) {
  return user.call(CREATE_GAUNTLET, buildNewGauntlet(key.groupId, activityId, overrides));
}

test('stores the segment with its length and altitudes', async () => {
  const { lengthM, altitudesM } = (await readTestGauntlet(key))!;

  // The simplified line cuts each of the six bends by a few metres.
  expect([lengthM > 1970 && lengthM <= 2000, altitudesM![0], altitudesM!.at(-1)]).toEqual([
    true,
    500,
    660,
  ]);
});

test('a member cannot start a Gauntlet', async () => {
  await expect(createGauntlet(member)).rejects.toMatchObject({ code: 'notGroupOwner' });
});

test('a member cannot cancel a Gauntlet', async () => {
  await expect(member.call(CANCEL_GAUNTLET, key)).rejects.toMatchObject({ code: 'notGroupOwner' });
});

test('a member cannot disqualify an entry', async () => {
  const request = member.call(DISQUALIFY_ENTRY, { ...key, memberUid: owner.uid, activityId });

  await expect(request).rejects.toMatchObject({ code: 'notGroupOwner' });
});

test('a stranger cannot list attempts', async () => {
  await expect(stranger.call(LIST_GAUNTLET_ATTEMPTS, key)).rejects.toMatchObject({
    code: 'notGroupMember',
  });
});

test('a stranger cannot read the entries', async () => {
  const entries = collection(
    stranger.firestore,
    getGauntletEntriesPath(key.groupId, key.gauntletId),
  );

  await expect(getDocsFromServer(entries)).rejects.toMatchObject({ code: 'permission-denied' });
});

test.each([
  ['segmentInPrivacyZone', { startIdx: 50 }],
  ['segmentTooShort', { endIdx: 300 }],
  ['segmentTooShort', { startIdx: 750, endIdx: 250 }],
  ['gauntletEndsInPast', { endsAt: getInstant(-1) }],
  ['invalidRequest', { endsAt: getInstant(24 * 100) }],
  ['invalidRequest', { name: '  ' }],
  ['notFound', { activityId: 'missing' }],
])('refuses with %s for %j', async (expectedCode, overrides) => {
  await expect(createGauntlet(owner, overrides)).rejects.toMatchObject({ code: expectedCode });
});

test('refuses a segment from a private activity', async () => {
  const privateId = await storeRide(owner, { startAt: getInstant(-100) });
  await editActivity(owner.profile, privateId, { isPrivate: true });

  await expect(createGauntlet(owner, { activityId: privateId })).rejects.toMatchObject({
    code: 'activityIsPrivate',
  });
});

test('refuses an eleventh active Gauntlet', async () => {
  const { id: groupId } = await createTestGroup(owner);
  const gauntlet = { ...(await readTestGauntlet(key)), groupId, name: 'Earlier' };
  const ids = Array.from({ length: 10 }, (_, index) => `active${index}`);
  await writeAsAdmin(
    Object.fromEntries(ids.map((id) => [`groups/${groupId}/gauntlets/${id}`, { ...gauntlet, id }])),
  );

  await expect(createGauntlet(owner, { groupId })).rejects.toMatchObject({
    code: 'gauntletLimitReached',
  });
});

test('cancelling removes the Gauntlet with its entries and efforts', async () => {
  const { id: groupId } = await createTestGroup(owner);
  const cancelledKey = await createTestGauntlet(owner, buildNewGauntlet(groupId, activityId));

  await owner.call(CANCEL_GAUNTLET, cancelledKey);

  expect(
    await Promise.all([
      readTestGauntlet(cancelledKey),
      readEntryTimes(cancelledKey),
      listAsAdmin(`groups/${groupId}/gauntletEfforts`),
    ]),
  ).toEqual([undefined, {}, []]);
});
