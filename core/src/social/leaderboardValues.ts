import { FTP_TEST_DURATION_SEC, getMeanMaxPowerW } from '../history/bests';
import { computeFitnessDays } from '../history/fitness';
import {
  computeTotals,
  selectPublicRows,
  selectRowsBetween,
  type SummaryRow,
} from '../history/summaryRow';
import { roundToDecimals } from '../numeric/statistics';
import { addLocalDays, getLocalDate, type LocalDate } from '../time/localDate';
import { SPORTS } from '../users/user';
import {
  EMPTY_LEADERBOARD_VALUES,
  type LeaderboardValues,
  type PeriodValues,
  type SportTotals,
} from './leaderboard';
import {
  getPeriodKey,
  LEADERBOARD_PERIODS,
  listPeriodRanges,
  type PeriodRange,
} from './leaderboardPeriod';

/** Bounds the size of an entry when a device's clock dates an activity years ahead. */
const MAX_FUTURE_DAYS = 366;

/** Drops floating-point noise, so that equal histories give equal entries. */
function roundCtl(ctl: number): number {
  return roundToDecimals(ctl, 3);
}

/** `rows` must be of one sport. */
export function computeSportTotals(rows: SummaryRow[]): SportTotals {
  const { activityCount, movingSec } = computeTotals(rows);
  const { distanceM, elevGainM } = computeTotals(rows.filter((row) => row.isRanked));
  const powersW = rows.map((row) => getMeanMaxPowerW(row, FTP_TEST_DURATION_SEC) ?? 0);
  return {
    activityCount,
    movingSec,
    distanceM: Math.round(distanceM),
    elevGainM: Math.round(elevGainM),
    powerW: Math.round(Math.max(0, ...powersW)),
  };
}

function computePeakCtl(rows: SummaryRow[], startDate: LocalDate, endDate: LocalDate): number {
  return roundCtl(Math.max(...computeFitnessDays(rows, startDate, endDate).map(({ ctl }) => ctl)));
}

function computePeriodValues(
  rows: SummaryRow[],
  { startDate, endDate }: PeriodRange,
): PeriodValues {
  const periodRows = selectRowsBetween(rows, startDate, endDate);
  const totalsBySport: PeriodValues['totalsBySport'] = {};
  for (const sport of SPORTS) {
    const sportRows = periodRows.filter((row) => row.sport === sport);
    if (sportRows.length > 0) totalsBySport[sport] = computeSportTotals(sportRows);
  }
  return { totalsBySport, peakCtl: computePeakCtl(rows, startDate, endDate) };
}

/** `rows` is a user's whole history, private activities included. */
export function computeLeaderboardValues(rows: SummaryRow[], now: Date): LeaderboardValues {
  // A viewer west of Greenwich can still be in the previous day's periods.
  const firstDate = addLocalDays(getLocalDate(now, 0), -1);
  const horizonDate = addLocalDays(firstDate, MAX_FUTURE_DAYS);
  const publicRows = selectPublicRows(rows).filter((row) => row.localDate <= horizonDate);
  const lastDate = publicRows
    .map((row) => row.localDate)
    .sort()
    .pop();
  if (!lastDate) return EMPTY_LEADERBOARD_VALUES;

  const ranges = LEADERBOARD_PERIODS.flatMap((period) =>
    listPeriodRanges(period, firstDate, lastDate),
  );
  return {
    periods: Object.fromEntries(
      ranges.map((range) => [getPeriodKey(range), computePeriodValues(publicRows, range)]),
    ),
    lastFitness: { date: lastDate, ctl: computePeakCtl(publicRows, lastDate, lastDate) },
  };
}
