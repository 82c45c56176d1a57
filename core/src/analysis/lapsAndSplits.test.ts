import { buildSteadyRecording } from '../../../dev/recordings/buildSteadyRecording';
import { computeLaps, computeSplits } from './lapsAndSplits';

const { stream } = buildSteadyRecording({
  sport: 'run',
  durationSec: 900,
  speedMPerSec: 3,
  hr: (tSec) => (tSec < 300 ? 130 : 160),
  lapStartsSec: [300],
});

test('each lap has its own totals and averages', () => {
  expect(computeLaps(stream)).toMatchObject([
    { movingSec: 300, distanceM: 900, avgHr: 130 },
    { movingSec: 600, distanceM: 1800, avgHr: 160 },
  ]);
});

test('a single lap is not listed', () => {
  expect(computeLaps({ ...stream, lapStartsSec: [] })).toEqual([]);
});

test('splits are timed between interpolated crossings, and the remainder is the last', () => {
  expect(computeSplits(stream, 1000)).toMatchObject([
    { distanceM: 1000, movingSec: expect.closeTo(333.33) },
    { distanceM: 1000, movingSec: expect.closeTo(333.33) },
    { distanceM: 700, movingSec: expect.closeTo(233.33) },
  ]);
});

test('a pause does not slow its split', () => {
  const tSec = stream.tSec.map((sec) => (sec > 100 ? sec + 60 : sec));

  const [firstSplit] = computeSplits(
    { ...stream, tSec, pauses: [{ startSec: 101, endSec: 161 }] },
    1000,
  );

  expect(firstSplit.movingSec).toBeCloseTo(333.33);
});
