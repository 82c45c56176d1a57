import { AppError, type ErrorParameters } from '@tornante/core/api/AppError';
import type { ErrorCode } from '@tornante/core/api/errorCodes';

interface FirebaseErrorFields {
  code?: string;
  details?: { code?: ErrorCode; parameters?: ErrorParameters };
}

const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode | undefined> = {
  unavailable: 'offline',
  'deadline-exceeded': 'timeout',
  'permission-denied': 'forbidden',
  'not-found': 'notFound',
  unauthenticated: 'unauthenticated',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'unauthenticated',
  'functions/resource-exhausted': 'rateLimited',
  'functions/unavailable': 'serviceUnavailable',
  // The SDK reports a dropped connection and a server fault alike; the server logs its own faults.
  'functions/internal': 'serviceUnavailable',
  'auth/network-request-failed': 'offline',
  'auth/too-many-requests': 'rateLimited',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/account-exists-with-different-credential': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-disabled': 'accountDisabled',
};

/** Turns the Firebase errors that the app expects into an `AppError`, and returns others as is. */
export function convertFirebaseError(error: unknown): unknown {
  if (!(error instanceof Error) || error instanceof AppError) return error;
  const { code: firebaseCode = '', details } = error as FirebaseErrorFields;
  const code = details?.code ?? ERROR_CODE_BY_FIREBASE_CODE[firebaseCode];
  return code ? new AppError(code, error.message, details?.parameters) : error;
}

export function rethrowAsAppError(error: unknown): never {
  throw convertFirebaseError(error);
}
