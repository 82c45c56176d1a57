import type { LocalDate } from '../time/localDate';
import type { Sport } from '../users/user';

/** What fitness, scores, bests, medals and leaderboards need to know of one activity. */
export interface SummaryRow {
  activityId: string;
  sport: Sport;
  startAt: string;
  localDate: LocalDate;
  movingSec: number;
  elapsedSec: number;
  distanceM: number;
  elevGainM: number;
  tss: number | null;
  climbScoreSum: number;
  maxClimbScore: number;
  /** As in `ActivityAnalysis`; null where the power sets no best (e-bikes included). */
  powerCurveW: number[] | null;
  weightKg: number;
  isPrivate: boolean;
  /** False if the activity has an `unrankedReason`. */
  isRanked: boolean;
}

/** Ascending by `startAt`. The tie-breakers make the order independent of the import order. */
export function compareSummaryRows(a: SummaryRow, b: SummaryRow): number {
  return (
    compareStrings(a.startAt, b.startAt) ||
    compareStrings(a.sport, b.sport) ||
    a.elapsedSec - b.elapsedSec ||
    compareStrings(a.activityId, b.activityId)
  );
}

/** The rows that count toward what other users see. */
export function selectPublicRows<Row extends SummaryRow>(rows: Row[]): Row[] {
  return rows.filter((row) => !row.isPrivate);
}

/** The rows dated from `startDate` to `endDate`, both inclusive. */
export function selectRowsBetween<Row extends Pick<SummaryRow, 'localDate'>>(
  rows: Row[],
  startDate: LocalDate,
  endDate: LocalDate,
): Row[] {
  return rows.filter((row) => row.localDate >= startDate && row.localDate <= endDate);
}

export interface ActivityTotals {
  activityCount: number;
  movingSec: number;
  distanceM: number;
  elevGainM: number;
  tss: number;
}

/** The part of a row that fitness and totals need. */
export type TrainingRow = Pick<
  SummaryRow,
  'localDate' | 'tss' | 'movingSec' | 'distanceM' | 'elevGainM'
>;

export function computeTotals(rows: TrainingRow[]): ActivityTotals {
  const totals = { activityCount: rows.length, movingSec: 0, distanceM: 0, elevGainM: 0, tss: 0 };
  for (const row of rows) {
    totals.movingSec += row.movingSec;
    totals.distanceM += row.distanceM;
    totals.elevGainM += row.elevGainM;
    totals.tss += row.tss ?? 0;
  }
  return totals;
}

function compareStrings(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}
