import {
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import type { ProviderToken, SocialProvider } from '../adapters/socialSignIn';
import { getConnection } from './firebaseConnection';
import { rethrowAsAppError } from './firebaseErrors';
import type { Unsubscribe } from './listeners';

export interface Account {
  uid: string;
  email: string | null;
  /** The name that a social provider supplied. */
  providerName: string | null;
}

export function watchAccount(onChange: (account: Account | null) => void): Unsubscribe {
  return onAuthStateChanged(getConnection().auth, (user) =>
    onChange(user && { uid: user.uid, email: user.email, providerName: user.displayName }),
  );
}

export async function signUpWithEmail(email: string, password: string): Promise<void> {
  await createUserWithEmailAndPassword(getConnection().auth, email, password).catch(
    rethrowAsAppError,
  );
}

export async function signInWithEmail(email: string, password: string): Promise<void> {
  await signInWithEmailAndPassword(getConnection().auth, email, password).catch(rethrowAsAppError);
}

export async function signInWithProviderToken(
  provider: SocialProvider,
  token: ProviderToken,
): Promise<void> {
  const credential =
    provider === 'google'
      ? GoogleAuthProvider.credential(token.idToken)
      : new OAuthProvider('apple.com').credential(token);
  await signInWithCredential(getConnection().auth, credential).catch(rethrowAsAppError);
}

export function sendPasswordReset(email: string): Promise<void> {
  return sendPasswordResetEmail(getConnection().auth, email).catch(rethrowAsAppError);
}

export function signOutAccount(): Promise<void> {
  return signOut(getConnection().auth);
}
