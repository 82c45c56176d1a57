import { millisecondsInDay, secondsInHour } from 'date-fns/constants';

import { roundToDecimals } from '../numeric/statistics';
import type { ScoreParts } from './activity';
import type { Medal } from './medal';
import type { SummaryRow } from './summaryRow';

export const MAX_SCORE = 100;
export const MAX_SCORE_PARTS: ScoreParts = { load: 70, bests: 24, climbs: 20 };

const REFERENCE_PERIOD_MS = 42 * millisecondsInDay;
const MIN_REFERENCE_TSS = 20;
const DEFAULT_REFERENCE_TSS = 50;
const ASSUMED_TSS_PER_HOUR = 40;
const MAX_LOAD_RATIO = 4;
const POINTS_PER_MEDAL = 8;
const FULL_CLIMB_SCORE_SUM = 10_000;

export interface ActivityScore {
  score: number;
  /** Rounded to one decimal; `score` comes from the unrounded parts. */
  scoreParts: ScoreParts;
}

function getScoringTss(row: SummaryRow): number {
  return row.tss ?? (row.movingSec / secondsInHour) * ASSUMED_TSS_PER_HOUR;
}

function roundToTenth(value: number): number {
  return roundToDecimals(value, 1);
}

function computeScore(row: SummaryRow, referenceTss: number, medalCount: number): ActivityScore {
  const loadFraction = Math.min(1, getScoringTss(row) / referenceTss / MAX_LOAD_RATIO);
  const load = MAX_SCORE_PARTS.load * Math.sqrt(loadFraction);
  const bests = Math.min(MAX_SCORE_PARTS.bests, POINTS_PER_MEDAL * medalCount);
  const climbFraction = Math.min(1, row.climbScoreSum / FULL_CLIMB_SCORE_SUM);
  const climbs = MAX_SCORE_PARTS.climbs * Math.sqrt(climbFraction);
  return {
    score: Math.min(MAX_SCORE, Math.round(load + bests + climbs)),
    scoreParts: { load: roundToTenth(load), bests, climbs: roundToTenth(climbs) },
  };
}

/** The score of each row, in the same order. `rows` must be ascending by `startAt`. */
export function computeScores(rows: SummaryRow[], medals: Medal[]): ActivityScore[] {
  const medalCounts = new Map<string, number>();
  for (const { kind, activityId } of medals) {
    if (kind !== 'gauntletWin') medalCounts.set(activityId, (medalCounts.get(activityId) ?? 0) + 1);
  }

  const startTimesMs = rows.map((row) => Date.parse(row.startAt));
  let windowStartIndex = 0;
  let windowTss = 0;
  return rows.map((row, index) => {
    while (startTimesMs[windowStartIndex] < startTimesMs[index] - REFERENCE_PERIOD_MS) {
      windowTss -= getScoringTss(rows[windowStartIndex++]);
    }
    const windowRowCount = index - windowStartIndex;
    const referenceTss =
      windowRowCount === 0
        ? DEFAULT_REFERENCE_TSS
        : Math.max(MIN_REFERENCE_TSS, windowTss / windowRowCount);
    windowTss += getScoringTss(row);
    return computeScore(row, referenceTss, medalCounts.get(row.activityId) ?? 0);
  });
}

export function areScoresEqual(stored: ActivityScore | null, computed: ActivityScore): boolean {
  return (
    stored?.score === computed.score &&
    stored.scoreParts.load === computed.scoreParts.load &&
    stored.scoreParts.bests === computed.scoreParts.bests &&
    stored.scoreParts.climbs === computed.scoreParts.climbs
  );
}
