import { z } from 'zod';

import { defineCallable } from '../api/callableContract';
import { documentIdSchema, timeZoneSchema } from '../api/fieldSchemas';
import { sportSchema } from '../users/user';
import { MAX_ACTIVITY_NAME_LENGTH, type Activity } from './activity';

const IMPORT_TIMEOUT_SEC = 300;
const MAX_FILE_NAME_LENGTH = 1024;

/** `replaced`: the recording duplicates an activity and is the better of the two. */
export type ImportOutcome = 'created' | 'replaced' | 'duplicate';

export interface ImportedActivity extends Pick<
  Activity,
  'name' | 'sport' | 'startAt' | 'utcOffsetMin' | 'distanceM' | 'movingSec'
> {
  outcome: ImportOutcome;
  activityId: string;
}

export interface ImportFileResponse {
  /** One per ride, run or walk in the file; never empty. */
  activities: ImportedActivity[];
}

export const IMPORT_ACTIVITY_FILE = defineCallable<ImportFileResponse>()(
  'importActivityFile',
  z.object({
    fileName: z.string().max(MAX_FILE_NAME_LENGTH),
    // The handler checks the size, so that the refusal names the limit.
    contentBase64: z.string(),
    timeZone: timeZoneSchema,
  }),
  IMPORT_TIMEOUT_SEC,
);

export const MIN_CROP_DURATION_SEC = 10;

const activityNameSchema = z.string().trim().min(1).max(MAX_ACTIVITY_NAME_LENGTH);

const cropSchema = z
  .strictObject({ startSec: z.number().int().min(0), endSec: z.number().int() })
  .refine(({ startSec, endSec }) => endSec - startSec >= MIN_CROP_DURATION_SEC, {
    message: `endSec must be at least ${MIN_CROP_DURATION_SEC} s after startSec`,
  });

/** An absent field stays as it is. A null `name` or `crop` removes it. */
const activityChangesSchema = z
  .strictObject({
    name: activityNameSchema.nullable(),
    sport: sportSchema,
    crop: cropSchema.nullable(),
    isPowerIgnored: z.boolean(),
    isPrivate: z.boolean(),
  })
  .partial();
export type ActivityChanges = z.infer<typeof activityChangesSchema>;

/** Responds with the re-analysed activity. Its score follows with the recompute. */
export const UPDATE_ACTIVITY = defineCallable<Activity>()(
  'updateActivity',
  z.object({ activityId: documentIdSchema, changes: activityChangesSchema }),
);

/** Succeeds if the activity is already gone. */
export const DELETE_ACTIVITY = defineCallable()(
  'deleteActivity',
  z.object({ activityId: documentIdSchema }),
);
