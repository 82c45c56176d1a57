import { buildFlatPowerCurve, buildStoredRow } from '../../../test/support/buildStoredRow';
import { computeMedals } from './medal';
import { computeScores } from './score';
import type { SummaryRow } from './summaryRow';

function scoreLastRow(...rows: SummaryRow[]) {
  return computeScores(rows, computeMedals(rows))[rows.length - 1];
}

test('a first activity is measured against 50 TSS', () => {
  expect(scoreLastRow(buildStoredRow('2026-05-04', { tss: 100 }))).toEqual({
    score: 49,
    scoreParts: { load: 49.5, bests: 0, climbs: 0 },
  });
});

test('the reference is the mean TSS of the 42 days before', () => {
  const { score } = scoreLastRow(
    buildStoredRow('2026-03-22', { tss: 500 }),
    buildStoredRow('2026-03-23', { tss: 60 }),
    buildStoredRow('2026-05-01', { tss: 140 }),
    buildStoredRow('2026-05-04', { tss: 100 }),
  );

  expect(score).toBe(35);
});

test('the reference is at least 20 TSS', () => {
  const { score } = scoreLastRow(
    buildStoredRow('2026-05-03', { tss: 2 }),
    buildStoredRow('2026-05-04', { tss: 20 }),
  );

  expect(score).toBe(35);
});

test('an activity without TSS counts 40 an hour', () => {
  expect(scoreLastRow(buildStoredRow('2026-05-04', { tss: null, movingSec: 4500 })).score).toBe(35);
});

test('each medal adds 8 points', () => {
  const row = buildStoredRow('2026-05-04', { powerCurveW: buildFlatPowerCurve(300, 60) });

  expect(scoreLastRow(row).scoreParts.bests).toBe(16);
});

test('a summed climb score of 2,500 adds 10 points', () => {
  expect(
    scoreLastRow(buildStoredRow('2026-05-04', { climbScoreSum: 2500 })).scoreParts.climbs,
  ).toBe(10);
});

test('each part and the total are capped', () => {
  const row = buildStoredRow('2026-05-04', {
    tss: 900,
    climbScoreSum: 40_000,
    powerCurveW: buildFlatPowerCurve(300),
  });

  expect(scoreLastRow(row)).toEqual({
    score: 100,
    scoreParts: { load: 70, bests: 24, climbs: 20 },
  });
});
