import { z } from 'zod';

import { defineCallable } from '../api/callableContract';
import { MAX_QUESTION_LENGTH } from './coachMessage';
import type { CoachQuota } from './coachQuota';

export interface CoachStatus {
  /** False if the deployment has no language model. */
  isAvailable: boolean;
  quota: CoachQuota;
}

export const GET_COACH_STATUS = defineCallable<CoachStatus>()('getCoachStatus', z.object({}));

const questionSchema = z.object({
  /** A retry repeats the ID, so a question whose response was lost is answered and counted once. */
  questionId: z.uuid(),
  text: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
});
export type CoachQuestion = z.infer<typeof questionSchema>;

/** Resolves once the question and its answer are in the thread. */
export const ASK_COACH = defineCallable()('askCoach', questionSchema, 120);
