import { COURSES } from './courses';
import { generateRegion } from './generateRegion';

const region = generateRegion();

test('every call returns the same ways', () => {
  expect(generateRegion().ways).toEqual(region.ways);
});

test('every node lies inside the bounds', () => {
  const { south, west, north, east } = region.bounds;
  const outsideNodes = region.nodes.filter(
    ({ lat, lng }) => lat < south || lat > north || lng < west || lng > east,
  );
  expect(outsideNodes).toEqual([]);
});

test('every way is reachable from the first through shared nodes', () => {
  const reachedIds = new Set([region.ways[0].nodes[0].id]);
  for (let previousSize = 0; reachedIds.size > previousSize;) {
    previousSize = reachedIds.size;
    for (const { nodes } of region.ways) {
      if (nodes.some(({ id }) => reachedIds.has(id))) nodes.forEach(({ id }) => reachedIds.add(id));
    }
  }
  expect(reachedIds.size).toBe(region.nodes.length);
});

test('the hairpin climb is 6.8 km at about 8%', () => {
  const { distancesM, elevationsM } = COURSES.hairpinClimb;
  const lengthM = distancesM[distancesM.length - 1];
  const gainM = elevationsM[elevationsM.length - 1] - elevationsM[0];
  expect([Math.round(lengthM / 100), Math.round((100 * gainM) / lengthM)]).toEqual([68, 8]);
});
