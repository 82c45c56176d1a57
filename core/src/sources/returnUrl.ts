import { AppError } from '../api/AppError';
import { authorizationResponseSchema, type AuthorizationResponse } from './sourceCallables';

/** Reads the app link that a consent page ended at. Null if the user declined. */
export function parseReturnUrl(returnUrl: string): AuthorizationResponse | null {
  const parameters = Object.fromEntries(new URL(returnUrl).searchParams);
  if (parameters.error === 'access_denied') return null;
  const result = authorizationResponseSchema.safeParse(parameters);
  if (result.success) return result.data;
  throw new AppError('sourceUnavailable', `The authorization ended with error ${parameters.error}`);
}
