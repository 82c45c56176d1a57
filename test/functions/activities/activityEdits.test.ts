import {
  DELETE_ACTIVITY,
  UPDATE_ACTIVITY,
  type ActivityChanges,
} from '@tornante/core/history/activityCallables';

import type { LocalUser } from '../../../dev/backend/localUser';
import { readStream } from '../../../functions/src/activities/activityDocuments';
import { readHistoryState, readSettledState } from '../../support/historyState';
import { storeTestActivity } from '../../support/storeTestRecordings';
import { createTestUser } from '../../support/testBackend';

function updateActivity(user: LocalUser, activityId: string, changes: ActivityChanges) {
  return user.call(UPDATE_ACTIVITY, { activityId, changes });
}

/** A ride at 200 W, then one at 300 W that takes every best. */
async function createUserWithBeatenBests() {
  const user = await createTestUser();
  const earlier = await storeTestActivity(user, {
    startAt: '2026-05-04T08:00:00.000Z',
    powerW: 200,
  });
  const later = await storeTestActivity(user, { startAt: '2026-05-05T08:00:00.000Z', powerW: 300 });
  await readSettledState(user.uid);
  return { user, earlierId: earlier.id, laterId: later.id };
}

async function listAchievementActivityIds(uid: string): Promise<string[]> {
  const { bests, medals } = await readSettledState(uid);
  return [...new Set([...bests, ...medals].map(({ activityId }) => activityId))];
}

test('a new name is trimmed and stored', async () => {
  const user = await createTestUser();
  const { id } = await storeTestActivity(user);

  await updateActivity(user, id, { name: '  Lake loop ' });

  expect((await readHistoryState(user.uid)).activities[0].name).toBe('Lake loop');
});

test('a crop shortens the activity', async () => {
  const user = await createTestUser();
  const { id } = await storeTestActivity(user, { speedMPerSec: 8 });

  const activity = await updateActivity(user, id, { crop: { startSec: 60, endSec: 160 } });

  expect(activity).toMatchObject({ movingSec: 100, distanceM: 800 });
});

test('removing the crop restores the whole activity', async () => {
  const user = await createTestUser();
  const { id } = await storeTestActivity(user, { durationSec: 360 });
  await updateActivity(user, id, { crop: { startSec: 60, endSec: 160 } });

  expect((await updateActivity(user, id, { crop: null })).movingSec).toBe(360);
});

test('a crop past midnight on New Year’s Eve moves the row to the next year', async () => {
  const user = await createTestUser();
  const { id } = await storeTestActivity(user, { startAt: '2025-12-31T23:59:00.000Z' });

  await updateActivity(user, id, { crop: { startSec: 120, endSec: 360 } });

  expect((await readSettledState(user.uid)).rows).toMatchObject([{ localDate: '2026-01-01' }]);
});

test('making an activity private marks its summary row', async () => {
  const user = await createTestUser();
  const { id } = await storeTestActivity(user);

  await updateActivity(user, id, { isPrivate: true });

  expect((await readHistoryState(user.uid)).rows).toMatchObject([{ isPrivate: true }]);
});

test.each<ActivityChanges>([{ isPowerIgnored: true }, { sport: 'run' }])(
  'the edit %j restores the previous bests and withdraws the medals',
  async (changes) => {
    const { user, earlierId, laterId } = await createUserWithBeatenBests();

    await updateActivity(user, laterId, changes);

    expect(await listAchievementActivityIds(user.uid)).toEqual([earlierId]);
  },
);

test.each([
  ['a blank name', { name: '   ' }, 'invalidRequest'],
  ['a name of 81 characters', { name: 'x'.repeat(81) }, 'invalidRequest'],
  ['a server-written field', { score: 100 } as ActivityChanges, 'invalidRequest'],
  ['a reversed crop', { crop: { startSec: 200, endSec: 100 } }, 'invalidRequest'],
  ['a crop after the last sample', { crop: { startSec: 900, endSec: 1000 } }, 'invalidCrop'],
])('%s is refused', async (_title, changes, expectedCode) => {
  const user = await createTestUser();
  const { id } = await storeTestActivity(user);

  await expect(updateActivity(user, id, changes)).rejects.toMatchObject({ code: expectedCode });
});

test('another user’s activity is not found', async () => {
  const [owner, otherUser] = await Promise.all([createTestUser(), createTestUser()]);
  const { id } = await storeTestActivity(owner);

  await expect(updateActivity(otherUser, id, { name: 'Mine' })).rejects.toMatchObject({
    code: 'notFound',
  });
});

test('deleting restores the previous bests and withdraws the medals', async () => {
  const { user, earlierId, laterId } = await createUserWithBeatenBests();

  await user.call(DELETE_ACTIVITY, { activityId: laterId });

  expect(await listAchievementActivityIds(user.uid)).toEqual([earlierId]);
});

test('deleting removes the stream, and is safe to repeat', async () => {
  const user = await createTestUser();
  const { id } = await storeTestActivity(user);

  await user.call(DELETE_ACTIVITY, { activityId: id });
  await user.call(DELETE_ACTIVITY, { activityId: id });

  expect(await readStream(user.uid, id)).toBeNull();
});
