import { addLocalDays, getWeekStart, type LocalDate } from '../time/localDate';

export const LEADERBOARD_PERIODS = ['week', 'month', 'year'] as const;
export type LeaderboardPeriod = (typeof LEADERBOARD_PERIODS)[number];

/** Both dates are inclusive. */
export interface PeriodRange {
  period: LeaderboardPeriod;
  startDate: LocalDate;
  endDate: LocalDate;
}

const MAX_MONTH_LENGTH_DAYS = 31;

function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

/** The week (from Monday), month or year that contains `date`. */
export function getPeriodRange(period: LeaderboardPeriod, date: LocalDate): PeriodRange {
  switch (period) {
    case 'week': {
      const startDate = getWeekStart(date);
      return { period, startDate, endDate: addLocalDays(startDate, 6) };
    }
    case 'month': {
      const startDate = getMonthStart(date);
      const nextStartDate = getMonthStart(addLocalDays(startDate, MAX_MONTH_LENGTH_DAYS));
      return { period, startDate, endDate: addLocalDays(nextStartDate, -1) };
    }
    case 'year': {
      const year = date.slice(0, 4);
      return { period, startDate: `${year}-01-01`, endDate: `${year}-12-31` };
    }
  }
}

/** The periods that contain `firstDate` and `lastDate` and those between them, in order. */
export function listPeriodRanges(
  period: LeaderboardPeriod,
  firstDate: LocalDate,
  lastDate: LocalDate,
): PeriodRange[] {
  const ranges: PeriodRange[] = [];
  let range = getPeriodRange(period, firstDate);
  while (range.startDate <= lastDate) {
    ranges.push(range);
    range = getPeriodRange(period, addLocalDays(range.endDate, 1));
  }
  return ranges;
}

export function getPeriodKey({ period, startDate }: PeriodRange): string {
  return `${period}_${startDate}`;
}
