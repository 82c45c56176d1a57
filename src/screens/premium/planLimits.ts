import {
  FREE_QUESTIONS_PER_MONTH,
  PREMIUM_QUESTIONS_PER_DAY,
} from '@tornante/core/coach/coachQuota';
import { MAX_FREE_ROUTE_COUNT } from '@tornante/core/routes/route';

/** The values that the offer's texts interpolate. */
export const PLAN_LIMITS = {
  questionLimit: FREE_QUESTIONS_PER_MONTH,
  dailyLimit: PREMIUM_QUESTIONS_PER_DAY,
  routeLimit: MAX_FREE_ROUTE_COUNT,
};
