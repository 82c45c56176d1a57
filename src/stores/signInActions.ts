import { hasErrorCode } from '@tornante/core/api/AppError';

import { getAdapters } from '../adapters/adapters';
import type { SocialProvider } from '../adapters/socialSignIn';
import { sendPasswordReset, signInWithProviderToken } from '../services/authService';

export { signInWithEmail, signOutAccount, signUpWithEmail } from '../services/authService';

export async function signInWithProvider(provider: SocialProvider): Promise<void> {
  const token = await getAdapters().socialSignIn.requestToken(provider);
  if (token) await signInWithProviderToken(provider, token);
}

/** Succeeds for an unknown address too, so that the screen does not reveal who has an account. */
export async function requestPasswordReset(email: string): Promise<void> {
  try {
    await sendPasswordReset(email);
  } catch (error) {
    if (!hasErrorCode(error, 'wrongCredentials')) throw error;
  }
}
