import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Activity } from '@tornante/core/history/activity';
import { DELETE_ACTIVITY } from '@tornante/core/history/activityCallables';
import { getUserDocumentPath } from '@tornante/core/paths';
import { addLocalDays, getDeviceDate } from '@tornante/core/time/localDate';

import type { LocalUser } from '../../../dev/backend/localUser';
import { buildSteadyRecording } from '../../../dev/recordings/buildSteadyRecording';
import { importRecording } from '../../support/importRecording';
import { pressControl, pressTab, renderApp } from '../../support/renderApp';
import { createTestUser, mergeAsAdmin, readAsAdmin } from '../../support/testBackend';

const SHORT_RIDE = buildSteadyRecording({ durationSec: 120 });

async function showActivities(user: LocalUser) {
  const device = await renderApp({ user });
  await pressTab('Activities');
  return device;
}

/** Imports one ride and stores copies of its document, which is faster than importing each. */
async function createUserWithCopies(overrides: Partial<Activity>[]) {
  const user = await createTestUser();
  const { activityId } = await importRecording(user, SHORT_RIDE);
  const getPath = (id: string) => getUserDocumentPath(user.uid, 'activities', id);
  const activity = await readAsAdmin<Activity>(getPath(activityId));
  await Promise.all(
    overrides.map((fields, index) =>
      mergeAsAdmin(getPath(`copy${index}`), { ...activity, id: `copy${index}`, ...fields }),
    ),
  );
  return { user, activityId };
}

function findRow(title: string) {
  return screen.findByRole('button', { name: new RegExp(`^${title},`) });
}

function scrollToEnd() {
  fireEvent(screen.getByLabelText('Your activities'), 'endReached');
}

test('an imported activity replaces the empty state without a refresh', async () => {
  const user = await createTestUser();
  await showActivities(user);
  await screen.findByText('No activities yet');

  await importRecording(user, SHORT_RIDE);

  expect(await findRow('Morning ride')).toBeOnTheScreen();
});

test('the sport filter leaves only that sport', async () => {
  const { user } = await createUserWithCopies([{ sport: 'run' }]);
  await showActivities(user);
  await findRow('Morning ride');

  await pressControl('Runs');

  expect(await findRow('Morning run')).toBeOnTheScreen();
  expect(screen.queryByText('Morning ride')).not.toBeOnTheScreen();
});

test('a filter that is first chosen offline applies to the cached activities', async () => {
  const { user } = await createUserWithCopies([{ sport: 'run' }]);
  const { setConnected } = await showActivities(user);
  await findRow('Morning run');
  setConnected(false);

  await pressControl('Runs');

  expect(await findRow('Morning run')).toBeOnTheScreen();
  expect(screen.queryByText('Morning ride')).not.toBeOnTheScreen();
});

test('the date filter leaves only that period', async () => {
  const today = getDeviceDate(new Date());
  const { user } = await createUserWithCopies([
    { name: 'Inside', localDate: addLocalDays(today, -29) },
    { name: 'Outside', localDate: addLocalDays(today, -30) },
  ]);
  await showActivities(user);
  await findRow('Outside');

  await pressControl('Any time');
  await pressControl('Last 30 days', 'radio');

  expect(await findRow('Inside')).toBeOnTheScreen();
  expect(screen.queryByText('Outside')).not.toBeOnTheScreen();
});

describe('with more than one page', () => {
  // Equal start times make the cursor depend on the document id.
  const NEWER_COPIES = Array.from({ length: 32 }, () => ({
    name: 'Copy',
    localDate: '2026-06-01',
  }));

  test('scrolling to the end loads each remaining activity once', async () => {
    const { user } = await createUserWithCopies(NEWER_COPIES);
    await showActivities(user);
    await screen.findByLabelText('Loading more');

    scrollToEnd();

    expect(await screen.findByText('33 activities')).toBeOnTheScreen();
  });

  test('an activity that is deleted leaves a later page', async () => {
    const { user, activityId } = await createUserWithCopies(NEWER_COPIES);
    await showActivities(user);
    await screen.findByLabelText('Loading more');
    scrollToEnd();
    await screen.findByText('33 activities');

    await user.call(DELETE_ACTIVITY, { activityId });

    await waitFor(() => expect(screen.queryByText('Morning ride')).not.toBeOnTheScreen());
  });
});

test('a listed activity that was never opened still opens offline', async () => {
  const { user } = await createUserWithCopies([]);
  const { setConnected } = await showActivities(user);
  await findRow('Morning ride');
  setConnected(false);

  await pressControl(/^Morning ride/);

  expect(await screen.findByLabelText('Moving time: 2:00')).toBeOnTheScreen();
});
