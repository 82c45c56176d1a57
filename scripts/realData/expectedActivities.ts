import { z } from 'zod';

const optionalNumber = z.number().nullish();

const summarySchema = z.object({
  distanceM: optionalNumber,
  timerSec: optionalNumber,
  elevGainM: optionalNumber,
  avgPowerW: optionalNumber,
  npW: optionalNumber,
  avgHr: optionalNumber,
});

const climbSchema = z.object({ startM: z.number(), lengthM: z.number(), gainM: z.number() });

/** The top-level values are the device's own; `computed` holds those of a reference method. */
export const expectedActivitySchema = summarySchema.extend({
  file: z.string(),
  description: z.string().default(''),
  outcome: z.enum(['imported', 'rejected']),
  sport: z.string().nullish(),
  startAt: z.string().nullish(),
  ftpW: optionalNumber,
  tss: optionalNumber,
  bests: z.record(z.string(), optionalNumber).nullish(),
  computed: summarySchema
    .extend({ firstRecordAt: z.string().nullish(), climbs: z.array(climbSchema).nullish() })
    .nullish(),
});

export type ExpectedActivity = z.infer<typeof expectedActivitySchema>;
export type SummaryField = keyof z.infer<typeof summarySchema>;

/** "EXCEPTION a, b: reason" in a description marks device values that are known to be off. */
export function isException({ description }: ExpectedActivity, field: string): boolean {
  const fieldNames = /EXCEPTION ([^:]+):/.exec(description)?.[1].split(/,\s*/) ?? [];
  return fieldNames.includes(field);
}
