import { fireEvent, screen } from '@testing-library/react-native';
import { extractTrack } from '@tornante/core/geometry/track';
import { getGroupDocumentPath } from '@tornante/core/paths';

import type { LocalUser } from '../../../dev/backend/localUser';
import { importRecording } from '../../support/importRecording';
import { buildNewGauntlet, createTestGauntlet, getInstant } from '../../support/raceFixtures';
import { buildHairpinRide } from '../../support/raceTracks';
import { fillField, openScreen, pressControl, renderApp } from '../../support/renderApp';
import { createTestGroup } from '../../support/socialFixtures';
import { createTestUser, mergeAsAdmin } from '../../support/testBackend';

const RIDE = buildHairpinRide({ startAt: getInstant(-3) });

let owner: LocalUser;
let member: LocalUser;
let activityId: string;

beforeAll(async () => {
  [owner, member] = await Promise.all(
    ['Olga', 'Max'].map((displayName) => createTestUser({ displayName })),
  );
  ({ activityId } = await importRecording(owner, RIDE));
  await importRecording(member, buildHairpinRide({ startAt: getInstant(-6), delaySec: 20 }));
});

async function openGauntlet(user: LocalUser) {
  const group = await createTestGroup(owner, [member]);
  const key = await createTestGauntlet(owner, buildNewGauntlet(group.id, activityId));
  await renderApp({ user });
  await openScreen('Gauntlet', key);
  await screen.findByText('2 entrants');
  return key;
}

test('the owner starts a Gauntlet on a stretch picked on the map', async () => {
  const group = await createTestGroup(owner);
  await renderApp({ user: owner });
  await openScreen('CreateGauntlet', { groupId: group.id });
  await pressControl(/ride/);
  const coordinates = extractTrack(RIDE.stream);

  fireEvent(await screen.findByLabelText('Map of your activity'), 'mapPress', coordinates[160]);
  await pressControl('Move finish', 'radio');
  fireEvent(screen.getByLabelText('Map of your activity'), 'mapPress', coordinates[245]);
  await pressControl('Continue');
  await fillField('Name', 'Valley sprint');
  await pressControl('Start the Gauntlet');

  expect(await screen.findByRole('heading', { name: 'Valley sprint' })).toBeVisible();
  expect(screen.getByLabelText(/^Length: 3[34]\d m$/)).toBeVisible();
});

test('the replay says where a member lost', async () => {
  await openGauntlet(member);

  await pressControl('Replay');

  expect(
    await screen.findByText('You lost 20 s between 1.2 and 1.6 km, on the 8% ramp'),
  ).toBeVisible();
});

test('the owner disqualifies an entry', async () => {
  await openGauntlet(owner);

  await pressControl(/Max/);
  await pressControl('Disqualify this entry');
  await pressControl('Disqualify');

  expect(await screen.findByText('1 entrant')).toBeVisible();
});

test('the owner cancels a Gauntlet', async () => {
  await openGauntlet(owner);

  await pressControl('Cancel Gauntlet');
  await pressControl('Yes, cancel it');

  expect(await screen.findByText('Gauntlet cancelled')).toBeOnTheScreen();
});

test('shows the winner once the window ends, before any scheduled run', async () => {
  const { groupId, gauntletId } = await openGauntlet(member);

  // `nextUpdateAt` stays in the future, so the stored status stays open.
  await mergeAsAdmin(getGroupDocumentPath(groupId, 'gauntlets', gauntletId), {
    endsAt: getInstant(-1),
  });

  expect(await screen.findByText('Winner')).toBeVisible();
});
