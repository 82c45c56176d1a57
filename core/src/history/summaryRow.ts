import type { LocalDate } from '../time/localDate';
import type { Sport } from '../users/user';

/** What fitness, scores, bests, medals and leaderboards need to know of one activity. */
export interface SummaryRow {
  activityId: string;
  sport: Sport;
  startAt: string;
  localDate: LocalDate;
  movingSec: number;
  elapsedSec: number;
  distanceM: number;
  elevGainM: number;
  tss: number | null;
  climbScoreSum: number;
  maxClimbScore: number;
  /** As in `ActivityAnalysis`; null where the power sets no best (e-bikes included). */
  powerCurveW: number[] | null;
  weightKg: number;
  isPrivate: boolean;
  /** False if the activity has an `unrankedReason`. */
  isRanked: boolean;
}
