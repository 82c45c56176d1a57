import {
  computeFitnessDays,
  getRecentPeriodStart,
  RECENT_PERIOD_DAYS,
  roundFitnessDay,
  type FitnessDay,
} from '../history/fitness';
import { computeTotals, selectRowsBetween, type SummaryRow } from '../history/summaryRow';
import { assessFitnessDay, type FormBand } from '../history/trainingAdvice';
import { addLocalDays, countDaysBetween, getWeekStart } from '../time/localDate';
import { formatDuration, formatNumber, formatSignedNumber } from '../units/numberFormat';
import { createUnitFormatters } from '../units/unitFormatters';
import { SPORTS, type UnitSystem } from '../users/user';
import { formatSummaryDate } from './summaryDate';
import type { SummaryInput } from './summaryInput';

const RAMP_WEEK_COUNT = 4;

const BAND_DESCRIPTIONS: Record<FormBand, string> = {
  inactive: 'without recent training load, so training should restart gently',
  detraining: 'so rested that fitness is being lost',
  fresh: 'fresh and ready for a hard session',
  neutral: 'balanced, with load matching fitness',
  productive: 'tired from productive training, so no more load should be added',
  overloaded: 'overloaded and in need of recovery',
};

function computeRecentDays({ rows, today }: SummaryInput): FitnessDay[] {
  return computeFitnessDays(rows, getRecentPeriodStart(today), today);
}

function hasTrainingLoad({ rows }: SummaryInput): boolean {
  return rows.some(({ tss }) => tss !== null);
}

function describeDay(day: FitnessDay): string {
  const { ctl, atl, tsb } = roundFitnessDay(day);
  return `fitness ${formatNumber(ctl)}, fatigue ${formatNumber(atl)}, form ${formatSignedNumber(tsb)}`;
}

export function describeForm(input: SummaryInput): string[] {
  if (!hasTrainingLoad(input)) return [];
  const days = computeRecentDays(input);
  const getDay = (ageDays: number) => days[days.length - 1 - ageDays];
  const formatRampRate = (weekCount: number) =>
    formatSignedNumber((getDay(0).ctl - getDay(7 * weekCount).ctl) / weekCount, 1);
  const peakDay = days.reduce((peak, day) => (day.ctl > peak.ctl ? day : peak));
  return [
    `Today: ${describeDay(getDay(0))}`,
    `Ramp rate: ${formatRampRate(1)} fitness over the last 7 days, ${formatRampRate(RAMP_WEEK_COUNT)} a week over the last ${RAMP_WEEK_COUNT} weeks`,
    `A week ago (${formatSummaryDate(getDay(7).date)}): ${describeDay(getDay(7))}`,
    `Highest fitness in ${RECENT_PERIOD_DAYS} days: ${formatNumber(peakDay.ctl)} on ${formatSummaryDate(peakDay.date)}`,
  ];
}

export function describeAdvice(input: SummaryInput): string[] {
  if (!hasTrainingLoad(input)) return ['No result: no activity has a training stress score (TSS)'];
  const { rows, today } = input;
  const [day] = computeFitnessDays(rows, today, today).map(roundFitnessDay);
  const { band, advice } = assessFitnessDay(day);
  const lastDate = rows[rows.length - 1].localDate;
  const lastWeekRows = selectRowsBetween(rows, addLocalDays(today, -6), today);
  return [
    `Rule result: ${advice}. Form is ${formatSignedNumber(day.tsb)}: ${BAND_DESCRIPTIONS[band]}`,
    `Training days in the last 7: ${new Set(lastWeekRows.map((row) => row.localDate)).size}`,
    `Days since the last activity (${formatSummaryDate(lastDate)}): ${countDaysBetween(lastDate, today)}`,
  ];
}

/** Distances of different sports are never added up. */
function describeVolume(rows: SummaryRow[], units: UnitSystem): string {
  if (rows.length === 0) return 'no activities';
  const { formatDistance, formatHeight } = createUnitFormatters(units);
  const sportTotals = SPORTS.flatMap((sport) => {
    const { activityCount, distanceM } = computeTotals(rows.filter((row) => row.sport === sport));
    const noun = activityCount === 1 ? sport : `${sport}s`;
    return activityCount > 0 ? `${activityCount} ${noun} (${formatDistance(distanceM).text})` : [];
  });
  const { movingSec, elevGainM, tss } = computeTotals(rows);
  return [
    ...sportTotals,
    formatDuration(movingSec),
    `${formatHeight(elevGainM).text} climbed`,
    rows.some((row) => row.tss !== null) ? `TSS ${formatNumber(tss)}` : 'no TSS',
  ].join(', ');
}

/** The current week, the whole weeks before it that lie in the period, and the period's total. */
export function describeWeeks(input: SummaryInput): string[] {
  const { rows, today, user } = input;
  const periodStart = getRecentPeriodStart(today);
  const periodRows = selectRowsBetween(rows, periodStart, today);
  if (periodRows.length === 0) return [];

  const days = computeRecentDays(input);
  const lines: string[] = [];
  for (let start = getWeekStart(today); start >= periodStart; start = addLocalDays(start, -7)) {
    const end = addLocalDays(start, 6);
    const endDay = days.find(({ date }) => date === end && date < today);
    const volume = describeVolume(selectRowsBetween(rows, start, end), user.units);
    const fitness =
      endDay && hasTrainingLoad(input) ? `; fitness ${formatNumber(endDay.ctl)} at its end` : '';
    lines.push(
      `Week of ${formatSummaryDate(start)}${endDay ? '' : ' (so far)'}: ${volume}${fitness}`,
    );
  }
  return [...lines, `All ${RECENT_PERIOD_DAYS} days: ${describeVolume(periodRows, user.units)}`];
}
