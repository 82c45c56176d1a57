import type { SocialErrorCode } from '@tornante/core/social/errorCodes';

export const social = {} as const;

export const socialErrors = {} as const satisfies Record<SocialErrorCode, string>;
