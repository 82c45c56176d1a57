import { screen, userEvent } from '@testing-library/react-native';
import { getOverviewPath } from '@tornante/core/territories/territory';
import { subDays } from 'date-fns';

import type { LocalUser } from '../../../dev/backend/localUser';
import { buildSteadyRecording } from '../../../dev/recordings/buildSteadyRecording';
import { importRecording } from '../../support/importRecording';
import { openScreen, pressControl, renderApp } from '../../support/renderApp';
import { createTestGroup } from '../../support/socialFixtures';
import { createTestUser, readAsAdmin } from '../../support/testBackend';
import { waitUntil } from '../../support/waitUntil';

function importRide(user: LocalUser) {
  const startAt = subDays(new Date(), 1).toISOString();
  return importRecording(user, buildSteadyRecording({ startAt, durationSec: 600 }));
}

let user: LocalUser;
let rival: LocalUser;

beforeEach(async () => {
  [user, rival] = await Promise.all([
    createTestUser(),
    createTestUser({ displayName: 'Ines Riva' }),
  ]);
});

async function createGroupWithRivalTiles() {
  const { id: groupId } = await createTestGroup(rival, [user], { name: 'Valley Club' });
  await importRide(rival);
  await waitUntil(async () => expect(await readAsAdmin(getOverviewPath(groupId))).toBeDefined());
}

async function openTerritories() {
  await renderApp({ user });
  await openScreen('Territories');
}

test('a member’s new tiles appear live', async () => {
  await createTestGroup(user, [rival]);
  await openTerritories();
  await screen.findByText('The map is wide open');

  await importRide(rival);

  expect((await screen.findAllByTestId('map-polygon'))[0]).toBeOnTheScreen();
});

test('a rival’s tile says what it takes to win it', async () => {
  await createGroupWithRivalTiles();
  await openTerritories();

  await userEvent.press((await screen.findAllByTestId('map-polygon'))[0]);

  await screen.findByText('Ines Riva holds this tile');
  expect(screen.getByText('2 more rides through here take it.')).toBeOnTheScreen();
});

test('switching the group shows that group’s ranking', async () => {
  await createTestGroup(user, [], { name: 'Empty Club' });
  await createGroupWithRivalTiles();
  await openTerritories();

  await pressControl('Valley Club');
  await pressControl('Ranking');

  expect(await screen.findByRole('button', { name: /Ines Riva.* \d+ tiles/ })).toBeOnTheScreen();
});
