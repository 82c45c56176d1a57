import type { Activity } from '../history/activity';
import type { SummaryRow } from '../history/summaryRow';
import type { LocalDate } from '../time/localDate';
import type { Thresholds, User } from '../users/user';

/** The only fields of an activity that the coach reads: no name, track or source. */
export const COACH_ACTIVITY_FIELDS = [
  'sport',
  'localDate',
  'movingSec',
  'distanceM',
  'elevGainM',
  'npW',
  'intensityFactor',
  'tss',
  'tssSource',
  'avgHr',
  'powerZoneSec',
  'hrZoneSec',
  'paceZoneSec',
] as const;

export type CoachActivity = Pick<Activity, (typeof COACH_ACTIVITY_FIELDS)[number]>;

export interface SummaryInput {
  user: Thresholds & Pick<User, 'sport' | 'units'>;
  today: LocalDate;
  /** The history up to `today`, ascending. */
  rows: SummaryRow[];
  /** The activities of the last 90 days, newest first. */
  activities: CoachActivity[];
}

export const SUMMARY_TITLES = {
  athlete: 'Athlete',
  form: 'Fitness, fatigue and form',
  advice: 'Push or rest',
  weeks: 'Weekly load',
  bests: 'Bests',
  zones: 'Time in zones',
  activities: 'Latest activities',
  missing: 'Missing data',
} as const;
