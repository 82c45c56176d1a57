import { screen } from '@testing-library/react-native';

import { importRecording } from '../support/importRecording';
import { getInstant } from '../support/raceFixtures';
import { buildHairpinRide, type HairpinRideOptions } from '../support/raceTracks';
import { openScreen, pressControl, renderApp } from '../support/renderApp';
import { createFriendship } from '../support/socialFixtures';
import { createTestUser } from '../support/testBackend';

async function openRaceAtSummit(friendRide: HairpinRideOptions) {
  const [viewer, friend] = await Promise.all(
    ['Vera', 'Fred'].map((displayName) => createTestUser({ displayName })),
  );
  await createFriendship(viewer, friend);
  const { activityId } = await importRecording(
    viewer,
    buildHairpinRide({ startAt: getInstant(-5) }),
  );
  await importRecording(friend, buildHairpinRide(friendRide));
  await renderApp({ user: viewer });
  await openScreen('ActivityDetail', { activityId });
  await pressControl(/^Climb 1/);
  await screen.findByRole('button', { name: /^Fred: / });
  await pressControl('Skip to the finish');
  await screen.findByText(/^(\d\.\d) of \1 km$/);
}

test('acceptance 7: a friend who climbed 20 s slower is 20 s behind at the summit', async () => {
  await openRaceAtSummit({ startAt: getInstant(-50), delaySec: 20 });

  expect(await screen.findByRole('button', { name: 'Fred: 20 s behind' })).toHaveTextContent(
    /\+20 s/,
  );
});

test('acceptance 7: a friend who started 20 s later is 20 s behind at the summit', async () => {
  await openRaceAtSummit({ startAt: getInstant(-5, 20) });

  expect(await screen.findByRole('button', { name: 'Fred: 20 s behind' })).toHaveTextContent(
    /\+20 s/,
  );
});
