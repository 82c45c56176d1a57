import { decodeGpxCourse } from '../../../../test/support/courseDecoding';
import { buildZigzagRoute, ZIGZAG_COORDINATES } from '../../../../test/support/routeFixtures';
import type { Route } from '../route';
import { encodeGpxCourse } from './gpxCourse';

function exportAndDecode(overrides?: Partial<Route>) {
  return decodeGpxCourse(encodeGpxCourse(buildZigzagRoute(overrides)));
}

test('the track parses back to the route', () => {
  expect(exportAndDecode().track).toEqual(ZIGZAG_COORDINATES);
});

test('the track carries the altitudes of the profile', () => {
  expect(exportAndDecode().altM).toEqual([100, 136.9, 163.1, 200]);
});

test('a cue is a waypoint on its corner', () => {
  expect(exportAndDecode().waypoints[1]).toEqual({
    lat: 45.01,
    lng: 10,
    type: 'Right',
    description: 'Turn right onto Via Roma',
  });
});

test('markup, emoji and accents in a name stay text', () => {
  const name = 'Café & <trkpt lat="1"/> ]]> 🚴 &amp;';

  expect(exportAndDecode({ name }).name).toBe(name);
});
