import { act, screen, waitFor } from '@testing-library/react-native';
import { getUserPath } from '@tornante/core/paths';
import { OPEN_CLIMB_RACE } from '@tornante/core/races/raceCallables';
import { AppState, type AppStateStatus } from 'react-native';

import type { LocalUser } from '../../../dev/backend/localUser';
import { buildSteadyRecording } from '../../../dev/recordings/buildSteadyRecording';
import { importRecording } from '../../support/importRecording';
import { dropNextRequest } from '../../support/networkFaults';
import { getInstant } from '../../support/raceFixtures';
import { buildHairpinRide } from '../../support/raceTracks';
import { openScreen, pressControl, renderApp } from '../../support/renderApp';
import { createFriendship } from '../../support/socialFixtures';
import { createTestUser, mergeAsAdmin } from '../../support/testBackend';

let rider: LocalUser;
let activityId: string;

beforeAll(async () => {
  rider = await createTestUser({ displayName: 'Rita' });
  ({ activityId } = await importRecording(rider, buildHairpinRide({ startAt: getInstant(-5) })));
});

async function openFriendReplay(premiumUntil: string | null) {
  const viewer = await createTestUser();
  await Promise.all([
    createFriendship(viewer, rider),
    mergeAsAdmin(getUserPath(viewer.uid), { premiumUntil }),
  ]);
  await renderApp({ user: viewer });
  await openScreen('FriendReplay', { friendUid: rider.uid, activityId });
}

test('shows the values at the replay position', async () => {
  await renderApp({ user: rider });
  await openScreen('Replay', { activityId });

  await pressControl('Skip to the finish');

  expect(await screen.findByLabelText('Distance: 4.0 km')).toBeVisible();
  expect(screen.getByLabelText('Power: 240 W')).toBeVisible();
});

test('pauses when the app goes to the background', async () => {
  await renderApp({ user: rider });
  await openScreen('Replay', { activityId });
  await pressControl('1×', 'radio');
  await pressControl('Play');
  await screen.findByRole('button', { name: 'Pause' });

  act(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('background' as AppStateStatus);
  });

  await waitFor(() => expect(screen.getByRole('button', { name: 'Play' })).toBeVisible());
});

test('replays an indoor ride on its charts', async () => {
  const recording = buildSteadyRecording({
    startAt: getInstant(-30),
    durationSec: 600,
    powerW: 200,
    hasGps: false,
  });
  const indoor = await importRecording(rider, recording);
  await renderApp({ user: rider });

  await openScreen('ActivityDetail', { activityId: indoor.activityId });
  await pressControl('Replay ride');

  expect(await screen.findByRole('button', { name: 'Play' })).toBeVisible();
  expect(screen.getByRole('img', { name: /^Power/ })).toBeVisible();
  expect(screen.queryByLabelText('Map of the replay')).not.toBeOnTheScreen();
});

test('a climb race whose request is lost opens on a retry', async () => {
  await renderApp({ user: rider });
  dropNextRequest(OPEN_CLIMB_RACE);
  await openScreen('ClimbRace', { activityId, climbIndex: 0 });

  await pressControl('Try again');

  expect(await screen.findByText('No rivals here yet')).toBeVisible();
});

test('a subscriber replays a friend’s trimmed ride', async () => {
  await openFriendReplay(getInstant(24));

  expect(await screen.findByText('The start and finish are hidden for privacy.')).toBeVisible();
});

test('a free user gets the premium offer in place of a friend’s ride', async () => {
  await openFriendReplay(null);

  expect(await screen.findByRole('button', { name: 'See Premium' })).toBeVisible();
});
