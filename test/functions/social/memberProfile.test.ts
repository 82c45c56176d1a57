import { computeDistanceM } from '@tornante/core/geometry/coordinate';
import { decodePolyline } from '@tornante/core/geometry/polyline';
import { extractTrack } from '@tornante/core/geometry/track';
import { getUserDocumentPath } from '@tornante/core/paths';
import { GET_MEMBER_PROFILE } from '@tornante/core/social/memberProfile';

import type { LocalUser } from '../../../dev/backend/localUser';
import { buildSteadyRecording } from '../../../dev/recordings/buildSteadyRecording';
import { storeRecordings } from '../../../functions/src/activities/storeRecordings';
import { endFriendship } from '../../../functions/src/social/friends';
import { removeMember } from '../../../functions/src/social/memberships';
import { createFriendship, createTestGroup } from '../../support/socialFixtures';
import { createTestUser, mergeAsAdmin } from '../../support/testBackend';

const PUBLIC_RIDE = buildSteadyRecording({ durationSec: 1250, powerW: 200, hr: 150 });
const PRIVATE_RIDE = buildSteadyRecording({
  startAt: '2026-05-05T08:00:00.000Z',
  durationSec: 2500,
  powerW: 300,
});

let member: LocalUser;
let viewer: LocalUser;

beforeAll(async () => {
  member = await createTestUser();
  await storeRecordings(member.profile, [
    { recording: PUBLIC_RIDE },
    {
      recording: PRIVATE_RIDE,
      source: { provider: 'activitySourceA', externalId: 'private', isPrivate: true },
    },
  ]);
});

beforeEach(async () => {
  viewer = await createTestUser();
});

function fetchProfile() {
  return viewer.call(GET_MEMBER_PROFILE, { uid: member.uid });
}

describe('is refused to', () => {
  test('a stranger', async () => {
    await expect(fetchProfile()).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a pending friend', async () => {
    await createFriendship(viewer, member, 'pending');

    await expect(fetchProfile()).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('an ex-friend', async () => {
    await createFriendship(viewer, member);
    await endFriendship(member.profile, viewer.uid);

    await expect(fetchProfile()).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a removed member', async () => {
    const group = await createTestGroup(member, [viewer]);
    await removeMember(member.profile, group.id, viewer.uid);

    await expect(fetchProfile()).rejects.toMatchObject({ code: 'forbidden' });
  });
});

test('a fellow member sees totals but no activities', async () => {
  await createTestGroup(member, [viewer]);

  expect(await fetchProfile()).toMatchObject({
    sports: [{ totalsByPeriod: { allTime: { activityCount: 1, distanceM: 10_000 } } }],
    recentActivities: null,
  });
});

describe('a friend sees', () => {
  beforeEach(() => createFriendship(viewer, member));

  test('only the non-private activities', async () => {
    const { recentActivities } = await fetchProfile();

    expect(recentActivities?.map(({ startAt }) => startAt)).toEqual([PUBLIC_RIDE.startAt]);
  });

  test('only the bests of non-private activities', async () => {
    const { bests } = await fetchProfile();

    expect(bests).toEqual([5, 60, 300, 1200].map((durationSec) => ({ durationSec, watts: 200 })));
  });

  test('no point within 300 m of the start or the finish', async () => {
    const track = extractTrack(PUBLIC_RIDE.stream);
    const endPoints = [track[0], track[track.length - 1]];

    const { recentActivities } = await fetchProfile();

    const points = recentActivities![0].polylines.flatMap((polyline) => decodePolyline(polyline));
    const distancesM = points.flatMap((point) =>
      endPoints.map((end) => computeDistanceM(point, end)),
    );
    expect(points.length).toBeGreaterThan(1);
    expect(Math.min(...distancesM)).toBeGreaterThan(299);
  });

  test('no weight, heart rate or e-mail address', async () => {
    const profile = await fetchProfile();

    expect(JSON.stringify(profile)).not.toMatch(/Kg"|Hr"|@example/);
  });

  test('no Gauntlet of a group that they are not in', async () => {
    const { recentActivities } = await fetchProfile();
    await mergeAsAdmin(getUserDocumentPath(member.uid, 'medals', 'win'), {
      kind: 'gauntletWin',
      activityId: recentActivities![0].id,
      groupId: 'other-group',
      gauntletName: 'Secret Sprint',
    });

    expect(JSON.stringify(await fetchProfile())).not.toContain('Secret Sprint');
  });
});
