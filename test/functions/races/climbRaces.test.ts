import { DELETE_MY_DATA } from '@tornante/core/account/accountCallables';
import { getUserDocumentPath } from '@tornante/core/paths';
import type { ClimbRace } from '@tornante/core/races/climbRace';
import { OPEN_CLIMB_RACE } from '@tornante/core/races/raceCallables';
import { REMOVE_FRIENDSHIP } from '@tornante/core/social/socialCallables';

import type { LocalUser } from '../../../dev/backend/localUser';
import { editActivity, removeActivity } from '../../../functions/src/activities/activityEdits';
import { retimeActivities } from '../../../functions/src/races/climbRaces/raceUpdates';
import { getInstant } from '../../support/raceFixtures';
import { createFriendship } from '../../support/socialFixtures';
import { createTestUser, readAsAdmin } from '../../support/testBackend';
import { waitUntil } from '../../support/waitUntil';
import { storeRide } from './storeRide';

interface Rider {
  user: LocalUser;
  activityId: string;
}

async function createRider(displayName: string, options = {}, overrides = {}): Promise<Rider> {
  const user = await createTestUser({ displayName });
  return {
    user,
    activityId: await storeRide(user, { startAt: getInstant(-5), ...options }, overrides),
  };
}

function openRace({ user, activityId }: Rider, climbIndex = 0) {
  return user.call(OPEN_CLIMB_RACE, { activityId, climbIndex });
}

function readRace({ user, activityId }: Rider) {
  return readAsAdmin<ClimbRace>(getUserDocumentPath(user.uid, 'climbRaces', `${activityId}_0`));
}

/** Each ghost's name and its time relative to the viewer's. */
async function readGaps(viewer: Rider) {
  const { ghosts, ownEffort } = (await readRace(viewer))!;
  return ghosts.map(({ displayName, elapsedSec }) => [
    displayName,
    elapsedSec - ownEffort.elapsedSec,
  ]);
}

describe('a climb that many have ridden', () => {
  let viewer: Rider;

  beforeAll(async () => {
    viewer = await createRider('Vera');
    const [slower, starter, eBiker, secretive, pending] = await Promise.all([
      createRider('Slower friend', { delaySec: 20, startAt: getInstant(-50) }),
      createRider('Friend who started at the foot', { startM: 800 }),
      createRider('Friend on an e-bike', {}, { isEBike: true }),
      createRider('Friend with a private ride'),
      createRider('Pending friend'),
      createRider('Stranger'),
    ]);
    await editActivity(secretive.user.profile, secretive.activityId, { isPrivate: true });
    for (const { user } of [slower, starter, eBiker, secretive])
      await createFriendship(viewer.user, user);
    await createFriendship(viewer.user, pending.user, 'pending');
    await storeRide(viewer.user, { startAt: getInstant(-100), delaySec: 60 });
    await storeRide(viewer.user, { startAt: getInstant(-1), delaySec: -20 });
    await openRace(viewer);
  });

  test('lists only the shareable efforts of friends and the earlier ones of the viewer', async () => {
    expect(await readGaps(viewer)).toEqual([
      ['Slower friend', 20],
      ['Vera', 60],
    ]);
  });

  test('gives a ghost no coordinates', async () => {
    const [ghost] = (await readRace(viewer))!.ghosts;

    expect(Object.keys(ghost).sort()).toEqual([
      'activityId',
      'checkpointTimesSec',
      'displayName',
      'elapsedSec',
      'id',
      'startAt',
      'userId',
    ]);
  });

  test('refuses a climb that the activity does not have', async () => {
    await expect(openRace(viewer, 1)).rejects.toMatchObject({ code: 'notFound' });
  });

  test('refuses the activity of another user', async () => {
    const user = await createTestUser();

    await expect(openRace({ ...viewer, user })).rejects.toMatchObject({ code: 'notFound' });
  });
});

test('refuses an e-bike ride', async () => {
  const rider = await createRider('Vera', {}, { isEBike: true });

  await expect(openRace(rider)).rejects.toMatchObject({ code: 'activityUnranked' });
});

describe('a stored ghost', () => {
  let viewer: Rider;
  let friend: Rider;

  beforeEach(async () => {
    [viewer, friend] = await Promise.all([
      createRider('Vera'),
      createRider('Fred', { delaySec: 20 }),
    ]);
    await createFriendship(viewer.user, friend.user);
    await openRace(viewer);
    expect(await readGaps(viewer)).toEqual([['Fred', 20]]);
  });

  const waitForRemoval = () =>
    waitUntil(async () =>
      expect(await readRace(viewer)).toMatchObject({ ghosts: [], racerUids: [viewer.user.uid] }),
    );

  test('stays when its activity is renamed', async () => {
    await editActivity(friend.user.profile, friend.activityId, { name: 'Hairpins' });

    await retimeActivities(friend.user.uid, [friend.activityId]);

    expect(await readGaps(viewer)).toEqual([['Fred', 20]]);
  });

  test('goes when its activity is made private', async () => {
    await editActivity(friend.user.profile, friend.activityId, { isPrivate: true });

    await waitForRemoval();
  });

  test('goes when its activity is deleted', async () => {
    await removeActivity(friend.user.profile, friend.activityId);

    await waitForRemoval();
  });

  test('goes when the friendship ends', async () => {
    await friend.user.call(REMOVE_FRIENDSHIP, { friendUid: viewer.user.uid });

    await waitForRemoval();
  });

  test('goes when the friend deletes their data', async () => {
    await friend.user.call(DELETE_MY_DATA, {});

    await waitForRemoval();
  });

  test('goes with the whole race when the viewer deletes their activity', async () => {
    await removeActivity(viewer.user.profile, viewer.activityId);

    await waitUntil(async () => expect(await readRace(viewer)).toBeUndefined());
  });
});
