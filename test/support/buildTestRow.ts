import type { SummaryRow } from '@tornante/core/history/summaryRow';

/** A ranked, non-private one-hour ride without load or power. `startAt` follows `localDate`. */
export function buildTestRow(overrides: Partial<SummaryRow> = {}): SummaryRow {
  const { localDate = '2027-01-04' } = overrides;
  return {
    activityId: `activity-${localDate}`,
    sport: 'ride',
    startAt: `${localDate}T08:00:00.000Z`,
    localDate,
    movingSec: 3600,
    elapsedSec: 3600,
    distanceM: 30_000,
    elevGainM: 0,
    tss: null,
    climbScoreSum: 0,
    maxClimbScore: 0,
    powerCurveW: null,
    weightKg: 70,
    isPrivate: false,
    isRanked: true,
    ...overrides,
  };
}
