import type { TimeRange } from '../imports/recording';
import type { Sport } from '../users/user';

/** The durations of `powerCurveW`. Stored rows depend on this order. */
export const POWER_CURVE_DURATIONS_SEC = [
  1, 5, 10, 15, 30, 60, 120, 180, 300, 480, 600, 900, 1200, 1800, 2700, 3600, 5400, 7200, 10800,
  14400,
] as const;

/** The durations that have a Best and earn a Medal. */
export const BEST_DURATIONS_SEC = [5, 60, 300, 1200, 3600] as const;
export type BestDurationSec = (typeof BEST_DURATIONS_SEC)[number];

/** The user's corrections. They survive re-analysis and replacement by a better duplicate. */
export interface AnalysisEdits {
  sport: Sport | null;
  /** In `tSec` of the stored stream, which cropping never changes. */
  crop: TimeRange | null;
  isPowerIgnored: boolean;
}

export const NO_ANALYSIS_EDITS: AnalysisEdits = { sport: null, crop: null, isPowerIgnored: false };

/** Why an activity stays off distance and elevation boards, races, Gauntlets and territories. */
export type UnrankedReason = 'virtual' | 'eBike' | 'manual' | 'implausibleSpeed';

export interface Climb {
  /** Indexes into the stored (uncropped) stream. */
  startIdx: number;
  endIdx: number;
  startDistanceM: number;
  gainM: number;
  lengthM: number;
  avgGradePct: number;
  climbScore: number;
  elapsedSec: number;
  avgPowerW: number | null;
  vamMPerHour: number;
}

export interface ActivityAnalysis {
  sport: Sport;
  /** The start after cropping. */
  startAt: string;
  movingSec: number;
  elapsedSec: number;
  distanceM: number;
  elevGainM: number;
  /** Power values are null for runs, walks, estimated power and ignored power. */
  avgPowerW: number | null;
  npW: number | null;
  intensityFactor: number | null;
  workKj: number | null;
  /** Mean-maximal power for the leading `POWER_CURVE_DURATIONS_SEC` that the activity covers. */
  powerCurveW: number[] | null;
  tss: number | null;
  tssSource: 'power' | 'heartRate' | null;
  avgHr: number | null;
  peakHr: number | null;
  avgCadence: number | null;
  powerZoneSec: number[] | null;
  hrZoneSec: number[] | null;
  paceZoneSec: number[] | null;
  climbs: Climb[];
  /** Simplified and encoded; empty without GPS. */
  polyline: string;
  unrankedReason: UnrankedReason | null;
}
