import fc from 'fast-check';

import { buildFlatPowerCurve, buildStoredRow } from '../../../test/support/buildStoredRow';
import { decodeYearSummaries, encodeYearSummary, MAX_ACTIVITY_COUNT_PER_YEAR } from './yearSummary';

const FULL_ROW = buildStoredRow('2026-05-04', {
  activityId: 'Zx81kQp0Lm3VbN7aYt2R',
  movingSec: 18_000,
  elapsedSec: 19_500,
  distanceM: 152_340,
  elevGainM: 2450,
  tss: 312.4,
  climbScoreSum: 14_200,
  maxClimbScore: 8100,
  powerCurveW: buildFlatPowerCurve(1000, 14_400),
  weightKg: 72.57477920000001,
  isPrivate: true,
  storedScore: { score: 100, scoreParts: { load: 62.4, bests: 24, climbs: 19.5 } },
});

test('a row survives encoding', () => {
  expect(decodeYearSummaries([encodeYearSummary(2026, [FULL_ROW], 1)])).toEqual([FULL_ROW]);
});

test('a stored summary of format version 1 still decodes', () => {
  const packedRows =
    '[["2026-05-04","ride","2026-05-04T08:00:00.000Z","2026-05-04",3600,3600,30000,0,50,0,0,null,70,false,true,["ride",1777881600,3600],null]]';

  const rows = decodeYearSummaries([
    { year: 2026, formatVersion: 1, historyVersion: 1, packedRows },
  ]);

  expect(rows).toEqual([buildStoredRow('2026-05-04')]);
});

test('an unknown format version is refused', () => {
  const summary = { ...encodeYearSummary(2026, [], 1), formatVersion: 2 };

  expect(() => decodeYearSummaries([summary])).toThrow('formatVersion 2');
});

test('a full year takes under half of the 1 MiB document limit', () => {
  const summary = encodeYearSummary(2026, Array(MAX_ACTIVITY_COUNT_PER_YEAR).fill(FULL_ROW), 1);

  expect(summary.packedRows.length).toBeLessThan(512 * 1024);
});

test('any order of rows gives the same document', () => {
  const rows = [
    buildStoredRow('2026-01-01'),
    buildStoredRow('2026-05-04', { activityId: 'z' }),
    buildStoredRow('2026-05-04', { activityId: 'a', sport: 'run' }),
    buildStoredRow('2026-12-31'),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(rows, { minLength: rows.length }), (shuffledRows) => {
      expect(encodeYearSummary(2026, shuffledRows, 1)).toEqual(encodeYearSummary(2026, rows, 1));
    }),
    { seed: 1 },
  );
});
