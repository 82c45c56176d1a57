import type { LocalDate } from '../time/localDate';
import { isFootSport, type Sport } from '../users/user';

export const LEADERBOARD_METRICS = ['distance', 'elevation', 'power', 'fitness'] as const;
export type LeaderboardMetric = (typeof LEADERBOARD_METRICS)[number];

/** Runs and walks have no power board. */
export function listMetrics(sport: Sport): LeaderboardMetric[] {
  return LEADERBOARD_METRICS.filter((metric) => metric !== 'power' || !isFootSport(sport));
}

export interface SportTotals {
  activityCount: number;
  movingSec: number;
  /** Distance and elevation count ranked activities only. */
  distanceM: number;
  elevGainM: number;
  /** The best 20 min power; 0 without one. */
  powerW: number;
}

export interface PeriodValues {
  totalsBySport: Partial<Record<Sport, SportTotals>>;
  /** The highest CTL in the period, from all sports. */
  peakCtl: number;
}

/** A function of the member's non-private activities only. */
export interface LeaderboardValues {
  /** By `getPeriodKey`. Holds the periods from the current ones to those of the last activity. */
  periods: Record<string, PeriodValues>;
  /** The CTL on the date of the last activity. It decays into later periods. */
  lastFitness: { date: LocalDate; ctl: number } | null;
}

export const EMPTY_LEADERBOARD_VALUES: LeaderboardValues = { periods: {}, lastFitness: null };

/**
 * One member's document in the `leaderboardRows` of a group or of a friend. It has no version or
 * timestamp, since either would reveal the import of a private activity.
 */
export interface LeaderboardEntry extends LeaderboardValues {
  userId: string;
  displayName: string;
}

/** An entry ranked for one sport, metric and period. */
export interface LeaderboardRow {
  userId: string;
  displayName: string;
  /** Metres, watts or CTL, by metric. */
  value: number;
  rank: number;
  activityCount: number;
}
