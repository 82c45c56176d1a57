import { screen } from '@testing-library/react-native';
import { startOfToday } from 'date-fns';

import { buildSteadyRecording } from '../../dev/recordings/buildSteadyRecording';
import { importRecording } from '../support/importRecording';
import { pressTab, renderApp } from '../support/renderApp';
import { createFriendship } from '../support/socialFixtures';
import { createTestUser } from '../support/testBackend';

test("acceptance 5: a friend's 50 km ride updates the open distance board", async () => {
  const viewer = await createTestUser({ displayName: 'Anna' });
  const friend = await createTestUser({ displayName: 'Ben' });
  await createFriendship(viewer, friend);
  await renderApp({ user: viewer });
  await pressTab('Social');
  await screen.findByRole('button', { name: 'Ben, no result yet' });

  const start = startOfToday();
  await importRecording(
    friend,
    buildSteadyRecording({
      startAt: start.toISOString(),
      utcOffsetMin: -start.getTimezoneOffset(),
      distanceM: 50_000,
      durationSec: 6000,
    }),
  );

  expect(await screen.findByRole('button', { name: 'Rank 1, Ben, 50.0 km' })).toBeOnTheScreen();
  expect(screen.getByText('50.0 km behind Ben')).toBeOnTheScreen();
});
