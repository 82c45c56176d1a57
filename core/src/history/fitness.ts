import { addLocalDays, countDaysBetween, type LocalDate } from '../time/localDate';
import type { SummaryRow } from './summaryRow';

const CTL_TIME_CONSTANT_DAYS = 42;
const ATL_TIME_CONSTANT_DAYS = 7;

/** The period of the fitness chart, recent power bests and the coach's data, today included. */
export const RECENT_PERIOD_DAYS = 90;

export interface FitnessDay {
  date: LocalDate;
  tss: number;
  /** Fitness. */
  ctl: number;
  /** Fatigue. */
  atl: number;
  /** Form: `ctl - atl` of the same day. */
  tsb: number;
}

type LoadRow = Pick<SummaryRow, 'localDate' | 'tss'>;

export function getRecentPeriodStart(today: LocalDate): LocalDate {
  return addLocalDays(today, 1 - RECENT_PERIOD_DAYS);
}

function decayLoad(load: number, restDayCount: number, timeConstantDays: number): number {
  return load * (1 - 1 / timeConstantDays) ** restDayCount;
}

/** The CTL after `restDayCount` days without training. */
export function decayCtl(ctl: number, restDayCount: number): number {
  return decayLoad(ctl, restDayCount, CTL_TIME_CONSTANT_DAYS);
}

/** One FitnessDay per date from `startDate` to `endDate`. Earlier rows set the starting values. */
export function computeFitnessDays(
  rows: LoadRow[],
  startDate: LocalDate,
  endDate: LocalDate,
): FitnessDay[] {
  let ctl = 0;
  let atl = 0;
  const tssByDate = new Map<LocalDate, number>();
  for (const { localDate, tss } of rows) {
    if (tss === null) continue;
    if (localDate >= startDate) {
      tssByDate.set(localDate, (tssByDate.get(localDate) ?? 0) + tss);
    } else {
      // The recurrence is linear, so each earlier activity contributes its own decayed share.
      const ageDays = countDaysBetween(localDate, startDate) - 1;
      ctl += decayLoad(tss / CTL_TIME_CONSTANT_DAYS, ageDays, CTL_TIME_CONSTANT_DAYS);
      atl += decayLoad(tss / ATL_TIME_CONSTANT_DAYS, ageDays, ATL_TIME_CONSTANT_DAYS);
    }
  }

  const days: FitnessDay[] = [];
  for (let date = startDate; date <= endDate; date = addLocalDays(date, 1)) {
    const tss = tssByDate.get(date) ?? 0;
    ctl += (tss - ctl) / CTL_TIME_CONSTANT_DAYS;
    atl += (tss - atl) / ATL_TIME_CONSTANT_DAYS;
    days.push({ date, tss, ctl, atl, tsb: ctl - atl });
  }
  return days;
}

/** The day as it is displayed: in integers, of which form is exactly fitness minus fatigue. */
export function roundFitnessDay(day: FitnessDay): FitnessDay {
  const [ctl, atl] = [Math.round(day.ctl), Math.round(day.atl)];
  return { ...day, ctl, atl, tsb: ctl - atl };
}

/**
 * The last of the first 42 days with training load, or null if there is none. Until then CTL is
 * still rising from zero, which understates fitness and form.
 */
export function getProvisionalEndDate(rows: LoadRow[]): LocalDate | null {
  const firstRow = rows.find((row) => row.tss !== null);
  return firstRow ? addLocalDays(firstRow.localDate, CTL_TIME_CONSTANT_DAYS - 1) : null;
}
