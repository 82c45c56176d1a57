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

test('a member’s new tiles appear live, and a tile says what it takes to win it', async () => {
  const [user, rival] = await Promise.all([
    createTestUser(),
    createTestUser({ displayName: 'Ines Riva' }),
  ]);
  await createTestGroup(user, [rival]);
  await renderApp({ user });
  await openScreen('Territories');
  await screen.findByText('The map is wide open');

  await importRide(rival);
  const [polygon] = await screen.findAllByTestId('map-polygon');
  await userEvent.press(polygon);

  expect(await screen.findByText('Ines Riva holds this tile')).toBeOnTheScreen();
  expect(screen.getByText('2 more rides through here take it.')).toBeOnTheScreen();
});

test('switching the group shows that group’s ranking', async () => {
  const [user, rival] = await Promise.all([
    createTestUser(),
    createTestUser({ displayName: 'Ines Riva' }),
  ]);
  await createTestGroup(user, [], { name: 'Empty Club' });
  const { id: groupId } = await createTestGroup(rival, [user], { name: 'Valley Club' });
  await importRide(rival);
  await waitUntil(async () => expect(await readAsAdmin(getOverviewPath(groupId))).toBeDefined());
  await renderApp({ user });
  await openScreen('Territories');

  await pressControl('Valley Club');
  await pressControl('Ranking');

  expect(await screen.findByRole('button', { name: /Ines Riva.* \d+ tiles/ })).toBeOnTheScreen();
});
