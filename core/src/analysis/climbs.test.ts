import { buildSteadyRecording } from '../../../dev/recordings/buildSteadyRecording';
import { detectClimbs } from './climbs';
import { createRangeSummarizer } from './rangeSummary';

type Section = [lengthM: number, gradePct: number];

/** Rides the sections at 5 m/s and 280 W, between two flat kilometres. */
function buildSectionsStream(...sections: Section[]) {
  const gradesPct = [[1000, 0], ...sections, [1000, 0]].flatMap(([lengthM, gradePct]) =>
    Array(lengthM).fill(gradePct),
  );
  const { stream } = buildSteadyRecording({
    durationSec: gradesPct.length / 5,
    speedMPerSec: 5,
    powerW: 280,
    gradePct: (distanceM) => gradesPct[distanceM] ?? 0,
  });
  return stream;
}

function detectClimbsOf(...sections: Section[]) {
  const stream = buildSectionsStream(...sections);
  return detectClimbs(stream, createRangeSummarizer(stream));
}

test('5 km at 6% is one climb with its gain, score, power and VAM', () => {
  expect(detectClimbsOf([5000, 6])).toMatchObject([
    {
      startDistanceM: expect.closeTo(1000, -2),
      lengthM: expect.closeTo(5000, -2),
      gainM: expect.closeTo(300, -1),
      avgGradePct: expect.closeTo(6, 0),
      climbScore: expect.closeTo(1800, -2),
      avgPowerW: 280,
      vamMPerHour: expect.closeTo(1080, -2),
    },
  ]);
});

test('a gain under 20 m is no climb', () => {
  expect(detectClimbsOf([300, 6])).toEqual([]);
});

test('a grade under 3% is no climb', () => {
  expect(detectClimbsOf([5000, 2.8])).toEqual([]);
});

test('a short flat does not split a climb', () => {
  expect(detectClimbsOf([3000, 7], [500, 0], [3000, 7])).toHaveLength(1);
});

test('a real descent splits a climb', () => {
  expect(detectClimbsOf([3000, 7], [1000, -6], [3000, 7])).toHaveLength(2);
});

test('a long gentle approach is not part of the climb', () => {
  expect(detectClimbsOf([3000, 2.2], [2000, 8])).toMatchObject([
    { startDistanceM: expect.closeTo(4000, -2) },
  ]);
});

test.each([
  ['a wait at the foot', 199],
  ['a rest at the summit', 401],
])('%s is not part of the climb’s time', (_, stopIndex) => {
  const stream = buildSectionsStream([1000, 8]);
  stream.tSec = stream.tSec.map((timeSec, index) => timeSec + (index > stopIndex ? 600 : 0));

  const [climb] = detectClimbs(stream, createRangeSummarizer(stream));

  expect(climb.elapsedSec).toBeCloseTo(200, -2);
});

test('a climb that is walked very slowly keeps its ends', () => {
  const stream = buildSectionsStream([1000, 8]);
  stream.tSec = stream.tSec.map((timeSec) => 15 * timeSec);

  const [climb] = detectClimbs(stream, createRangeSummarizer(stream));

  expect(climb.lengthM).toBeGreaterThanOrEqual(1000);
});

test('a climb that spans the whole recording keeps its full gain', () => {
  const { stream } = buildSteadyRecording({ durationSec: 600, speedMPerSec: 4, gradePct: 6 });

  expect(detectClimbs(stream, createRangeSummarizer(stream))).toMatchObject([
    { lengthM: 2400, gainM: 144, avgGradePct: 6 },
  ]);
});

test('a barometer correction is no climb', () => {
  expect(detectClimbsOf([5, 700])).toEqual([]);
});
