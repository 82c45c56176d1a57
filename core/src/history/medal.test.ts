import { buildFlatPowerCurve, buildStoredRow } from '../../../test/support/buildStoredRow';
import { computeMedals, groupMedalsByActivity, isNewMedal } from './medal';
import type { SummaryRow } from './summaryRow';

function listMedalIds(rows: SummaryRow[]): string[] {
  return computeMedals(rows).map((medal) => medal.id);
}

test('a first ride earns one medal per duration that it covers, and none for distance', () => {
  const row = buildStoredRow('2026-05-04', {
    activityId: 'a',
    powerCurveW: buildFlatPowerCurve(300, 300),
  });

  expect(listMedalIds([row])).toEqual(['a_powerBest_5', 'a_powerBest_60', 'a_powerBest_300']);
});

test('a beaten best keeps its medal, and the new one names the previous value', () => {
  const rows = [
    buildStoredRow('2026-05-04', { powerCurveW: buildFlatPowerCurve(300, 5) }),
    buildStoredRow('2026-05-05', { powerCurveW: buildFlatPowerCurve(320, 5) }),
  ];

  expect(computeMedals(rows)).toMatchObject([
    { value: 300, previousValue: null },
    { value: 320, previousValue: 300 },
  ]);
});

test('the longest distance is per sport', () => {
  const rows = [
    buildStoredRow('2026-05-04', { distanceM: 80_000 }),
    buildStoredRow('2026-05-05', { sport: 'run', distanceM: 5000 }),
    buildStoredRow('2026-05-06', { sport: 'run', distanceM: 8000 }),
  ];

  expect(listMedalIds(rows)).toEqual(['2026-05-06_distanceBest']);
});

test('a climb medal needs an earlier climb to beat', () => {
  const rows = [
    buildStoredRow('2026-05-04'),
    buildStoredRow('2026-05-05', { maxClimbScore: 400 }),
    buildStoredRow('2026-05-06', { maxClimbScore: 900 }),
  ];

  expect(listMedalIds(rows)).toEqual(['2026-05-06_climbBest']);
});

test('an unranked activity earns no distance medal', () => {
  const rows = [
    buildStoredRow('2026-05-04'),
    buildStoredRow('2026-05-05', { distanceM: 300_000, isRanked: false }),
  ];

  expect(listMedalIds(rows)).toEqual([]);
});

test('groups list the newest activity first, with its medals in display order', () => {
  const medals = computeMedals([
    buildStoredRow('2026-05-04', { activityId: 'a', powerCurveW: buildFlatPowerCurve(300, 5) }),
    buildStoredRow('2026-05-05', {
      activityId: 'b',
      powerCurveW: buildFlatPowerCurve(320, 60),
      distanceM: 40_000,
    }),
  ]);

  const groups = groupMedalsByActivity(medals.reverse());

  expect(groups.map((group) => group.medals.map((medal) => medal.id))).toEqual([
    ['b_powerBest_5', 'b_powerBest_60', 'b_distanceBest'],
    ['a_powerBest_5'],
  ]);
});

test.each([
  ['2026-05-30', true],
  ['2026-05-31', false],
])('on %s, whether a medal of 2026-05-01 is new is %s', (today, expectedIsNew) => {
  expect(isNewMedal({ localDate: '2026-05-01' }, today)).toBe(expectedIsNew);
});
