import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DELETE_ACTIVITY } from '@tornante/core/history/activityCallables';
import { getUserPath } from '@tornante/core/paths';
import { addLocalDays, getDeviceDate } from '@tornante/core/time/localDate';

import type { LocalUser } from '../../../dev/backend/localUser';
import {
  buildSteadyRecording,
  type SteadyRecordingOptions,
} from '../../../dev/recordings/buildSteadyRecording';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { readSettledState } from '../../support/historyState';
import { importRecording } from '../../support/importRecording';
import { openScreen, pressControl, renderApp } from '../../support/renderApp';
import { createTestUser, readAsAdmin } from '../../support/testBackend';

async function importActivity(user: LocalUser, ageDays: number, options: SteadyRecordingOptions) {
  const startAt = `${addLocalDays(getDeviceDate(new Date()), -ageDays)}T08:00:00.000Z`;
  const { activityId } = await importRecording(user, buildSteadyRecording({ startAt, ...options }));
  await readSettledState(user.uid);
  return activityId;
}

describe('Home, after a first ride of 100 TSS today', () => {
  let user: LocalUser;

  beforeAll(async () => {
    user = await createTestUser({ ftpW: 250 });
    await importActivity(user, 0, { powerW: 250, distanceM: 30_000 });
  });

  test('shows fitness, fatigue and negative form with the advice', async () => {
    await renderApp({ user });

    expect(await screen.findByRole('button', { name: 'Fitness: 2' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Fatigue: 14' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Form: −12' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Today: Hold steady/ })).toBeOnTheScreen();
    expect(screen.getByText(/^Provisional until/)).toBeOnTheScreen();
  });

  test('selecting an earlier day on the chart shows that day’s numbers', async () => {
    await renderApp({ user });
    const chart = await screen.findByRole('adjustable', { name: /^Fitness curve/ });
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 280 } } });

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(screen.getByText('Yesterday · 0 TSS')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Fatigue: 0' })).toBeOnTheScreen();
  });

  test('shows the week and the scored ride from the offline cache after a restart', async () => {
    const { connection } = await renderApp({ user });
    await screen.findByRole('button', { name: /30\.0 km.*73/ });
    screen.unmount();

    await renderApp({ connection, isConnected: false });

    expect(
      await screen.findByLabelText('Distance: 30.0 km this week, 0 km last week'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /30\.0 km.*73/ })).toBeOnTheScreen();
  });
});

test('Home follows a deletion on another device', async () => {
  const user = await createTestUser();
  const activityId = await importActivity(user, 1, { durationSec: 60 });
  await renderApp({ user });
  await screen.findByText('No training load yet');

  await user.call(DELETE_ACTIVITY, { activityId });

  expect(await screen.findByText(/No activities yet/)).toBeOnTheScreen();
});

describe('after 20 min at 350 W long ago and at 280 W yesterday, over a longer distance', () => {
  let user: LocalUser;
  let recentActivityId: string;

  beforeAll(async () => {
    user = await createTestUser({ ftpW: 250, weightKg: 70 });
    await importActivity(user, 90, { durationSec: 1200, powerW: 350, distanceM: 10_000 });
    recentActivityId = await importActivity(user, 1, {
      durationSec: 1200,
      powerW: 280,
      distanceM: 11_000,
    });
  });

  test('a best of the last 90 days opens its activity', async () => {
    await renderApp({ user });
    await openScreen('PowerBests');

    await pressControl(/^Last 90 days, 20 min: 280 W/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'ActivityDetail',
      params: { activityId: recentActivityId },
    });
  });

  test('the power curve switches to W/kg', async () => {
    await renderApp({ user });
    await openScreen('PowerBests');

    await pressControl('W/kg', 'radio');

    expect(screen.getByRole('adjustable', { name: 'Power curve' })).toHaveAccessibilityValue({
      text: '20 min: all time 5.00 W/kg, last 90 days 4.00 W/kg',
    });
  });

  test('accepting the offer sets the FTP to 95% of the recent best', async () => {
    await renderApp({ user });
    await openScreen('PowerBests');

    await pressControl('Set FTP to 266 W');

    await waitFor(() =>
      expect(screen.queryByText('Time to raise your FTP?')).not.toBeOnTheScreen(),
    );
    expect(await readAsAdmin(getUserPath(user.uid))).toMatchObject({ ftpW: 266 });
  });

  test('Medals filters by kind', async () => {
    await renderApp({ user });
    await openScreen('Medals');
    await screen.findByText('20 min power');

    await pressControl('Distance: 1');

    expect(screen.getByText('Longest ride')).toBeOnTheScreen();
    expect(screen.queryByText('20 min power')).not.toBeOnTheScreen();
  });
});

test('a walk’s distance medal is not called the longest run', async () => {
  const user = await createTestUser({ sport: 'run' });
  await importActivity(user, 2, { sport: 'walk', distanceM: 3000 });
  await importActivity(user, 1, { sport: 'walk', distanceM: 4000 });

  await renderApp({ user });

  expect(await screen.findByText(/^Longest walk/)).toBeOnTheScreen();
});
