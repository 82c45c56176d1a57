import { computeDistanceM } from '@tornante/core/geometry/coordinate';
import { decodePolyline } from '@tornante/core/geometry/polyline';
import { extractTrack } from '@tornante/core/geometry/track';
import { decodeStream } from '@tornante/core/imports/streamCodec';
import { getUserPath } from '@tornante/core/paths';
import { GET_FRIEND_REPLAY } from '@tornante/core/races/raceCallables';
import { REMOVE_FRIENDSHIP } from '@tornante/core/social/socialCallables';

import type { LocalUser } from '../../../dev/backend/localUser';
import { editActivity } from '../../../functions/src/activities/activityEdits';
import { getInstant } from '../../support/raceFixtures';
import { buildHairpinRide, buildRoadStream } from '../../support/raceTracks';
import { createFriendship } from '../../support/socialFixtures';
import { createTestUser, mergeAsAdmin } from '../../support/testBackend';
import { storeRide } from './storeRide';

const RIDE = { startAt: getInstant(-5) };

let rider: LocalUser;
let subscriber: LocalUser;
let activityId: string;

async function createViewer(premiumUntil: string | null, isFriend = true) {
  const viewer = await createTestUser();
  await mergeAsAdmin(getUserPath(viewer.uid), { premiumUntil });
  if (isFriend) await createFriendship(rider, viewer);
  return viewer;
}

function requestReplay(viewer: LocalUser, requestedId = activityId) {
  return viewer.call(GET_FRIEND_REPLAY, { friendUid: rider.uid, activityId: requestedId });
}

async function requestStream(requestedId?: string) {
  const { streamBase64 } = await requestReplay(subscriber, requestedId);
  return decodeStream(Buffer.from(streamBase64, 'base64'));
}

beforeAll(async () => {
  rider = await createTestUser();
  [subscriber, activityId] = await Promise.all([
    createViewer(getInstant(24)),
    storeRide(rider, RIDE),
  ]);
});

test('keeps every position 300 to 600 m from the start and finish', async () => {
  const recorded = extractTrack(buildHairpinRide(RIDE).stream);

  const { polylines } = await requestReplay(subscriber);
  const shared = [
    ...extractTrack(await requestStream()),
    ...polylines.flatMap((line) => decodePolyline(line)),
  ];

  for (const endPoint of [recorded[0], recorded.at(-1)!]) {
    const nearestM = Math.min(...shared.map((point) => computeDistanceM(endPoint, point)));
    expect(nearestM).toBeGreaterThan(299);
    expect(nearestM).toBeLessThan(605);
  }
});

test('hides the same stretch each time', async () => {
  expect(await requestReplay(subscriber)).toEqual(await requestReplay(subscriber));
});

test('shares power but not heart rate', async () => {
  const { powerW, hr } = await requestStream();

  expect([powerW![0], hr]).toEqual([240, null]);
});

test('shares an indoor ride whole', async () => {
  const stream = { ...buildHairpinRide(RIDE).stream, lat: null, lng: null };
  const indoorId = await storeRide(rider, { startAt: getInstant(-10) }, { stream });

  expect((await requestStream(indoorId)).tSec).toHaveLength(1001);
});

test('refuses a ride that never leaves its privacy zone', async () => {
  const stream = buildRoadStream([
    [0, 0],
    [250, 0],
    [0, 0],
  ]);
  const shortId = await storeRide(rider, { startAt: getInstant(-15) }, { stream });

  await expect(requestReplay(subscriber, shortId)).rejects.toMatchObject({
    code: 'trackFullyHidden',
  });
});

test('treats a private ride as missing', async () => {
  const privateId = await storeRide(rider, { startAt: getInstant(-20) });
  await editActivity(rider.profile, privateId, { isPrivate: true });

  await expect(requestReplay(subscriber, privateId)).rejects.toMatchObject({ code: 'notFound' });
});

test.each([
  ['a free user', null],
  ['a lapsed subscriber', getInstant(-1)],
])('refuses %s', async (_description, premiumUntil) => {
  await expect(requestReplay(await createViewer(premiumUntil))).rejects.toMatchObject({
    code: 'premiumRequired',
  });
});

test('refuses a subscriber who is a stranger', async () => {
  await expect(requestReplay(await createViewer(getInstant(24), false))).rejects.toMatchObject({
    code: 'notFriends',
  });
});

test('refuses a subscriber who is an ex-friend', async () => {
  const viewer = await createViewer(getInstant(24));
  await rider.call(REMOVE_FRIENDSHIP, { friendUid: viewer.uid });

  await expect(requestReplay(viewer)).rejects.toMatchObject({ code: 'notFriends' });
});
