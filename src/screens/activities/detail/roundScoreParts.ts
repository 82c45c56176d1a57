import type { ScoreParts } from '@tornante/core/history/activity';
import { MAX_SCORE } from '@tornante/core/history/score';

/** Whole points that add up to `score`, unless that is capped. Load takes the rounding error. */
export function roundScoreParts({ load, bests, climbs }: ScoreParts, score: number): ScoreParts {
  const roundedClimbs = Math.round(climbs);
  const remainder = score - bests - roundedClimbs;
  return {
    load: score < MAX_SCORE ? remainder : Math.max(remainder, Math.round(load)),
    bests,
    climbs: roundedClimbs,
  };
}
