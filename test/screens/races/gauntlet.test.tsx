import { fireEvent, screen } from '@testing-library/react-native';
import { extractTrack } from '@tornante/core/geometry/track';
import {
  getGauntletEntriesPath,
  getGroupCollectionPath,
  getGroupDocumentPath,
} from '@tornante/core/paths';
import type { GauntletEntry, GauntletKey } from '@tornante/core/races/gauntlet';
import {
  CANCEL_GAUNTLET,
  CREATE_GAUNTLET,
  DISQUALIFY_ENTRY,
} from '@tornante/core/races/raceCallables';

import type { LocalUser } from '../../../dev/backend/localUser';
import { importRecording } from '../../support/importRecording';
import { dropNextRequest, dropNextResponse } from '../../support/networkFaults';
import { buildNewGauntlet, createTestGauntlet, getInstant } from '../../support/raceFixtures';
import { buildHairpinRide } from '../../support/raceTracks';
import { fillField, openScreen, pressControl, renderApp } from '../../support/renderApp';
import { createTestGroup } from '../../support/socialFixtures';
import { createTestUser, listAsAdmin, mergeAsAdmin } from '../../support/testBackend';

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

/** Adds the entries "Rider 1" to "Rider `entryCount`", which are slower than the real ones. */
async function addEntries({ groupId, gauntletId }: GauntletKey, entryCount: number) {
  const entriesPath = getGauntletEntriesPath(groupId, gauntletId);
  const [template] = await listAsAdmin<GauntletEntry>(entriesPath);
  const entries = Array.from({ length: entryCount }, (_, index) => ({
    ...template,
    userId: `rider${index + 1}`,
    displayName: `Rider ${index + 1}`,
    elapsedSec: 600 + index,
  }));
  await Promise.all(entries.map((entry) => mergeAsAdmin(`${entriesPath}/${entry.userId}`, entry)));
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

test('entries beyond the first ten are on the standings screen', async () => {
  await addEntries(await openGauntlet(member), 10);

  await pressControl('Show all 12');

  const list = await screen.findByLabelText('All standings');
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 800 } } });
  fireEvent(list, 'contentSizeChange', 390, 600);
  expect(await screen.findByText('Rider 10')).toBeVisible();
});

test('a Gauntlet whose course was erased replays without a map', async () => {
  const { groupId, gauntletId } = await openGauntlet(member);
  await mergeAsAdmin(getGroupDocumentPath(groupId, 'gauntlets', gauntletId), {
    segmentPolyline: '',
    altitudesM: null,
  });
  await screen.findByText(/course was removed/);

  await pressControl('Replay');

  expect(await screen.findByText('You lost 20 s between 1.2 and 1.6 km')).toBeVisible();
  expect(screen.queryByLabelText('Map of the replay')).not.toBeOnTheScreen();
});

describe('when the network drops', () => {
  test.each([
    ['request', dropNextRequest],
    ['response', dropNextResponse],
  ])('a second tap after a lost %s starts one Gauntlet', async (_, dropNextCall) => {
    const group = await createTestGroup(owner);
    await renderApp({ user: owner });
    await openScreen('CreateGauntlet', { groupId: group.id });
    await pressControl(/ride/);
    await pressControl('Continue');
    await fillField('Name', 'Valley sprint');
    dropNextCall(CREATE_GAUNTLET);
    await pressControl('Start the Gauntlet');
    await screen.findByRole('alert', { name: /couldn’t reach Tornante/ });

    await pressControl('Start the Gauntlet');

    await screen.findByRole('heading', { name: 'Valley sprint' });
    expect(await listAsAdmin(getGroupCollectionPath(group.id, 'gauntlets'))).toHaveLength(1);
  });

  test('a disqualification can be repeated after a lost response', async () => {
    await openGauntlet(owner);
    await pressControl(/Max/);
    await pressControl('Disqualify this entry');
    dropNextResponse(DISQUALIFY_ENTRY);
    await pressControl('Disqualify');
    await screen.findByRole('alert', { name: /couldn’t reach Tornante/ });

    await pressControl('Disqualify');

    expect(await screen.findByText('Entry disqualified')).toBeOnTheScreen();
  });

  test('a cancellation whose response is lost shows that the Gauntlet is gone', async () => {
    await openGauntlet(owner);
    await pressControl('Cancel Gauntlet');
    dropNextResponse(CANCEL_GAUNTLET);

    await pressControl('Yes, cancel it');

    expect(await screen.findByText('This Gauntlet is gone')).toBeVisible();
  });
});
