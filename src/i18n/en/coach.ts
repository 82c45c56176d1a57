import type { CoachErrorCode } from '@tornante/core/coach/errorCodes';

export const coach = {} as const;

export const coachErrors = {} as const satisfies Record<CoachErrorCode, string>;
