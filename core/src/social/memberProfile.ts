import { z } from 'zod';

import { defineCallable } from '../api/callableContract';
import { documentIdSchema } from '../api/fieldSchemas';
import type { Activity } from '../history/activity';
import { computeBests, type Best } from '../history/bests';
import { computeFitnessDays } from '../history/fitness';
import {
  computeMedals,
  groupMedalsByActivity,
  type GauntletWinMedal,
  type MedalGroup,
} from '../history/medal';
import { selectPublicRows, selectRowsBetween, type SummaryRow } from '../history/summaryRow';
import { addLocalDays, type LocalDate } from '../time/localDate';
import { isFootSport, SPORTS, type Sport } from '../users/user';
import type { SportTotals } from './leaderboard';
import {
  getPeriodRange,
  listPeriodRanges,
  type LeaderboardPeriod,
  type PeriodRange,
} from './leaderboardPeriod';
import { computeSportTotals } from './leaderboardValues';

const TREND_WEEK_COUNT = 12;
const RECENT_MEDAL_GROUP_COUNT = 3;

export type ProfilePeriod = LeaderboardPeriod | 'allTime';

export interface SportSummary {
  sport: Sport;
  totalsByPeriod: Record<ProfilePeriod, SportTotals>;
  /** Oldest first, ending with the current week. */
  weeklyDistances: { startDate: LocalDate; distanceM: number }[];
}

export interface MemberAchievements {
  /** The member's own sport first, then the others that they have activities of. */
  sports: SportSummary[];
  /** Today's CTL. */
  fitness: number;
  /** Without watts per kilogram, which would reveal the weight. */
  bests: Pick<Best, 'durationSec' | 'watts'>[];
  medalCount: number;
  recentMedalGroups: MedalGroup[];
}

/** Has no score, which depends on private activities, and no heart rate. */
export interface SharedActivity extends Pick<
  Activity,
  | 'id'
  | 'name'
  | 'sport'
  | 'startAt'
  | 'localDate'
  | 'utcOffsetMin'
  | 'movingSec'
  | 'distanceM'
  | 'elevGainM'
> {
  /** The pieces of the track outside the privacy zones. */
  polylines: string[];
}

export interface MemberProfile extends MemberAchievements {
  uid: string;
  displayName: string;
  sport: Sport;
  commonGroupNames: string[];
  /** Newest first. Null unless the viewer is a friend or the member. */
  recentActivities: SharedActivity[] | null;
}

/** For the member, their friends and their fellow group members. */
export const GET_MEMBER_PROFILE = defineCallable<MemberProfile>()(
  'getMemberProfile',
  z.object({ uid: documentIdSchema }),
);

function summarizeSport(publicRows: SummaryRow[], sport: Sport, today: LocalDate): SportSummary {
  const rows = publicRows.filter((row) => row.sport === sport);
  const sumRange = ({ startDate, endDate }: PeriodRange) =>
    computeSportTotals(selectRowsBetween(rows, startDate, endDate));
  const firstTrendDate = addLocalDays(today, -7 * (TREND_WEEK_COUNT - 1));
  return {
    sport,
    totalsByPeriod: {
      week: sumRange(getPeriodRange('week', today)),
      month: sumRange(getPeriodRange('month', today)),
      year: sumRange(getPeriodRange('year', today)),
      allTime: computeSportTotals(rows),
    },
    weeklyDistances: listPeriodRanges('week', firstTrendDate, today).map((range) => ({
      startDate: range.startDate,
      distanceM: sumRange(range).distanceM,
    })),
  };
}

interface MemberHistory {
  sport: Sport;
  /** The whole history, private activities included, ascending by `startAt`. */
  rows: SummaryRow[];
  gauntletMedals: GauntletWinMedal[];
}

/** A viewer who runs or walks gets no power bests and no power medals. */
export function computeAchievements(
  member: MemberHistory,
  today: LocalDate,
  viewerSport: Sport,
): MemberAchievements {
  const includesPower = !isFootSport(viewerSport);
  const rows = selectPublicRows(member.rows);
  const otherSports = SPORTS.filter(
    (sport) => sport !== member.sport && rows.some((row) => row.sport === sport),
  );
  const medals = [
    ...computeMedals(rows),
    ...member.gauntletMedals.filter((medal) =>
      rows.some((row) => row.activityId === medal.activityId),
    ),
  ].filter(({ kind }) => includesPower || kind !== 'powerBest');
  const bests = includesPower ? computeBests(rows) : [];
  return {
    sports: [member.sport, ...otherSports].map((sport) => summarizeSport(rows, sport, today)),
    fitness: Math.round(computeFitnessDays(rows, today, today)[0].ctl),
    bests: bests.map(({ durationSec, watts }) => ({ durationSec, watts })),
    medalCount: medals.length,
    recentMedalGroups: groupMedalsByActivity(medals).slice(0, RECENT_MEDAL_GROUP_COUNT),
  };
}
