import { buildSteadyRecording } from '../../../dev/recordings/buildSteadyRecording';
import { computeGradeSeries, computeSpeedSeries } from './speed';
import { classifySport, hasImplausibleSpeed } from './speedClassification';

function buildStream(kmPerHour: number, durationSec = 600, gradePct = 0) {
  return buildSteadyRecording({
    speedMPerSec: kmPerHour / 3.6,
    durationSec,
    gradePct,
    startAltM: 3000,
  }).stream;
}

test('the speed series is steady at a steady speed, at both ends too', () => {
  expect(new Set(computeSpeedSeries(buildStream(18)))).toEqual(new Set([5]));
});

test('the grade series gives the slope in percent', () => {
  expect(computeGradeSeries(buildStream(18, 600, 6))?.[300]).toBeCloseTo(6);
});

test.each([
  [5, 'walk'],
  [11, 'run'],
  [25, 'ride'],
])('%i km/h is classified as a %s', (kmPerHour, expectedSport) => {
  expect(classifySport(buildStream(kmPerHour))).toBe(expectedSport);
});

test.each([
  ['ride', 70, 600, 0, true],
  ['ride', 70, 240, 0, false],
  ['ride', 70, 600, -6, false],
  ['ride', 70, 1500, -6, true],
  ['run', 30, 600, 0, true],
  ['walk', 12, 600, 0, false],
] as const)(
  'a %s at %i km/h for %i s at %i%% is implausible: %s',
  (sport, kmPerHour, durationSec, gradePct, expected) => {
    expect(hasImplausibleSpeed(buildStream(kmPerHour, durationSec, gradePct), sport)).toBe(
      expected,
    );
  },
);
