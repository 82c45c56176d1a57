import type { StoredSummaryRow } from '@tornante/core/history/yearSummary';
import { sumValues } from '@tornante/core/numeric/statistics';

import type { StoredActivity } from './activityDocuments';

export function buildSummaryRow(activity: StoredActivity): StoredSummaryRow {
  const { score, scoreParts } = activity;
  const climbScores = activity.climbs.map((climb) => climb.climbScore);
  return {
    activityId: activity.id,
    sport: activity.sport,
    startAt: activity.startAt,
    localDate: activity.localDate,
    movingSec: activity.movingSec,
    elapsedSec: activity.elapsedSec,
    distanceM: Math.round(activity.distanceM),
    elevGainM: Math.round(activity.elevGainM),
    tss: activity.tss,
    climbScoreSum: Math.round(sumValues(climbScores)),
    maxClimbScore: Math.round(Math.max(0, ...climbScores)),
    powerCurveW: activity.recording.isEBike
      ? null
      : (activity.powerCurveW?.map(Math.round) ?? null),
    weightKg: activity.thresholds.weightKg,
    isPrivate: activity.isPrivate,
    isRanked: activity.unrankedReason === null,
    recordedSpan: activity.recordedSpan,
    storedScore: score !== null && scoreParts !== null ? { score, scoreParts } : null,
  };
}
