import FitParser from 'fit-file-parser';

import { decodeFitCourse } from '../../../../test/support/courseDecoding';
import { buildZigzagRoute, ZIGZAG_COORDINATES } from '../../../../test/support/routeFixtures';
import { encodePolyline } from '../../geometry/polyline';
import type { Cue, Route } from '../route';
import { encodeFitCourse } from './fitCourse';

function exportAndDecode(overrides?: Partial<Route>) {
  return decodeFitCourse(encodeFitCourse(buildZigzagRoute(overrides)));
}

test('the FIT profile reads the file as a cycling course', async () => {
  const bytes = encodeFitCourse(buildZigzagRoute());

  const file = await new FitParser({ force: false }).parseAsync(Buffer.from(bytes));

  expect(file).toMatchObject({
    file_ids: [{ type: 'course' }],
    course: { sport: 'cycling', name: 'Zigzag' },
    course_points: [{ type: 'generic' }, { type: 'right' }, { type: 'left' }, { type: 'generic' }],
    events: [{ event_type: 'start' }, { event_type: 'stop_disable_all' }],
  });
});

test('the messages come in the order that head units expect', () => {
  expect(exportAndDecode().messageNumbers).toEqual([
    0, 31, 19, 21, 20, 32, 20, 32, 20, 32, 20, 32, 21,
  ]);
});

test('the records follow the track', () => {
  expect(exportAndDecode().records).toMatchObject(ZIGZAG_COORDINATES);
});

test('the records carry the altitudes of the profile', () => {
  const altM = exportAndDecode().records.map((record) => Math.round(record.altM));

  expect(altM).toEqual([100, 137, 163, 200]);
});

test('the lap ends at the distance of the last record', () => {
  const { lapDistanceM, records } = exportAndDecode();

  expect([lapDistanceM, records[3].distanceM]).toEqual([expect.closeTo(3010, 0), lapDistanceM]);
});

test('a course point repeats the time, position and distance of its record', () => {
  const { coursePoints, records } = exportAndDecode();

  expect(coursePoints).toMatchObject(records.map(({ altM, ...position }) => position));
});

test('records a meter apart are still a second apart', () => {
  const polyline = encodePolyline([0, 1, 2].map((step) => ({ lat: 45 + step * 1e-5, lng: 10 })));

  const { records } = exportAndDecode({ polyline, cues: [] });

  expect(records.map(({ timestamp }) => timestamp - records[0].timestamp)).toEqual([0, 1, 2]);
});

test('southern and western positions keep their signs', () => {
  const coordinates = [
    { lat: -33.45, lng: -70.66 },
    { lat: -33.46, lng: -70.67 },
  ];

  const { records } = exportAndDecode({ polyline: encodePolyline(coordinates), cues: [] });

  expect(records).toMatchObject(coordinates);
});

test('a long name is cut before the emoji that would not fit', () => {
  expect(exportAndDecode({ name: 'Café & col / 🚴 tour' }).name).toBe('Café & col /');
});

test('beyond 200 cues, only the turns are kept', () => {
  const straightCue: Cue = { distM: 0, maneuver: 'straight', text: 'Continue', label: 'Straight' };
  const cues = [...Array<Cue>(200).fill(straightCue), ...buildZigzagRoute().cues];

  const { coursePoints } = exportAndDecode({ cues });

  expect(coursePoints.map(({ name }) => name)).toEqual(['Via Roma', 'Bear left']);
});
