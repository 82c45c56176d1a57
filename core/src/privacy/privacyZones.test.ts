import fc from 'fast-check';

import { computeDistanceM } from '../geometry/coordinate';
import { displaceCoordinate } from '../geometry/localPlane';
import { decodePolyline } from '../geometry/polyline';
import { createPrivacyOffset, encodeTrackPieces, trimTrack } from './privacyZones';

const HOME = { lat: 46.5, lng: 10.4 };
const NO_OFFSET = { eastM: 0, northM: 0 };

/** A track along an east-west line through `HOME`, at 10 m a second between the turning points. */
function buildStream(turningPointsM: number[]) {
  const positionsM = [turningPointsM[0]];
  for (const targetM of turningPointsM) {
    while (positionsM.at(-1) !== targetM) {
      positionsM.push(positionsM.at(-1)! + 10 * Math.sign(targetM - positionsM.at(-1)!));
    }
  }
  const coordinates = positionsM.map((eastM) => displaceCoordinate(HOME, { eastM, northM: 0 }));
  return {
    tSec: Float64Array.from(positionsM.keys()),
    lat: Float64Array.from(coordinates, ({ lat }) => lat),
    lng: Float64Array.from(coordinates, ({ lng }) => lng),
  };
}

function getMinDistanceFromHomeM(pieces: ReturnType<typeof trimTrack>) {
  return Math.min(...pieces.flat().map((point) => computeDistanceM(HOME, point)));
}

test('hides between 300 and 600 m around the start for any offset', () => {
  const fraction = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
  fc.assert(
    fc.property(fraction, fraction, (...fractions) => {
      const offset = createPrivacyOffset(() => fractions.pop()!);

      const distanceM = getMinDistanceFromHomeM(trimTrack(buildStream([0, 3000]), null, offset));

      expect(distanceM).toBeGreaterThanOrEqual(299.9);
      expect(distanceM).toBeLessThanOrEqual(610.1);
    }),
    { seed: 1 },
  );
});

test('hides the finish', () => {
  const pieces = trimTrack(buildStream([3000, 0]), null, { eastM: 5, northM: 0 });

  expect(getMinDistanceFromHomeM(pieces)).toBeCloseTo(460, 0);
});

test('splits a track that passes its start again', () => {
  const pieces = trimTrack(buildStream([0, 2000, -3000]), null, NO_OFFSET);

  expect(pieces).toHaveLength(2);
});

test('centres the hidden stretch on the offset, not on the start', () => {
  const [east, west] = trimTrack(buildStream([0, 2000, -3000]), null, { eastM: 105, northM: 0 });

  expect(computeDistanceM(HOME, east.at(-1)!)).toBeCloseTo(560, 0);
  expect(computeDistanceM(HOME, west[0])).toBeCloseTo(350, 0);
});

test('still hides the recorded start after it is cropped away', () => {
  const pieces = trimTrack(
    buildStream([0, 2000, -3000]),
    { startSec: 200, endSec: 700 },
    NO_OFFSET,
  );

  expect(getMinDistanceFromHomeM(pieces)).toBeGreaterThan(449);
});

test('hides the cropped start', () => {
  const pieces = trimTrack(buildStream([-2000, 3000]), { startSec: 200, endSec: 500 }, NO_OFFSET);

  expect(getMinDistanceFromHomeM(pieces)).toBeGreaterThan(449);
});

test('takes the first fix as the start when GPS locks late', () => {
  const stream = buildStream([-100, 3000]);
  stream.lat.fill(NaN, 0, 10);

  expect(getMinDistanceFromHomeM(trimTrack(stream, null, NO_OFFSET))).toBeGreaterThan(449);
});

test('shows nothing of a track that stays inside its zones', () => {
  expect(trimTrack(buildStream([0, 400, 0]), null, NO_OFFSET)).toEqual([]);
});

test('shows nothing without GPS', () => {
  expect(trimTrack({ tSec: Float64Array.of(0), lat: null, lng: null }, null, NO_OFFSET)).toEqual(
    [],
  );
});

test('encodes a long, winding track in at most 800 points', () => {
  const track = Array.from({ length: 40_000 }, (_, index) =>
    displaceCoordinate(HOME, { eastM: 8 * index, northM: 100 * Math.sin(index / 10) }),
  );

  const [polyline] = encodeTrackPieces([track]);

  expect(decodePolyline(polyline).length).toBeLessThanOrEqual(800);
});

test('encodes every piece of a track that has more than 400', () => {
  const piece = [HOME, displaceCoordinate(HOME, { eastM: 100, northM: 0 })];

  expect(encodeTrackPieces(Array(500).fill(piece))).toHaveLength(500);
});
