import fc from 'fast-check';

import { buildTestRow } from '../../../test/support/buildTestRow';
import type { SummaryRow } from '../history/summaryRow';
import { addLocalDays } from '../time/localDate';
import type { LeaderboardMetric } from './leaderboard';
import { getPeriodRange, type LeaderboardPeriod } from './leaderboardPeriod';
import { computeLeaderboardValues } from './leaderboardValues';
import { getStanding, rankLeaderboardRows } from './ranking';

/** A Wednesday. */
const TODAY = '2027-03-10';
const NOW = new Date(`${TODAY}T12:00:00Z`);

function buildEntry(rows: Partial<SummaryRow>[], userId = 'anna', now = NOW) {
  const fullRows = rows.map((row) => buildTestRow({ localDate: TODAY, ...row }));
  return { userId, displayName: userId, ...computeLeaderboardValues(fullRows, now) };
}

function getValue(
  entry: ReturnType<typeof buildEntry>,
  metric: LeaderboardMetric,
  period: LeaderboardPeriod = 'week',
  viewerDate = TODAY,
) {
  const range = getPeriodRange(period, viewerDate);
  return rankLeaderboardRows([entry], { sport: 'ride', metric, range })[0].value;
}

function rankDistances(distancesM: number[]) {
  const entries = distancesM.map((distanceM, index) => buildEntry([{ distanceM }], `u${index}`));
  const range = getPeriodRange('week', TODAY);
  return rankLeaderboardRows(entries, { sport: 'ride', metric: 'distance', range });
}

/** The 13th duration of a power curve is 20 min. */
function buildPowerCurve(powerW: number) {
  return Array<number>(13).fill(powerW);
}

describe('values', () => {
  test.each([
    ['week', 1000],
    ['month', 3000],
    ['year', 7000],
  ] as const)('the %s sums the distance since its first day', (period, expectedDistanceM) => {
    const entry = buildEntry([
      { localDate: '2026-12-31', distanceM: 8000 },
      { localDate: '2027-02-28', distanceM: 4000 },
      { localDate: '2027-03-07', distanceM: 2000 },
      { localDate: '2027-03-08', distanceM: 1000 },
    ]);

    expect(getValue(entry, 'distance', period)).toBe(expectedDistanceM);
  });

  test('another sport does not count', () => {
    const entry = buildEntry([{ distanceM: 1000 }, { sport: 'run', distanceM: 2000 }]);

    expect(getValue(entry, 'distance')).toBe(1000);
  });

  test.each(['distance', 'elevation'] as const)('an unranked activity adds no %s', (metric) => {
    const entry = buildEntry([{ distanceM: 1000, elevGainM: 100, isRanked: false }]);

    expect(getValue(entry, metric)).toBe(0);
  });

  test('power is the best 20 minutes, also of an unranked ride', () => {
    const entry = buildEntry([
      { powerCurveW: buildPowerCurve(250) },
      { powerCurveW: buildPowerCurve(280), isRanked: false },
      { powerCurveW: [900, 800] },
    ]);

    expect(getValue(entry, 'power')).toBe(280);
  });

  test('fitness is the highest CTL of the period', () => {
    const entry = buildEntry([{ localDate: '2027-03-01', tss: 4200 }, { tss: 0 }]);

    expect(getValue(entry, 'fitness', 'month')).toBe(100);
  });

  test('fitness decays into a period without activity', () => {
    const entry = buildEntry([{ tss: 4200 }]);

    // 100 × (41/42)^5, from Wednesday to Monday.
    expect(getValue(entry, 'fitness', 'week', '2027-03-17')).toBe(89);
  });

  test('a new period starts at zero without a recompute', () => {
    const entry = buildEntry([{ distanceM: 1000 }]);

    expect(getValue(entry, 'distance', 'week', '2027-03-15')).toBe(0);
  });

  test('an activity dated in the future counts once its period begins', () => {
    const entry = buildEntry([{ localDate: '2027-04-20', distanceM: 1000 }]);

    expect(getValue(entry, 'distance', 'week', '2027-04-19')).toBe(1000);
  });

  test('a viewer for whom it is still Sunday sees that week', () => {
    const mondayInUtc = new Date('2027-03-15T02:00:00Z');
    const entry = buildEntry([{ distanceM: 1000 }], 'anna', mondayInUtc);

    expect(getValue(entry, 'distance', 'week', '2027-03-14')).toBe(1000);
  });

  test('an entry keeps only the current periods', () => {
    const entry = buildEntry([{ localDate: '2025-06-01' }, { localDate: '2090-01-01' }, {}]);

    expect(Object.keys(entry.periods)).toEqual([
      'week_2027-03-08',
      'month_2027-03-01',
      'year_2027-01-01',
    ]);
  });

  test('private activities change nothing in an entry', () => {
    const rowArbitrary = fc.record({
      localDate: fc.integer({ min: -100, max: 10 }).map((offset) => addLocalDays(TODAY, offset)),
      distanceM: fc.nat(200_000),
      tss: fc.nat(400),
      powerCurveW: fc.nat(400).map(buildPowerCurve),
      isPrivate: fc.boolean(),
    });

    fc.assert(
      fc.property(fc.array(rowArbitrary), (rows) => {
        expect(buildEntry(rows)).toEqual(buildEntry(rows.filter((row) => !row.isPrivate)));
      }),
      { seed: 5 },
    );
  });
});

test('tied rows share a rank, and the next rank is skipped', () => {
  const rows = rankDistances([10, 30, 20, 20]);

  expect(rows.map(({ userId, rank }) => [userId, rank])).toEqual([
    ['u1', 1],
    ['u2', 2],
    ['u3', 2],
    ['u0', 4],
  ]);
});

describe('standing', () => {
  test('the gap is to the next better rank, past any tied rows', () => {
    const rows = rankDistances([50, 30, 20, 20]);

    expect(getStanding(rows, rows[3])).toEqual({ kind: 'behind', rival: rows[1], gap: 10 });
  });

  test('the leader is compared with the runner-up', () => {
    const rows = rankDistances([50, 30]);

    expect(getStanding(rows, rows[0])).toEqual({ kind: 'leading', rival: rows[1], gap: 20 });
  });

  test('a shared lead has no gap', () => {
    const rows = rankDistances([50, 50]);

    expect(getStanding(rows, rows[1])).toEqual({ kind: 'tiedForLead', rival: rows[0] });
  });
});
