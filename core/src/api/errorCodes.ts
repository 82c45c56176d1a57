import type { AccountErrorCode } from '../account/errorCodes';
import type { ImportsErrorCode } from '../imports/errorCodes';
import type { HistoryErrorCode } from '../history/errorCodes';
import type { SourcesErrorCode } from '../sources/errorCodes';
import type { SocialErrorCode } from '../social/errorCodes';
import type { StoriesErrorCode } from '../stories/errorCodes';
import type { RacesErrorCode } from '../races/errorCodes';
import type { RoutesErrorCode } from '../routes/errorCodes';
import type { CoachErrorCode } from '../coach/errorCodes';
import type { PremiumErrorCode } from '../premium/errorCodes';

export type CommonErrorCode =
  | 'offline'
  | 'timeout'
  | 'unauthenticated'
  | 'profileMissing'
  | 'invalidRequest'
  | 'notFound'
  | 'forbidden'
  | 'rateLimited'
  | 'premiumRequired'
  | 'serviceUnavailable'
  | 'internal';

export type ErrorCode =
  | CommonErrorCode
  | AccountErrorCode
  | ImportsErrorCode
  | HistoryErrorCode
  | SourcesErrorCode
  | SocialErrorCode
  | StoriesErrorCode
  | RacesErrorCode
  | RoutesErrorCode
  | CoachErrorCode
  | PremiumErrorCode;
