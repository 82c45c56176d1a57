import { hasErrorCode } from '@tornante/core/api/AppError';
import type { ErrorCode } from '@tornante/core/api/errorCodes';

const REFUSAL_CODES: ErrorCode[] = [
  'notFound',
  'forbidden',
  'notFriends',
  'activityHasNoTrack',
  'activityUnranked',
  'segmentTooShort',
  'segmentNotTimeable',
  'trackFullyHidden',
];

/** Whether the server has said no, so that a retry cannot help. */
export function isRefusal(error: unknown): boolean {
  return hasErrorCode(error, ...REFUSAL_CODES);
}
