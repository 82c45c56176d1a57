import { decodePolyline } from '@tornante/core/geometry/polyline';
import type { RoundTripRequest } from '@tornante/core/routes/roundTrip';

import { getVillageCoordinates } from '../../../../dev/region/villageCoordinates';
import { prepareRegionTiles } from '../../../../dev/standIns/routing/regionTiles';
import { openRoutingEngine, type RoutingEngine } from '../engine/routingEngine';
import { measureLoop } from './loopShape';
import { findRoundTrip } from './roundTrip';
import { computeRoutePlan } from './routePlan';

const [START] = getVillageCoordinates('Borgo Serino');
const REQUEST: RoundTripRequest = {
  start: START,
  distanceM: 30_000,
  direction: 'any',
  surface: 'road',
  sport: 'ride',
};

let engine: RoutingEngine;

beforeAll(async () => {
  engine = await openRoutingEngine(await prepareRegionTiles());
});

async function planLoop(overrides: Partial<RoundTripRequest> = {}) {
  const request = { ...REQUEST, ...overrides };
  const waypoints = (await findRoundTrip(engine, request)) ?? [];
  return { waypoints, ...(await computeRoutePlan(engine, { ...request, waypoints })) };
}

test('a round trip begins and ends at its start', async () => {
  const { waypoints } = await planLoop();

  expect([waypoints[0], waypoints.at(-1)]).toEqual([START, START]);
});

test.each([20_000, 30_000, 50_000])('a round trip of %d m is within 15%', async (distanceM) => {
  const plan = await planLoop({ distanceM });

  expect(Math.abs(plan.distanceM / distanceM - 1)).toBeLessThan(0.15);
});

test('a round trip comes home another way where there is one', async () => {
  const { distanceM, repeatedM } = measureLoop(decodePolyline((await planLoop()).polyline));

  expect(repeatedM / distanceM).toBeLessThan(0.1);
});

test.each([
  ['north', 'lat', 1],
  ['south', 'lat', -1],
  ['east', 'lng', 1],
  ['west', 'lng', -1],
] as const)('a round trip to the %s turns there', async (direction, axis, expectedSign) => {
  const { waypoints } = await planLoop({ direction });

  expect(Math.sign(waypoints[2][axis] - START[axis])).toBe(expectedSign);
});

test('there is no round trip where the ways are too few for the distance', async () => {
  expect(await findRoundTrip(engine, { ...REQUEST, distanceM: 250_000 })).toBeNull();
});

test('a start outside the region is refused', async () => {
  const request = { ...REQUEST, start: { lat: 48.86, lng: 2.35 } };

  await expect(findRoundTrip(engine, request)).rejects.toMatchObject({
    code: 'waypointOutsideRegion',
  });
});
