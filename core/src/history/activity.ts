import type { ActivityAnalysis, AnalysisEdits, Climb } from '../analysis/activityAnalysis';
import type { RecordingMetadata } from '../imports/recording';
import type { LocalDate } from '../time/localDate';
import type { Thresholds } from '../users/user';

export const SOURCE_PROVIDERS = ['activitySourceA', 'activitySourceB'] as const;
export type SourceProvider = (typeof SOURCE_PROVIDERS)[number];

export const MAX_ACTIVITY_NAME_LENGTH = 80;

/** The H3 resolution of a climb's start and end cells. */
export const CLIMB_CELL_RESOLUTION = 8;

export interface StoredClimb extends Climb {
  /** Null without GPS. */
  startCell: string | null;
  endCell: string | null;
}

export interface ScoreParts {
  load: number;
  bests: number;
  climbs: number;
}

/** `users/{uid}/activities/{id}`. Deleting removes the document and leaves a tombstone. */
export interface Activity extends ActivityAnalysis {
  id: string;
  /** The owner's uid. */
  userId: string;
  /** Null until the file, the source or the user names it; the app then shows "Morning ride". */
  name: string | null;
  sourceId: SourceProvider | null;
  externalId: string | null;
  localDate: LocalDate;
  utcOffsetMin: number;
  isPrivate: boolean;
  /** With the stored stream, everything that a re-analysis needs. */
  recording: RecordingMetadata;
  edits: AnalysisEdits;
  /** The values that this analysis used. */
  thresholds: Thresholds;
  climbs: StoredClimb[];
  /** The distinct `startCell` values of `climbs`, for `array-contains-any` queries. */
  climbStartCells: string[];
  /** Null until the recompute has scored the activity. */
  score: number | null;
  scoreParts: ScoreParts | null;
  /** Changes whenever the stored stream does. */
  streamVersion: string;
}
