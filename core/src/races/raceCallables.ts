import { z } from 'zod';

import { defineCallable } from '../api/callableContract';
import { documentIdSchema, instantSchema } from '../api/fieldSchemas';
import type { Activity } from '../history/activity';
import {
  MAX_GAUNTLET_NAME_LENGTH,
  MAX_GAUNTLET_WINDOW_DAYS,
  MAX_GAUNTLET_WINDOW_MS,
  MIN_GAUNTLET_NAME_LENGTH,
  type GauntletWindow,
} from './gauntlet';
import type { MissReason } from './gauntletRules';

const indexSchema = z.number().int().min(0);
const gauntletKeySchema = z.object({ groupId: documentIdSchema, gauntletId: documentIdSchema });

/** Writes the `climbRaces` document, and responds once its ghosts are complete. */
export const OPEN_CLIMB_RACE = defineCallable()(
  'openClimbRace',
  z.object({ activityId: documentIdSchema, climbIndex: indexSchema }),
);

export const gauntletNameSchema = z
  .string()
  .trim()
  .min(MIN_GAUNTLET_NAME_LENGTH)
  .max(MAX_GAUNTLET_NAME_LENGTH);

export type WindowProblem = 'endsBeforeStart' | 'tooLong';

export function findWindowProblem({ startsAt, endsAt }: GauntletWindow): WindowProblem | null {
  const durationMs = Date.parse(endsAt) - Date.parse(startsAt);
  if (durationMs <= 0) return 'endsBeforeStart';
  return durationMs > MAX_GAUNTLET_WINDOW_MS ? 'tooLong' : null;
}

const newGauntletSchema = z
  .object({
    groupId: documentIdSchema,
    name: gauntletNameSchema,
    activityId: documentIdSchema,
    /** Indexes into the activity's stored stream, like those of a Climb. */
    startIdx: indexSchema,
    endIdx: indexSchema,
    startsAt: instantSchema,
    endsAt: instantSchema,
  })
  .refine((window) => findWindowProblem(window) === null, {
    message: `endsAt must be after startsAt, by at most ${MAX_GAUNTLET_WINDOW_DAYS} days`,
  });
export type NewGauntlet = z.infer<typeof newGauntletSchema>;

/** If the group already has a Gauntlet with this name, window and segment, the response names it. */
export const CREATE_GAUNTLET = defineCallable<{ gauntletId: string }>()(
  'createGauntlet',
  newGauntletSchema,
);

/** Succeeds if the Gauntlet is already gone. */
export const CANCEL_GAUNTLET = defineCallable()('cancelGauntlet', gauntletKeySchema);

/** Bars one activity. The member's next best effort takes its place. */
export const DISQUALIFY_ENTRY = defineCallable()(
  'disqualifyGauntletEntry',
  gauntletKeySchema.extend({ memberUid: documentIdSchema, activityId: documentIdSchema }),
);

/** `pending`: the activity qualifies, and its effort is about to be stored. */
export type AttemptOutcome = MissReason | 'counted' | 'pending' | 'uploadedLate' | 'disqualified';

export interface GauntletAttempt {
  activityId: string;
  startAt: string;
  outcome: AttemptOutcome;
  elapsedSec: number | null;
}

/** The caller's activities that pass the segment's start around the window, newest first. */
export const LIST_GAUNTLET_ATTEMPTS = defineCallable<{ attempts: GauntletAttempt[] }>()(
  'listGauntletAttempts',
  gauntletKeySchema,
);

export interface FriendReplay extends Pick<
  Activity,
  'name' | 'sport' | 'startAt' | 'utcOffsetMin'
> {
  friendName: string;
  /** The visible pieces of the track. */
  polylines: string[];
  /** An encoded stream of the visible samples, without heart rate and cadence. */
  streamBase64: string;
}

export const GET_FRIEND_REPLAY = defineCallable<FriendReplay>()(
  'getFriendReplay',
  z.object({ friendUid: documentIdSchema, activityId: documentIdSchema }),
);
