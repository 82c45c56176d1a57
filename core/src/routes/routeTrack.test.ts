import { buildZigzagRoute } from '../../../test/support/routeFixtures';
import { buildRouteTrack, extractSurfaceLines, findNearestPointIndex } from './routeTrack';

const track = buildRouteTrack(buildZigzagRoute());

test.each([
  [0, 0],
  [1100, 1],
  [1120, 1],
  [9999, 3],
])('the point nearest to %d m has index %d', (targetM, expectedIndex) => {
  expect(findNearestPointIndex(track, targetM)).toBe(expectedIndex);
});

test('a surface line runs from the start of its section, around its corners, to its end', () => {
  const lines = extractSurfaceLines(
    track,
    [
      { surface: 'road', endM: 556 },
      { surface: 'trail', endM: 1505 },
      { surface: 'road', endM: 3010 },
    ],
    'trail',
  );

  expect(lines).toEqual([
    [
      { lat: expect.closeTo(45.005, 5), lng: 10 },
      { lat: 45.01, lng: 10 },
      { lat: 45.01, lng: expect.closeTo(10.005, 5) },
    ],
  ]);
});
