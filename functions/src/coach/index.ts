import { ASK_COACH, GET_COACH_STATUS } from '@tornante/core/coach/coachCallables';

import { createUserCallable } from '../common/callables';
import { COACH_SECRETS } from '../common/secrets';
import { answerQuestion, readCoachStatus } from './questions';

export const getCoachStatus = createUserCallable(GET_COACH_STATUS, {}, readCoachStatus);

// Failed questions are refunded, so the quota alone would not bound the requests to the model.
export const askCoach = createUserCallable(
  ASK_COACH,
  { secrets: [COACH_SECRETS], rateLimit: { maxCallCount: 60, windowSec: 3600 } },
  answerQuestion,
);
