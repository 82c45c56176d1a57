import { buildTestRow } from '../../../test/support/buildTestRow';
import type { GauntletWinMedal } from '../history/medal';
import type { SummaryRow } from '../history/summaryRow';
import { computeAchievements } from './memberProfile';

const TODAY = '2027-03-10';

function summarizeRows(rows: SummaryRow[], gauntletMedals: GauntletWinMedal[] = []) {
  return computeAchievements({ sport: 'ride', rows, gauntletMedals }, TODAY, 'ride');
}

test('a private activity changes no total, best, medal or fitness', () => {
  const privateRow = buildTestRow({
    activityId: 'private',
    localDate: '2027-03-08',
    tss: 400,
    powerCurveW: [900, 800],
    isPrivate: true,
  });
  const publicRow = buildTestRow({ localDate: TODAY, tss: 84, powerCurveW: [500, 400] });
  const privateWin = { kind: 'gauntletWin', activityId: 'private' } as GauntletWinMedal;

  expect(summarizeRows([privateRow, publicRow], [privateWin])).toEqual(summarizeRows([publicRow]));
});

test.each([
  ['ride', { medalCount: 1, bests: [{ durationSec: 5, watts: 400 }], recentMedalGroups: [{}] }],
  ['run', { medalCount: 0, bests: [], recentMedalGroups: [] }],
] as const)('a viewer whose sport is %s sees a rider’s power as %j', (viewerSport, expected) => {
  const rows = [buildTestRow({ powerCurveW: [500, 400] })];

  const achievements = computeAchievements(
    { sport: 'ride', rows, gauntletMedals: [] },
    TODAY,
    viewerSport,
  );

  expect(achievements).toMatchObject(expected);
});

test('lists the own sport first, then only the sports with activities', () => {
  const { sports } = summarizeRows([buildTestRow({ sport: 'walk' })]);

  expect(sports.map(({ sport }) => sport)).toEqual(['ride', 'walk']);
});

test('the trend has twelve weeks and ends with the current one', () => {
  const { sports } = summarizeRows([buildTestRow({ localDate: '2027-03-08', distanceM: 5000 })]);

  expect(sports[0].weeklyDistances.map(({ distanceM }) => distanceM)).toEqual([
    0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 5000,
  ]);
});
