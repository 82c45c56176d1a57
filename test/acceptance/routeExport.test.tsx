import { screen } from '@testing-library/react-native';
import { decodePolyline } from '@tornante/core/geometry/polyline';

import { getVillageCoordinates } from '../../dev/region/villageCoordinates';
import { decodeFitCourse, decodeGpxCourse } from '../support/courseDecoding';
import { exportOpenRoute, saveDraftAs, tapPlannerMap } from '../support/plannerFlows';
import { pressControl, pressTab, renderApp } from '../support/renderApp';
import { listRoutes } from '../support/storedRoutes';
import { createTestUser } from '../support/testBackend';

const [GENERIC, LEFT, RIGHT] = [0, 6, 7];

/** Plans and saves a 3-waypoint gravel route in the app, which leaves its detail screen open. */
async function saveGravelRoute() {
  const user = await createTestUser();
  const { sharedFiles } = await renderApp({ user });
  await pressTab('Routes');
  await pressControl('Plan a route');
  await pressControl('Gravel');
  await tapPlannerMap(getVillageCoordinates('Borgo Serino', 'Riva Bassa', 'Portella'));
  await saveDraftAs('Lago & caffè / 🚴');
  await screen.findByRole('heading', { name: 'Lago & caffè / 🚴' });
  const [route] = await listRoutes(user);
  return { route, sharedFiles };
}

test('acceptance 9: a saved 3-waypoint gravel route exports as a FIT course with its cues and distance', async () => {
  const { route, sharedFiles } = await saveGravelRoute();

  await exportOpenRoute('FIT course');

  expect(sharedFiles).toMatchObject([{ fileName: 'Lago-caffe.fit' }]);
  const { records, coursePoints, lapDistanceM } = decodeFitCourse(sharedFiles[0].bytes);
  expect(Math.abs(lapDistanceM / route.distanceM - 1)).toBeLessThan(0.005);
  expect(coursePoints.map(({ type, name }) => [type, name])).toEqual([
    [GENERIC, 'Start'],
    [LEFT, 'Strada Bianca d'],
    [RIGHT, 'Via dei Canneti'],
    [LEFT, 'Strada Bianca d'],
    [LEFT, 'Via dei Canneti'],
    [GENERIC, 'Finish'],
  ]);
  const recordsAtCues = records.filter((record) =>
    coursePoints.some(({ timestamp }) => timestamp === record.timestamp),
  );
  expect(coursePoints).toMatchObject(recordsAtCues.map(({ altM, ...position }) => position));
});

test('acceptance 9: the GPX of that route parses back to its track', async () => {
  const { route, sharedFiles } = await saveGravelRoute();

  await exportOpenRoute('GPX track');

  expect(decodeGpxCourse(sharedFiles[0].bytes)).toMatchObject({
    name: 'Lago & caffè / 🚴',
    track: decodePolyline(route.polyline),
  });
});
