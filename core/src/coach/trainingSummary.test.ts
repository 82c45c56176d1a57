import { buildTestRow } from '../../../test/support/buildTestRow';
import type { SummaryRow } from '../history/summaryRow';
import { addLocalDays } from '../time/localDate';
import { DEFAULT_HR_ZONE_BOUNDS_PCT, DEFAULT_POWER_ZONE_BOUNDS_PCT } from '../users/user';
import type { CoachActivity, SummaryInput } from './summaryInput';
import { buildTrainingSummary } from './trainingSummary';

const TODAY = '2027-01-13';

const RIDER: SummaryInput['user'] = {
  sport: 'ride',
  units: 'metric',
  weightKg: 75,
  ftpW: 200,
  maxHr: 200,
  thresholdPaceSecPerKm: null,
  powerZoneBoundsPct: DEFAULT_POWER_ZONE_BOUNDS_PCT,
  hrZoneBoundsPct: DEFAULT_HR_ZONE_BOUNDS_PCT,
};

type TestActivity = SummaryRow & CoachActivity;

function buildActivity(localDate: string, overrides: Partial<TestActivity> = {}): TestActivity {
  return {
    ...buildTestRow({ localDate, elevGainM: 400, tss: 84, weightKg: 75 }),
    tssSource: 'power',
    npW: 183,
    intensityFactor: 0.915,
    avgHr: 150,
    powerZoneSec: null,
    hrZoneSec: null,
    paceZoneSec: null,
    ...overrides,
  };
}

function getSectionLines(
  title: string,
  rows: TestActivity[],
  user: Partial<SummaryInput['user']> = {},
) {
  const activities = rows.filter(({ localDate }) => localDate >= '2026-10-16').reverse();
  const summary = buildTrainingSummary({
    user: { ...RIDER, ...user },
    today: TODAY,
    rows,
    activities,
  });
  return summary.find((section) => section.title === title)?.lines ?? [];
}

test('states fitness, fatigue and form: 84 TSS today gives 84/42, 84/7 and their difference', () => {
  const lines = getSectionLines('Fitness, fatigue and form', [buildActivity(TODAY)]);

  expect(lines[0]).toBe('Today: fitness 2, fatigue 12, form −10');
});

test('states the ramp rate per week', () => {
  const lines = getSectionLines('Fitness, fatigue and form', [buildActivity(TODAY)]);

  expect(lines[1]).toBe(
    'Ramp rate: +2.0 fitness over the last 7 days, +0.5 a week over the last 4 weeks',
  );
});

test('advises rest when form is below -30', () => {
  const lines = getSectionLines('Push or rest', [buildActivity(TODAY, { tss: 420 })]);

  expect(lines[0]).toMatch(/^Rule result: rest\. Form is −50/);
});

test('advises a push after ten days off a long block', () => {
  const block = Array.from({ length: 60 }, (_, index) =>
    buildActivity(addLocalDays(TODAY, index - 69)),
  );

  expect(getSectionLines('Push or rest', block)[0]).toMatch(/^Rule result: push/);
});

test('advises a push after months without training, although form is zero', () => {
  const lines = getSectionLines('Push or rest', [buildActivity('2026-01-01')]);

  expect(lines[0]).toMatch(/^Rule result: push\. Form is 0/);
});

test('gives no advice without any TSS', () => {
  const lines = getSectionLines('Push or rest', [buildActivity(TODAY, { tss: null })]);

  expect(lines).toEqual([expect.stringMatching(/^No result/)]);
});

test('totals each week from Monday, with the distance of each sport apart', () => {
  const lines = getSectionLines('Weekly load', [
    buildActivity('2027-01-10'),
    buildActivity('2027-01-11'),
    buildActivity('2027-01-12'),
    buildActivity(TODAY, { sport: 'run', distanceM: 10_000 }),
  ]);

  expect(lines.slice(0, 2)).toEqual([
    'Week of Mon 11 Jan 2027 (so far): 2 rides (60.0 km), 1 run (10.0 km), 3h 00m, 1,200 m climbed, TSS 252',
    'Week of Mon 4 Jan 2027: 1 ride (30.0 km), 1h 00m, 400 m climbed, TSS 84; fitness 2 at its end',
  ]);
});

test('compares a recent power best with the all-time one', () => {
  const lines = getSectionLines('Bests', [
    buildActivity('2026-06-01', { powerCurveW: [1100, 1000] }),
    buildActivity('2027-01-05', { powerCurveW: [950, 900] }),
  ]);

  expect(lines[0]).toBe(
    '5 s power: 900 W (12.0 W/kg) on Tue 5 Jan 2027, 90% of the all-time best 1,000 W on Mon 1 Jun 2026',
  );
});

test('gives the share of time in each zone over all activities', () => {
  const lines = getSectionLines('Time in zones', [
    buildActivity('2027-01-11', { hrZoneSec: [1800, 1800, 0, 0, 0] }),
    buildActivity('2027-01-12', { hrZoneSec: [0, 1800, 0, 1800, 0] }),
  ]);

  expect(lines).toEqual(['Heart rate, 2h 00m in 90 days: Z1 25%, Z2 50%, Z3 0%, Z4 25%, Z5 0%']);
});

test('gives the zone ranges as values, not percentages', () => {
  expect(getSectionLines('Athlete', [])).toContain(
    'Maximum heart rate: 200 bpm (Z1 up to 119, Z2 120–139, Z3 140–159, Z4 160–179, Z5 from 180)',
  );
});

test('describes a run in miles and pace for an imperial runner', () => {
  const run = buildActivity(TODAY, {
    sport: 'run',
    distanceM: 9656.064,
    elevGainM: 0,
    tssSource: 'heartRate',
  });

  expect(getSectionLines('Latest activities', [run], { sport: 'run', units: 'imperial' })).toEqual([
    'Wed 13 Jan 2027 run: 6.00 mi, 1h 00m, pace 10:00 /mi, average 150 bpm, TSS 84 (estimated from heart rate)',
  ]);
});

test('leaves FTP out for a runner', () => {
  expect(getSectionLines('Athlete', [], { sport: 'run' }).join()).not.toContain('FTP');
});

test.each([
  ['an empty period', [buildActivity('2026-01-01')], {}, /^No activities in the last 90 days/],
  ['an unset FTP', [], { ftpW: null }, /^FTP is not set/],
  ['activities without TSS', [buildActivity(TODAY, { tss: null })], {}, /without TSS: 1 of 1/],
  ['a short history', [buildActivity(TODAY)], {}, /understated until Tue 23 Feb 2027/],
])('names %s as missing data', (_name, rows, user, expectedPattern) => {
  expect(getSectionLines('Missing data', rows, user)).toContainEqual(
    expect.stringMatching(expectedPattern),
  );
});
