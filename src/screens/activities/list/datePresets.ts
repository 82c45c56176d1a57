import { addLocalDays, getWeekStart, type LocalDate } from '@tornante/core/time/localDate';

import type { ActivityFilter } from '../../../services/activityService';

export type DateRange = Pick<ActivityFilter, 'startDate' | 'endDate'>;

export const DATE_PRESETS = ['anyTime', 'thisWeek', 'last30Days', 'thisYear', 'lastYear'] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

export type DateSelection = DatePreset | { startDate: LocalDate; endDate: LocalDate };

function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function resolveDateRange(selection: DateSelection, today: LocalDate): DateRange {
  const year = new Date(today).getUTCFullYear();
  switch (selection) {
    case 'anyTime':
      return { startDate: null, endDate: null };
    case 'thisWeek':
      return { startDate: getWeekStart(today), endDate: addLocalDays(getWeekStart(today), 6) };
    case 'last30Days':
      return { startDate: addLocalDays(today, -29), endDate: today };
    case 'thisYear':
      return getYearRange(year);
    case 'lastYear':
      return getYearRange(year - 1);
    default:
      return selection;
  }
}
