import { addLocalDays, type LocalDate } from '../time/localDate';
import type { PastThresholds, Thresholds, User } from '../users/user';

export type ThresholdHistory = Thresholds & Pick<User, 'pastThresholds'>;

const OPTIONAL_FIELDS = ['ftpW', 'maxHr', 'thresholdPaceSecPerKm'] as const;

function pickThresholds(source: Thresholds): Thresholds {
  return {
    weightKg: source.weightKg,
    ftpW: source.ftpW,
    maxHr: source.maxHr,
    thresholdPaceSecPerKm: source.thresholdPaceSecPerKm,
    powerZoneBoundsPct: source.powerZoneBoundsPct,
    hrZoneBoundsPct: source.hrZoneBoundsPct,
  };
}

export function areThresholdsEqual(a: Thresholds, b: Thresholds): boolean {
  return JSON.stringify(pickThresholds(a)) === JSON.stringify(pickThresholds(b));
}

/** The thresholds that apply to an activity dated `date`. */
export function getThresholdsOnDate(history: ThresholdHistory, date: LocalDate): Thresholds {
  return pickThresholds(history.pastThresholds.find((past) => date < past.replacedOn) ?? history);
}

function fillGaps(past: PastThresholds, changes: Partial<Thresholds>): PastThresholds {
  const filled = { ...past };
  for (const field of OPTIONAL_FIELDS) filled[field] ??= changes[field] ?? null;
  return filled;
}

/**
 * Applies `changes` from `effectiveDate`, or to all history if that is null. Either way, a value
 * also fills the earlier periods that have none.
 */
export function applyThresholdChanges(
  history: ThresholdHistory,
  changes: Partial<Thresholds>,
  effectiveDate: LocalDate | null,
): ThresholdHistory {
  const current = { ...pickThresholds(history), ...changes };
  const periods =
    effectiveDate === null
      ? history.pastThresholds.map((past) => ({ ...past, ...changes }))
      : [
          ...history.pastThresholds.filter((past) => past.replacedOn < effectiveDate),
          {
            ...getThresholdsOnDate(history, addLocalDays(effectiveDate, -1)),
            replacedOn: effectiveDate,
          },
        ].map((past) => fillGaps(past, changes));
  const pastThresholds = periods.filter(
    (past, index) => !areThresholdsEqual(past, periods[index + 1] ?? current),
  );
  return { ...current, pastThresholds };
}

/** Whether any date before `date` has other thresholds in `after` than in `before`. */
export function differsBeforeDate(
  before: ThresholdHistory,
  after: ThresholdHistory,
  date: LocalDate,
): boolean {
  const periodEndDates = [...before.pastThresholds, ...after.pastThresholds]
    .map((past) => past.replacedOn)
    .filter((replacedOn) => replacedOn < date)
    .concat(date)
    .map((replacedOn) => addLocalDays(replacedOn, -1));
  return periodEndDates.some(
    (endDate) =>
      !areThresholdsEqual(
        getThresholdsOnDate(before, endDate),
        getThresholdsOnDate(after, endDate),
      ),
  );
}
