import fc from 'fast-check';

import { addLocalDays } from '../time/localDate';
import { computeFitnessDays, decayCtl, getProvisionalEndDate, roundFitnessDay } from './fitness';

test('a day of 84 TSS from zero gives CTL 2, ATL 12 and TSB -10', () => {
  const days = computeFitnessDays(
    [{ localDate: '2026-05-04', tss: 84 }],
    '2026-05-04',
    '2026-05-04',
  );

  expect(days).toEqual([{ date: '2026-05-04', tss: 84, ctl: 2, atl: 12, tsb: -10 }]);
});

test('a rest day counts as 0 TSS', () => {
  const days = computeFitnessDays(
    [{ localDate: '2026-05-04', tss: 84 }],
    '2026-05-04',
    '2026-05-05',
  );

  expect(days[1].ctl).toBeCloseTo(1.952381, 6);
  expect(days[1].atl).toBeCloseTo(10.285714, 6);
});

test('activities of one day add up, and one without TSS adds nothing', () => {
  const rows = [30, null, 12].map((tss) => ({ localDate: '2026-05-04', tss }));

  expect(computeFitnessDays(rows, '2026-05-04', '2026-05-04')[0].tss).toBe(42);
});

test('an activity after the end date does not count', () => {
  const days = computeFitnessDays(
    [{ localDate: '2026-05-05', tss: 84 }],
    '2026-05-04',
    '2026-05-04',
  );

  expect(days[0].ctl).toBe(0);
});

test('each date appears once across a new year', () => {
  const dates = computeFitnessDays([], '2026-12-30', '2027-01-02').map((day) => day.date);

  expect(dates).toEqual(['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02']);
});

test('a late start date gives the same values as the day-by-day recurrence', () => {
  const dailyTss = fc.array(fc.integer({ min: 0, max: 400 }), { minLength: 1, maxLength: 200 });
  fc.assert(
    fc.property(dailyTss, (tssValues) => {
      const rows = tssValues.map((tss, index) => ({
        localDate: addLocalDays('2026-01-01', index),
        tss,
      }));
      const lastDate = rows[rows.length - 1].localDate;

      const [day] = computeFitnessDays(rows, lastDate, lastDate);

      expect(day.ctl).toBeCloseTo(
        tssValues.reduce((ctl, tss) => ctl + (tss - ctl) / 42, 0),
        8,
      );
      expect(day.atl).toBeCloseTo(
        tssValues.reduce((atl, tss) => atl + (tss - atl) / 7, 0),
        8,
      );
    }),
    { seed: 1 },
  );
});

test('CTL decays by 1/42 a rest day', () => {
  expect(decayCtl(42, 1)).toBeCloseTo(41, 10);
});

test('the provisional period is the 42 days from the first activity with TSS', () => {
  const rows = [
    { localDate: '2025-06-01', tss: null },
    { localDate: '2026-01-01', tss: 50 },
  ];

  expect(getProvisionalEndDate(rows)).toBe('2026-02-11');
});

test('the rounded form is the rounded fitness minus the rounded fatigue', () => {
  const day = { date: '2026-05-04', tss: 0, ctl: 23.6, atl: 30.4, tsb: -6.8 };

  expect(roundFitnessDay(day)).toMatchObject({ ctl: 24, atl: 30, tsb: -6 });
});
