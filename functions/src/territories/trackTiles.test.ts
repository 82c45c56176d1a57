import { METERS_PER_DEGREE } from '@tornante/core/geometry/coordinate';
import type { TrackPoint } from '@tornante/core/geometry/track';
import { latLngToCell } from 'h3-js';

import { findCrossedTiles } from './trackTiles';

function buildNorthwardTrack(lengthM: number, spacingM: number, startM = 0): TrackPoint[] {
  return Array.from({ length: lengthM / spacingM + 1 }, (_, index) => {
    const northM = startM + index * spacingM;
    return { lat: 46 + northM / METERS_PER_DEGREE, lng: 10, tSec: northM / 10, index };
  });
}

test('sparse samples cross the same tiles as dense ones', () => {
  const dense = findCrossedTiles([buildNorthwardTrack(20_000, 20)], 0);
  const sparse = findCrossedTiles([buildNorthwardTrack(20_000, 400)], 0);

  expect(sparse.hexIds).toEqual(dense.hexIds);
});

test('an out-and-back passes each tile once', () => {
  const outward = buildNorthwardTrack(5000, 20);
  const homeward = [...outward].reverse().map((point, index) => ({ ...point, tSec: 501 + index }));

  const { hexIds } = findCrossedTiles([[...outward, ...homeward]], 0);

  expect(hexIds).toEqual(findCrossedTiles([outward], 0).hexIds);
});

test('a GPS gap claims nothing', () => {
  const track = [...buildNorthwardTrack(1000, 20), ...buildNorthwardTrack(1000, 20, 9000)];
  const skippedHexId = latLngToCell(46 + 5000 / METERS_PER_DEGREE, 10, 8);

  expect(findCrossedTiles([track], 0).hexIds).not.toContain(skippedHexId);
});

test('a single stray fix claims nothing', () => {
  const track = buildNorthwardTrack(1000, 20);
  track[25] = { ...track[25], lng: 10.1 };

  expect(findCrossedTiles([track], 0).hexIds).not.toContain(latLngToCell(track[25].lat, 10.1, 8));
});

test('a segment across the antimeridian does not circle the globe', () => {
  const west = { lat: -16.8, lng: 179.999, tSec: 0, index: 0 };
  const east = { lat: -16.8, lng: -179.999, tSec: 20, index: 1 };

  expect(findCrossedTiles([[west, east]], 0).hexIds.length).toBeLessThanOrEqual(2);
});
