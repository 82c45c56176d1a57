import type { LeaderboardMetric, LeaderboardRow } from '@tornante/core/social/leaderboard';
import {
  getPeriodRange,
  type LeaderboardPeriod,
  type PeriodRange,
} from '@tornante/core/social/leaderboardPeriod';
import {
  getStanding,
  rankLeaderboardRows,
  type LeaderboardSelection,
} from '@tornante/core/social/ranking';
import type { Sport } from '@tornante/core/users/user';
import { useMemo } from 'react';

import type { OwnRankBannerProps } from '../../../components/leaderboard/OwnRankBanner';
import { PODIUM_SIZE, type RankingItem } from '../../../components/leaderboard/rankingItem';
import { useFormatters, type Formatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useNow';
import { useResource, type ResourceView } from '../../../hooks/useResource';
import { i18n } from '../../../i18n';
import { leaderboardStore } from '../../../stores/leaderboardStore';
import { useUser } from '../../../stores/sessionStore';

export interface LeaderboardOptions {
  /** Null for the friends board. */
  groupId: string | null;
  sport: Sport;
  metric: LeaderboardMetric;
  period: LeaderboardPeriod;
}

export interface Leaderboard {
  range: PeriodRange;
  /** Only members with a result stand on the podium. */
  podiumItems: RankingItem[];
  rowsBelowPodium: LeaderboardRow[];
  /** Lets a virtualized list format only the rows that it shows. */
  formatRow: (row: LeaderboardRow) => RankingItem;
  entrantCount: number;
  ownRank: OwnRankBannerProps | null;
}

function formatValue(value: number, metric: LeaderboardMetric, formatters: Formatters): string {
  switch (metric) {
    case 'distance':
      return formatters.formatDistance(value).text;
    case 'elevation':
      return formatters.formatHeight(value).text;
    case 'power':
      return formatters.formatPower(value).text;
    case 'fitness':
      return formatters.formatNumber(value);
  }
}

function formatGap(gap: number, metric: LeaderboardMetric, formatters: Formatters): string {
  if (metric === 'distance') return formatters.formatLength(gap).text;
  if (metric === 'fitness') return i18n.t('social.board.pointCount', { count: gap });
  return formatValue(gap, metric, formatters);
}

function describeStanding(
  rows: LeaderboardRow[],
  ownRow: LeaderboardRow,
  metric: LeaderboardMetric,
  formatters: Formatters,
): string {
  if (rows[0].value === 0) return i18n.t('social.board.standing.noResults');
  const standing = getStanding(rows, ownRow);
  if (standing.kind === 'unopposed') return i18n.t('social.board.standing.unopposed');
  const name = standing.rival.displayName;
  if (standing.kind === 'tiedForLead') return i18n.t('social.board.standing.tiedForLead', { name });
  const gap = formatGap(standing.gap, metric, formatters);
  return i18n.t(`social.board.standing.${standing.kind}`, { name, gap });
}

function buildLeaderboard(
  rows: LeaderboardRow[],
  ownUid: string,
  { metric, sport, range }: LeaderboardSelection,
  formatters: Formatters,
): Leaderboard {
  const formatRow = (row: LeaderboardRow): RankingItem => ({
    id: row.userId,
    name: row.displayName,
    rank: row.rank,
    valueText: formatValue(row.value, metric, formatters),
    detail: i18n.t(`social.activityCount.${sport}`, { count: row.activityCount }),
    isOwn: row.userId === ownUid,
    fraction: row.value === 0 ? 0 : row.value / rows[0].value,
  });
  const podiumRows = rows.slice(0, PODIUM_SIZE).filter((row) => row.value > 0);
  const ownRow = rows.find((row) => row.userId === ownUid);
  return {
    range,
    podiumItems: podiumRows.map(formatRow),
    rowsBelowPodium: rows.slice(podiumRows.length),
    formatRow,
    entrantCount: rows.length,
    ownRank: ownRow
      ? {
          rank: ownRow.value === 0 ? null : ownRow.rank,
          entrantCount: rows.length,
          valueText: formatValue(ownRow.value, metric, formatters),
          message: describeStanding(rows, ownRow, metric, formatters),
        }
      : null,
  };
}

/** Only `groupId` selects the listener; the other options re-rank the entries on the device. */
export function useLeaderboard({
  groupId,
  sport,
  metric,
  period,
}: LeaderboardOptions): ResourceView<Leaderboard> {
  const entries = useResource(leaderboardStore, { groupId });
  const ownUid = useUser().authSubject;
  const formatters = useFormatters();
  const today = useToday();

  return useMemo(() => {
    if (entries.status !== 'ready') return entries;
    const selection = { sport, metric, range: getPeriodRange(period, today) };
    const rows = rankLeaderboardRows(entries.data, selection);
    return { ...entries, data: buildLeaderboard(rows, ownUid, selection, formatters) };
  }, [entries, sport, metric, period, today, ownUid, formatters]);
}
