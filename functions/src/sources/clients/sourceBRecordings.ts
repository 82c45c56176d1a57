import { timeZoneSchema } from '@tornante/core/api/fieldSchemas';
import type { Recording } from '@tornante/core/imports/recording';
import { getUtcOffsetMin } from '@tornante/core/time/localDate';
import { z } from 'zod';

import { externalInstantSchema, parseValue } from './responseParsing';
import {
  ACTIVITY_KINDS,
  buildSummaryRecording,
  decodeDownload,
  durationSchema,
  totalSchema,
  type ActivitySummary,
} from './summaryRecording';

const WORKOUT_TYPES = [
  { kind: ACTIVITY_KINDS.ride, typeIds: [0, 11, 13, 14, 15, 16] },
  { kind: ACTIVITY_KINDS.indoorRide, typeIds: [12, 21, 49, 61, 68] },
  { kind: ACTIVITY_KINDS.eBikeRide, typeIds: [64] },
  { kind: ACTIVITY_KINDS.run, typeIds: [1, 3, 4, 67] },
  { kind: ACTIVITY_KINDS.indoorRun, typeIds: [5, 71] },
  { kind: ACTIVITY_KINDS.walk, typeIds: [6, 7, 8, 9] },
  { kind: ACTIVITY_KINDS.indoorWalk, typeIds: [56] },
];

const workoutSchema = z.object({
  name: z.string().nullish(),
  starts: externalInstantSchema,
  workout_type_id: z.int(),
  workout_summary: z.object({
    distance_accum: totalSchema,
    duration_active_accum: durationSchema,
    ascent_accum: totalSchema,
    time_zone: timeZoneSchema.nullable().catch(null),
    manual: z.boolean().nullish(),
    file: z.object({ url: z.url().nullish() }).nullish(),
  }),
});

export interface Workout {
  summary: ActivitySummary;
  fileUrl: string | null;
}

/** Null for a sport that the app lacks. */
export function parseWorkout(entry: unknown): Workout | null {
  const { workout_summary: fields, ...workout } = parseValue(workoutSchema, entry, 'The workout');
  const type = WORKOUT_TYPES.find(({ typeIds }) => typeIds.includes(workout.workout_type_id));
  if (!type) return null;
  const summary: ActivitySummary = {
    ...type.kind,
    name: workout.name ?? null,
    startAt: workout.starts,
    utcOffsetMin: fields.time_zone
      ? getUtcOffsetMin(new Date(workout.starts), fields.time_zone)
      : null,
    isManual: fields.manual === true,
    isPowerEstimated: false,
    deviceTotals: {
      distanceM: fields.distance_accum,
      movingSec: fields.duration_active_accum,
      elevGainM: fields.ascent_accum,
    },
  };
  return { summary, fileUrl: fields.file?.url ?? null };
}

export async function buildRecordings(
  summary: ActivitySummary,
  file: Uint8Array | null,
): Promise<Recording[]> {
  if (!file) return [buildSummaryRecording(summary)];
  const { decodeActivityFile } = await import('@tornante/core/imports/decodeActivityFile');
  return decodeDownload(summary, () =>
    decodeActivityFile(file).map((recording) => ({
      ...recording,
      name: summary.name ?? recording.name,
      utcOffsetMin: recording.utcOffsetMin ?? summary.utcOffsetMin,
      isVirtual: recording.isVirtual || summary.isVirtual,
      isEBike: recording.isEBike || summary.isEBike,
      isManual: summary.isManual,
    })),
  );
}
