import { screen, waitFor } from '@testing-library/react-native';
import { PLAN_ROUND_TRIP } from '@tornante/core/routes/routeCallables';
import { AccessibilityInfo } from 'react-native';

import { COURSES } from '../../../dev/region/courses';
import { simulateRecording } from '../../../dev/region/simulateRecording';
import { getVillageCoordinates } from '../../../dev/region/villageCoordinates';
import { importRecording } from '../../support/importRecording';
import { dropNextRequest } from '../../support/networkFaults';
import { openPlanner } from '../../support/plannerFlows';
import { openScreen, pressControl, renderApp } from '../../support/renderApp';
import { createTestUser } from '../../support/testBackend';

const [HOME] = getVillageCoordinates('Borgo Serino');

describe('the planner without map taps', () => {
  test('plans a round trip of the chosen distance from the user’s location', async () => {
    const location = { getCurrentCoordinate: async () => HOME };
    await renderApp({ user: await createTestUser(), adapters: { location } });
    await openScreen('RoutePlanner');

    await pressControl('Round trip');
    await pressControl('Shorter than 40 km');
    await pressControl('Shorter than 35 km');
    await pressControl('Find a loop');

    expect(await screen.findByLabelText(/^Distance: (2[6-9]|3[0-3])\.\d km$/)).toBeOnTheScreen();
  });

  test('plans a round trip at the second attempt after a lost request', async () => {
    const location = { getCurrentCoordinate: async () => HOME };
    await renderApp({ user: await createTestUser(), adapters: { location } });
    await openScreen('RoutePlanner');
    dropNextRequest(PLAN_ROUND_TRIP);
    await pressControl('Round trip');
    await pressControl('Find a loop');
    await screen.findByText(/^We couldn’t reach Tornante/);

    await pressControl('Find a loop');

    expect(await screen.findByLabelText(/^Distance: \d\d\.\d km$/)).toBeOnTheScreen();
  });

  test('asks for a start when a round trip has no location', async () => {
    await openPlanner();

    await pressControl('Round trip');
    await pressControl('Find a loop');

    expect(await screen.findByText(/tap the map to set a start first/)).toBeOnTheScreen();
  });

  test('repeats a ride and tells a screen reader its length', async () => {
    const user = await createTestUser();
    const startAt = '2026-05-01T08:00:00.000Z';
    await importRecording(
      user,
      simulateRecording({ course: COURSES.hairpinClimb, startAt, seed: 1 }),
    );
    await openPlanner(user);

    await pressControl('Repeat a ride');
    await pressControl(/6\.\d\d km/);

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        expect.stringMatching(/^The route is 6\.7\d km long/),
      ),
    );
  });
});
