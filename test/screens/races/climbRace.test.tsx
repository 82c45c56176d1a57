import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { Activity } from '@tornante/core/history/activity';
import { getUserDocumentPath } from '@tornante/core/paths';
import { formatClock } from '@tornante/core/units/numberFormat';

import type { LocalUser } from '../../../dev/backend/localUser';
import type { MapViewProps } from '../../../src/adapters/mapView';
import { importRecording } from '../../support/importRecording';
import { getInstant } from '../../support/raceFixtures';
import { buildHairpinRide } from '../../support/raceTracks';
import { openScreen, pressControl, renderApp } from '../../support/renderApp';
import { createFriendship } from '../../support/socialFixtures';
import { createTestUser, readAsAdmin } from '../../support/testBackend';

const MapView = jest.fn<null, [MapViewProps]>(() => null);

let viewer: LocalUser;
let activityId: string;

// Vera loses 20 s on the ramp. Fred rode ahead of her without doing so, and she has four slower efforts.
beforeAll(async () => {
  const friend = await createTestUser({ displayName: 'Fred' });
  viewer = await createTestUser({ displayName: 'Vera' });
  await createFriendship(viewer, friend);
  await importRecording(friend, buildHairpinRide({ startAt: getInstant(-5, -30) }));
  for (const dayCount of [1, 2, 3, 4]) {
    await importRecording(
      viewer,
      buildHairpinRide({ startAt: getInstant(-24 * dayCount), delaySec: 20 + 20 * dayCount }),
    );
  }
  ({ activityId } = await importRecording(
    viewer,
    buildHairpinRide({ startAt: getInstant(-5), delaySec: 20 }),
  ));
});

beforeEach(async () => {
  await renderApp({ user: viewer, adapters: { MapView } });
  await openScreen('ClimbRace', { activityId, climbIndex: 0 });
  await screen.findByRole('button', { name: 'Fred: 30 s ahead' });
});

async function addGhosts(ghostCount: number) {
  await pressControl('Choose rivals');
  for (let index = 0; index < ghostCount; index++) {
    const [unchecked] = await screen.findAllByRole('checkbox', { checked: false });
    await userEvent.press(unchecked);
  }
}

test('says where the race was lost', () => {
  expect(screen.getByText('You lost 20 s between 1.2 and 1.6 km, on the 8% ramp')).toBeVisible();
});

test('shows the length, grade and time that the activity shows for the climb', async () => {
  const path = getUserDocumentPath(viewer.uid, 'activities', activityId);
  const [{ lengthM, avgGradePct, elapsedSec }] = (await readAsAdmin<Activity>(path))!.climbs;

  await pressControl('Skip to the finish');

  const summary = `${(lengthM / 1000).toFixed(1)} km at ${avgGradePct.toFixed(1)}%`;
  expect(screen.getByText(summary, { exact: false })).toBeVisible();
  expect(await screen.findByLabelText(`You: ${formatClock(elapsedSec)}`)).toBeVisible();
});

test('plays from the start of the stretch where it was lost', async () => {
  await pressControl('1×', 'radio');

  await pressControl('Watch that stretch');

  expect(await screen.findByText(/^1\.2 of/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
});

test('switches from clock time to a common start', async () => {
  await pressControl('How the race starts');
  await pressControl('Start together', 'radio');

  expect(await screen.findByRole('button', { name: 'Fred: level' })).toBeVisible();
});

test('keeps to four ghosts when a fifth is chosen', async () => {
  await addGhosts(4);

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
});

test('moves five markers without rendering the screen', async () => {
  await addGhosts(3);
  await pressControl('Done');
  await pressControl('Play');
  const { movingMarkers = [] } = MapView.mock.lastCall![0];
  const startLngs = movingMarkers.map(({ position }) => position.get()?.lng);
  // The response of the ghost search and the keypress may each still cause one render.
  const maxRenderCount = MapView.mock.calls.length + 2;

  await screen.findByText(/^0\.2 of/);

  await waitFor(() =>
    expect(
      movingMarkers.filter(({ position }, index) => position.get()?.lng !== startLngs[index]),
    ).toHaveLength(5),
  );
  expect(MapView.mock.calls.length).toBeLessThanOrEqual(maxRenderCount);
});
