import { buildSteadyRecording } from '../../../dev/recordings/buildSteadyRecording';
import { cropStream, findCropIndexes } from './cropStream';
import { createEmptyStream } from './streamChannels';

const { stream } = buildSteadyRecording({
  durationSec: 100,
  speedMPerSec: 5,
  lapStartsSec: [10, 50],
});
const CROP = { startSec: 20, endSec: 80 };

test('time and distance restart at 0', () => {
  const { tSec, distanceM } = cropStream(stream, CROP);

  expect([tSec[0], tSec.at(-1), distanceM?.[0], distanceM?.at(-1)]).toEqual([0, 60, 0, 300]);
});

test('pauses and laps are clipped and shifted', () => {
  const pauses = [
    { startSec: 5, endSec: 8 },
    { startSec: 15, endSec: 30 },
  ];

  expect(cropStream({ ...stream, pauses }, CROP)).toMatchObject({
    pauses: [{ startSec: 0, endSec: 10 }],
    lapStartsSec: [30],
  });
});

test('a crop between samples selects only the samples inside it', () => {
  const sparseStream = { ...createEmptyStream(), tSec: new Float64Array([0, 15, 30, 70, 90]) };

  expect(findCropIndexes(sparseStream, CROP)).toEqual({ startIdx: 2, endIdx: 3 });
});
