import { getPeriodRange } from './leaderboardPeriod';

test.each([
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['week', '2027-01-04', '2027-01-04', '2027-01-10'],
  ['month', '2028-02-29', '2028-02-01', '2028-02-29'],
  ['month', '2026-12-31', '2026-12-01', '2026-12-31'],
  ['year', '2027-06-15', '2027-01-01', '2027-12-31'],
] as const)('the %s of %s runs from %s to %s', (period, date, startDate, endDate) => {
  expect(getPeriodRange(period, date)).toEqual({ period, startDate, endDate });
});
