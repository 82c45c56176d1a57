import { decayCtl } from '../history/fitness';
import { countDaysBetween } from '../time/localDate';
import type { Sport } from '../users/user';
import type { LeaderboardEntry, LeaderboardMetric, LeaderboardRow } from './leaderboard';
import { getPeriodKey, type PeriodRange } from './leaderboardPeriod';

export interface LeaderboardSelection {
  sport: Sport;
  metric: LeaderboardMetric;
  range: PeriodRange;
}

const TOTALS_FIELD_BY_METRIC = {
  distance: 'distanceM',
  elevation: 'elevGainM',
  power: 'powerW',
} as const;

/** Standard competition ranking (1, 2, 2, 4). `sortedItems` must be best first. */
export function assignRanks<Item extends object>(
  sortedItems: Item[],
  getValue: (item: Item) => number,
): (Item & { rank: number })[] {
  let rank = 0;
  return sortedItems.map((item, index) => {
    if (index === 0 || getValue(item) !== getValue(sortedItems[index - 1])) rank = index + 1;
    return { ...item, rank };
  });
}

/** After the last activity CTL only falls, so a later period peaks on its first day. */
function getPeakCtl({ periods, lastFitness }: LeaderboardEntry, range: PeriodRange): number {
  if (!lastFitness) return 0;
  const restDayCount = countDaysBetween(lastFitness.date, range.startDate);
  if (restDayCount > 0) return decayCtl(lastFitness.ctl, restDayCount);
  return periods[getPeriodKey(range)]?.peakCtl ?? 0;
}

function createUnrankedRow(
  entry: LeaderboardEntry,
  { sport, metric, range }: LeaderboardSelection,
): Omit<LeaderboardRow, 'rank'> {
  const totals = entry.periods[getPeriodKey(range)]?.totalsBySport[sport];
  return {
    userId: entry.userId,
    displayName: entry.displayName,
    value:
      metric === 'fitness'
        ? Math.round(getPeakCtl(entry, range))
        : (totals?.[TOTALS_FIELD_BY_METRIC[metric]] ?? 0),
    activityCount: totals?.activityCount ?? 0,
  };
}

/** Highest value first. Tied rows share a rank and keep the order of `entries`. */
export function rankLeaderboardRows(
  entries: LeaderboardEntry[],
  selection: LeaderboardSelection,
): LeaderboardRow[] {
  const rows = entries.map((entry) => createUnrankedRow(entry, selection));
  rows.sort((a, b) => b.value - a.value);
  return assignRanks(rows, (row) => row.value);
}

export type Standing =
  | { kind: 'behind'; rival: LeaderboardRow; gap: number }
  | { kind: 'leading'; rival: LeaderboardRow; gap: number }
  | { kind: 'tiedForLead'; rival: LeaderboardRow }
  | { kind: 'unopposed' };

/** How `ownRow` compares with the nearest better rank or, for a leader, with the runner-up. */
export function getStanding(rows: LeaderboardRow[], ownRow: LeaderboardRow): Standing {
  if (ownRow.rank > 1) {
    const rival = rows[ownRow.rank - 2];
    return { kind: 'behind', rival, gap: rival.value - ownRow.value };
  }
  const rival = rows.find((row) => row.userId !== ownRow.userId);
  if (!rival) return { kind: 'unopposed' };
  if (rival.rank === 1) return { kind: 'tiedForLead', rival };
  return { kind: 'leading', rival, gap: ownRow.value - rival.value };
}
