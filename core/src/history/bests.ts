import {
  BEST_DURATIONS_SEC,
  POWER_CURVE_DURATIONS_SEC,
  type BestDurationSec,
} from '../analysis/activityAnalysis';
import type { LocalDate } from '../time/localDate';
import { THRESHOLD_RANGES } from '../users/user';
import type { SummaryRow } from './summaryRow';

/** A record must beat the previous one by this much: 1 W, 1 m or 1 point of climb score. */
const RECORD_MARGIN = 1;

export const FTP_TEST_DURATION_SEC = 1200;
const FTP_FRACTION_OF_TEST_POWER = 0.95;

type CurveDurationSec = (typeof POWER_CURVE_DURATIONS_SEC)[number];

/** `users/{uid}/bests/{durationSec}` holds the all-time one. */
export interface Best {
  durationSec: BestDurationSec;
  watts: number;
  /** At the weight that applied on `localDate`. */
  wattsPerKg: number;
  activityId: string;
  achievedAt: string;
  localDate: LocalDate;
}

export interface RecordEntry {
  row: SummaryRow;
  value: number;
  previousValue: number | null;
}

/** Every row that set a record when it happened. `rows` must be ascending by `startAt`. */
export function findRecords(
  rows: SummaryRow[],
  getValue: (row: SummaryRow) => number | null,
): RecordEntry[] {
  const records: RecordEntry[] = [];
  let previousValue: number | null = null;
  for (const row of rows) {
    const value = getValue(row);
    if (value === null || value < (previousValue ?? 0) + RECORD_MARGIN) continue;
    records.push({ row, value, previousValue });
    previousValue = value;
  }
  return records;
}

/** The row's best average power over `durationSec`, or null if it has none. */
export function getMeanMaxPowerW(
  row: Pick<SummaryRow, 'powerCurveW'>,
  durationSec: CurveDurationSec,
): number | null {
  return row.powerCurveW?.[POWER_CURVE_DURATIONS_SEC.indexOf(durationSec)] ?? null;
}

/** One Best per duration that `rows` cover. `rows` must be ascending by `startAt`. */
export function computeBests(rows: SummaryRow[]): Best[] {
  return BEST_DURATIONS_SEC.flatMap((durationSec) =>
    findRecords(rows, (row) => getMeanMaxPowerW(row, durationSec))
      .slice(-1)
      .map(({ row, value }) => ({
        durationSec,
        watts: value,
        wattsPerKg: value / row.weightKg,
        activityId: row.activityId,
        achievedAt: row.startAt,
        localDate: row.localDate,
      })),
  );
}

export interface PowerCurvePoint {
  durationSec: number;
  watts: number;
  /** The highest ratio, which may come from another activity than `watts`. */
  wattsPerKg: number;
}

/** The highest power of `rows` at each of the `POWER_CURVE_DURATIONS_SEC` that they cover. */
export function computeBestPowerCurve(rows: SummaryRow[]): PowerCurvePoint[] {
  const points: PowerCurvePoint[] = [];
  for (const { powerCurveW, weightKg } of rows) {
    powerCurveW?.forEach((watts, index) => {
      points[index] ??= { durationSec: POWER_CURVE_DURATIONS_SEC[index], watts: 0, wattsPerKg: 0 };
      points[index].watts = Math.max(points[index].watts, watts);
      points[index].wattsPerKg = Math.max(points[index].wattsPerKg, watts / weightKg);
    });
  }
  return points;
}

export interface PowerRecords {
  bests: Best[];
  curve: PowerCurvePoint[];
}

export function computePowerRecords(rows: SummaryRow[]): PowerRecords {
  return { bests: computeBests(rows), curve: computeBestPowerCurve(rows) };
}

export interface FtpSuggestion {
  ftpW: number;
  best: Best;
}

/** 95% of the 20 min best, if that exceeds `currentFtpW` and is a valid FTP. */
export function suggestFtp(bests: Best[], currentFtpW: number | null): FtpSuggestion | null {
  const best = bests.find(({ durationSec }) => durationSec === FTP_TEST_DURATION_SEC);
  if (!best) return null;
  const ftpW = Math.round(best.watts * FTP_FRACTION_OF_TEST_POWER);
  const { min, max } = THRESHOLD_RANGES.ftpW;
  return ftpW > (currentFtpW ?? 0) && ftpW >= min && ftpW <= max ? { ftpW, best } : null;
}
