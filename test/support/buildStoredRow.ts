import { POWER_CURVE_DURATIONS_SEC } from '@tornante/core/analysis/activityAnalysis';
import type { StoredSummaryRow } from '@tornante/core/history/yearSummary';
import type { LocalDate } from '@tornante/core/time/localDate';

import { buildTestRow } from './buildTestRow';

/** The power curve of a steady effort. */
export function buildFlatPowerCurve(powerW: number, durationSec = 3600): number[] {
  return POWER_CURVE_DURATIONS_SEC.filter((curveSec) => curveSec <= durationSec).map(() => powerW);
}

/** An unscored one-hour ride of 50 TSS, as a year summary holds it. Its ID is its date. */
export function buildStoredRow(
  localDate: LocalDate,
  overrides: Partial<StoredSummaryRow> = {},
): StoredSummaryRow {
  const row = buildTestRow({ activityId: localDate, localDate, tss: 50, ...overrides });
  const startEpochSec = Date.parse(row.startAt) / 1000;
  const recordedSpan = { sport: row.sport, startEpochSec, durationSec: row.elapsedSec };
  return { recordedSpan, storedScore: null, ...row };
}
