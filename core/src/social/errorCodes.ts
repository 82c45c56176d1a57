export type SocialErrorCode = never;
