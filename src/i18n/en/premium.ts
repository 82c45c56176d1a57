import type { PremiumErrorCode } from '@tornante/core/premium/errorCodes';

export const premium = {} as const;

export const premiumErrors = {} as const satisfies Record<PremiumErrorCode, string>;
