import { buildFlatPowerCurve, buildStoredRow } from '../../../test/support/buildStoredRow';
import { computeBests, computeBestPowerCurve, suggestFtp } from './bests';

function buildPowerRow(localDate: string, powerW: number, durationSec?: number, weightKg = 70) {
  return buildStoredRow(localDate, {
    powerCurveW: buildFlatPowerCurve(powerW, durationSec),
    weightKg,
  });
}

test('a ride sets a best only for the durations that it covers', () => {
  const bests = computeBests([buildPowerRow('2026-05-04', 300, 600)]);

  expect(bests.map((best) => best.durationSec)).toEqual([5, 60, 300]);
});

test.each([
  [300, '2026-05-04'],
  [300.9, '2026-05-04'],
  [301, '2026-05-05'],
])('after 300 W, a ride at %d W leaves the best with the ride of %s', (powerW, expectedId) => {
  const rows = [buildPowerRow('2026-05-04', 300), buildPowerRow('2026-05-05', powerW)];

  expect(computeBests(rows)[0].activityId).toBe(expectedId);
});

test('the power curve takes the highest value of each duration', () => {
  const curve = computeBestPowerCurve([
    buildPowerRow('2026-05-04', 700, 5),
    buildPowerRow('2026-05-05', 280, 10),
  ]);

  expect(curve).toEqual([
    { durationSec: 1, watts: 700, wattsPerKg: 10 },
    { durationSec: 5, watts: 700, wattsPerKg: 10 },
    { durationSec: 10, watts: 280, wattsPerKg: 4 },
  ]);
});

test('the W/kg curve uses the weight of each ride', () => {
  const rows = [buildPowerRow('2026-05-04', 320, 1, 80), buildPowerRow('2026-05-05', 300, 1, 60)];

  expect(computeBestPowerCurve(rows)).toEqual([{ durationSec: 1, watts: 320, wattsPerKg: 5 }]);
});

test.each([
  [300, 250, 285],
  [300, null, 285],
  [300, 285, undefined],
  [900, 250, undefined],
])('a 20 min best of %d W with FTP %s suggests %s', (powerW, ftpW, expectedFtpW) => {
  const bests = computeBests([buildPowerRow('2026-05-04', powerW)]);

  expect(suggestFtp(bests, ftpW)?.ftpW).toBe(expectedFtpW);
});

test('no FTP is suggested without a 20 min best', () => {
  expect(suggestFtp(computeBests([buildPowerRow('2026-05-04', 400, 600)]), 200)).toBeNull();
});
