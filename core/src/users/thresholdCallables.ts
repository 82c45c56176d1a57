import { z } from 'zod';

import { defineCallable } from '../api/callableContract';
import { localDateSchema } from '../api/fieldSchemas';
import {
  DEFAULT_HR_ZONE_BOUNDS_PCT,
  DEFAULT_POWER_ZONE_BOUNDS_PCT,
  THRESHOLD_RANGES,
  type ThresholdField,
} from './user';

export const ZONE_BOUND_RANGES_PCT = {
  powerZoneBoundsPct: { min: 10, max: 300 },
  hrZoneBoundsPct: { min: 30, max: 99 },
} as const;

function buildRangeSchema(field: ThresholdField): z.ZodNumber {
  return z.number().min(THRESHOLD_RANGES[field].min).max(THRESHOLD_RANGES[field].max);
}

function buildZoneBoundsSchema(
  field: keyof typeof ZONE_BOUND_RANGES_PCT,
  boundCount: number,
): z.ZodType<number[], number[]> {
  const { min, max } = ZONE_BOUND_RANGES_PCT[field];
  return z
    .array(z.number().int().min(min).max(max))
    .length(boundCount)
    .superRefine((bounds, context) => {
      for (let index = 1; index < bounds.length; index++) {
        if (bounds[index] > bounds[index - 1]) continue;
        context.addIssue({
          code: 'custom',
          path: [index],
          message: `${field} must be strictly ascending`,
        });
      }
    });
}

export const thresholdsSchema = z.strictObject({
  weightKg: buildRangeSchema('weightKg'),
  ftpW: buildRangeSchema('ftpW').int().nullable(),
  maxHr: buildRangeSchema('maxHr').int().nullable(),
  thresholdPaceSecPerKm: buildRangeSchema('thresholdPaceSecPerKm').int().nullable(),
  powerZoneBoundsPct: buildZoneBoundsSchema(
    'powerZoneBoundsPct',
    DEFAULT_POWER_ZONE_BOUNDS_PCT.length,
  ),
  hrZoneBoundsPct: buildZoneBoundsSchema('hrZoneBoundsPct', DEFAULT_HR_ZONE_BOUNDS_PCT.length),
});

export const UPDATE_THRESHOLDS = defineCallable()(
  'updateThresholds',
  z.object({
    changes: thresholdsSchema.partial(),
    today: localDateSchema,
    appliesTo: z.enum(['fromToday', 'allHistory']),
  }),
);

/** `users/{uid}/status/reanalysis`: progress of the task that applies thresholds to history. */
export const REANALYSIS_STATUS_ID = 'reanalysis';

export interface ReanalysisStatus {
  state: 'running' | 'finished';
  processedCount: number;
  totalCount: number;
}
