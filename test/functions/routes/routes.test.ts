import { getUserDocumentPath, getUserPath } from '@tornante/core/paths';
import { SURFACES } from '@tornante/core/routes/route';
import {
  GET_ROUTING_REGION,
  PLAN_ROUTE,
  SAVE_ROUTE,
  type SaveRouteRequest,
} from '@tornante/core/routes/routeCallables';

import type { LocalUser } from '../../../dev/backend/localUser';
import { getVillageCoordinates } from '../../../dev/region/villageCoordinates';
import { storeRoute } from '../../../functions/src/routes/routeStorage';
import { buildZigzagRoute } from '../../support/routeFixtures';
import { createUserWithRoutes, listRoutes } from '../../support/storedRoutes';
import { createTestUser, mergeAsAdmin, readAsAdmin } from '../../support/testBackend';

const waypoints = getVillageCoordinates('Borgo Serino', 'Montelume', 'Valdorna');

function buildSaveRequest(routeId: string, name = 'Hill loop'): SaveRouteRequest {
  return { routeId, name, waypoints, surface: 'gravel', sport: 'ride' };
}

describe('planRoute', () => {
  let user: LocalUser;

  beforeAll(async () => {
    user = await createTestUser();
  });

  test.each(SURFACES.flatMap((surface) => [[surface, 'ride'] as const, [surface, 'run'] as const]))(
    'a %s %s is mostly on that surface',
    async (surface, sport) => {
      const plan = await user.call(PLAN_ROUTE, { waypoints, surface, sport });

      expect(plan.surfaceBreakdown[surface] / plan.distanceM).toBeGreaterThan(0.8);
    },
  );

  test.each([1, 101])('refuses %d waypoints', async (waypointCount) => {
    const plan = user.call(PLAN_ROUTE, {
      waypoints: Array(waypointCount).fill(waypoints[0]),
      surface: 'road',
      sport: 'ride',
    });

    await expect(plan).rejects.toMatchObject({ code: 'invalidRequest' });
  });

  test('tells the client which waypoint is at fault', async () => {
    const plan = user.call(PLAN_ROUTE, {
      waypoints: [...waypoints, { lat: 48.86, lng: 2.35 }],
      surface: 'road',
      sport: 'ride',
    });

    await expect(plan).rejects.toMatchObject({
      code: 'waypointOutsideRegion',
      parameters: { waypointNumber: 4 },
    });
  });
});

test('getRoutingRegion returns bounds around the roads', async () => {
  const user = await createTestUser();

  const { south, west, north, east } = await user.call(GET_ROUTING_REGION, {});

  const [{ lat, lng }] = waypoints;
  expect([south < lat, lat < north, west < lng, lng < east]).toEqual([true, true, true, true]);
});

describe('saveRoute', () => {
  test('stores the plan that the planner showed', async () => {
    const user = await createTestUser();
    const plan = await user.call(PLAN_ROUTE, { waypoints, surface: 'gravel', sport: 'ride' });

    await user.call(SAVE_ROUTE, buildSaveRequest('new'));

    expect(await listRoutes(user)).toMatchObject([
      { ...plan, id: 'new', name: 'Hill loop', waypoints },
    ]);
  });

  test('a repeated request adds no second route', async () => {
    const user = await createTestUser();
    await user.call(SAVE_ROUTE, buildSaveRequest('new'));

    await user.call(SAVE_ROUTE, buildSaveRequest('new'));

    expect(await listRoutes(user)).toHaveLength(1);
  });

  test('refuses a blank name', async () => {
    const user = await createTestUser();

    const save = user.call(SAVE_ROUTE, buildSaveRequest('new', '  '));

    await expect(save).rejects.toMatchObject({ code: 'invalidRequest' });
  });

  test('refuses the sixth route of a free user', async () => {
    const user = await createUserWithRoutes(5);

    const save = user.call(SAVE_ROUTE, buildSaveRequest('sixth'));

    await expect(save).rejects.toMatchObject({ code: 'routeLimitReached' });
  });

  test('saves the sixth route of a subscriber', async () => {
    const user = await createUserWithRoutes(5);
    await mergeAsAdmin(getUserPath(user.uid), { premiumUntil: '2999-01-01T00:00:00.000Z' });

    await user.call(SAVE_ROUTE, buildSaveRequest('sixth'));

    expect(await listRoutes(user)).toHaveLength(6);
  });

  test('a free user above the limit can still edit a route', async () => {
    const user = await createUserWithRoutes(6);

    await user.call(SAVE_ROUTE, buildSaveRequest('route0'));

    expect(await readAsAdmin(getUserDocumentPath(user.uid, 'routes', 'route0'))).toMatchObject({
      waypoints,
      createdAt: buildZigzagRoute().createdAt,
    });
  });

  test('of three concurrent saves, only one becomes the fifth route', async () => {
    const user = await createUserWithRoutes(4);

    await Promise.allSettled(
      ['a', 'b', 'c'].map((id) =>
        storeRoute(user.profile, buildSaveRequest(id), buildZigzagRoute()),
      ),
    );

    expect(await listRoutes(user)).toHaveLength(5);
  });
});
