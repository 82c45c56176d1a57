import type { ActivityAnalysis, Climb } from '@tornante/core/analysis/activityAnalysis';
import { analyzeRecording } from '@tornante/core/analysis/analyzeRecording';
import { CLIMB_CELL_RESOLUTION, type StoredClimb } from '@tornante/core/history/activity';
import { getThresholdsOnDate } from '@tornante/core/history/thresholdHistory';
import type { Stream, TimeRange } from '@tornante/core/imports/recording';
import { getLocalDate } from '@tornante/core/time/localDate';
import type { Thresholds, User } from '@tornante/core/users/user';

import type { StoredActivity } from './activityDocuments';

/** The fields of an activity that do not follow from its stream, edits and thresholds. */
export type ActivityInput = Omit<
  StoredActivity,
  keyof ActivityAnalysis | 'localDate' | 'thresholds' | 'climbStartCells'
>;

export function getEffectiveThresholds(user: User, activity: ActivityInput): Thresholds {
  const recordedOn = getLocalDate(new Date(activity.recording.startAt), activity.utcOffsetMin);
  return getThresholdsOnDate(user, recordedOn);
}

/** Whether `crop` leaves the two samples that an analysis needs. */
export function isValidCrop({ tSec }: Stream, { startSec, endSec }: TimeRange): boolean {
  const firstIndex = tSec.findIndex((timeSec) => timeSec >= startSec);
  return firstIndex >= 0 && tSec[firstIndex + 1] <= endSec;
}

async function addClimbCells(climbs: Climb[], { lat, lng }: Stream): Promise<StoredClimb[]> {
  if (climbs.length === 0) return [];
  const { latLngToCell } = await import('h3-js');
  const getCell = (index: number) =>
    lat && lng && !Number.isNaN(lat[index])
      ? latLngToCell(lat[index], lng[index], CLIMB_CELL_RESOLUTION)
      : null;
  return climbs.map((climb) => ({
    ...climb,
    startCell: getCell(climb.startIdx),
    endCell: getCell(climb.endIdx),
  }));
}

/** Analyses `stream` with the activity's edits and the thresholds of its date. */
export async function analyzeActivity(
  user: User,
  input: ActivityInput,
  stream: Stream,
): Promise<StoredActivity> {
  const thresholds = getEffectiveThresholds(user, input);
  const analysis = analyzeRecording({ ...input.recording, stream }, thresholds, input.edits);
  const climbs = await addClimbCells(analysis.climbs, stream);
  return {
    ...input,
    ...analysis,
    localDate: getLocalDate(new Date(analysis.startAt), input.utcOffsetMin),
    thresholds,
    climbs,
    climbStartCells: [...new Set(climbs.flatMap((climb) => climb.startCell ?? []))],
  };
}
