import { buildRoadStream } from '../../../test/support/raceTracks';
import { trimTrack } from './privacyZones';
import { joinVisiblePieces } from './sharedStream';

// At 10 m/s. Visible: east from 460 m to 2,000 m and back, then west from 450 m to 2,540 m.
const STREAM = buildRoadStream(
  [
    [0, 0],
    [2000, 0],
    [-3000, 0],
  ],
  { getSpeedMPerSec: () => 10 },
);
const PIECES = trimTrack(STREAM, null, { eastM: 5, northM: 0 });

test('leaves the hidden distance out', () => {
  const { distanceM } = joinVisiblePieces(STREAM, PIECES);

  expect([distanceM![0], distanceM!.at(-1)]).toEqual([0, 3080 + 2090]);
});

test('leaves the hidden time out, with a lap per piece', () => {
  expect(joinVisiblePieces(STREAM, PIECES).lapStartsSec).toEqual([0, 309]);
});

test('holds only the visible positions', () => {
  const { lng } = joinVisiblePieces(STREAM, PIECES);

  expect([...lng!]).toEqual(PIECES.flat().map((point) => point.lng));
});
