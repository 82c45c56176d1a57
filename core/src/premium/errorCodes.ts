export type PremiumErrorCode = never;
