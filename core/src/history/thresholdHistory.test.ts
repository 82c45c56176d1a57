import { DEFAULT_HR_ZONE_BOUNDS_PCT, DEFAULT_POWER_ZONE_BOUNDS_PCT } from '../users/user';
import {
  applyThresholdChanges,
  differsBeforeDate,
  getThresholdsOnDate,
  type ThresholdHistory,
} from './thresholdHistory';

const INITIAL_HISTORY: ThresholdHistory = {
  weightKg: 70,
  ftpW: 250,
  maxHr: null,
  thresholdPaceSecPerKm: null,
  powerZoneBoundsPct: DEFAULT_POWER_ZONE_BOUNDS_PCT,
  hrZoneBoundsPct: DEFAULT_HR_ZONE_BOUNDS_PCT,
  pastThresholds: [],
};
const RAISED_HISTORY = applyThresholdChanges(INITIAL_HISTORY, { ftpW: 270 }, '2026-05-04');

test.each([
  ['2026-05-03', 250],
  ['2026-05-04', 270],
])('after a change from 2026-05-04, the FTP on %s is %d', (date, expectedFtpW) => {
  expect(getThresholdsOnDate(RAISED_HISTORY, date).ftpW).toBe(expectedFtpW);
});

test('a second change on the same day replaces the first', () => {
  const history = applyThresholdChanges(RAISED_HISTORY, { ftpW: 275 }, '2026-05-04');

  expect(history).toMatchObject({
    ftpW: 275,
    pastThresholds: [{ ftpW: 250, replacedOn: '2026-05-04' }],
  });
});

test('undoing a change on the same day leaves no past period', () => {
  expect(applyThresholdChanges(RAISED_HISTORY, { ftpW: 250 }, '2026-05-04')).toEqual(
    INITIAL_HISTORY,
  );
});

test('a first value fills every earlier period', () => {
  const history = applyThresholdChanges(RAISED_HISTORY, { maxHr: 185 }, '2026-06-01');

  expect(getThresholdsOnDate(history, '2020-01-01')).toMatchObject({ maxHr: 185, ftpW: 250 });
});

test('removing a value keeps it for earlier dates', () => {
  const history = applyThresholdChanges(INITIAL_HISTORY, { ftpW: null }, '2026-05-04');

  expect(getThresholdsOnDate(history, '2026-05-03').ftpW).toBe(250);
});

test('a change to all history keeps the dates of the other fields', () => {
  const history = applyThresholdChanges(RAISED_HISTORY, { weightKg: 68 }, null);

  expect(getThresholdsOnDate(history, '2020-01-01')).toMatchObject({ weightKg: 68, ftpW: 250 });
});

test.each([
  [{ ftpW: 280 }, false],
  [{ maxHr: 185 }, true],
])('whether the change %j affects earlier dates is %s', (changes, expectedDiffers) => {
  const history = applyThresholdChanges(RAISED_HISTORY, changes, '2026-06-01');

  expect(differsBeforeDate(RAISED_HISTORY, history, '2026-06-01')).toBe(expectedDiffers);
});
